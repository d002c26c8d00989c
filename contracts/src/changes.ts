import { z } from 'zod';

export const revisionSchema = z.object({
  /** Opaque. While it stays equal, nothing that the caller can read needs a refetch. */
  revision: z.string(),
});
