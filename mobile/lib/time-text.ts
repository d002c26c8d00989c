import { formatDate, joinDayPeriod } from '@hirebell/contracts/dates';

/** Formats as "8:30 PM". */
export function formatTime(value: string, timeZone: string): string {
  return joinDayPeriod(formatDate(value, timeZone, 'time'));
}

/** Formats as "Aug 13, 8:30 PM". */
export function formatDateTime(value: string, timeZone: string): string {
  return joinDayPeriod(formatDate(value, timeZone, 'dateTime'));
}
