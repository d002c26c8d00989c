import { formatDate } from '@hirebell/contracts/dates';
import type { JobResults } from '@hirebell/contracts/results';
import { formatCount, formatInteger } from '@hirebell/contracts/text';
import { millisecondsInDay } from 'date-fns/constants';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { createStylesHook } from '@/lib/theme/colors';

const PLOT_HEIGHT = 112;
const EMPTY_BAR_HEIGHT = 2;
const MIN_DAY_COUNT = 7;
/** With more days than this, a bar is narrower than its count. */
const MAX_LABELED_DAY_COUNT = 10;

type DailyApplicants = JobResults['dailyApplicants'];

/** `date` is already a calendar date in the company's time zone, and parses as midnight UTC. */
function formatDay(date: string): string {
  return formatDate(date, 'UTC', 'day');
}

/** Appends empty days, so that the first days of a round do not fill the whole width. */
function padDays(days: DailyApplicants): DailyApplicants {
  const lastDay = days.at(-1);
  if (!lastDay || days.length >= MIN_DAY_COUNT) return days;
  const date = new Date(Date.parse(lastDay.date) + millisecondsInDay).toISOString();
  return padDays([...days, { date, applicantCount: 0 }]);
}

export function DailyApplicantsChart({ days }: { days: DailyApplicants }) {
  const styles = useStyles();
  const columns = padDays(days);
  const maxCount = Math.max(1, ...days.map((day) => day.applicantCount));
  const [peakDay, tiedDay] = days.filter((day) => day.applicantCount === maxCount);
  const description = days
    .filter((day) => day.applicantCount > 0)
    .map((day) => `${formatDay(day.date)}: ${day.applicantCount}`)
    .join(', ');

  return (
    <Column gap="sm">
      {peakDay && !tiedDay && (
        <AppText color="onSurfaceVariant">{`Best day: ${formatDay(peakDay.date)}, with ${formatCount(maxCount, 'applicant')}`}</AppText>
      )}
      <View accessible role="img" aria-label={`Applicants per day. ${description}`} style={styles.plot}>
        {columns.map(({ date, applicantCount }) => (
          <Column key={date} fill gap="xs">
            {applicantCount > 0 && columns.length <= MAX_LABELED_DAY_COUNT && (
              <AppText variant="pill" align="center" numberOfLines={1} maxFontSizeMultiplier={1}>
                {formatInteger(applicantCount)}
              </AppText>
            )}
            <View
              style={[
                applicantCount > 0 ? styles.bar : styles.emptyBar,
                { height: EMPTY_BAR_HEIGHT + (PLOT_HEIGHT * applicantCount) / maxCount },
              ]}
            />
          </Column>
        ))}
      </View>
      <Row aria-hidden justify="space-between">
        {[columns[0], columns.at(-1)].map(
          (day) =>
            day && (
              <AppText key={day.date} variant="metadata" color="onSurfaceVariant">
                {formatDay(day.date)}
              </AppText>
            ),
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, marginTop: 4 },
  bar: { borderTopLeftRadius: 4, borderTopRightRadius: 4, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.outlineVariant },
}));
