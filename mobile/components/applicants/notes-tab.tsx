import type { ApplicantSummary } from '@hirebell/contracts/applicants';
import { formatElapsedTime } from '@hirebell/contracts/dates';
import { useState } from 'react';

import { AppIconButton } from '@/components/ui/app-icon-button';
import { AppText } from '@/components/ui/app-text';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconLabel } from '@/components/ui/icon-label';
import { IconTile } from '@/components/ui/icon-tile';
import { ClockIcon, TrashIcon, UserIcon, WarningCircleIcon } from '@/components/ui/icons';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { Column, Row } from '@/components/ui/layout';
import { SurfaceCard } from '@/components/ui/surface-card';
import { useMembership } from '@/context/session-provider';
import { useServerTime } from '@/hooks/use-server-time';
import { noteDeletionWrite } from '@/lib/api/applicant-writes';
import { enqueueWrite } from '@/lib/offline/write-queue';
import { deleteWrite } from '@/lib/offline/write-store';

import { NoteComposer } from './note-composer';
import type { DisplayedNote } from './use-notes';

const AVATAR_SIZE = 36;

function NoteStatus({ note, now }: { note: DisplayedNote; now: Date }) {
  const { timeZone } = useMembership().company;
  if (note.queuedWrite?.hasFailed) return <IconLabel icon={WarningCircleIcon} color="error" label="Not saved" />;
  if (note.queuedWrite) return <IconLabel icon={ClockIcon} label="Waiting to sync" />;
  return (
    <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
      {formatElapsedTime(note.createdAt, now, timeZone)}
    </AppText>
  );
}

interface NotesTabProps {
  applicant: ApplicantSummary;
  notes: DisplayedNote[];
  /** False while the team's notes have not been fetched. */
  isLoaded: boolean;
}

export function NotesTab({ applicant, notes, isLoaded }: NotesTabProps) {
  const { user } = useMembership();
  const now = useServerTime();
  const [noteToDelete, setNoteToDelete] = useState<DisplayedNote>();
  const subject = { applicantId: applicant.id, applicantName: applicant.name };

  function deleteNote({ id, queuedWrite }: DisplayedNote): void {
    // A queued note may already have reached the server, so the deletion is sent in either case.
    void enqueueWrite(noteDeletionWrite, { ...subject, noteId: id });
    if (queuedWrite) void deleteWrite(queuedWrite.id);
    setNoteToDelete(undefined);
  }

  return (
    <Column gap="md">
      <NoteComposer {...subject} />
      {notes.map((note) => (
        <SurfaceCard key={note.id}>
          <Row gap="md">
            {note.authorId ? (
              <InitialsAvatar name={note.authorName} size={AVATAR_SIZE} />
            ) : (
              <IconTile icon={UserIcon} tone="neutral" size={AVATAR_SIZE} />
            )}
            <Column fill>
              <AppText weight="semibold">{note.authorName}</AppText>
              <NoteStatus note={note} now={now} />
            </Column>
            {note.authorId === user.id && (
              <AppIconButton icon={TrashIcon} label="Delete note" onPress={() => setNoteToDelete(note)} />
            )}
          </Row>
          <AppText selectable>{note.body}</AppText>
        </SurfaceCard>
      ))}
      {isLoaded && notes.length === 0 && (
        <SurfaceCard>
          <AppText variant="cardTitle">No notes yet</AppText>
          <AppText color="onSurfaceVariant">Jot down first impressions, availability or how a call went.</AppText>
        </SurfaceCard>
      )}
      <ConfirmSheet
        title="Delete this note?"
        text="It will be gone for the whole team."
        visible={Boolean(noteToDelete)}
        onClose={() => setNoteToDelete(undefined)}
        confirmButton={{
          label: 'Delete',
          variant: 'destructive',
          onPress: () => noteToDelete && deleteNote(noteToDelete),
        }}
      />
    </Column>
  );
}
