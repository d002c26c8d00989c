import { transferOwnershipSchema, type Member } from '@hirebell/contracts/team';
import { Redirect, router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';

import { PasswordConfirmationField } from '@/components/company/password-confirmation-field';
import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { NavigationHeader } from '@/components/navigation/headers';
import { ChoiceRow } from '@/components/ui/choice-row';
import { EmptyState } from '@/components/ui/empty-state';
import { FieldFrame } from '@/components/ui/field-frame';
import { CreditCardIcon, UserIcon, UsersIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { showToast } from '@/components/ui/toast';
import { useMembership } from '@/context/session-provider';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { teamQuery, transferOwnership } from '@/lib/api/team';
import { navigateBack } from '@/lib/navigation';
import { refreshUserAfterWrite } from '@/lib/session/session';

const header = <NavigationHeader title="Transfer ownership" fallbackHref="/settings" />;

function TransferForm({ members }: { members: Member[] }) {
  const { userId } = useLocalSearchParams();
  const { control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: transferOwnershipSchema,
    defaultValues: { userId: members.find((member) => member.userId === userId)?.userId ?? '', password: '' },
    errorTexts: { not_found: 'That person is no longer on the team. Choose someone else.' },
    onSubmit: (values) => transferOwnership(values).finally(refreshUserAfterWrite),
  });
  const { field, fieldState } = useController({ control, name: 'userId' });

  const footer = (
    <SubmitButton
      label="Transfer ownership"
      offlineLabel="Connect to transfer"
      loading={isSubmitting}
      errorText={errorText}
      onPress={submitForm}
    />
  );

  return (
    <Screen header={header} footer={footer} gap="xl">
      <ListGroup caption="What happens">
        <ListRow
          icon={UserIcon}
          tone="neutral"
          label="You become a member"
          description="Only the new owner can publish, pay, invite or hand the company back."
        />
        <ListRow
          icon={CreditCardIcon}
          tone="neutral"
          label="Your card is removed"
          description="Live jobs keep running, and the free trial doesn’t restart."
        />
      </ListGroup>
      <FieldFrame label="New owner" errorText={fieldState.error?.message}>
        <Column role="radiogroup" aria-label="New owner">
          <ListGroup>
            {members.map((member) => (
              <ChoiceRow
                key={member.id}
                role="radio"
                label={member.name}
                description={member.email}
                truncateDescription
                leading={<InitialsAvatar name={member.name} size={40} />}
                checked={member.userId === field.value}
                onPress={() => field.onChange(member.userId)}
              />
            ))}
          </ListGroup>
        </Column>
      </FieldFrame>
      <PasswordConfirmationField control={control} />
    </Screen>
  );
}

export default function TransferOwnershipRoute() {
  const { isOwner } = useMembership();
  const [wasOwner] = useState(isOwner);
  const query = useScreenQuery(teamQuery);
  const members = query.data?.members.filter((member) => member.role !== 'owner');

  // The role decides, not the response to the transfer, which may be lost.
  useFocusEffect(
    useCallback(() => {
      if (isOwner || !wasOwner) return;
      showToast('Ownership transferred. You’re now a member.');
      navigateBack('/team');
    }, [isOwner, wasOwner]),
  );

  if (!wasOwner) return <Redirect href="/settings" />;
  if (members?.length) return <TransferForm members={members} />;
  return (
    <Screen header={header}>
      {members ? (
        <EmptyState
          illustration={<SpotIllustration icon={UsersIcon} />}
          title="No one to hand over to yet"
          text="Invite the new owner to your team. Once they’ve joined, you can transfer the company here."
          action={{ label: 'Invite a teammate', onPress: () => router.dismissTo('/team') }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
