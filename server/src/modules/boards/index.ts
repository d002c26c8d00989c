import type { ServerModule } from '../../server-module';

export const boardsModule: ServerModule = {};
