import { formatDate } from '@hirebell/contracts/dates';
import { normalizeSingleLineText, truncateText } from '@hirebell/contracts/text';

import { ClockIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { StatusPill } from '@/components/ui/status-pill';
import { useMembership } from '@/context/session-provider';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { supportRequestsQuery } from '@/lib/api/account';
import { supportRequestWrite } from '@/lib/api/account-writes';
import { useQueuedWrites } from '@/lib/offline/write-queue';

const MAX_EXCERPT_LENGTH = 60;

function createExcerpt(body: string): string {
  return truncateText(normalizeSingleLineText(body), MAX_EXCERPT_LENGTH);
}

export function SupportHistory() {
  const { company } = useMembership();
  const requests = useScreenQuery(supportRequestsQuery).data ?? [];
  const writes = useQueuedWrites(supportRequestWrite).filter(({ payload }) =>
    requests.every(({ id }) => id !== payload.id),
  );
  if (requests.length + writes.length === 0) return null;

  return (
    <ListGroup caption="Your recent requests">
      {writes.map(({ payload, failure }) => (
        <ListRow
          key={payload.id}
          label={createExcerpt(payload.body)}
          trailing={
            failure ? (
              <StatusPill tone="error" label="Not sent" />
            ) : (
              <StatusPill tone="warning" icon={ClockIcon} label="Waiting to send" />
            )
          }
        />
      ))}
      {requests.map(({ id, body, jobTitle, createdAt, reference }) => (
        <ListRow
          key={id}
          label={createExcerpt(body)}
          description={[formatDate(createdAt, company.timeZone), jobTitle].filter(Boolean).join(' · ')}
          trailing={<StatusPill tone="neutral" label={reference} />}
        />
      ))}
    </ListGroup>
  );
}
