import type { Generated } from 'kysely';

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    /** Counts the revocations of both links, and of the booking link alone. An applicant without a row has had none. */
    application_links: { applicantId: string; generation: number; bookingGeneration: Generated<number> };
  }
}
