import { formatDate } from '@hirebell/contracts/dates';

import type { PageContext } from '../careers';
import { getBookingState } from '../interviews';
import type { LinkedApplication } from './application-rows';

/** Returns the booking section's data in the company's time zone, or undefined when there is no section. */
export async function createBookingView(context: PageContext, application: LinkedApplication) {
  const state = await getBookingState(context, application);
  if (!state || application.withdrawnAt) return undefined;

  const { language } = context;
  const { timeZone } = application;
  const describeTime = (time: Date) => ({
    value: time.toISOString(),
    day: formatDate(time, timeZone, 'weekday', language),
    time: formatDate(time, timeZone, 'time', language),
  });
  const freeTimes = state.freeStartTimes.map(describeTime);
  return {
    ...state,
    bookedTime: state.startTime && describeTime(state.startTime),
    days: [...new Set(freeTimes.map(({ day }) => day))].map((label) => ({
      label,
      times: freeTimes.filter(({ day }) => day === label),
    })),
    // A generic name, such as "Pacific Time", holds on both sides of a daylight-saving change.
    zoneName: new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'longGeneric' })
      .formatToParts(state.startTime ?? state.freeStartTimes[0] ?? context.clock.now())
      .find(({ type }) => type === 'timeZoneName')?.value,
  };
}
