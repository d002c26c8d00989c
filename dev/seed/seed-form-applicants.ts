import { getAnswerOptions, type Job } from '@hirebell/contracts/jobs';

import type { ApiClient } from '../api-client';
import type { Environment } from '../environment';
import { waitForMail } from '../wait';

const SPANISH_APPLICANT = {
  name: 'Marisol Quintero',
  email: 'marisol.quintero@example.com',
  phone: '303 555 0164',
  coverLetter: 'Tengo cuatro años de experiencia en cocina y puedo empezar la próxima semana.',
};
const WITHDRAWN_APPLICANT = { name: 'Colin Reyes', email: 'colin.reyes@example.com' };
const SPAM_APPLICANT = {
  name: 'Best Ranking Services',
  email: 'offers@example.net',
  coverLetter: 'We can put your website on the first page of every search engine.',
  homepage: 'https://example.net',
};

async function postForm(url: string, fields: Record<string, string | File>, language = 'en'): Promise<void> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  const { status } = await fetch(url, {
    method: 'POST',
    body,
    redirect: 'manual',
    headers: { 'accept-language': language },
  });
  if (status !== 303) throw new Error(`The form at ${url} answered ${status}`);
}

async function getApplicationUrl(environment: Environment, email: string): Promise<string> {
  return environment.backendUrl + /\/applications\/\S+/.exec((await waitForMail(environment, email)).text)?.[0];
}

/** Applies on the public page: in Spanish with a resubmission and a certificate, with a withdrawal, and as spam. */
export async function seedFormApplicants(environment: Environment, owner: ApiClient, jobId: string): Promise<void> {
  const { publicUrl, screeningQuestions } = await owner.get<Job>(`/jobs/${jobId}`);
  const formUrl = environment.backendUrl + new URL(publicUrl).pathname;
  const answers = Object.fromEntries(
    screeningQuestions.map((question) => [
      `answers.${question.id}`,
      question.preferredAnswers?.at(-1) ?? getAnswerOptions(question)[0] ?? 'Flexible',
    ]),
  );

  await postForm(formUrl, { ...SPAM_APPLICANT, ...answers });

  await postForm(formUrl, { ...WITHDRAWN_APPLICANT, ...answers });
  await postForm(`${await getApplicationUrl(environment, WITHDRAWN_APPLICANT.email)}/withdrawal`, {});

  for (const phone of ['303 555 0146', SPANISH_APPLICANT.phone])
    await postForm(`${formUrl}?source=flyer`, { ...SPANISH_APPLICANT, ...answers, phone }, 'es');
  const file = new File([`Food handler card\n${SPANISH_APPLICANT.name}\n`], 'Tarjeta de manejo de alimentos.txt');
  await postForm(`${await getApplicationUrl(environment, SPANISH_APPLICANT.email)}/certificate`, { file }, 'es');
}
