import { revisionSchema, type Revisions } from '@hirebell/contracts/changes';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Context } from '../../platform/context';
import { getActor } from '../../platform/http/access';
import type { ServerModule } from '../../platform/server-module';
import type { Actor } from '../../platform/sessions/sessions';
import { changesMigrations } from './migrations';

export { addTaskSignals, registerRequestSignals, signalChange } from './change-signals';
export { RevisionWriter } from './revision-writer';

/** Covers what changes without a signal: days left, page views, and signed URLs, which last at least 10 minutes. */
const REFRESH_PERIOD_MS = 9 * millisecondsInMinute;
const IDLE_REFRESH_PERIOD_MS = millisecondsInHour;

async function getCompanyRevision({ database }: Context, companyId: string): Promise<number> {
  const row = await database
    .selectFrom('company_revisions')
    .select('revision')
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return row?.revision ?? 0;
}

async function getRevisions(context: Context, { companyId, tokenHash }: Actor): Promise<Revisions> {
  // Each session has its own phase, so that the apps do not all refetch at once.
  const timeMs = context.clock.now().getTime() + tokenHash.readUInt32BE();
  const suffix = companyId ? `.${await getCompanyRevision(context, companyId)}` : '';
  const formatRevision = (periodMs: number) => `${Math.floor(timeMs / periodMs)}${suffix}`;
  return { revision: formatRevision(REFRESH_PERIOD_MS), idleRevision: formatRevision(IDLE_REFRESH_PERIOD_MS) };
}

/** Not part of closing a company, because a batch in progress can insert the row again. */
async function deleteOrphanedRevisions({ database }: Context): Promise<void> {
  const companyIds = database.selectFrom('companies').select('id');
  await database.deleteFrom('company_revisions').where('companyId', 'not in', companyIds).execute();
}

export const changesModule: ServerModule = {
  migrations: changesMigrations,
  scheduledJobs: [{ name: 'changes.delete_orphaned_revisions', cronPattern: '@hourly', run: deleteOrphanedRevisions }],
  registerRoutes(app, context) {
    app.get(
      '/me/revision',
      // Every open app repeats this request, which would fill the log.
      { config: { access: 'user' }, logLevel: 'warn', schema: { response: { 200: revisionSchema } } },
      (request) => getRevisions(context, getActor(request)),
    );
  },
};
