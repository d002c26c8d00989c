import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

type DateInput = Date | string;

const DATE_STYLES = {
  /** Aug 13 */
  day: { month: 'short', day: 'numeric' },
  /** Aug 13, 2027 */
  date: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Friday, Aug 13 */
  weekday: { weekday: 'long', month: 'short', day: 'numeric' },
  /** 8:30 PM */
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatCache = new Map<string, Intl.DateTimeFormat>();

export function formatDate(value: DateInput, timeZone: string, style: keyof typeof DATE_STYLES = 'date'): string {
  const cacheKey = `${style} ${timeZone}`;
  let dateFormat = formatCache.get(cacheKey);
  if (!dateFormat) {
    // Hermes reads the phone's zone table, and an old one lacks names such as Europe/Kyiv. The phone's zone then applies.
    const knownTimeZone = isValidTimeZone(timeZone) ? timeZone : undefined;
    dateFormat = new Intl.DateTimeFormat('en-US', { ...DATE_STYLES[style], timeZone: knownTimeZone });
    formatCache.set(cacheKey, dateFormat);
  }
  // Some ICU versions put U+202F before AM and PM.
  return dateFormat.format(new Date(value)).replace('\u202f', ' ');
}

/** Formats as "Aug 13, 8:30 PM". */
export function formatDateTime(value: DateInput, timeZone: string): string {
  return `${formatDate(value, timeZone, 'day')}, ${formatDate(value, timeZone, 'time')}`;
}

/** Formats a past time compactly: "Just now", "5m ago", "3h ago", "2d ago", then the date. */
export function formatElapsedTime(value: DateInput, now: Date, timeZone: string): string {
  const minuteCount = differenceInMinutes(now, value);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < minutesInHour) return `${minuteCount}m ago`;
  if (minuteCount < minutesInDay) return `${differenceInHours(now, value)}h ago`;
  const dayCount = Math.floor(minuteCount / minutesInDay);
  return dayCount < daysInWeek ? `${dayCount}d ago` : formatDate(value, timeZone, dayCount < 300 ? 'day' : 'date');
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}
