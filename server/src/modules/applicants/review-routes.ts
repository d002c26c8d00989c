import {
  applicantSchema,
  createNoteSchema,
  markReadSchema,
  noteSchema,
  rateApplicantSchema,
} from '@hirebell/contracts/applicants';
import { updateApplicantSchema } from '@hirebell/contracts/applications';
import { idParamsSchema, idSchema } from '@hirebell/contracts/common';

import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getMember } from '../../platform/http/access';
import type { HttpApp } from '../../platform/server-module';
import { getApplicant } from './applicant-detail';
import { getApplicantJobId } from './applicant-rows';
import { correctContact } from './correct-contact';
import { deleteApplicant } from './delete-applicant';
import { createNote, deleteNote } from './notes';
import { rateApplicant } from './ratings';
import { deleteUnreadMarks } from './read-marks';
import { setShortlisted } from './shortlist';
import { changeStage } from './stages';

/** Registers the routes of one applicant. */
export function registerReviewRoutes(app: HttpApp, context: Context): void {
  const config = { access: 'member' } as const;
  const schema = { params: idParamsSchema, response: { 200: applicantSchema } };

  app.get('/applicants/:id', { config, schema }, (request) =>
    getApplicant(context, getMember(request), request.params.id),
  );

  app.patch('/applicants/:id', { config, schema: { ...schema, body: updateApplicantSchema } }, async (request) => {
    const member = getMember(request);
    const { id } = request.params;
    const { companyId } = member;
    const { stage, ...changes } = request.body;
    const jobId = await getApplicantJobId(context, companyId, id);
    await runTransaction(context, async (transaction) => {
      if (Object.keys(changes).length > 0) await correctContact(transaction, { companyId, jobId, id }, changes);
      if (stage) await changeStage(transaction, companyId, jobId, { applicantIds: [id], stage });
    });
    return getApplicant(context, member, id);
  });

  app.delete(
    '/applicants/:id',
    { config: { access: 'owner' }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await deleteApplicant(context, getMember(request).companyId, request.params.id);
      return reply.code(204).send();
    },
  );

  app.put('/applicants/:id/rating', { config, schema: { ...schema, body: rateApplicantSchema } }, async (request) => {
    await rateApplicant(context, getMember(request), request.params.id, request.body.stars);
    return getApplicant(context, getMember(request), request.params.id);
  });

  app.delete('/applicants/:id/rating', { config, schema }, async (request) => {
    await rateApplicant(context, getMember(request), request.params.id, null);
    return getApplicant(context, getMember(request), request.params.id);
  });

  for (const method of ['put', 'delete'] as const) {
    app[method]('/applicants/:id/shortlist', { config, schema }, async (request) => {
      const member = getMember(request);
      await setShortlisted(context, member.companyId, request.params.id, method === 'put');
      return getApplicant(context, member, request.params.id);
    });
  }

  app.put(
    '/applicants/:id/read',
    { config, schema: { params: idParamsSchema, body: markReadSchema.partial().nullish() } },
    async (request, reply) => {
      const member = getMember(request);
      const applicantId = request.params.id;
      const jobId = await getApplicantJobId(context, member.companyId, applicantId);
      await deleteUnreadMarks(context, member, { ...request.body, jobId, applicantId });
      return reply.code(204).send();
    },
  );

  app.post(
    '/applicants/:id/notes',
    { config, schema: { params: idParamsSchema, body: createNoteSchema, response: { 200: noteSchema } } },
    (request) => createNote(context, getMember(request), request.params.id, request.body),
  );

  app.delete(
    '/applicants/:id/notes/:noteId',
    { config, schema: { params: idParamsSchema.extend({ noteId: idSchema }) } },
    async (request, reply) => {
      await deleteNote(context, getMember(request), request.params.id, request.params.noteId);
      return reply.code(204).send();
    },
  );
}
