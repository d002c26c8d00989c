export {};

declare module '../../platform/context' {
  interface ServerEvents {
    /**
     * The team corrected or removed the email address, or another person applied from it. Whoever holds a link that
     * was sent earlier may not be this applicant. Published with the applicant's row locked.
     */
    applicantIdentityChanged: { companyId: string; applicantId: string; reason: 'email_corrected' | 'person_changed' };
  }
}
