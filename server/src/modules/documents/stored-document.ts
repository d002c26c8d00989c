import { z } from 'zod';

/** The reference to a file that a row keeps in a JSON column. */
export const storedDocumentSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  byteCount: z.number(),
});
export type StoredDocument = z.output<typeof storedDocumentSchema>;
