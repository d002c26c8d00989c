export {};

declare module '../../platform/context' {
  interface ServerEvents {
    /**
     * The team corrected or removed the email address, or the record became another person's. That change is unverified
     * unless a member or the holder of the mailed link made it. Published with the applicant's row locked.
     */
    applicantIdentityChanged: {
      companyId: string;
      applicantId: string;
      reason: 'email_corrected' | 'person_changed' | 'person_changed_unverified';
    };
  }
}
