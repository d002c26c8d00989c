import { FIRST_NAME_PLACEHOLDER, MAX_MESSAGE_LENGTH } from '@hirebell/contracts/messages';
import {
  JOB_TITLE_PLACEHOLDER,
  MAX_REPLY_TITLE_LENGTH,
  savedReplyFieldsSchema,
  type SavedReply,
} from '@hirebell/contracts/saved-replies';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DiscardChangesSheet } from '@/components/ui/discard-changes-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { TrashIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { SwitchRow } from '@/components/ui/switch-row';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';
import { savedReplyWrite } from '@/lib/api/saved-replies';
import { navigateBack } from '@/lib/navigation';
import { enqueueWrite } from '@/lib/offline/write-queue';

const NEW_REPLY_FIELDS = { title: '', body: `Hi ${FIRST_NAME_PLACEHOLDER},\n\n`, isDecline: false };

/** The screen that edits `reply`, or creates one. */
export function SavedReplyForm({ reply }: { reply: SavedReply | undefined }) {
  const [id] = useState(() => reply?.id ?? randomUUID());
  const { form, control, submitForm, isSubmitting, isSaved, errorText } = useSchemaForm({
    schema: savedReplyFieldsSchema,
    defaultValues: reply ?? NEW_REPLY_FIELDS,
    onSubmit: (fields) => enqueueWrite(savedReplyWrite, { reply: { ...fields, id }, isDeleted: false }),
  });
  const { isDirty } = useFormState({ control });
  const { field: declineField } = useController({ control, name: 'isDecline' });

  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const closeSheet = () => setIsConfirmingDeletion(false);
  const { runAfterDismissal, onDismiss } = useSheetDismissal(closeSheet);
  const deletion = useMutation({
    mutationFn: (deletedReply: SavedReply) => enqueueWrite(savedReplyWrite, { reply: deletedReply, isDeleted: true }),
  });

  return (
    <Screen
      header={<NavigationHeader title={reply ? 'Edit reply' : 'New reply'} fallbackHref="/saved-replies" />}
      footer={<SubmitButton label="Save reply" loading={isSubmitting} errorText={errorText} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="title"
        label="Name"
        placeholder="Trial shift"
        maxLength={MAX_REPLY_TITLE_LENGTH}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label="Reply"
        height={200}
        maxLength={MAX_MESSAGE_LENGTH}
        helperText={`We fill in ${FIRST_NAME_PLACEHOLDER} and ${JOB_TITLE_PLACEHOLDER}.`}
      />
      <ListGroup>
        <SwitchRow
          label="This is a decline"
          description="Sending it moves them to Rejected"
          checked={declineField.value ?? false}
          onChange={declineField.onChange}
        />
      </ListGroup>
      {reply && (
        <>
          <AppButton
            compact
            variant="destructive"
            icon={TrashIcon}
            label="Delete reply"
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <ConfirmSheet
            title="Delete this reply?"
            text="It will be gone for the whole team. Messages you’ve already sent stay."
            visible={isConfirmingDeletion}
            onClose={closeSheet}
            onDismiss={onDismiss}
            confirmButton={{
              label: 'Delete',
              variant: 'destructive',
              onPress: () => runAfterDismissal(() => deletion.mutate(reply)),
            }}
          />
        </>
      )}
      <DiscardChangesSheet
        hasChanges={isDirty}
        isSaved={isSaved || deletion.isSuccess}
        onSaved={() => navigateBack('/saved-replies')}
      />
    </Screen>
  );
}
