import {
  applicantCountsSchema,
  applicantListQuerySchema,
  applicantPageSchema,
  bulkChangeStageSchema,
  stageChangeResultSchema,
  markReadSchema,
} from '@hirebell/contracts/applicants';
import { idParamsSchema } from '@hirebell/contracts/common';
import { getApplicantExportFileName } from '@hirebell/contracts/file-names';

import type { Context } from '../../platform/context';
import { getMember } from '../../platform/http/access';
import { sendDownload } from '../../platform/http/download';
import type { HttpApp } from '../../platform/server-module';
import { getCompanyRow } from '../companies';
import { getJobRow } from '../jobs';
import { getApplicantCounts } from './applicant-counts';
import { listApplicants } from './applicant-list';
import { createApplicantCsvStream } from './csv-export';
import { deleteUnreadMarks } from './read-marks';
import { changeStage } from './stages';

/** Registers the routes of one job's applicants. */
export function registerListRoutes(app: HttpApp, context: Context): void {
  const config = { access: 'member' } as const;
  const params = idParamsSchema;

  app.get(
    '/jobs/:id/applicants',
    { config, schema: { params, querystring: applicantListQuerySchema, response: { 200: applicantPageSchema } } },
    (request) => listApplicants(context, getMember(request), request.params.id, request.query),
  );

  app.get(
    '/jobs/:id/applicants/counts',
    { config, schema: { params, response: { 200: applicantCountsSchema } } },
    (request) => getApplicantCounts(context, getMember(request), request.params.id),
  );

  app.get('/jobs/:id/applicants.csv', { config, schema: { params } }, async (request, reply) => {
    const { companyId } = getMember(request);
    const job = await getJobRow(context, companyId, request.params.id);
    return sendDownload(reply, {
      fileName: getApplicantExportFileName(job.title),
      mimeType: 'text/csv; charset=utf-8',
      content: createApplicantCsvStream(context, await getCompanyRow(context, companyId), job),
    });
  });

  app.put('/jobs/:id/applicants/read', { config, schema: { params, body: markReadSchema } }, async (request, reply) => {
    const member = getMember(request);
    const job = await getJobRow(context, member.companyId, request.params.id);
    await deleteUnreadMarks(context, member, { ...request.body, jobId: job.id });
    return reply.code(204).send();
  });

  app.patch(
    '/jobs/:id/applicants',
    { config, schema: { params, body: bulkChangeStageSchema, response: { 200: stageChangeResultSchema } } },
    async (request) => {
      const member = getMember(request);
      const skippedApplicants = await changeStage(context, member.companyId, request.params.id, request.body);
      return { ...(await getApplicantCounts(context, member, request.params.id)), skippedApplicants };
    },
  );
}
