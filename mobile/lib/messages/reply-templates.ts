import { getCatalog } from '@hirebell/contracts/i18n/catalog';
import { DEFAULT_LANGUAGE, type Language } from '@hirebell/contracts/i18n/language';

export interface TemplateNames {
  greetingName: string;
  jobTitle: string;
  companyName: string;
  senderName: string;
}

interface ReplyTemplate {
  label: string;
  body: string;
}

export function composeLetters(
  { greetingName, jobTitle, companyName, senderName }: TemplateNames,
  language = DEFAULT_LANGUAGE,
) {
  const { replies } = getCatalog(language);
  const thanks = replies.formatThanks(jobTitle, companyName);
  const composeLetter = (sentences: string[], closing = replies.closing) =>
    `${replies.formatGreeting(greetingName)}\n\n${sentences.join(' ')}\n\n${closing},\n${senderName}`;
  return {
    availability: composeLetter([thanks, replies.availabilityQuestion]),
    decline: composeLetter([thanks, replies.declineSentence, replies.declineWishes], replies.declineClosing),
    newRound: composeLetter([replies.formatNewRound(jobTitle, companyName)]),
  };
}

/** Returns the version in `language` of an unedited English letter. The user's own words stay as they are. */
export function translateLetter(body: string, names: TemplateNames, language: Language): string {
  const letterIndex = Object.values(composeLetters(names)).indexOf(body);
  return Object.values(composeLetters(names, language))[letterIndex] ?? body;
}

export function listReplyTemplates(names: TemplateNames, language: Language): ReplyTemplate[] {
  const { availability, decline } = composeLetters(names, language);
  return [
    { label: 'Ask availability', body: availability },
    { label: 'Decline kindly', body: decline },
  ];
}
