import type { ApplicationReceipt } from '@hirebell/contracts/applications';
import type { ErrorResponse } from '@hirebell/contracts/common';
import type { CatalogBoard } from '@hirebell/server/adapters/board-catalog';
import { createSignatureHeaders } from '@hirebell/server/adapters/board-signature';
import type { GatewayApplication } from '@hirebell/server/modules/gateway/application-schema';
import { parseJsonColumn } from '@hirebell/server/platform/database/columns';

import type { Environment } from '../environment';
import { createCannedApplication, createEmailAddress, getCyclicItem } from './canned-applications';

export interface GatewayResponse {
  status: number;
  body: ApplicationReceipt | ErrorResponse;
}

/** Most applicants come from a few boards, as they do in practice. */
const BOARD_INDEXES = [0, 37, 0, 81, 12, 37, 0, 104];

// Lets concurrent calls for one job, which read the same applicantCount, choose different people.
const nextIndexByJobId = new Map<string, number>();

/** Posts `application` to the gateway, signed by `board`. */
export async function postToGateway(
  { backendUrl, clock }: Pick<Environment, 'backendUrl' | 'clock'>,
  board: Pick<CatalogBoard, 'id' | 'secret'>,
  application: GatewayApplication,
): Promise<GatewayResponse> {
  const body = JSON.stringify(application);
  const response = await fetch(`${backendUrl}/gateway/applicants`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...createSignatureHeaders(board, body, clock.now()) },
    body,
  });
  return { status: response.status, body: (await response.json()) as GatewayResponse['body'] };
}

/** Prefers the boards that have shown the ad, premium ones first. */
async function chooseBoard({ server }: Environment, jobId: string, index: number): Promise<CatalogBoard> {
  const { database, boardCatalog } = server.context;
  const distributions = await database
    .selectFrom('distributions')
    .select(['boardId', 'firstLiveAt'])
    .where('jobId', '=', jobId)
    .orderBy('premium', 'desc')
    .orderBy('boardId')
    .execute();
  const shownDistributions = distributions.filter(({ firstLiveAt }) => firstLiveAt);
  const boards = (shownDistributions.length > 0 ? shownDistributions : distributions).flatMap(
    ({ boardId }) => boardCatalog.get(boardId) ?? [],
  );
  return getCyclicItem(boards.length > 0 ? boards : [...boardCatalog.values()], getCyclicItem(BOARD_INDEXES, index));
}

/** Sends an applicant from a fake board to the real gateway. With `jobId` alone, it sends a canned applicant. */
export async function sendBoardApplicant(
  environment: Environment,
  { jobId, ...fields }: Partial<GatewayApplication> & { jobId: string },
): Promise<GatewayResponse> {
  const job = await environment.server.context.database
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(['title', 'companies.name as companyName', 'screeningQuestions'])
    .select((eb) =>
      eb
        .selectFrom('applicants')
        .select(eb.fn.countAll<number>().as('count'))
        .where('jobId', '=', jobId)
        .as('applicantCount'),
    )
    .where('jobs.id', '=', jobId)
    .executeTakeFirst();
  const index = Math.max(job?.applicantCount ?? 0, nextIndexByJobId.get(jobId) ?? 0);
  nextIndexByJobId.set(jobId, index + 1);

  const { name = 'Jordan Ellis', email = createEmailAddress(name, String(index)) } = fields;
  const application =
    job && Object.values(fields).every((value) => value === undefined)
      ? await createCannedApplication({ ...job, questions: parseJsonColumn(job.screeningQuestions) }, index)
      : { ...fields, name, email };
  return postToGateway(environment, await chooseBoard(environment, jobId, index), { ...application, jobId });
}
