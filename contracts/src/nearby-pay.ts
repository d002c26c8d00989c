import { z } from 'zod';

import { jobFieldsSchema, payPeriodSchema } from './jobs';

export const nearbyPayQuerySchema = jobFieldsSchema.pick({ payPeriod: true, currency: true }).extend({
  title: jobFieldsSchema.shape.title.default(''),
  /** Text that names no city means the company's. */
  location: jobFieldsSchema.shape.location.default(''),
});
export type NearbyPayQuery = z.output<typeof nearbyPayQuerySchema>;

/** What other companies usually offer for a role, in minor units. formatPayRange() formats it. */
export const nearbyPaySchema = z.object({
  payMin: z.number(),
  payMax: z.number(),
  payPeriod: payPeriodSchema,
  currency: z.string(),
  companyCount: z.number(),
});
export type NearbyPay = z.output<typeof nearbyPaySchema>;

/** `range` is null when too few companies advertise the role nearby. */
export const nearbyPayResponseSchema = z.object({ range: nearbyPaySchema.nullable() });
