import { idSchema } from '@hirebell/contracts/common';
import { employmentTypeSchema } from '@hirebell/contracts/jobs';
import { normalizeSingleLineText, truncateText } from '@hirebell/contracts/text';
import { z } from 'zod';

const MAX_SEARCH_TEXT_LENGTH = 100;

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
  querystring: sourceQuerySchema.extend({
    /** Marks the company's own visit from the app, which is not a page view. */
    preview: z.stringbool().optional().catch(undefined),
  }),
};

export const flyerQuerySchema = z.object({ bilingual: z.stringbool().optional() });

const searchTextSchema = z
  .string()
  .overwrite((text) => truncateText(normalizeSingleLineText(text), MAX_SEARCH_TEXT_LENGTH))
  .default('')
  .catch('');

/** An invalid filter is ignored, so that an edited or outdated link still lists jobs. */
export const jobSearchSchema = z.object({
  q: searchTextSchema,
  location: searchTextSchema,
  type: employmentTypeSchema.optional().catch(undefined),
  remote: z.stringbool().optional().catch(undefined),
  cursor: z.string().max(200).optional(),
});
export type JobSearch = z.output<typeof jobSearchSchema>;
