import type { ServerModule } from '../../server-module';

export const liveWindowModule: ServerModule = {};
