import { formatDate } from '@hirebell/contracts/dates';
import type { Job } from '@hirebell/contracts/jobs';
import { LIVE_WINDOW_DAYS } from '@hirebell/contracts/live-window';
import { formatMoney } from '@hirebell/contracts/money';
import { formatRepostSkipReason, type RepostSchedule } from '@hirebell/contracts/scheduled-reposts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ArrowsClockwiseIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createRepostScheduleQuery } from '@/lib/api/scheduled-reposts';

import { ScheduledRepostSheet } from './scheduled-repost-sheet';

function describeSchedule(
  { scheduledRepost, quote, isFilled }: RepostSchedule,
  endDate: string,
  country: string,
): ListRowProps {
  const price = formatMoney(quote.total, quote.currency, country);
  if (!scheduledRepost)
    return { label: 'Repost when it ends', description: `${LIVE_WINDOW_DAYS} more days for ${price}` };
  if (isFilled) return { tone: 'neutral', label: 'We won’t repost it', description: 'You’ve filled every opening' };
  if (scheduledRepost.expectedTotal !== quote.total)
    return {
      tone: 'warning',
      label: 'The repost’s price changed',
      description: `It needs confirming again at ${price}`,
    };
  return { tone: 'success', label: 'Repost scheduled', description: `${endDate} · ${price}` };
}

/** Offers the owner a repost at expiry, or shows what became of one. The route parameter `sheet=repost` opens it. */
export function ScheduledRepostRow({ job }: { job: Job }) {
  const { company, isOwner } = useMembership();
  const { data: schedule } = useScreenQuery(createRepostScheduleQuery(job.id));
  const isOpenedByLink = useLocalSearchParams().sheet === 'repost';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!schedule || !job.expiresAt) return null;

  if (job.status !== 'live')
    return schedule.skipReason && <Notice tone="info" text={formatRepostSkipReason(schedule.skipReason)} />;
  if (!schedule.scheduledRepost && (!isOwner || schedule.isFilled)) return null;

  function closeSheet(): void {
    setIsSheetOpen(false);
    if (isOpenedByLink) router.setParams({ sheet: undefined });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          {...describeSchedule(schedule, formatDate(job.expiresAt, company.timeZone), company.country)}
          icon={ArrowsClockwiseIcon}
          onPress={isOwner ? () => setIsSheetOpen(true) : undefined}
        />
      </ListGroup>
      <ScheduledRepostSheet
        job={job}
        expiresAt={job.expiresAt}
        schedule={schedule}
        visible={isOwner && (isSheetOpen || isOpenedByLink)}
        onClose={closeSheet}
      />
    </>
  );
}
