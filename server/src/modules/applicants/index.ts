import type { HttpApp, ServerModule } from '../../server-module';
import { registerGatewayRoutes } from './gateway-routes';
import { registerListRoutes } from './list-routes';
import { registerReviewRoutes } from './review-routes';
import { registerWalkInRoute } from './walk-in-routes';

export const applicantsModule: ServerModule = {
  async registerRoutes(app, context) {
    registerListRoutes(app, context);
    registerReviewRoutes(app, context);
    await app.register(async (scope: HttpApp) => registerWalkInRoute(scope, context));
    await app.register(async (scope: HttpApp) => registerGatewayRoutes(scope, context));
  },
};
