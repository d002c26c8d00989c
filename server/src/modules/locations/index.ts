// Cities, ZIP codes and distances, from GeoNames data (geonames.org, CC BY 4.0).

import type { ServerModule } from '../../platform/server-module';
import { registerLocationRoutes } from './location-routes';

export { resolveCompanyAddress } from './company-address';
export type { Place } from './gazetteer';
export { findPostcode } from './location-text';
export { getBoundingBox, locateAddress, measureMiles } from './proximity';
export { findSearchPlaces, resolveLocation } from './resolve-location';
export { formatPlaceLabel } from './suggestions';

export const locationsModule: ServerModule = { registerRoutes: registerLocationRoutes };
