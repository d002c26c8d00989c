import { noteSchema, type Applicant, type ApplicantSummary, type Note } from '@hirebell/contracts/applicants';
import { z } from 'zod';

import { replaceOwnRating } from '@/lib/applicants/rating';
import { isCoveredByReadMark } from '@/lib/applicants/read-marks';
import { defineWrite, type WriteDefinition } from '@/lib/offline/write-definition';

import { createApplicantCountsQuery } from './applicants';
import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries, updateCachedItems, updateCachedQueries } from './cache-updates';
import { requestJson, sendRequest } from './http-client';
import { hasErrorCode } from './http-error';

export async function updateCachedApplicants(
  jobId: string,
  applicantIds: string[],
  getChanges: (applicant: ApplicantSummary) => Partial<ApplicantSummary>,
): Promise<void> {
  function applyChanges<Item extends ApplicantSummary>(applicant: Item): Item {
    return applicantIds.includes(applicant.id) ? { ...applicant, ...getChanges(applicant) } : applicant;
  }
  await Promise.all([
    updateCachedItems<ApplicantSummary>(cacheKeys.applicantLists(jobId), (items) => items.map(applyChanges)),
    ...applicantIds.map((applicantId) =>
      updateCachedQueries<Applicant>(cacheKeys.applicant(applicantId), applyChanges),
    ),
  ]);
}

function replaceCachedNote(applicantId: string, noteId: string, replacements: Note[]): Promise<void> {
  return updateCachedQueries<Applicant>(cacheKeys.applicant(applicantId), (applicant) => ({
    ...applicant,
    notes: [...applicant.notes.filter(({ id }) => id !== noteId), ...replacements],
  }));
}

export const ratingWrite = defineWrite({
  type: 'applicant.rating',
  payloadSchema: z.object({
    jobId: z.string(),
    applicantId: z.string(),
    applicantName: z.string(),
    stars: z.number().nullable(),
  }),
  getOrderingKey: ({ applicantId }) => `applicant-rating:${applicantId}`,
  mergePayloads: (_previous, next) => next,
  async send({ jobId, applicantId, stars }) {
    const url = `/applicants/${applicantId}/rating`;
    await sendRequest(stars === null ? { method: 'DELETE', url } : { method: 'PUT', url, data: { stars } });
    await updateCachedApplicants(jobId, [applicantId], (applicant) => replaceOwnRating(applicant, stars));
  },
  describeFailure: ({ applicantName }) => ({ title: `Your rating of ${applicantName}` }),
});

export const shortlistWrite = defineWrite({
  type: 'applicant.shortlist',
  payloadSchema: z.object({
    /** Unknown offline, in a conversation whose applicant was never opened. */
    jobId: z.string().optional(),
    applicantId: z.string(),
    applicantName: z.string(),
    shortlistedAt: z.string().nullable(),
  }),
  getOrderingKey: ({ applicantId }) => `applicant-shortlist:${applicantId}`,
  mergePayloads: (_previous, next) => next,
  async send({ jobId, applicantId, shortlistedAt }) {
    await sendRequest({ method: shortlistedAt ? 'PUT' : 'DELETE', url: `/applicants/${applicantId}/shortlist` });
    if (jobId) await updateCachedApplicants(jobId, [applicantId], () => ({ shortlistedAt }));
  },
  describeFailure: ({ applicantName }) => ({ title: `“Keep for next time” for ${applicantName}` }),
});

function invalidateUnreadCounts(jobId: string): void {
  invalidateCachedQueries(createApplicantCountsQuery(jobId).queryKey, cacheKeys.unreadCounts, cacheKeys.jobs);
}

export const applicantReadWrite = defineWrite({
  type: 'applicant.read',
  payloadSchema: z.object({
    jobId: z.string(),
    applicantId: z.string(),
    applicantName: z.string(),
    /** Absent from a write that release 1.1.0 queued. */
    appliedUntil: z.string().optional(),
  }),
  getOrderingKey: ({ applicantId }) => `applicant-read:${applicantId}`,
  mergePayloads: (_previous, next) => next,
  async send({ jobId, applicantId, appliedUntil }) {
    const url = `/applicants/${applicantId}/read`;
    await sendRequest({ method: 'PUT', url, data: { appliedUntil } }).catch((error: unknown) => {
      // A deleted applicant has no unread state.
      if (!hasErrorCode(error, 'not_found')) throw error;
    });
    await updateCachedApplicants(jobId, [applicantId], (applicant) =>
      isCoveredByReadMark(applicant, { appliedUntil }) ? { unread: false } : {},
    );
    invalidateUnreadCounts(jobId);
  },
  describeFailure: ({ applicantName }) => ({ title: `Mark ${applicantName} as read` }),
});

export const allApplicantsReadWrite = defineWrite({
  type: 'applicant.read_all',
  payloadSchema: z.object({
    jobId: z.string(),
    appliedUntil: z.string(),
    /** Keeps the badges right while the write is queued. */
    unreadCount: z.number(),
  }),
  getOrderingKey: ({ jobId }) => `applicants-read:${jobId}`,
  mergePayloads: (previous, next) => ({ ...next, unreadCount: previous.unreadCount + next.unreadCount }),
  async send({ jobId, appliedUntil }) {
    await sendRequest({ method: 'PUT', url: `/jobs/${jobId}/applicants/read`, data: { appliedUntil } });
    await updateCachedItems<ApplicantSummary>(cacheKeys.applicantLists(jobId), (items) =>
      items.map((item) => (isCoveredByReadMark(item, { appliedUntil }) ? { ...item, unread: false } : item)),
    );
    invalidateUnreadCounts(jobId);
  },
  describeFailure: () => ({ title: 'Mark all applicants as read' }),
});

const notePayloadSchema = z.object({ applicantId: z.string(), applicantName: z.string(), noteId: z.string() });

function getNoteOrderingKey(applicantId: string): string {
  return `applicant-notes:${applicantId}`;
}

export const noteWrite = defineWrite({
  type: 'applicant.note',
  payloadSchema: notePayloadSchema.extend({ body: z.string() }),
  getOrderingKey: ({ applicantId }) => getNoteOrderingKey(applicantId),
  async send({ applicantId, noteId, body }) {
    const url = `/applicants/${applicantId}/notes`;
    const note = await requestJson(noteSchema, { method: 'POST', url, data: { id: noteId, body } });
    await replaceCachedNote(applicantId, noteId, [note]);
  },
  describeFailure: ({ applicantName, body }) => ({ title: `Note on ${applicantName}`, text: body }),
});

export const noteDeletionWrite = defineWrite({
  type: 'applicant.note_deletion',
  payloadSchema: notePayloadSchema,
  getOrderingKey: ({ applicantId }) => getNoteOrderingKey(applicantId),
  async send({ applicantId, noteId }) {
    await sendRequest({ method: 'DELETE', url: `/applicants/${applicantId}/notes/${noteId}` });
    await replaceCachedNote(applicantId, noteId, []);
  },
  describeFailure: ({ applicantName }) => ({ title: `Delete a note on ${applicantName}` }),
});

export const applicantWrites: WriteDefinition[] = [
  ratingWrite,
  shortlistWrite,
  applicantReadWrite,
  allApplicantsReadWrite,
  noteWrite,
  noteDeletionWrite,
];
