import { createHmac, randomUUID } from 'node:crypto';

import type { FeedBoard } from '@hirebell/server/adapters/board-catalog';
import { z } from 'zod';

import { fetchFeedJobs } from './feed-crawler';

const questionSchema = z.strictObject({
  id: z.string(),
  question: z.string(),
  required: z.boolean(),
  type: z.enum(['text', 'select']),
  options: z.array(z.strictObject({ value: z.string(), label: z.string() })).optional(),
});

const questionsFileSchema = z.object({
  schemaVersion: z.string(),
  screenerQuestions: z.object({ questions: z.array(questionSchema) }),
});

/** Posts a body in Indeed Apply's format, signed with `secret`. */
export async function postIndeedApplication(postUrl: string, secret: string, payload: object) {
  const body = JSON.stringify(payload);
  const signature = createHmac('sha1', secret).update(body).digest('base64');
  const response = await fetch(postUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json; charset=UTF-8', 'x-indeed-signature': signature },
    body,
  });
  return { status: response.status, body: await response.json() };
}

/** Gives each choice its first option. */
async function answerQuestions(questionsUrl: string | null) {
  if (!questionsUrl) return [];
  const { screenerQuestions } = questionsFileSchema.parse(await (await fetch(questionsUrl)).json());
  return screenerQuestions.questions.map((question) => ({ question, answer: question.options?.[0] ?? 'Next Monday' }));
}

/**
 * Applies to a job on a board whose applicationFormat is `indeed`, using only what the board's feed says.
 * `applicant` has that format's fields: fullName, email, phoneNumber, coverletter, resume.file.
 */
export async function applyOnIndeedBoard(backendUrl: string, board: FeedBoard, jobId: string, applicant: object) {
  const feedJob = (await fetchFeedJobs(backendUrl, board)).find(({ referencenumber }) => referencenumber === jobId);
  const applyData = new URLSearchParams(feedJob?.['indeed-apply-data']);
  const postUrl = applyData.get('indeed-apply-postUrl');
  if (!postUrl || applyData.get('indeed-apply-apiToken') !== board.apiToken)
    throw new Error(`The feed of boardId ${board.id} has no valid indeed-apply-data for jobId ${jobId}`);
  return postIndeedApplication(postUrl, board.secret, {
    id: randomUUID(),
    appliedOnMillis: Date.now(),
    job: { jobId: applyData.get('indeed-apply-jobId'), jobTitle: applyData.get('indeed-apply-jobTitle') },
    applicant,
    screenerQuestionsAndAnswers: {
      questionsAndAnswers: await answerQuestions(applyData.get('indeed-apply-questions')),
    },
  });
}
