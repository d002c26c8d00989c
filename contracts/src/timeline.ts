import { z } from 'zod';

import { createPageSchema, timestampSchema } from './common';

const timelineEventSchema = z.object({
  type: z.enum(['posted', 'edited', 'reminded', 'refunded', 'closed', 'expired', 'reposted']),
  /** In the user's words. */
  detail: z.string().nullable(),
  createdAt: timestampSchema,
});
export type TimelineEvent = z.output<typeof timelineEventSchema>;

export const timelineSchema = createPageSchema(timelineEventSchema);
