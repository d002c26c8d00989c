import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Checks a response against its schema and strips unknown keys. Unlike the type provider's serializer it parses
 * rather than encodes, because zod compiles only that direction.
 */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiledSchema: z.ZodType | undefined;
  return (body) => JSON.stringify((compiledSchema ??= z.compile(schema)).parse(body));
};
