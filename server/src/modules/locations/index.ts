// Cities, ZIP codes and distances, from GeoNames data (geonames.org, CC BY 4.0).

import type { ServerModule } from '../../platform/server-module';
import { registerLocationRoutes } from './location-routes';

export { resolveCompanyAddress } from './company-address';
export type { Toponym } from './gazetteer';
export { findPostcode } from './location-text';
export { getBoundingBox, locateAddress, measureMiles } from './proximity';
export { findSearchToponyms, resolveLocation } from './resolve-location';
export { formatToponymLabel } from './suggestions';

export const locationsModule: ServerModule = { registerRoutes: registerLocationRoutes };
