import { formatCount } from '@hirebell/contracts/text';

const MAX_LISTED_NAMES = 3;

/** Formats "Ana", "Ana and Ben", or "Ana, Ben, Cleo and 4 others". */
export function formatNameList(names: string[]): string {
  const otherCount = names.length - MAX_LISTED_NAMES;
  const parts = otherCount > 0 ? [...names.slice(0, MAX_LISTED_NAMES), formatCount(otherCount, 'other')] : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}
