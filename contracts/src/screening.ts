// Compares an applicant's answers with the job's preferred ones. The result informs the team, and changes no stage.

import type { ScreeningAnswer } from './applicants';
import { getAnswerOptions, type ScreeningQuestion } from './jobs';
import { normalizeSearchText, truncateText } from './text';

export type RequirementStatus = 'met' | 'unmet' | 'unknown';

export interface ScreeningFact {
  questionId: string;
  /** Such as "Weekends ✓" or "3+ years". */
  label: string;
  /** The same without symbols, for a screen reader. */
  description: string;
  isUnmet: boolean;
}

const MAX_TOPIC_LENGTH = 40;
const QUESTION_OPENING =
  /^(?:how (?:much|many) |what (?:is |are )?(?:your |the )?|which |(?:is|are) your |(?:can|could|do|will|would|are|have) you (?:be )?(?:(?:able|available|willing) to |completed )?(?:work (?:on )?|have |hold )?(?:an? )?(?:current |valid )?)/i;
const QUESTION_ENDING = /(?: (?:do|can|are|have) you\b.*| here)?\s*\?*$/i;
/** A choice that means nothing without its question. */
const DEPENDENT_CHOICE = /^(?:(?:yes|no|none|not|maybe|some|any|all|both|either|neither|other)\b|[\d\s+–-]+$)/i;

export function isRequirement({ preferredAnswers = [] }: ScreeningQuestion): boolean {
  return preferredAnswers.length > 0;
}

/** A board may change an answer's case, or word it in a way that matches no option. */
function findChosenOption(question: ScreeningQuestion, answers: ScreeningAnswer[]): string | undefined {
  const answer = normalizeSearchText(answers.find(({ questionId }) => questionId === question.id)?.answer ?? '');
  return getAnswerOptions(question).find((option) => normalizeSearchText(option) === answer);
}

export function getRequirementStatus(questions: ScreeningQuestion[], answers: ScreeningAnswer[]): RequirementStatus {
  let status: RequirementStatus = 'met';
  for (const question of questions.filter(isRequirement)) {
    const option = findChosenOption(question, answers);
    if (option === undefined) status = 'unknown';
    else if (!question.preferredAnswers?.includes(option)) return 'unmet';
  }
  return status;
}

/** Shortens "Can you work weekends?" to "Weekends". A prompt of another form is only truncated. */
function getQuestionTopic(prompt: string): string {
  const topic = prompt.replace(QUESTION_OPENING, '');
  const text = (topic === prompt ? topic : topic.replace(QUESTION_ENDING, '')).replace(/^¿|\?$/g, '') || prompt;
  return truncateText(text.charAt(0).toUpperCase() + text.slice(1), MAX_TOPIC_LENGTH);
}

function formatFactLabel({ type, preferredAnswers }: ScreeningQuestion, topic: string, option: string): string {
  // A cross would read as a failure where "No" is the preferred answer.
  if (type === 'yes_no' && !preferredAnswers?.includes('No')) return `${topic}\u00a0${option === 'Yes' ? '✓' : '✗'}`;
  if (DEPENDENT_CHOICE.test(option)) return `${topic}: ${option}`;
  return option.replace(/^more than (\d+) /i, '$1+ ').replace(/^(\d+) to (\d+) /, '$1–$2 ');
}

/** Lists the answers to yes/no and choice questions, and each requirement whose answer is unknown. */
export function listScreeningFacts(questions: ScreeningQuestion[], answers: ScreeningAnswer[]): ScreeningFact[] {
  return questions.flatMap((question) => {
    const option = findChosenOption(question, answers);
    if (!option && !isRequirement(question)) return [];
    const topic = getQuestionTopic(question.prompt);
    const isUnmet = getRequirementStatus([question], answers) === 'unmet';
    const label = option ? formatFactLabel(question, topic, option) : `${topic}?`;
    return {
      questionId: question.id,
      label: isUnmet && !label.endsWith('✗') ? `${label}\u00a0✗` : label,
      description: `${topic}: ${option ?? 'unknown'}${isUnmet ? ' (not your preferred answer)' : ''}`,
      isUnmet,
    };
  });
}
