import { randomUUID } from 'node:crypto';

import type { Stage } from '@hirebell/contracts/applicants';
import { idParamsSchema } from '@hirebell/contracts/common';
import { getGreetingName } from '@hirebell/contracts/names';

import type { ApiClient } from '../api-client';
import { sendBoardApplicant } from '../applicants/board-applicants';
import type { Environment } from '../environment';
import { replyToMail } from '../mail-reply';
import { waitForIdleTasks, waitForMail } from '../wait';

const VIEWS_PER_APPLICANT = 17;

interface Review {
  stage: Stage;
  ownerStars: number;
  memberStars: number;
  note?: string;
  exchange?: { message: string; reply: string };
}

const REVIEWS: Review[] = [
  {
    stage: 'interview',
    ownerStars: 5,
    memberStars: 4,
    note: 'Came in on Saturday and chatted with half the line. Happy to open.',
    exchange: {
      message: 'thanks for applying! Could you come by on Thursday at 3 to meet the team?',
      reply: 'Thursday at 3 works well. Should I bring anything?',
    },
  },
  {
    stage: 'reviewing',
    ownerStars: 4,
    memberStars: 4,
    exchange: { message: 'which mornings are you usually free?', reply: 'Every day except Tuesday, from 6.' },
  },
  { stage: 'hired', ownerStars: 5, memberStars: 5, note: 'Great trial shift. References checked.' },
  { stage: 'rejected', ownerStars: 2, memberStars: 3, note: 'Only free in the evenings, and we close at 4.' },
  { stage: 'reviewing', ownerStars: 3, memberStars: 4 },
];

/** Sends canned applicants through the gateway and returns their ids. */
export async function sendApplicants(
  environment: Environment,
  jobId: string,
  applicantCount: number,
): Promise<string[]> {
  const applicantIds: string[] = [];
  while (applicantIds.length < applicantCount) {
    applicantIds.push(idParamsSchema.parse((await sendBoardApplicant(environment, { jobId })).body).id);
  }
  return applicantIds;
}

/** Gives each source page views in proportion to its applicants. */
export async function insertPageViews({ server }: Environment, jobIds: string[]): Promise<void> {
  const { database } = server.context;
  const viewsBySource = database
    .selectFrom('applicants')
    .select((eb) => ['jobId', 'sourceBoardId', eb(eb.fn.countAll(), '*', VIEWS_PER_APPLICANT).as('viewCount')])
    .where('jobId', 'in', jobIds)
    .where('sourceBoardId', '!=', 'walk-in')
    .groupBy(['jobId', 'sourceBoardId']);
  await database
    .insertInto('page_views')
    .columns(['jobId', 'sourceId', 'viewCount'])
    .expression(viewsBySource)
    .execute();
}

export async function reviewApplicants(
  environment: Environment,
  { owner, member }: Record<'owner' | 'member', ApiClient>,
  applicantIds: string[],
): Promise<void> {
  for (const [index, { stage, ownerStars, memberStars, note, exchange }] of REVIEWS.entries()) {
    const path = `/applicants/${applicantIds[index]}`;
    await owner.put(`${path}/read`);
    await owner.patch(path, { stage });
    await owner.put(`${path}/rating`, { stars: ownerStars });
    await member.put(`${path}/rating`, { stars: memberStars });
    if (note) await member.post(`${path}/notes`, { id: randomUUID(), body: note });
    if (!exchange) continue;

    const { name, email } = await owner.get<{ name: string; email: string }>(path);
    await owner.post(`${path}/messages`, {
      id: randomUUID(),
      body: `Hi ${getGreetingName(name)}, ${exchange.message}`,
    });
    await waitForIdleTasks(environment);
    await replyToMail(environment, await waitForMail(environment, email), { text: exchange.reply });
  }
}

/** Writes to a walk-in whose address the mail server refuses, so that the message fails. */
export async function sendBouncingMessage(environment: Environment, owner: ApiClient, jobId: string): Promise<void> {
  const email = 'ben.carter@exmaple.test';
  environment.smtpSink.refusedAddresses.add(email);
  const { id } = await owner.post<{ id: string }>(`/jobs/${jobId}/applicants`, { name: 'Ben Carter', email });
  await owner.post(`/applicants/${id}/messages`, { id: randomUUID(), body: 'Hi Ben, thanks for stopping by!' });
}
