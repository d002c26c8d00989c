import { z } from 'zod';

import { createPageSchema } from './common';
import { countryCodeSchema } from './companies';
import { jobFieldsSchema } from './jobs';

const localitySchema = z.object({ city: z.string(), region: z.string().nullable(), country: z.string() });
export type Locality = z.output<typeof localitySchema>;

const coordinatesSchema = z.object({ latitude: z.number(), longitude: z.number() });
export type Coordinates = z.output<typeof coordinatesSchema>;

export const locationQuerySchema = z.object({
  text: jobFieldsSchema.shape.location.default(''),
  /** Defaults to the country of the caller's company, or to US. */
  country: countryCodeSchema.optional(),
});

export const postcodeQuerySchema = z.object({ postcode: z.string().max(32) });

const locationChoiceSchema = localitySchema.extend({
  /** Text for the Location field that resolves to this city alone. */
  location: z.string(),
});
export type LocationChoice = z.output<typeof locationChoiceSchema>;

/** `city` is empty when the text names only a state or country other than the company's. */
export const resolvedLocationSchema = localitySchema.extend({
  coordinates: coordinatesSchema.nullable(),
  /** Whether the text says that the job can be done remotely. */
  isRemote: z.boolean(),
  /** False when the text names no known city. */
  isFound: z.boolean(),
  /** The text read as a town that the gazetteer lacks. A job's `isTownConfirmed` makes it the city. */
  unlistedTown: localitySchema.nullable(),
  /** For ambiguous text, the resolved city and then the other one that it can mean. Otherwise empty. */
  choices: z.array(locationChoiceSchema).default([]),
});
export type ResolvedLocation = z.output<typeof resolvedLocationSchema>;

export function isRemoteLocation(location: string): boolean {
  return (
    /\b(remote(ly)?|work from home|wfh)\b|^anywhere$/i.test(location) &&
    !/\b(hybrid|no[nt]?|partly|partial(ly)?|some)\b/i.test(location)
  );
}

export function getBoardLocality(resolved: ResolvedLocation, isTownConfirmed: boolean): Locality {
  const { city, region, country } = (isTownConfirmed && resolved.unlistedTown) || resolved;
  return { city, region, country };
}

const locationSuggestionSchema = localitySchema.extend({
  /** The text for the Location field. */
  label: z.string(),
  /** Whether one of the company's published jobs has this location. */
  isEarlierLocation: z.boolean(),
  /** True for an earlier location whose town was confirmed as typed. */
  isTownConfirmed: z.boolean().optional(),
});
export type LocationSuggestion = z.output<typeof locationSuggestionSchema>;

export const locationSuggestionsSchema = createPageSchema(locationSuggestionSchema);

export const postcodeLocationSchema = localitySchema.extend({ coordinates: coordinatesSchema });
