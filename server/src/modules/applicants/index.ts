import type { HttpApp, ServerModule } from '../../platform/server-module';
import { registerGatewayRoutes } from './gateway-routes';
import { registerListRoutes } from './list-routes';
import { applicantsMigrations } from './migrations';
import { registerReviewRoutes } from './review-routes';
import { registerWalkInRoute } from './walk-in-routes';

export { calculateAverageRating, type ApplicantRow } from './applicant-rows';
export { createApplicantCsvStream } from './csv-export';
export { receiveApplication } from './receive-application';
export type { SubmissionColumns } from './tables';

export const applicantsModule: ServerModule = {
  migrations: applicantsMigrations,
  eventHandlers: {
    // Unread rows are keyed by user and not by company, so they would otherwise count in the user's next company.
    async membershipEnded({ database }, { userId }) {
      for (const table of ['unread_applicants', 'unread_applicant_counts', 'unread_applicant_totals'] as const)
        await database.deleteFrom(table).where('userId', '=', userId).execute();
    },
  },
  async registerRoutes(app, context) {
    registerListRoutes(app, context);
    registerReviewRoutes(app, context);
    await app.register(async (scope: HttpApp) => registerWalkInRoute(scope, context));
    await app.register(async (scope: HttpApp) => registerGatewayRoutes(scope, context));
  },
};
