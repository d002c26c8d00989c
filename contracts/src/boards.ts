import { z } from 'zod';

import { createPageSchema, idSchema } from './common';

export const boardIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,39}$/, 'Choose a board from the list.');

const boardSchema = z.object({
  id: z.string(),
  name: z.string(),
  premium: z.boolean(),
  /** Surcharge in minor units of `currency`; 0 for a standard board. */
  price: z.number(),
  currency: z.string(),
  audience: z.string().nullable(),
  /** The template categories, such as "Food", that the board specializes in. */
  categories: z.array(z.string()),
  /** Present for a board that gets the owner's verified email address with each ad. */
  requiresOwnerEmail: z.boolean().optional(),
});
export type Board = z.output<typeof boardSchema>;

export const boardPageSchema = createPageSchema(boardSchema);

const distributionStatusSchema = z.enum(['pending', 'live', 'failed', 'removed']);
export type DistributionStatus = z.output<typeof distributionStatusSchema>;

const boardDeliverySchema = z.enum(['api', 'feed']);
export type BoardDelivery = z.output<typeof boardDeliverySchema>;

/** An unreachable board is retried with backoff. A rejected ad waits for an edit or a manual retry. */
const failureTypeSchema = z.enum(['unreachable', 'rejected']);
export type FailureType = z.output<typeof failureTypeSchema>;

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
  failureType: failureTypeSchema.nullable(),
  /** Whether the board has accepted any revision. Such a board may show older text while pending or failed. */
  hasBeenLive: z.boolean(),
  /** Present for a withdrawn premium board until the processor has confirmed its refund. */
  refundPending: z.boolean().optional(),
  /** Present for an ended job while the board fails its removal requests, and so may still show the ad. */
  removalFailed: z.boolean().optional(),
  /** Present for a live job's board that requires the owner's email address. An `unverified` one keeps it pending. */
  ownerEmailStatus: z.enum(['unverified', 'shared']).optional(),
  /** Present when the board was retired before it showed the ad. Such a failure cannot be retried. */
  boardRetired: z.boolean().optional(),
});
export type BoardDistribution = z.output<typeof boardDistributionSchema>;

export const distributionPageSchema = createPageSchema(boardDistributionSchema);

export const distributeRequestSchema = z.object({
  jobId: idSchema,
  /** Defaults to every board of the job. */
  boardIds: z.array(boardIdSchema).min(1, 'Choose at least one board.').max(1000).optional(),
});
export type DistributeRequest = z.output<typeof distributeRequestSchema>;
