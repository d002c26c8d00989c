import type { GatewayApplication } from '@hirebell/server/modules/gateway/application-schema';
import { getAnswerOptions, type ScreeningQuestion } from '@hirebell/contracts/jobs';
import { formatCount, normalizeSearchText } from '@hirebell/contracts/text';

import { CANDIDATE_PROFILES, type CandidateProfile } from './candidate-profiles';
import { renderResume } from './resume-files';

export interface AdvertisedJob {
  title: string;
  companyName: string;
  questions: ScreeningQuestion[];
}

const ALTERNATE_SURNAMES = ['Castillo', 'Lindqvist', 'Adeyemi', 'Moreau', 'Park', 'Haddad', 'Novak', 'Thornton'];

export function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

export function createEmailAddress(name: string, suffix = ''): string {
  const words = normalizeSearchText(name)
    .replaceAll('ł', 'l')
    .replaceAll("'", '')
    .match(/[a-z]+/g) ?? ['candidate'];
  return `${words.join('.').slice(0, 40)}${suffix}@example.com`;
}

function answerQuestion(profile: CandidateProfile, question: ScreeningQuestion, variantIndex: number): string {
  if (question.type === 'yes_no') return variantIndex % 4 === 3 ? 'No' : 'Yes';
  const options = getAnswerOptions(question);
  if (options.length > 0) return getCyclicItem(options, variantIndex);

  if (/start|begin|notice/i.test(question.prompt)) return profile.startDate;
  if (/availab|days|hours|shift|schedule/i.test(question.prompt)) return profile.availability;
  if (/experience|years|how long/i.test(question.prompt))
    return profile.yearsOfExperience > 0 ? `About ${formatCount(profile.yearsOfExperience, 'year')}` : 'None yet';
  return /why|about you|interest/i.test(question.prompt) ? profile.motivation : 'Happy to go through this on a call.';
}

/** Returns a different person for each `index`. Past the last profile, profiles repeat under other surnames. */
export async function createCannedApplication(
  job: AdvertisedJob,
  index: number,
): Promise<Omit<GatewayApplication, 'jobId'>> {
  const profile = getCyclicItem(CANDIDATE_PROFILES, index);
  const isRepeat = index >= CANDIDATE_PROFILES.length;
  const name = isRepeat ? profile.name.replace(/\S+$/, getCyclicItem(ALTERNATE_SURNAMES, index)) : profile.name;
  const contact = { name, email: createEmailAddress(name, isRepeat ? String(index) : ''), phone: profile.phone };
  const resume = profile.resume && (await renderResume(contact, profile.resume));

  return {
    ...contact,
    coverLetter: profile.coverLetter?.replace(/\{(title|company)\}/g, (_match, field) =>
      field === 'title' ? job.title : job.companyName,
    ),
    answers: Object.fromEntries(
      job.questions.map((question, questionIndex) => [
        question.id,
        answerQuestion(profile, question, index + questionIndex),
      ]),
    ),
    resume: resume && { fileName: resume.fileName, base64: resume.content.toString('base64') },
  };
}
