import type { z } from 'zod';

/** Returns undefined when `json` is null, malformed, or does not match `schema`. */
export function parseJson<Output>(schema: z.ZodType<Output>, json: string | null): Output | undefined {
  try {
    return schema.safeParse(JSON.parse(json ?? '')).data;
  } catch {
    return undefined;
  }
}
