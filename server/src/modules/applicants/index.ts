import type { HttpApp, ServerModule } from '../../server-module';
import { deleteDocumentTask } from './delete-applicant';
import { registerGatewayRoutes } from './gateway-routes';
import { registerListRoutes } from './list-routes';
import { registerReviewRoutes } from './review-routes';

export const applicantsModule: ServerModule = {
  tasks: [deleteDocumentTask],
  async registerRoutes(app, context) {
    registerListRoutes(app, context);
    registerReviewRoutes(app, context);
    await app.register(async (scope: HttpApp) => registerGatewayRoutes(scope, context));
  },
};
