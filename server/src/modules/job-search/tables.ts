export {};

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    job_search_terms: {
      term: string;
      expiresAt: Date;
      jobId: string;
      latitude: number | null;
      longitude: number | null;
    };
    /** Every city that has had a live job, so that finding those near a point does not read their jobs. */
    job_search_cities: { latitude: number; longitude: number };
  }
}
