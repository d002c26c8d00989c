import { createExpiredRowsJob } from '../../platform/database/expired-rows';
import type { ServerModule } from '../../platform/server-module';
import { registerAuthRoutes } from './auth-routes';
import { sendEmailChangeCodeTask } from './email-change';
import { markEmailVerified, sendVerificationCodeTask } from './email-verification';
import { accountsMigrations } from './migrations';
import { sendResetCodeTask } from './password-reset';
import { registerProfileRoutes } from './profile-routes';

export { recordUserTrial } from './profile';
export { findUserId } from './user-queries';

export const accountsModule: ServerModule = {
  migrations: accountsMigrations,
  tasks: [sendResetCodeTask, sendEmailChangeCodeTask, sendVerificationCodeTask],
  eventHandlers: { inviteAccepted: (transaction, { userId }) => markEmailVerified(transaction, userId) },
  scheduledJobs: [
    createExpiredRowsJob('password_resets'),
    createExpiredRowsJob('email_changes'),
    createExpiredRowsJob('email_verifications'),
  ],
  registerRoutes(app, context) {
    registerAuthRoutes(app, context);
    registerProfileRoutes(app, context);
  },
};
