import type { ServerModule } from '../../server-module';

export const billingModule: ServerModule = {};
