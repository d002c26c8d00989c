import { MAX_RESUME_BYTES } from '@hirebell/contracts/applicants';
import {
  RESUME_TOO_LARGE_MESSAGE,
  type ApplicationReceipt,
  type WalkInRequest,
} from '@hirebell/contracts/applications';
import type { BuiltInSourceId } from '@hirebell/contracts/sources';

import type { Context } from '../../context';
import { getJobRow } from '../../database/tenant-rows';
import { createValidationError, HttpError } from '../../http/http-error';
import type { MemberActor } from '../../http/sessions';
import { receiveApplication } from './receive-application';
import { decodeResumeUpload } from './resume-upload';

export async function addWalkIn(
  context: Context,
  { companyId, userId }: MemberActor,
  jobId: string,
  request: WalkInRequest,
): Promise<ApplicationReceipt> {
  const job = await getJobRow(context, companyId, jobId);
  if (!job.postedAt) throw new HttpError(409, 'job_not_published', `Job ${jobId} has status ${job.status}`);

  const resume = request.resume && decodeResumeUpload(request.resume);
  if (resume && resume.content.length > MAX_RESUME_BYTES)
    throw createValidationError({ resume: RESUME_TOO_LARGE_MESSAGE });

  const { applicantId, isNew } = await receiveApplication(context, job, {
    ...request,
    resume,
    sourceBoardId: 'walk-in' satisfies BuiltInSourceId,
    enteredByUserId: userId,
  });
  return { id: applicantId, isNew };
}
