import type { ServerSettings } from '../context';

/** Returns a link to a screen of the app. `path` starts with a slash. */
export function getAppUrl({ appUrl }: ServerSettings, path: string): string {
  return `${appUrl}${path}`;
}
