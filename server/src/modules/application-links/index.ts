import type { ServerModule } from '../../platform/server-module';
import { revokeApplicationLinks } from './link-tokens';
import { applicationLinksMigrations } from './migrations';

export { findApplicationAccess, findApplicationUrl, findBookingUrl, type ApplicationAccess } from './link-tokens';
export { redactApplicationLinks } from './redaction';

export const applicationLinksModule: ServerModule = {
  migrations: applicationLinksMigrations,
  eventHandlers: {
    applicantIdentityChanged: (transaction, { applicantId }) => revokeApplicationLinks(transaction, applicantId),
  },
};
