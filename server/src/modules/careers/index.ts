import type { ServerModule } from '../../server-module';

export const careersModule: ServerModule = {};
