import type { Command } from 'commander';

import { listCandidateApplications } from '../moderation';
import { parseEmail, parseText } from './arguments';
import {
  listFailedTasks,
  listJobReports,
  listOperatorActions,
  listPendingReviews,
  listSupportRequests,
  listUnresolvedPayments,
} from './list-queries';
import type { OperatorRuntime } from './runtime';
import { searchCompanies, searchJobs, searchReceipts } from './search-queries';

const SEARCH_COMMANDS = [
  ['find-company', 'find companies by id, name, slug or a member’s email', searchCompanies, parseText],
  ['find-job', 'find jobs by id, link, title or company id', searchJobs, parseText],
  ['find-receipt', 'find receipts by number, or by Posting, job or company id', searchReceipts, parseText],
  ['find-candidate', 'find a candidate’s applications by email', listCandidateApplications, parseEmail],
] as const;

const LIST_COMMANDS = [
  ['list-reports', 'list the newest reports of jobs', listJobReports],
  ['list-reviews', 'list the newest review requests that are not approved', listPendingReviews],
  ['list-support-requests', 'list the newest support requests', listSupportRequests],
  ['list-actions', 'list the newest entries of the audit log', listOperatorActions],
  ['failed-tasks', 'list the tasks whose last attempt failed', listFailedTasks],
  ['unresolved-payments', 'list the Postings that have been pending for over 10 minutes', listUnresolvedPayments],
] as const;

export function addLookupCommands(program: Command, { getDatabaseContext, printRows }: OperatorRuntime): void {
  for (const [name, description, searchRows, parseQuery] of SEARCH_COMMANDS) {
    program
      .command(name)
      .description(description)
      .argument('<query>', 'what to search for', parseQuery)
      .action(async (query: string) => printRows(await searchRows(getDatabaseContext(), query)));
  }
  for (const [name, description, listRows] of LIST_COMMANDS) {
    program
      .command(name)
      .aliases(name === 'unresolved-payments' ? ['stuck-payments'] : [])
      .description(description)
      .action(async () => printRows(await listRows(getDatabaseContext())));
  }
}
