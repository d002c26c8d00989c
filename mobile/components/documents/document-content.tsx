import type { DocumentLinks, ViewerSettings } from '@hirebell/contracts/documents';
import { StyleSheet, View } from 'react-native';

import { Column, flexStyles } from '@/components/ui/layout';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { EmbeddedPage } from '@/lib/platform/embedded-page';
import { createStylesHook } from '@/lib/theme/colors';

import { DocumentFallback } from './document-fallback';
import type { DocumentViewerState } from './use-document-viewer';

interface DocumentContentProps {
  document: DocumentLinks;
  viewer: DocumentViewerState;
  settings?: ViewerSettings;
  /** The height within a scrolling screen. Without it, the content fills its parent and scrolls by itself. */
  height?: number;
}

/** The viewer page, or the download when the page cannot show the document. */
export function DocumentContent({ document, viewer, settings, height }: DocumentContentProps) {
  const styles = useStyles();
  const { url, failure, isLoading } = viewer;
  if (failure || !url)
    return <DocumentFallback document={document} failure={failure ?? 'unsupported'} onRetry={viewer.retryLoading} />;

  return (
    <View style={height === undefined ? flexStyles.fill : { height }}>
      <EmbeddedPage
        key={url}
        url={url}
        title={document.fileName}
        message={isLoading ? undefined : JSON.stringify(settings)}
        scrollEnabled={height === undefined}
        onMessage={viewer.handleMessage}
        onError={() => viewer.recordFailure('unavailable')}
      />
      {isLoading && (
        <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.loadingOverlay]}>
          <LoadingIndicator size={28} />
        </Column>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  loadingOverlay: { backgroundColor: colors.surfaceVariant },
}));
