import type { JobRow } from './job-rows';

declare module '../../platform/context' {
  interface ServerEvents {
    /** A live job was closed early or replaced. Its row is locked. */
    jobClosed: { companyId: string; jobId: string };
    /** Precedes a change to the text of a job that is live or awaits its payment. A handler throws to refuse it. */
    publishedAdChanging: { job: JobRow; changes: Pick<JobRow, 'title' | 'description'> };
  }
}
