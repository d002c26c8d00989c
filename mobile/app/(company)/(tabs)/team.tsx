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
import { teamQuery } from '@/lib/api/team';

export default function TeamRoute() {
  const { company, isOwner } = useMembership();
  const query = useScreenQuery(teamQuery);
  const refresh = useRefresh(query.refetch);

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
