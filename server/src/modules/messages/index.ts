import type { ServerModule } from '../../server-module';

export const messagesModule: ServerModule = {};
