import { z } from 'zod';

export const MAX_RESUME_BYTES = 10 * 1024 * 1024;

export const stageSchema = z.enum(['new', 'reviewing', 'interview', 'offer', 'hired', 'rejected']);
export type Stage = z.output<typeof stageSchema>;
