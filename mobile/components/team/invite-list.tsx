import { formatDate } from '@hirebell/contracts/dates';
import type { Invite } from '@hirebell/contracts/team';
import { useMutation } from '@tanstack/react-query';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { EnvelopeSimpleIcon, WarningCircleIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { useServerTime } from '@/hooks/use-server-time';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { getErrorText } from '@/lib/api/error-text';
import { INVITE_ERROR_TEXTS, resendInvite, revokeInvite } from '@/lib/api/team';
import type { Tone } from '@/lib/theme/colors';

function getInviteStatus(
  { expiresAt, deliveryFailed }: Invite,
  now: Date,
  timeZone: string,
): { text: string; tone: Tone } {
  if (deliveryFailed) return { text: 'We couldn’t deliver this invite', tone: 'error' };
  const expiryDay = formatDate(expiresAt, timeZone, 'day');
  return new Date(expiresAt) > now
    ? { text: `Pending · expires ${expiryDay}`, tone: 'warning' }
    : { text: `Expired ${expiryDay}`, tone: 'neutral' };
}

export function InviteList({ invites }: { invites: Invite[] }) {
  const { company, isOwner } = useMembership();
  const now = useServerTime();
  const { item: selectedInvite, openSheet, sheetProps } = useSheetItem<Invite>();

  const sharedOptions = {
    onError: (error: Error) => showToast(getErrorText(error, INVITE_ERROR_TEXTS)),
    onSettled: sheetProps.onClose,
  };
  const resend = useMutation({
    ...sharedOptions,
    mutationFn: resendInvite,
    onSuccess: () => showToast('Invite sent again, with a new code.'),
  });
  const revoke = useMutation({
    ...sharedOptions,
    mutationFn: revokeInvite,
    onSuccess: () => showToast('Invite revoked.'),
  });

  return (
    <>
      {invites.length > 0 && (
        <ListGroup caption="Invites">
          {invites.map((invite) => {
            const { text, tone } = getInviteStatus(invite, now, company.timeZone);
            return (
              <ListRow
                key={invite.id}
                label={invite.invitedEmail}
                description={text}
                leading={
                  <IconTile
                    icon={invite.deliveryFailed ? WarningCircleIcon : EnvelopeSimpleIcon}
                    tone={tone}
                    size={40}
                  />
                }
                onPress={isOwner ? () => openSheet(invite) : undefined}
              />
            );
          })}
        </ListGroup>
      )}
      {selectedInvite && (
        <Sheet
          {...sheetProps}
          floating
          title="Manage invite"
          footer={
            <>
              <AppButton
                label="Resend invite"
                offlineLabel="Connect to resend"
                loading={resend.isPending}
                onPress={() => resend.mutate(selectedInvite.id)}
              />
              <AppButton
                variant="destructive"
                label="Revoke invite"
                offlineLabel="Connect to revoke"
                loading={revoke.isPending}
                onPress={() => revoke.mutate(selectedInvite.id)}
              />
            </>
          }
        >
          <AppText color="onSurfaceVariant">
            {selectedInvite.deliveryFailed
              ? `Our email didn’t reach ${selectedInvite.invitedEmail}. If the address is right, resend the invite. If not, revoke it and send a new one.`
              : `${selectedInvite.invitedEmail} hasn’t joined yet. If you resend or revoke the invite, the earlier code stops working.`}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
