import { formatMoney } from '@hirebell/contracts/money';
import type { JobResults } from '@hirebell/contracts/results';
import { formatInteger } from '@hirebell/contracts/text';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { useMembership } from '@/context/session-provider';

function formatCostPerApplicant(
  { costPerApplicant, totalCost, currency }: JobResults,
  country: string,
): string | undefined {
  if (costPerApplicant === null) return undefined;
  return totalCost === 0 ? 'Free' : formatMoney(costPerApplicant, currency, country);
}

/** Shows dashes until `results` has loaded, so the layout does not shift. */
export function ResultFigures({ results }: { results: JobResults | undefined }) {
  const { country } = useMembership().company;
  const figures = [
    {
      label: results?.pageViewCount === 1 ? 'Page view' : 'Page views',
      value: results && formatInteger(results.pageViewCount),
    },
    {
      label: results?.applicantCount === 1 ? 'Applicant' : 'Applicants',
      value: results && formatInteger(results.applicantCount),
    },
    { label: 'Per applicant', value: results && formatCostPerApplicant(results, country) },
  ];
  return (
    <Row wrap align="flex-start">
      {figures.map(({ label, value = '–' }) => (
        <Column key={label} style={styles.figure}>
          <AppText variant="title">{value}</AppText>
          <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
