import type { FeedBoard } from '@hirebell/server/adapters/board-catalog';
import { SaxesParser } from 'saxes';

import type { ListedAd } from './ad-store';

/** Returns each `job` element as a map from child name to text. Throws when the XML is not well-formed. */
export function parseFeedJobs(xml: string): Record<string, string>[] {
  const jobs: Record<string, string>[] = [];
  let fields: Record<string, string> = {};
  let text = '';

  const parser = new SaxesParser();
  parser.on('opentag', ({ name }) => {
    if (name === 'job') fields = {};
    text = '';
  });
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));
  parser.on('closetag', ({ name }) => {
    if (name === 'job') jobs.push(fields);
    else if (name !== 'source') fields[name] = text;
  });
  parser.write(xml).close();
  return jobs;
}

export function getFeedUrl(backendUrl: string, board: FeedBoard): string {
  return `${backendUrl}/feeds/${board.id}.xml?key=${board.feedKey}`;
}

/** Fetches a board's feed. Each `description` is HTML. */
export async function fetchFeedAds(backendUrl: string, board: FeedBoard, signal: AbortSignal): Promise<ListedAd[]> {
  const response = await fetch(getFeedUrl(backendUrl, board), { signal, headers: { connection: 'close' } });
  const xml = await response.text();
  if (!response.ok) throw new Error(`The feed of boardId ${board.id} answered ${response.status}`);
  return parseFeedJobs(xml).map(({ referencenumber = '', title = '', description = '' }) => ({
    jobId: referencenumber,
    title,
    description,
  }));
}
