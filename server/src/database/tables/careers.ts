export interface CareersTables {
  page_views: { jobId: string; sourceId: string; viewCount: number };
}
