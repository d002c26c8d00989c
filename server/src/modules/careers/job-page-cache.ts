import { LRUCache } from 'lru-cache';

import type { Context } from '../../platform/context';
import { CompressibleBody } from './compressible-body';
import { renderJobPage } from './job-pages';
import { findLivePageRevision, type PublicJob } from './public-jobs';

const MAX_UNCOMPRESSED_BYTES = 32 * 1024 * 1024;

interface CachedPage {
  companySlug: string;
  pageRevision: string;
  page: CompressibleBody;
}

/** Rendered pages of live jobs. Every hit is validated against the database, so no instance serves a stale page. */
export class JobPageCache {
  private readonly pagesByJobId = new LRUCache<string, CachedPage>({
    maxSize: MAX_UNCOMPRESSED_BYTES,
    sizeCalculation: ({ page }) => page.content.length,
  });

  constructor(private readonly context: Context) {}

  async findPage(companySlug: string, jobId: string): Promise<CompressibleBody | undefined> {
    const cachedPage = this.pagesByJobId.get(jobId);
    if (cachedPage?.companySlug !== companySlug) return undefined;
    if (cachedPage.pageRevision === (await findLivePageRevision(this.context, jobId))) return cachedPage.page;
    this.pagesByJobId.delete(jobId);
    return undefined;
  }

  addPage(job: PublicJob): CompressibleBody {
    const page = renderJobPage(this.context.settings, job);
    this.pagesByJobId.set(job.id, { companySlug: job.companySlug, pageRevision: job.pageRevision, page });
    return page;
  }
}
