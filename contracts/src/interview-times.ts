import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { convertToTimeZone } from './dates';

/** Times of day are minutes after midnight on the company's wall clock. */
interface TimeRange {
  /** Any instant of each day. */
  days: string[];
  startMinute: number;
  endMinute: number;
  durationMinutes: number;
}

const NOON_MINUTE = 12 * minutesInHour;

/** Returns the instant at which the wall clock of `timeZone` shows `minuteOfDay` on `day`. */
export function getZonedTime(day: Date | string, minuteOfDay: number, timeZone: string): Date {
  const zonedDate = convertToTimeZone(new Date(day).getTime(), timeZone);
  return new Date(zonedDate.setHours(Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour, 0, 0));
}

/** The inverse of getZonedTime(). `day` is noon, as in listDays(). */
export function splitZonedTime(time: string, timeZone: string): { day: string; minuteOfDay: number } {
  const zonedDate = convertToTimeZone(Date.parse(time), timeZone);
  return {
    day: getZonedTime(time, NOON_MINUTE, timeZone).toISOString(),
    minuteOfDay: zonedDate.getHours() * minutesInHour + zonedDate.getMinutes(),
  };
}

/** Returns noon of `dayCount` calendar days in `timeZone`, starting today. */
export function listDays(now: Date, dayCount: number, timeZone: string): string[] {
  const today = convertToTimeZone(getZonedTime(now, NOON_MINUTE, timeZone).getTime(), timeZone);
  return Array.from({ length: dayCount }, (_value, index) => new Date(addDays(today, index).getTime()).toISOString());
}

/** Divides each day's range into consecutive interviews, and returns their start times in order. */
export function listStartTimes({ days, startMinute, endMinute, durationMinutes }: TimeRange, timeZone: string): Date[] {
  return [...days].sort().flatMap((day) => {
    const rangeStart = getZonedTime(day, startMinute, timeZone);
    const rangeMinutes = differenceInMinutes(getZonedTime(day, endMinute, timeZone), rangeStart);
    return Array.from({ length: Math.floor(rangeMinutes / durationMinutes) }, (_value, index) =>
      addMinutes(rangeStart, index * durationMinutes),
    );
  });
}

export function findOverlappingBooking<Booking extends { startTime: Date | string; endTime: Date | string }>(
  bookings: Booking[],
  startTime: Date,
  durationMinutes: number,
): Booking | undefined {
  const endTime = addMinutes(startTime, durationMinutes);
  return bookings.find((booking) => new Date(booking.startTime) < endTime && new Date(booking.endTime) > startTime);
}
