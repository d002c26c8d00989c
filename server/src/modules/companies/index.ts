import { deleteFilesTask } from '../../company-files';
import type { HttpApp, ServerModule } from '../../server-module';
import { registerCompanyRoutes } from './company-routes';
import { registerExportRoutes } from './export/export-routes';
import { sendInviteTask } from './invites';
import { purgeDeletedJobsTask } from './job-deletion';
import { registerLogoRoutes } from './logo-routes';
import { registerTeamRoutes } from './team-routes';
import { refreshJobAdTask } from './update-company';

export const companiesModule: ServerModule = {
  tasks: [sendInviteTask, deleteFilesTask, refreshJobAdTask, purgeDeletedJobsTask],
  async registerRoutes(app, context) {
    registerCompanyRoutes(app, context);
    registerTeamRoutes(app, context);
    registerExportRoutes(app, context);
    await app.register(async (scope: HttpApp) => registerLogoRoutes(scope, context));
  },
};
