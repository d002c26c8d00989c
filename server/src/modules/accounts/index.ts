import type { ServerModule } from '../../server-module';
import { registerAuthRoutes } from './auth-routes';
import { sendEmailChangeCodeTask } from './email-change';
import { sendResetCodeTask } from './password-reset';
import { registerProfileRoutes } from './profile-routes';

export const accountsModule: ServerModule = {
  tasks: [sendResetCodeTask, sendEmailChangeCodeTask],
  registerRoutes(app, context) {
    registerAuthRoutes(app, context);
    registerProfileRoutes(app, context);
  },
};
