// A candidate on a board never sees Hirebell's errors, so no optional field can make an application invalid.

import { contactEmailSchema, idSchema } from '@hirebell/contracts/common';
import { formErrors } from '@hirebell/contracts/i18n/en/form-errors';
import { createTextSchema, truncateText } from '@hirebell/contracts/text';
import { z } from 'zod';

const MAX_NESTING_DEPTH = 16;
const MAX_FILE_NAME_LENGTH = 1000;

function convertToText(value: unknown, depth = 0): string {
  if (typeof value === 'string' || typeof value === 'number') return String(value);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value !== 'object' || value === null || depth === MAX_NESTING_DEPTH) return '';
  return Object.values(value)
    .flatMap((member) => convertToText(member, depth + 1) || [])
    .join(', ');
}

/** Accepts any JSON value of any length, as text. */
function createLenientTextSchema({ multiline = false } = {}) {
  return z.preprocess((value) => convertToText(value), createTextSchema({ maxLength: Infinity, multiline }));
}

const lineSchema = createLenientTextSchema();

const resumeFileSchema = z
  .object({ fileName: lineSchema.optional(), base64: z.string() })
  .transform(({ fileName, base64 }) => ({
    fileName: truncateText(fileName || 'Résumé', MAX_FILE_NAME_LENGTH),
    base64,
  }));

export const gatewayApplicationSchema = z.object({
  jobId: idSchema,
  name: createTextSchema({ requiredMessage: formErrors.nameRequired, maxLength: Infinity }),
  email: contactEmailSchema,
  phone: lineSchema.optional(),
  coverLetter: createLenientTextSchema({ multiline: true }).optional(),
  // These two are text when they lack the documented structure.
  answers: z.record(z.string(), lineSchema).or(lineSchema).optional(),
  resume: resumeFileSchema.or(createLenientTextSchema({ multiline: true })).optional(),
});
export type GatewayApplication = z.output<typeof gatewayApplicationSchema>;
