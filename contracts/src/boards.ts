import { z } from 'zod';

export const boardIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,39}$/, 'Choose a board from the list.');

export const boardSchema = z.object({
  id: z.string(),
  name: z.string(),
  premium: z.boolean(),
  /** Surcharge in minor units of `currency`; 0 for a standard board. */
  price: z.number(),
  currency: z.string(),
  audience: z.string().nullable(),
});
export type Board = z.output<typeof boardSchema>;

export const distributionStatusSchema = z.enum(['pending', 'live', 'failed', 'removed']);
export type DistributionStatus = z.output<typeof distributionStatusSchema>;

export const boardDeliverySchema = z.enum(['api', 'feed']);
export type BoardDelivery = z.output<typeof boardDeliverySchema>;

export const boardDistributionSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  boardId: z.string(),
  boardName: z.string(),
  premium: z.boolean(),
  delivery: boardDeliverySchema,
  status: distributionStatusSchema,
  externalRef: z.string().nullable(),
  error: z.string().nullable(),
});
export type BoardDistribution = z.output<typeof boardDistributionSchema>;
