import { DEFAULT_LOCALE_FIELDS } from '@hirebell/contracts/companies';
import {
  locationQuerySchema,
  locationSuggestionsSchema,
  postcodeLocationSchema,
  postcodeQuerySchema,
  resolvedLocationSchema,
} from '@hirebell/contracts/location';

import type { Context } from '../../platform/context';
import { getActor } from '../../platform/http/access';
import { createNotFoundError } from '../../platform/http/http-error';
import type { HttpApp } from '../../platform/server-module';
import type { Actor } from '../../platform/sessions/sessions';
import { findZipCode } from './gazetteer';
import { resolveLocation } from './resolve-location';
import { suggestLocations } from './suggestions';

/** A user without a company, or one who asks about another `country`, has only that country as an address. */
async function getActorAddress({ database }: Context, { companyId }: Actor, country?: string) {
  const company = await database
    .selectFrom('companies')
    .select(['id', 'city', 'region', 'country', 'postcode'])
    .where('id', '=', companyId ?? '')
    .executeTakeFirst();
  if (company && company.country === (country ?? company.country)) return company;
  return { city: '', region: null, country: country ?? DEFAULT_LOCALE_FIELDS.country };
}

export function registerLocationRoutes(app: HttpApp, context: Context): void {
  const config = { access: 'user' } as const;

  app.get(
    '/locations/resolve',
    { config, schema: { querystring: locationQuerySchema, response: { 200: resolvedLocationSchema } } },
    async (request) => {
      const { text, country } = request.query;
      return resolveLocation(text, await getActorAddress(context, getActor(request), country));
    },
  );

  app.get(
    '/locations/suggestions',
    { config, schema: { querystring: locationQuerySchema, response: { 200: locationSuggestionsSchema } } },
    async (request) => {
      const { text, country } = request.query;
      const address = await getActorAddress(context, getActor(request), country);
      return { items: await suggestLocations(context, text, address), nextCursor: null };
    },
  );

  app.get(
    '/locations/postcode',
    { config, schema: { querystring: postcodeQuerySchema, response: { 200: postcodeLocationSchema } } },
    ({ query: { postcode } }) => {
      const toponym = findZipCode(postcode);
      if (!toponym) throw createNotFoundError('US ZIP code', postcode);
      return { city: toponym.city, region: toponym.region, country: toponym.country, coordinates: toponym.coordinates };
    },
  );
}
