import { formatDate } from '@hirebell/contracts/dates';

/** Puts a no-break space before AM or PM, so that a line never wraps inside a time. */
function joinDayPeriod(text: string): string {
  return text.replace(/ (?=[AP]M$)/, '\u00a0');
}

/** Formats as "8:30 PM". */
export function formatTime(value: string, timeZone: string): string {
  return joinDayPeriod(formatDate(value, timeZone, 'time'));
}

/** Formats as "Aug 13, 8:30 PM". */
export function formatDateTime(value: string, timeZone: string): string {
  return joinDayPeriod(formatDate(value, timeZone, 'dateTime'));
}
