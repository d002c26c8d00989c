import type { ServerModule } from '../../platform/server-module';
import { revokeApplicationLinks } from './link-tokens';
import { applicationLinksMigrations } from './migrations';

export { APPLICATION_LINK_PATTERNS } from './link-pattern';
export { findApplicationAccess, findApplicationUrl, findBookingUrl, type ApplicationAccess } from './link-tokens';

export const applicationLinksModule: ServerModule = {
  migrations: applicationLinksMigrations,
  eventHandlers: {
    // A stranger can cause an unverified change. It leaves the mailbox that has the full link, but replaces the phone.
    applicantIdentityChanged: (transaction, { applicantId, reason }) =>
      revokeApplicationLinks(transaction, applicantId, reason === 'person_changed_unverified' ? 'booking' : 'full'),
  },
};
