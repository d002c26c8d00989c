import type { HttpApp, ServerModule } from '../../platform/server-module';
import { registerGatewayRoute } from './gateway-route';
import { registerIndeedApplyRoute } from './indeed-apply-route';
import { gatewayMigrations } from './migrations';

export const gatewayModule: ServerModule = {
  migrations: gatewayMigrations,
  async registerRoutes(app, context) {
    // Each scope's only body parser verifies that format's signature, so no unsigned body is handled.
    await app.register(async (scope: HttpApp) => registerGatewayRoute(scope, context));
    await app.register(async (scope: HttpApp) => registerIndeedApplyRoute(scope, context));
  },
};
