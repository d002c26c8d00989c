import { removeContactDetails } from '@hirebell/contracts/contact-details';

/** Removes the links and phone numbers of `text`, except within any of `verbatimTexts`. */
export function sanitizeMailText(text: string, [verbatimText, ...otherTexts]: string[]): string {
  if (verbatimText === undefined) return removeContactDetails(text);
  // A text that needs no protection could otherwise split a number or a link into harmless parts.
  if (removeContactDetails(verbatimText) === verbatimText) return sanitizeMailText(text, otherTexts);
  return text
    .split(verbatimText)
    .map((part) => sanitizeMailText(part, otherTexts))
    .join(verbatimText);
}
