import type { ScreeningQuestion } from '../jobs';

export type TemplateQuestion = Pick<ScreeningQuestion, 'type' | 'prompt' | 'options'>;

/** A template states only what is true of the role anywhere: never pay, hours or benefits. */
export interface JobTemplate {
  /** Unique among the templates. */
  title: string;
  /** Other words that owners use for the role, separated by spaces. */
  keywords: string;
  introduction: string;
  duties: string[];
  requirements: string[];
  questions: TemplateQuestion[];
}

export function createYesNoQuestion(prompt: string): TemplateQuestion {
  return { type: 'yes_no', prompt, options: [] };
}

export function createTextQuestion(prompt: string): TemplateQuestion {
  return { type: 'short_text', prompt, options: [] };
}

export function createExperienceQuestion(field: string): TemplateQuestion {
  return {
    type: 'single_choice',
    prompt: `How much ${field} experience do you have?`,
    options: ['None yet', 'Less than a year', '1 to 3 years', 'More than 3 years'],
  };
}
