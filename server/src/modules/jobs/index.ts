import { idParamsSchema } from '@hirebell/contracts/common';
import {
  editJobTextSchema,
  jobCountsSchema,
  jobListQuerySchema,
  jobPageSchema,
  jobSchema,
  saveDraftSchema,
} from '@hirebell/contracts/jobs';

import { getMember } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import { enqueueAdRefreshes, refreshJobAdTask } from './ad-refresh';
import { deleteDraft, saveDraft } from './drafts';
import { editJobText } from './edit-job-text';
import { fillMissingCoordinates } from './job-coordinates';
import { countJobsByTab, getJob, listJobs } from './job-queries';
import { withdrawCompanyJobs } from './life-cycle';
import { jobsMigrations } from './migrations';
import { requestPublication } from './publish-request';

export { insertJobCopy, refreshJobCopy } from './job-copies';
export { recordJobEvent } from './job-events';
export { getJobLabel } from './job-label';
export { getJob } from './job-queries';
export {
  assertJobLive,
  assertNoPendingRound,
  assertRepostable,
  createJobRemovedError,
  findLatestRound,
  getJobRow,
  isDeletedDraft,
  listLaterRounds,
  listPendingRounds,
  lockJobRow,
  parseJobFields,
  type JobRow,
} from './job-rows';
export {
  closeJob,
  expireJobs,
  markJobPendingPayment,
  markJobRemoved,
  publishJob,
  revertJobToDraft,
} from './life-cycle';

export const jobsModule: ServerModule = {
  migrations: jobsMigrations,
  eventHandlers: { companyProfileChanged: enqueueAdRefreshes, companyClosing: withdrawCompanyJobs },
  tasks: [refreshJobAdTask],
  scheduledJobs: [{ name: 'jobs.fill_coordinates', cronPattern: '40 4 * * 0', run: fillMissingCoordinates }],
  registerRoutes(app, context) {
    const config = { access: 'member' } as const;
    const jobRouteSchema = { params: idParamsSchema, response: { 200: jobSchema } };

    app.get(
      '/jobs',
      { config, schema: { querystring: jobListQuerySchema, response: { 200: jobPageSchema } } },
      (request) => listJobs(context, getMember(request), request.query),
    );

    app.get('/jobs/counts', { config, schema: { response: { 200: jobCountsSchema } } }, (request) =>
      countJobsByTab(context, getMember(request).companyId),
    );

    app.get('/jobs/:id', { config, schema: jobRouteSchema }, (request) =>
      getJob(context, getMember(request), request.params.id),
    );

    app.put('/jobs/:id', { config, schema: { ...jobRouteSchema, body: saveDraftSchema } }, async (request) => {
      const member = getMember(request);
      await saveDraft(context, member.companyId, request.params.id, request.body);
      return getJob(context, member, request.params.id);
    });

    app.patch('/jobs/:id', { config, schema: { ...jobRouteSchema, body: editJobTextSchema } }, async (request) => {
      const member = getMember(request);
      await editJobText(context, member.companyId, request.params.id, request.body);
      return getJob(context, member, request.params.id);
    });

    app.delete('/jobs/:id', { config, schema: { params: idParamsSchema } }, async (request, reply) => {
      await deleteDraft(context, getMember(request).companyId, request.params.id);
      return reply.code(204).send();
    });

    app.post('/jobs/:id/publish-request', { config, schema: { params: idParamsSchema } }, async (request, reply) => {
      await requestPublication(context, getMember(request), request.params.id);
      return reply.code(204).send();
    });
  },
};
