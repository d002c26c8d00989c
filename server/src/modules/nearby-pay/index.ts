import { nearbyPayQuerySchema, nearbyPayResponseSchema } from '@hirebell/contracts/nearby-pay';

import { getMember } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import { getCompanyRow } from '../companies';
import { resolveLocation } from '../locations';
import { findNearbyPay } from './nearby-pay';

export { findNearbyPay };
export { getRoleKey } from './role-key';

export const nearbyPayModule: ServerModule = {
  registerRoutes(app, context) {
    const schema = { querystring: nearbyPayQuerySchema, response: { 200: nearbyPayResponseSchema } };
    app.get('/nearby-pay', { config: { access: 'member' }, schema }, async (request) => {
      const { companyId } = getMember(request);
      const { coordinates } = resolveLocation(request.query.location, await getCompanyRow(context, companyId));
      return { range: coordinates && (await findNearbyPay(context, { ...request.query, ...coordinates, companyId })) };
    });
  },
};
