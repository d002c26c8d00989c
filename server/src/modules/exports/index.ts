import type { ServerModule } from '../../platform/server-module';
import { registerExportRoutes } from './export-routes';

export const exportsModule: ServerModule = { registerRoutes: registerExportRoutes };
