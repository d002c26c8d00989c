export interface CareersTables {
  page_views: { jobId: string; sourceId: string; viewCount: number };
  job_search_terms: { field: 'keyword' | 'location'; term: string; expiresAt: Date; jobId: string };
}
