import { z } from 'zod';

import { emailSchema } from './common';
import { createTextSchema } from './text';

export const MAX_REPORT_DETAILS_LENGTH = 2000;

export const jobReportSchema = z.object({
  reason: z.enum(['scam', 'impersonation', 'discrimination', 'inaccurate', 'other']),
  details: createTextSchema({ maxLength: MAX_REPORT_DETAILS_LENGTH, multiline: true }).default(''),
  /** Empty for an anonymous report. */
  email: z.union([z.string().trim().length(0), emailSchema]).default(''),
});
export type JobReport = z.output<typeof jobReportSchema>;
