import type { ServerModule } from '../../server-module';

export const supportModule: ServerModule = {};
