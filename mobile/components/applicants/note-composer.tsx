import { createNoteSchema, MAX_NOTE_LENGTH } from '@hirebell/contracts/applicants';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { AppButton } from '@/components/ui/app-button';
import { Column, Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { useStoredText } from '@/hooks/use-stored-text';
import { noteWrite } from '@/lib/api/applicant-writes';
import { enqueueWrite } from '@/lib/offline/write-queue';

export function NoteComposer({ applicantId, applicantName }: { applicantId: string; applicantName: string }) {
  const [text, setText] = useStoredText(`note:${applicantId}`);
  const queueMutation = useMutation({
    mutationFn: (body: string) => enqueueWrite(noteWrite, { applicantId, applicantName, noteId: randomUUID(), body }),
    onSuccess: () => setText(null),
  });
  const { data: body, error } = createNoteSchema.shape.body.safeParse(text);
  const errorText = text.trim() ? error?.issues[0]?.message : undefined;

  return (
    <Row align="flex-start">
      <Column fill>
        <TextField
          multiline
          hideLabel
          label="Note"
          placeholder="Write a note"
          helperText="Only your team sees notes."
          height={92}
          maxLength={text ? MAX_NOTE_LENGTH : undefined}
          errorText={errorText}
          value={text}
          onChangeText={setText}
        />
      </Column>
      <AppButton
        compact
        label="Add"
        aria-label="Add note"
        disabled={!body || queueMutation.isPending}
        onPress={() => body && queueMutation.mutate(body)}
      />
    </Row>
  );
}
