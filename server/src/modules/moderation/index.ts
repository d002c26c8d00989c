import { idParamsSchema } from '@hirebell/contracts/common';
import { reviewRequestSchema } from '@hirebell/contracts/moderation';

import { getSender } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import { requestAdReview } from './ad-reviews';
import { screenAdEdit } from './ad-screening';
import { countAddressChange } from './address-changes';
import { moderationMigrations } from './migrations';

export { approveAdText } from './ad-reviews';
export { screenDraft } from './ad-screening';
export { approveCompany, restoreCompany, suspendCompany } from './company-standing';
export { eraseCandidate, listCandidateApplications } from './erase-candidate';
export { storeJobReport } from './job-reports';
export { removeJob } from './remove-job';

export const moderationModule: ServerModule = {
  migrations: moderationMigrations,
  eventHandlers: { publishedAdChanging: screenAdEdit, applicantIdentityChanged: countAddressChange },
  registerRoutes(app, context) {
    app.post(
      '/jobs/:id/review-request',
      { config: { access: 'member' }, schema: { params: idParamsSchema, body: reviewRequestSchema } },
      async (request, reply) => {
        await requestAdReview(context, getSender(request), request.params.id, request.body);
        return reply.code(204).send();
      },
    );
  },
};
