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
  }
}
