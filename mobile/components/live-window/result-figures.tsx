import { formatMoney } from '@hirebell/contracts/money';
import type { JobResults } from '@hirebell/contracts/results';
import { formatInteger } from '@hirebell/contracts/text';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { CalendarBlankIcon, CheckCircleIcon, MoneyIcon, UsersIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useMembership } from '@/context/session-provider';
import { useHasLargeText } from '@/lib/theme/font-scale';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

const MISSING_VALUE = '–';

function createCountFigure(count: number | undefined, singular: string) {
  return {
    label: count === 1 ? singular : `${singular}s`,
    value: count === undefined ? MISSING_VALUE : formatInteger(count),
  };
}

/** The cost per hire. Until there is a hire, the cost per applicant, and before that the total. */
function createCostFigure(results: JobResults | undefined, country: string) {
  if (!results) return { label: 'Cost', value: MISSING_VALUE };
  const { costPerHire, costPerApplicant, totalCost, currency } = results;
  if (totalCost === 0) return { label: 'Cost', value: 'Free' };
  const value = formatMoney(costPerHire ?? costPerApplicant ?? totalCost, currency, country);
  if (costPerHire !== null) return { label: 'Cost per hire', value };
  return { label: costPerApplicant === null ? 'Cost' : 'Per applicant', value };
}

function useFigures(results: JobResults | undefined) {
  const { country } = useMembership().company;
  return [
    { icon: UsersIcon, tone: 'primary', ...createCountFigure(results?.applicantCount, 'Applicant') },
    { icon: CalendarBlankIcon, tone: 'info', ...createCountFigure(results?.interviewCount, 'Interview') },
    { icon: CheckCircleIcon, tone: 'success', ...createCountFigure(results?.hiredCount, 'Hire') },
    { icon: MoneyIcon, tone: 'warning', ...createCostFigure(results, country) },
  ] as const;
}

/** Shows dashes until `results` has loaded, so the layout does not shift. */
export function ResultFigureRow({ results }: { results: JobResults | undefined }) {
  const hasLargeText = useHasLargeText();
  return (
    <Row wrap align="flex-start" justify="space-between">
      {useFigures(results).map(({ tone, label, value }) => (
        <Column key={tone} style={hasLargeText && styles.cell}>
          <AppText variant="section">{value}</AppText>
          <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

export function ResultFigureGrid({ results }: { results: JobResults }) {
  return (
    <Row wrap role="list" aria-label="Totals" gap="md" align="stretch">
      {useFigures(results).map(({ icon, tone, label, value }) => (
        <Column key={tone} role="listitem" style={styles.cell}>
          <SurfaceCard style={styles.card}>
            <IconTile standalone icon={icon} tone={tone} />
            <Column>
              <AppText variant="metadata" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
                {label}
              </AppText>
              <AppText variant="headline" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
                {value}
              </AppText>
            </Column>
          </SurfaceCard>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, justifyContent: 'space-between' },
});
