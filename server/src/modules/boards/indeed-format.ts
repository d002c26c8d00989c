import { getAnswerOptions, type PublicQuestion } from '@hirebell/contracts/jobs';
import { countCodePoints, truncateText } from '@hirebell/contracts/text';

import type { FeedBoard } from '../../adapters/board-catalog';
import type { BoardAd } from '../../adapters/board-client';
import type { ServerSettings } from '../../platform/context';
import { formatAdLocation } from './board-ads';

const MAX_APPLY_VALUE_LENGTH = 50;

/** Full-width brackets keep a user's text from becoming markup. */
const ENTITY_CHARACTERS: Record<string, string> = { amp: '&', quot: '"', '#39': "'", lt: '＜', gt: '＞' };

/** Converts the output of renderDescriptionHtml() to Indeed's subset of HTML, which has no entities and no `ol`. */
export function restrictHtml(html: string): string {
  return html
    .replace(/<(\/?)ol\b[^>]*>/g, '<$1ul>')
    .replace(/&(amp|quot|#39|lt|gt);/g, (entity, name: string) => ENTITY_CHARACTERS[name] ?? entity)
    .replace(/&(?=#?\w+;)/g, '＆');
}

/**
 * Returns the value of `indeed-apply-data`. Its title and company name must equal the feed's and fit in 50 characters.
 * A job with a longer one gets null, and its candidates apply on its public page.
 */
export function createApplyData(
  { publicUrl }: ServerSettings,
  { id: boardId, apiToken }: FeedBoard,
  jobId: string,
  ad: BoardAd,
): string | null {
  const isTooLong = [ad.title, ad.company.name].some((text) => countCodePoints(text) > MAX_APPLY_VALUE_LENGTH);
  if (!apiToken || isTooLong) return null;
  const parameters = {
    apiToken,
    jobId,
    jobTitle: ad.title,
    jobCompanyName: ad.company.name,
    jobLocation: truncateText(formatAdLocation(ad), MAX_APPLY_VALUE_LENGTH),
    jobUrl: ad.url,
    postUrl: `${publicUrl}/gateway/applicants/${boardId}`,
    resume: 'optional',
    ...(ad.screeningQuestions.length > 0 && { questions: `${publicUrl}/feeds/${boardId}/jobs/${jobId}/questions` }),
  };
  const entries = Object.entries(parameters).map(([name, value]): [string, string] => [`indeed-apply-${name}`, value]);
  return new URLSearchParams(entries).toString();
}

export function mapScreenerQuestions(publicQuestions: PublicQuestion[]) {
  const questions = publicQuestions.map((question) => {
    const options = getAnswerOptions(question).map((option) => ({ value: option, label: option }));
    return {
      id: question.id,
      question: question.prompt,
      required: question.required,
      ...(options.length > 0 ? { type: 'select', options } : { type: 'text' }),
    };
  });
  return { schemaVersion: '1.0', screenerQuestions: { questions } };
}
