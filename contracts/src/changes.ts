import { z } from 'zod';

export const revisionSchema = z.object({
  /** Opaque. While it stays equal, nothing that the caller can read needs a refetch. */
  revision: z.string(),
  /** Follows every write too, but time alone changes it only hourly, which is too seldom to renew signed URLs. */
  idleRevision: z.string(),
});
export type Revisions = z.output<typeof revisionSchema>;
