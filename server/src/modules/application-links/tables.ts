export {};

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    /** `generation` counts revocations. An applicant without a row is at generation 0. */
    application_links: { applicantId: string; generation: number };
  }
}
