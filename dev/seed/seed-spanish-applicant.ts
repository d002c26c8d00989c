import { getAnswerOptions, type Job } from '@hirebell/contracts/jobs';

import type { ApiClient } from '../api-client';
import type { Environment } from '../environment';
import { waitForMail } from '../wait';

const APPLICANT = {
  name: 'Marisol Quintero',
  email: 'marisol.quintero@example.com',
  phone: '303 555 0164',
  coverLetter: 'Tengo cuatro años de experiencia en cocina y puedo empezar la próxima semana.',
};

async function postForm(url: string, fields: Record<string, string | File>): Promise<void> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  const { status } = await fetch(url, {
    method: 'POST',
    body,
    redirect: 'manual',
    headers: { 'accept-language': 'es' },
  });
  if (status !== 303) throw new Error(`The form with fields ${Object.keys(fields).join(', ')} answered ${status}`);
}

/** Applies in Spanish, then adds a certificate on the candidate's own page. */
export async function seedSpanishApplicant(environment: Environment, owner: ApiClient, jobId: string): Promise<void> {
  const { backendUrl } = environment;
  const { publicUrl, screeningQuestions } = await owner.get<Job>(`/jobs/${jobId}`);
  const answers = screeningQuestions.map(
    (question) =>
      [
        `answers.${question.id}`,
        question.preferredAnswers?.at(-1) ?? getAnswerOptions(question)[0] ?? 'La próxima semana',
      ] as const,
  );
  await postForm(backendUrl + new URL(publicUrl).pathname, { ...APPLICANT, ...Object.fromEntries(answers) });

  const pagePath = /\/applications\/\S+/.exec((await waitForMail(environment, APPLICANT.email)).text)?.[0];
  const file = new File([`Food handler card\n${APPLICANT.name}\n`], 'Tarjeta de manejo de alimentos.txt');
  await postForm(`${backendUrl}${pagePath}/certificate`, { file });
}
