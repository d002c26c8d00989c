import type { ActionItem } from '@hirebell/contracts/action-items';
import { getDaysLeft } from '@hirebell/contracts/live-window';
import { formatAlertHeading } from '@hirebell/contracts/performance-alerts';
import { formatCount } from '@hirebell/contracts/text';
import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { createInterviewItemRow } from '@/components/interviews/action-item-row';
import { CreditCardIcon, HourglassIcon, LightbulbIcon } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { ListCaption, ListGroup } from '@/components/ui/list-group';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useCollapsedRows } from '@/components/ui/use-collapsed-rows';
import { useMembership } from '@/context/session-provider';
import { useJobLabel } from '@/hooks/use-job-label';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { useServerTime } from '@/hooks/use-server-time';
import { actionItemsQuery } from '@/lib/api/action-items';
import { spacing } from '@/lib/theme/metrics';

import { useOtherTabRows } from './use-other-tab-rows';

type ItemRow = Pick<ListRowProps, 'icon' | 'tone' | 'label' | 'description'> & { href: Href };

/** Returns null for a cached item whose time has passed. */
function createItemRow(item: ActionItem, now: Date, timeZone: string): ItemRow | null {
  switch (item.type) {
    case 'interviews_today':
      return createInterviewItemRow(item, now, timeZone);
    case 'payment_failed':
      return {
        icon: CreditCardIcon,
        tone: 'error',
        label: 'A payment didn’t go through',
        description: `${item.jobTitle} isn’t live yet`,
        href: `/jobs/${item.jobId}/checkout`,
      };
    case 'performance_alert':
      return {
        icon: LightbulbIcon,
        tone: 'info',
        label: formatAlertHeading(item),
        description: `${item.jobTitle} · See the check-up`,
        href: `/jobs/${item.jobId}`,
      };
    case 'job_expiring': {
      const daysLeft = getDaysLeft(new Date(item.expiresAt), now);
      if (daysLeft === 0) return null;
      return {
        icon: HourglassIcon,
        tone: 'warning',
        label: `An ad ends ${daysLeft === 1 ? 'within a day' : `in ${formatCount(daysLeft, 'day')}`}`,
        description: `${item.jobTitle} · Still hiring?`,
        href: `/jobs/${item.jobId}`,
      };
    }
  }
}

/** The "Needs you" section, and the caption that separates the jobs from it. Renders nothing without an item. */
export function ActionItemList({ hasJobs }: { hasJobs: boolean }) {
  const { timeZone } = useMembership().company;
  const now = useServerTime();
  const { data: items = [] } = useScreenQuery(actionItemsQuery);
  const getJobLabel = useJobLabel();
  const itemRows = items
    .flatMap(
      (item) => createItemRow({ ...item, jobTitle: getJobLabel(item.jobId, item.jobTitle) }, now, timeZone) ?? [],
    )
    .map(({ href, ...rowProps }) => ({ ...rowProps, onPress: () => router.push(href) }));
  const otherTabRows = useOtherTabRows();
  const { visibleItems, expansionRow } = useCollapsedRows([...itemRows, ...otherTabRows]);
  if (visibleItems.length === 0) return null;

  return (
    <Column gap="lg" style={styles.section}>
      <ListGroup caption="Needs you">
        {visibleItems.map((rowProps, index) => (
          <ListRow key={index} {...rowProps} />
        ))}
        {expansionRow}
      </ListGroup>
      {hasJobs && <ListCaption text="Your jobs" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.sm },
});
