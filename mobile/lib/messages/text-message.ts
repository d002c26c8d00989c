import type { TemplateNames } from './reply-templates';

/** A text comes from the sender's own number, so it says who is writing. */
export function composeTextMessage({ greetingName, senderName, companyName, jobTitle }: TemplateNames): string {
  const jobPhrase = jobTitle && ` for the ${jobTitle} job`;
  return `Hi ${greetingName}, this is ${senderName} at ${companyName}. Thanks for applying${jobPhrase}. When is a good time to talk?`;
}
