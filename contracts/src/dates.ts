import { TZDateMini } from '@date-fns/tz/date/mini';
import { tzName } from '@date-fns/tz/tzName';
import { daysInWeek, millisecondsInDay, minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';

import { DEFAULT_LANGUAGE, type Language } from './i18n/language';

type DateInput = Date | string;

const DATE_PATTERNS = {
  /** Aug 13 */
  day: 'MMM d',
  /** Aug 13, 2027 */
  date: 'MMM d, yyyy',
  /** 2027-08-13 */
  isoDate: 'yyyy-MM-dd',
  /** Friday, Aug 13 */
  weekday: 'EEEE, MMM d',
  /** Fri, Aug 13 */
  shortWeekday: 'EEE, MMM d',
  /** 8:30 PM */
  time: 'h:mm a',
  /** Aug 13, 8:30 PM */
  dateTime: 'MMM d, h:mm a',
};

type DateStyle = keyof typeof DATE_PATTERNS;

const DATE_FORMATS: Record<Language, { locale?: typeof es; patterns: Record<DateStyle, string> }> = {
  en: { patterns: DATE_PATTERNS },
  es: {
    locale: es,
    patterns: {
      ...DATE_PATTERNS,
      day: "d 'de' MMM",
      date: "d 'de' MMMM 'de' yyyy",
      weekday: "EEEE d 'de' MMMM",
      shortWeekday: "EEE d 'de' MMM",
      time: 'h:mm aaaa',
      dateTime: "d 'de' MMM, h:mm aaaa",
    },
  },
};

/** Zone names that an old phone may lack, each with an older name that has the same clock today. */
const FALLBACK_TIME_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Argentina/Buenos_Aires',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Buenos_Aires',
  'Asia/Atyrau': 'Asia/Aqtobe',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const MAX_CACHED_TEXT_COUNT = 5000;

// Lists and public pages format the same dates on every render, and each conversion to a time zone calls Intl four times.
const cachedTexts = new Map<string, string>();

/** Returns a date whose getters and setters use the wall clock of `timeZone`. */
export function convertToTimeZone(timeMs: number, timeZone: string): Date {
  // For an IANA zone, this needs only Intl's `longOffset` zone name. Hermes 0.14 implements it on iOS and Android, so
  // the app omits the polyfills that the README of @date-fns/tz lists.
  const zonedDate = new TZDateMini(timeMs, timeZone);
  if (!Number.isNaN(zonedDate.getTime())) return zonedDate;
  // Hermes reads the phone's zone table. For a missing name without a fallback, the phone's own zone applies.
  const fallbackZone = FALLBACK_TIME_ZONES[timeZone];
  return fallbackZone ? convertToTimeZone(timeMs, fallbackZone) : new Date(timeMs);
}

export function formatDate(
  value: DateInput,
  timeZone: string,
  style: DateStyle = 'date',
  language = DEFAULT_LANGUAGE,
): string {
  const timeMs = new Date(value).getTime();
  const cacheKey = `${timeMs} ${timeZone} ${style} ${language}`;
  let text = cachedTexts.get(cacheKey);
  if (text === undefined) {
    const { patterns, locale } = DATE_FORMATS[language];
    text = format(convertToTimeZone(timeMs, timeZone), patterns[style], { locale });
    if (cachedTexts.size >= MAX_CACHED_TEXT_COUNT) cachedTexts.clear();
    cachedTexts.set(cacheKey, text);
  }
  return text;
}

export function formatDateTime(value: DateInput, timeZone: string): string {
  return formatDate(value, timeZone, 'dateTime');
}

/** Formats "PDT" or "GMT+2": the zone in which formatDate() shows `value`. */
export function formatTimeZoneName(value: DateInput, timeZone: string): string {
  const zonedDate = convertToTimeZone(new Date(value).getTime(), timeZone);
  return zonedDate instanceof TZDateMini && zonedDate.timeZone
    ? tzName(zonedDate.timeZone, zonedDate, 'short')
    : 'local time';
}

/** Puts a no-break space before AM or PM, so that a line never wraps inside a time. */
export function joinDayPeriod(text: string): string {
  return text.replace(/(\d) (?=[AP]M\b)/g, '$1\u00a0');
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

const WEEKDAY_PREFIXES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Formats a conversation's date separator: "Today", "Yesterday", "Friday, Aug 13", or the date with its year. */
export function formatDayHeading(createdAt: string, now: Date, timeZone: string): string {
  const elapsedDays = (now.getTime() - Date.parse(createdAt)) / millisecondsInDay;
  const heading = formatDate(createdAt, timeZone, elapsedDays < 300 ? 'weekday' : 'date');
  if (elapsedDays > 3) return heading;

  // Weekdays are compared because subtracting 24 hours can skip or repeat a day at a daylight-saving change.
  const todayHeading = formatDate(now, timeZone, 'weekday');
  if (heading === todayHeading) return 'Today';
  const yesterdayPrefix = WEEKDAY_PREFIXES.at(WEEKDAY_PREFIXES.indexOf(todayHeading.slice(0, 3)) - 1);
  return heading.slice(0, 3) === yesterdayPrefix ? 'Yesterday' : heading;
}
