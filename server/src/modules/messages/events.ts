export {};

declare module '../../platform/context' {
  interface ServerEvents {
    /** A decline was queued for each of them. Published with the applicants' rows locked. */
    applicantsDeclined: { companyId: string; applicantIds: string[] };
  }
}
