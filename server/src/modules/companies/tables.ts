import type { Role } from '@hirebell/contracts/companies';
import type { GeneratedAlways } from 'kysely';
import type { BooleanColumn } from '../../platform/database/columns';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    companies: {
      id: string;
      name: string;
      slug: string;
      city: string;
      postcode: string;
      region: string | null;
      country: string;
      timeZone: string;
      currency: string;
      logoId: string | null;
      ownerId: string;
      trialStartedAt: Date | null;
      trialEndsAt: Date | null;
      /** Set by support. An approved company has no daily quotas. */
      approvedAt: Date | null;
      /** Set by support. A suspended company cannot publish, invite or email applicants. */
      suspendedAt: Date | null;
      createdAt: Date;
      updatedAt: Date;
    };
    company_slugs: { slug: string };
    closure_notices: { userId: string; companyName: string };
    memberships: {
      id: string;
      companyId: string;
      userId: string | null;
      role: Role;
      status: 'invited' | 'active' | 'removed';
      invitedEmail: string;
      /** Null until the invite's task has generated a code, and again once the code is used or replaced. */
      inviteCodeHash: Buffer | null;
      inviteExpiresAt: Date | null;
      inviteDeliveryFailed: BooleanColumn;
      createdAt: Date;
      removedAt: Date | null;
      activeFlag: GeneratedAlways<1 | null>;
    };
  }
}
