import { z } from 'zod';

/** Each is missing until the operator has configured it. */
export const legalUrlsSchema = z.object({ termsUrl: z.string().optional(), privacyUrl: z.string().optional() });
