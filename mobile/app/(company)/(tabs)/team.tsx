import { useEffect } from 'react';

import { TabHeader } from '@/components/navigation/headers';
import { InviteForm } from '@/components/team/invite-form';
import { InviteList } from '@/components/team/invite-list';
import { MemberList } from '@/components/team/member-list';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-fallback';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import { useMembership } from '@/context/session-provider';
import { useRefresh } from '@/hooks/use-refresh';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { cacheKeys } from '@/lib/api/cache-keys';
import { invalidateCachedQueries } from '@/lib/api/cache-updates';
import { POLL_INTERVAL_MS } from '@/lib/api/query-client';
import { teamQuery } from '@/lib/api/team';

export default function TeamRoute() {
  const { user, company, isOwner } = useMembership();
  const query = useScreenQuery({ ...teamQuery, refetchInterval: POLL_INTERVAL_MS });
  const refresh = useRefresh(query.refetch);

  // The team is polled more often than the session's user, so it shows a transfer of ownership first.
  const isRoleOutdated = query.data?.members.some(({ userId, role }) => userId === user.id && role !== user.role);
  useEffect(() => {
    if (isRoleOutdated) invalidateCachedQueries(cacheKeys.currentUser);
  }, [isRoleOutdated]);

  return (
    <Screen
      header={<TabHeader title="Team" subtitle={company.name} actions={<RefreshButton {...refresh} />} />}
      refresh={refresh}
      gap="xl"
    >
      {isOwner && <InviteForm />}
      {query.data ? (
        <>
          <InviteList invites={query.data.invites} />
          <MemberList members={query.data.members} />
          {!isOwner && <Notice tone="neutral" text="Only the owner can invite or remove teammates." />}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
