import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@hirebell/contracts/common';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import packageJson from '../../../package.json' with { type: 'json' };
import type { HttpApp } from '../server-module';
import type { AccessLevel } from './access';

const ACCESS_DESCRIPTIONS: Record<AccessLevel, string> = {
  public: 'Needs no bearer token.',
  signed: 'Needs a signed URL from another response.',
  user: 'Any signed-in user.',
  member: 'An active member of the company.',
  owner: 'The owner of the company.',
};

const NON_JSON_RESPONSE = { '2xx': z.undefined().describe('An empty body, a page or a file.') };

/** Serves /openapi.json, generated from the schemas and access levels of the routes registered afterwards. */
export async function registerOpenApi(app: HttpApp): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hirebell API', version: packageJson.version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const access = input.route.config?.access ?? 'public';
      const schema = {
        ...input.schema,
        tags: [input.url.split('/')[1] || 'careers'],
        description: ACCESS_DESCRIPTIONS[access],
        security: access === 'public' || access === 'signed' ? [] : [{ bearerToken: [] }],
        response: { ...(input.schema?.response ?? NON_JSON_RESPONSE), '4xx': errorResponseSchema },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
  let documentContent: Buffer | undefined;
  app.get('/openapi.json', { config: { access: 'public' } }, (_request, reply) =>
    reply
      .type('application/json; charset=utf-8')
      .send((documentContent ??= Buffer.from(JSON.stringify(app.swagger())))),
  );
}
