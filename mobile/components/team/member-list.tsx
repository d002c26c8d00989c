import type { Member } from '@hirebell/contracts/team';
import { formatCount } from '@hirebell/contracts/text';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { ActionSheet } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { CrownIcon, UserMinusIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { StatusPill } from '@/components/ui/status-pill';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { getErrorText } from '@/lib/api/error-text';
import { removeMember } from '@/lib/api/team';

export function MemberList({ members }: { members: Member[] }) {
  const { user, isOwner } = useMembership();
  const { item: selectedMember, ...actionSheet } = useSheetItem<Member>();
  const { item: memberToRemove, ...removalSheet } = useSheetItem<Member>();
  const removal = useMutation({
    mutationFn: (member: Member) => removeMember(member.userId),
    onSuccess: (_result, member) => showToast(`${member.name} was removed from the team.`),
    onError: (error) => showToast(getErrorText(error, { not_found: 'That person has already left the team.' })),
    onSettled: removalSheet.sheetProps.onClose,
  });

  return (
    <>
      <ListGroup caption={formatCount(members.length, 'member')}>
        {members.map((member) => (
          <ListRow
            key={member.id}
            label={member.userId === user.id ? `${member.name} (you)` : member.name}
            description={member.email}
            truncateDescription
            leading={<InitialsAvatar name={member.name} size={40} />}
            trailing={member.role === 'owner' ? <StatusPill tone="primary" label="Owner" /> : undefined}
            onPress={isOwner && member.userId !== user.id ? () => actionSheet.openSheet(member) : undefined}
          />
        ))}
      </ListGroup>
      {selectedMember && (
        <ActionSheet
          {...actionSheet.sheetProps}
          title={selectedMember.name}
          actions={[
            {
              label: 'Make owner',
              icon: CrownIcon,
              onPress: () => router.push({ pathname: '/company/transfer', params: { userId: selectedMember.userId } }),
            },
            {
              label: 'Remove from team',
              icon: UserMinusIcon,
              tone: 'error',
              onPress: () => removalSheet.openSheet(selectedMember),
            },
          ]}
        />
      )}
      {memberToRemove && (
        <ConfirmSheet
          {...removalSheet.sheetProps}
          title="Remove from team?"
          text={`${memberToRemove.name} loses access and stops getting notifications right away. Their notes stay, as “Former member”.`}
          confirmButton={{
            label: 'Remove',
            offlineLabel: 'Connect to remove',
            variant: 'destructive',
            loading: removal.isPending,
            onPress: () => removal.mutate(memberToRemove),
          }}
        />
      )}
    </>
  );
}
