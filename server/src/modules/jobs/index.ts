import { idParamsSchema } from '@hirebell/contracts/common';
import {
  jobCountsSchema,
  jobListQuerySchema,
  jobPageSchema,
  jobSchema,
  saveDraftSchema,
} from '@hirebell/contracts/jobs';

import { getMember } from '../../http/access';
import type { ServerModule } from '../../server-module';
import { saveDraft } from './drafts';
import { countJobsByTab, getJob, listJobs } from './job-queries';

export const jobsModule: ServerModule = {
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
  },
};
