import { createInviteSchema } from '@hirebell/contracts/team';
import { Keyboard } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconTile } from '@/components/ui/icon-tile';
import { UserPlusIcon } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SurfaceCard } from '@/components/ui/surface-card';
import { EMAIL_INPUT_PROPS } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { createInvite, INVITE_ERROR_TEXTS } from '@/lib/api/team';

export function InviteForm() {
  const { form, control, submitForm, isSubmitting, errorText } = useSchemaForm({
    schema: createInviteSchema,
    defaultValues: { email: '' },
    errorTexts: INVITE_ERROR_TEXTS,
    async onSubmit({ email }): Promise<void> {
      await createInvite(email);
      form.reset();
      Keyboard.dismiss();
      showToast(`Invite sent to ${email}.`);
    },
  });

  return (
    <SurfaceCard>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={UserPlusIcon} size={44} />
          <Column fill>
            <AppText role="heading" aria-level={2} variant="cardTitle">
              Invite a teammate
            </AppText>
            <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
              They can review, rate and message applicants. Add as many as you like, free.
            </AppText>
          </Column>
        </Row>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
          control={control}
          name="email"
          label="Email"
          placeholder="teammate@example.com"
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        {errorText && <Notice tone="error" text={errorText} />}
        <AppButton label="Send invite" offlineLabel="Connect to invite" loading={isSubmitting} onPress={submitForm} />
      </Column>
    </SurfaceCard>
  );
}
