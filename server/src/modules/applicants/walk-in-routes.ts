import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import { applicationReceiptSchema, RESUME_TOO_LARGE_MESSAGE, walkInSchema } from '@hirebell/contracts/applications';
import { idParamsSchema, MAX_JSON_BYTES } from '@hirebell/contracts/common';
import type { BuiltInSourceId } from '@hirebell/contracts/sources';

import type { Context } from '../../platform/context';
import { getMember } from '../../platform/http/access';
import { createValidationError, HttpError } from '../../platform/http/http-error';
import type { HttpApp } from '../../platform/server-module';
import { getJobRow } from '../jobs';
import { receiveApplication } from './receive-application';
import { decodeResume, registerResumeParser } from './resume-upload';

const MAX_WALK_IN_BYTES = Math.ceil(MAX_RESUME_BYTES / 3) * 4 + MAX_JSON_BYTES;

/** `app` must be a scope of its own, because the route replaces the body parsers. */
export function registerWalkInRoute(app: HttpApp, context: Context): void {
  registerResumeParser(app);

  app.post(
    '/jobs/:id/applicants',
    {
      config: { access: 'member' },
      bodyLimit: MAX_WALK_IN_BYTES,
      schema: { params: idParamsSchema, body: walkInSchema, response: { 200: applicationReceiptSchema } },
    },
    async (request) => {
      const { companyId, userId } = getMember(request);
      const job = await getJobRow(context, companyId, request.params.id);
      if (!job.postedAt) throw new HttpError(409, 'job_not_published', `Job ${job.id} has status ${job.status}`);

      const resume = decodeResume(request.body.resume);
      if (resume && resume.content.length > MAX_RESUME_BYTES)
        throw createValidationError({ resume: RESUME_TOO_LARGE_MESSAGE });

      const { applicantId, isNew } = await receiveApplication(context, job, {
        ...request.body,
        email: request.body.email ?? null,
        resume,
        sourceBoardId: 'walk-in' satisfies BuiltInSourceId,
        enteredByUserId: userId,
      });
      return { id: applicantId, isNew };
    },
  );
}
