import { findRoleCategory } from './board-fit';
import type { TemplateCategoryName } from './templates/catalog';

const ADVICE_BY_CATEGORY: Partial<Record<TemplateCategoryName, string>> = {
  Food: 'Send the link to your staff and regulars, or put a flyer by the register.',
  Retail: 'Put a flyer in the window, and send the link to your staff and best customers.',
  Trades: 'Text the link to your crew, or leave a flyer at your supply house or a trade school.',
  Care: 'Ask your staff to pass the link on, and send it to local training programs.',
  Cleaning: 'Ask your crew to pass the link on, and post it in neighborhood groups.',
  Driving: 'Text the link to your drivers, and post it in local driver groups.',
  Salon: 'Post the link on your social pages, and send it to nearby beauty schools.',
  Office: 'Send the link to your team and business contacts, and post it on your social pages.',
};
const DEFAULT_ADVICE = 'Ask your team to pass the link on, and post it in local groups.';

/** Says where people who do the role in `title` are likely to see an ad. */
export function getShareAdvice(title: string): string {
  const category = findRoleCategory(title);
  return (category && ADVICE_BY_CATEGORY[category]) ?? DEFAULT_ADVICE;
}
