export {};

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    job_search_terms: { field: 'keyword' | 'location'; term: string; expiresAt: Date; jobId: string };
  }
}
