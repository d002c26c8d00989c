import { listDays } from '@hirebell/contracts/interview-times';
import { scheduleInterviewSchema } from '@hirebell/contracts/interviews';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { TextField } from '@/components/ui/text-field';
import { useMembership } from '@/context/session-provider';
import { formatTime } from '@/lib/time-text';

import { formatInterviewDay } from './interview-status';
import { ScrollingChips } from './scrolling-chips';

export const DEFAULT_DURATION_MINUTES = 30;
export const DEFAULT_START_MINUTE = 13 * minutesInHour;
export const LAST_MINUTE = 23 * minutesInHour;
const FIRST_MINUTE = 5 * minutesInHour;
const DAY_COUNT = 30;
/** A job's location is often only its city. */
const ADDRESS_OR_LINK = /[\d/]/;
const DURATIONS = [15, 20, 30, 45, 60, 90];

interface DayChipsProps {
  role: 'radio' | 'checkbox';
  now: Date;
  selectedDays: string[];
  onPress(day: string): void;
}

export function DayChips({ role, now, selectedDays, onPress }: DayChipsProps) {
  const { timeZone } = useMembership().company;
  return (
    <ScrollingChips
      {...{ role, onPress }}
      label={role === 'radio' ? 'Day' : 'Days'}
      values={listDays(now, DAY_COUNT, timeZone)}
      selectedValues={selectedDays}
      formatValue={(day) => formatInterviewDay(day, now, timeZone)}
    />
  );
}

interface TimeChipsProps {
  label: string;
  stepMinutes: number;
  value: number;
  onChange(minuteOfDay: number): void;
}

export function TimeChips({ label, stepMinutes, value, onChange }: TimeChipsProps) {
  const length = (LAST_MINUTE - FIRST_MINUTE) / stepMinutes + 1;
  const minutes = Array.from({ length }, (_value, index) => FIRST_MINUTE + index * stepMinutes);
  return (
    <ScrollingChips
      label={label}
      // A candidate's booking can lie between two steps.
      values={[...new Set([...minutes, value])].sort((first, second) => first - second)}
      selectedValues={[value]}
      formatValue={(minute) => formatTime(new Date(minute * millisecondsInMinute).toISOString(), 'UTC')}
      onPress={onChange}
    />
  );
}

export interface InterviewDetails {
  durationMinutes: number;
  location: string;
}

export function findLocationError(location: string): string | undefined {
  return scheduleInterviewSchema.shape.location.safeParse(location).error?.issues[0]?.message;
}

export function DetailFields({
  details,
  onChange,
}: {
  details: InterviewDetails;
  onChange(changes: Partial<InterviewDetails>): void;
}) {
  return (
    <>
      <ScrollingChips
        label="Length"
        values={DURATIONS}
        selectedValues={[details.durationMinutes]}
        formatValue={(minuteCount) => `${minuteCount} min`}
        onPress={(durationMinutes) => onChange({ durationMinutes })}
      />
      <TextField
        label="Where"
        placeholder="An address, or a link for a video call"
        helperText={ADDRESS_OR_LINK.test(details.location) ? undefined : 'Add the street address if they’re coming in.'}
        errorText={findLocationError(details.location)}
        value={details.location}
        onChangeText={(location) => onChange({ location })}
      />
    </>
  );
}
