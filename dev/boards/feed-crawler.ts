import type { FeedBoard } from '@hirebell/server/adapters/board-catalog';
import { SaxesParser } from 'saxes';

import type { ListedAd } from './ad-store';

const SOURCE_ELEMENT_NAMES = ['title', 'referencenumber', 'company', 'city', 'country', 'description'];

/** The elements without which the real board drops a job. */
const REQUIRED_ELEMENT_NAMES = {
  indeed: [...SOURCE_ELEMENT_NAMES, 'date', 'requisitionid', 'url', 'sourcename', 'email'],
  talent: [...SOURCE_ELEMENT_NAMES, 'dateposted', 'url'],
  adzuna: ['title', 'id', 'description', 'url', 'location', 'country'],
  ziprecruiter: [...SOURCE_ELEMENT_NAMES, 'category'],
};

/** Returns each `job` element as a map from child name to text. Throws for malformed XML or another root. */
export function parseFeedJobs(xml: string, rootName = 'source'): Record<string, string>[] {
  const jobs: Record<string, string>[] = [];
  let fields: Record<string, string> = {};
  let text = '';
  let lastClosedName = '';

  const parser = new SaxesParser();
  parser.on('opentag', ({ name }) => {
    if (name === 'job') fields = {};
    text = '';
  });
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));
  parser.on('closetag', ({ name }) => {
    if (name === 'job') jobs.push(fields);
    else if (name !== rootName) fields[name] = text;
    lastClosedName = name;
  });
  parser.write(xml).close();
  if (lastClosedName !== rootName) throw new Error(`The root element is ${lastClosedName}, expected ${rootName}`);
  return jobs;
}

export function getFeedUrl(backendUrl: string, board: FeedBoard): string {
  return `${backendUrl}/feeds/${board.id}.xml?key=${board.feedKey}`;
}

export async function fetchFeedJobs(backendUrl: string, board: FeedBoard, signal?: AbortSignal) {
  const response = await fetch(getFeedUrl(backendUrl, board), { signal, headers: { connection: 'close' } });
  const xml = await response.text();
  if (!response.ok) throw new Error(`The feed of boardId ${board.id} answered ${response.status}`);
  return parseFeedJobs(xml, board.feedFormat === 'adzuna' ? 'jobs' : 'source');
}

/** Returns the jobs of a board's feed that are valid in its format. Each `description` is HTML. */
export async function fetchFeedAds(backendUrl: string, board: FeedBoard, signal: AbortSignal): Promise<ListedAd[]> {
  const requiredNames = board.feedFormat ? REQUIRED_ELEMENT_NAMES[board.feedFormat] : [];
  return (await fetchFeedJobs(backendUrl, board, signal))
    .filter((job) => requiredNames.every((name) => job[name]))
    .map(({ id = '', referencenumber = id, title = '', description = '' }) => ({
      jobId: referencenumber,
      title,
      description,
    }));
}
