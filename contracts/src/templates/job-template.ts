import type { ScreeningQuestion } from '../jobs';

export type TemplateQuestion = Pick<ScreeningQuestion, 'type' | 'prompt' | 'options' | 'preferredAnswers'>;

/** A template states only what is true of the role anywhere: never pay, hours, benefits or location. */
export interface JobTemplate {
  /** Unique among the templates. */
  title: string;
  /** Other titles of the same job, separated by commas. */
  aliases?: string;
  /** Words that suggest the role without naming it, separated by spaces. A phrase is written as one word. */
  keywords?: string;
  introduction: string;
  duties: string[];
  requirements: string[];
  questions: TemplateQuestion[];
}

const EXPERIENCE_LEVELS = ['Less than a year', '1 to 3 years', 'More than 3 years'];

/** `prompt` must be worded so that "Yes" meets the requirement. */
export function createYesNoQuestion(prompt: string): TemplateQuestion {
  return { type: 'yes_no', prompt, options: [], preferredAnswers: ['Yes'] };
}

export function createTextQuestion(prompt: string): TemplateQuestion {
  return { type: 'short_text', prompt, options: [] };
}

export function createExperienceQuestion(field: string): TemplateQuestion {
  return {
    type: 'single_choice',
    prompt: `How much ${field} experience do you have?`,
    options: ['None yet', ...EXPERIENCE_LEVELS],
  };
}

/** For a template whose requirements include experience. */
export function createRequiredExperienceQuestion(field: string): TemplateQuestion {
  return { ...createExperienceQuestion(field), preferredAnswers: EXPERIENCE_LEVELS };
}
