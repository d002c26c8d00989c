import { idSchema } from '@hirebell/contracts/common';
import { z } from 'zod';

export const JOB_PAGE_ROUTE = '/careers/:companySlug/:jobId';

export const companyParamsSchema = z.object({
  companySlug: z
    .string()
    .toLowerCase()
    .regex(/^[a-z0-9-]{1,60}$/),
});

export const sourceQuerySchema = z.object({ source: z.string().toLowerCase().optional().catch(undefined) });

export const jobPageRouteSchema = {
  params: companyParamsSchema.extend({ jobId: idSchema }),
  querystring: sourceQuerySchema,
};
