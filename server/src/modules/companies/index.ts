import { deleteFilesTask } from '../../platform/files/file-deletion';
import type { HttpApp, ServerModule } from '../../platform/server-module';
import { registerCompanyRoutes } from './company-routes';
import { recordInviteBounce, sendInviteTask } from './invite-mail';
import { registerLogoRoutes } from './logo-routes';
import { companiesMigrations } from './migrations';
import { registerTeamRoutes } from './team-routes';

export { getCompany } from './company-queries';
export { assertCurrentOwner, getCompanyRow, lockCompanyRow, lockOwnedCompany } from './company-rows';
export { confirmPassword } from './confirm-password';
export { enqueueDeletionNotice } from './deletion-notice';
export { getLogoKey } from './logo-key';
export { createOwnerConflictError, lockActorUser, updateMembershipEmail } from './memberships';
export { enforceQuota, enforceTrialQuotas } from './quotas';
export { assertNotSuspended, updateCompanyStanding } from './standing';
export { startCompanyTrial } from './trials';

export const companiesModule: ServerModule = {
  migrations: companiesMigrations,
  tasks: [sendInviteTask, deleteFilesTask],
  eventHandlers: { noticeBounced: recordInviteBounce },
  async registerRoutes(app, context) {
    registerCompanyRoutes(app, context);
    registerTeamRoutes(app, context);
    await app.register(async (scope: HttpApp) => registerLogoRoutes(scope, context));
  },
};
