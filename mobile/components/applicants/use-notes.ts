import type { Note } from '@hirebell/contracts/applicants';

import { useMembership } from '@/context/session-provider';
import { noteDeletionWrite, noteWrite } from '@/lib/api/applicant-writes';
import { usePendingPayloads, useQueuedWrites } from '@/lib/offline/write-queue';

export interface DisplayedNote extends Note {
  /** Set while the note exists only in this device's queue. */
  queuedWrite?: { id: string; hasFailed: boolean };
}

/** Returns the stored and queued notes that are not being deleted, newest first. */
export function useNotes(applicantId: string, storedNotes: Note[] = []): DisplayedNote[] {
  const { user } = useMembership();
  const deletions = usePendingPayloads(noteDeletionWrite);
  const queuedNotes = useQueuedWrites(noteWrite)
    .filter(
      ({ payload }) => payload.applicantId === applicantId && !storedNotes.some(({ id }) => id === payload.noteId),
    )
    .map(({ id, payload, createdAt, failure }) => ({
      id: payload.noteId,
      applicantId,
      authorId: user.id,
      authorName: user.name,
      body: payload.body,
      createdAt,
      queuedWrite: { id, hasFailed: failure !== null },
    }));

  return [...storedNotes, ...queuedNotes].filter(({ id }) => !deletions.some(({ noteId }) => noteId === id)).reverse();
}
