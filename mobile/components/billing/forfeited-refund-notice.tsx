import { PREMIUM_DEADLINE_HOURS, sumAmounts } from '@hirebell/contracts/billing';
import type { BoardDistribution } from '@hirebell/contracts/boards';
import { formatMoney } from '@hirebell/contracts/money';
import { addHours } from 'date-fns/addHours';

import { Notice } from '@/components/ui/notice';
import { useMembership } from '@/context/session-provider';
import { useJob } from '@/hooks/use-job';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { useServerTime } from '@/hooks/use-server-time';
import { createJobPaymentQuery } from '@/lib/api/billing';
import { createReceiptQuery } from '@/lib/api/receipts';
import { formatDateTime } from '@/lib/time-text';

function RefundWarning({ jobId, boards, deadline }: { jobId: string; boards: BoardDistribution[]; deadline: Date }) {
  const { timeZone, country } = useMembership().company;
  const postingId = useScreenQuery(createJobPaymentQuery(jobId)).data?.id;
  const { data: receipt } = useScreenQuery({ ...createReceiptQuery(postingId ?? ''), enabled: Boolean(postingId) });
  const items = receipt?.lineItems.filter((item) => boards.some(({ boardId }) => boardId === item.boardId)) ?? [];
  const refund = receipt ? `${formatMoney(sumAmounts(items), receipt.currency, country)} refund` : 'refund';
  return (
    <Notice
      tone="warning"
      title={`You’d give up a ${refund}`}
      text={`Your ad hasn’t gone live on ${boards.map((board) => board.boardName).join(' or ')}. If that’s still so on ${formatDateTime(deadline.toISOString(), timeZone)} and the job is open, we refund it.`}
    />
  );
}

/** Names the refund for undelivered premium boards that closing the job now would forfeit. */
export function ForfeitedRefundNotice({ jobId }: { jobId: string }) {
  const now = useServerTime();
  const { job } = useJob(jobId);
  if (!job?.postedAt) return null;
  const deadline = addHours(job.postedAt, PREMIUM_DEADLINE_HOURS);
  const boards = job.distributions.filter(({ premium, hasBeenLive }) => premium && !hasBeenLive);
  return boards.length > 0 && now < deadline ? <RefundWarning {...{ jobId, boards, deadline }} /> : null;
}
