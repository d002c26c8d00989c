export {};

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    page_views: { jobId: string; sourceId: string; viewCount: number };
  }
}
