import type { ServerModule } from '../../platform/server-module';
import { reconcileJobIndex } from './job-index';
import { jobSearchMigrations } from './migrations';

export { indexJob } from './job-index';
export { SEARCH_RADIUS_MILES, searchJobs } from './search-jobs';
export { extractTerms } from './terms';

export const jobSearchModule: ServerModule = {
  migrations: jobSearchMigrations,
  scheduledJobs: [{ name: 'job_search.reconcile_index', cronPattern: '20 * * * *', run: reconcileJobIndex }],
};
