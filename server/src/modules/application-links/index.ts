import type { ServerModule } from '../../platform/server-module';
import { applicationLinksMigrations } from './migrations';

export {
  findApplicationAccess,
  findApplicationUrl,
  findBookingUrl,
  revokeApplicationLinks,
  type ApplicationAccess,
} from './link-tokens';

export const applicationLinksModule: ServerModule = { migrations: applicationLinksMigrations };
