import { viewerEventSchema, type DocumentLinks, type ViewerEvent } from '@hirebell/contracts/documents';
import { useEffect, useState } from 'react';

import { openLink } from '@/components/navigation/open-link';
import { queryClient } from '@/lib/api/query-client';
import { parseJson } from '@/lib/json';
import { useIsOnline } from '@/lib/offline/connectivity';

const LOAD_TIMEOUT_MS = 45_000;

export type ViewerFailure = Extract<ViewerEvent, { type: 'failed' }>['reason'] | 'unsupported' | 'offline';
type Rendering = Extract<ViewerEvent, { type: 'rendered' }> & { url: string };

/** Signed URLs come from the query of the screen that shows the document. */
export function refreshDocumentLinks(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
}

/** The state of one viewer page. Mount the caller with `key={document.id}`. */
export function useDocumentViewer({ viewerUrl }: DocumentLinks) {
  const isOnline = useIsOnline();
  const [rendering, setRendering] = useState<Rendering>();
  const [lastFailure, setLastFailure] = useState<{ url: string | null; reason: ViewerFailure }>();
  const [contentHeight, setContentHeight] = useState<number>();

  // A rendered page keeps its URL, so a newer signature does not reload it while the user reads.
  const url = rendering?.url ?? viewerUrl;

  function getFailure(): ViewerFailure | undefined {
    if (!url) return 'unsupported';
    if (lastFailure?.url === url) return lastFailure.reason;
    return rendering || isOnline ? undefined : 'offline';
  }
  const failure = getFailure();
  const isLoading = !rendering && !failure;

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setLastFailure({ url, reason: 'unavailable' }), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, url]);

  function recordFailure(reason: ViewerFailure): void {
    setLastFailure({ url, reason });
  }

  function handleMessage(data: string): void {
    const event = parseJson(viewerEventSchema, data);
    if (!event || !url) return;
    if (event.type === 'rendered') setRendering({ ...event, url });
    else if (event.type === 'resized') setContentHeight(event.contentHeight);
    else if (event.type === 'link_pressed') openLink(event.url);
    // A refetch replaces `url`, and the failure then no longer applies.
    else if (event.reason === 'link_expired') void refreshDocumentLinks().then(() => recordFailure(event.reason));
    else recordFailure(event.reason);
  }

  function retryLoading(): void {
    setRendering(undefined);
    setLastFailure(undefined);
  }

  return { url, rendering, failure, isLoading, contentHeight, handleMessage, recordFailure, retryLoading };
}

export type DocumentViewerState = ReturnType<typeof useDocumentViewer>;
