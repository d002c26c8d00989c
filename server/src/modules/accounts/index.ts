import { userSchema } from '@hirebell/contracts/accounts';

import { getActor } from '../../http/access';
import type { ServerModule } from '../../server-module';
import { registerAuthRoutes } from './auth-routes';
import { sendResetCodeTask } from './password-reset';
import { getUser } from './user-queries';

export const accountsModule: ServerModule = {
  tasks: [sendResetCodeTask],
  registerRoutes(app, context) {
    registerAuthRoutes(app, context);
    app.get('/me', { config: { access: 'user' }, schema: { response: { 200: userSchema } } }, (request) =>
      getUser(context, getActor(request).userId),
    );
  },
};
