import type { ServerModule } from '../../server-module';

export const applicantsModule: ServerModule = {};
