import { DECLINE_SENTENCE } from '@hirebell/contracts/declines';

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

function composeLetter({ greetingName, senderName }: TemplateNames, paragraph: string, closing: string): string {
  return `Hi ${greetingName},\n\n${paragraph}\n\n${closing},\n${senderName}`;
}

function composeThanks({ jobTitle, companyName }: TemplateNames): string {
  return `Thank you for applying to ${companyName} for the ${jobTitle} job.`;
}

export function composeDecline(names: TemplateNames): string {
  return composeLetter(
    names,
    `${composeThanks(names)} ${DECLINE_SENTENCE} We appreciate the time you took, and wish you the best in your search.`,
    'Kind regards',
  );
}

export function composeNewRoundInvitation(names: TemplateNames): string {
  return composeLetter(
    names,
    `You applied to ${names.companyName} before, and we liked your application. We’re hiring for the ${names.jobTitle} job now. Are you still interested? Just reply to this email.`,
    'Thanks',
  );
}

export function listReplyTemplates(names: TemplateNames): ReplyTemplate[] {
  const invitation = 'We’d like to invite you to an interview. Which days and times work for you in the coming week?';
  const availabilityQuestion = 'Which days and hours can you work, and when could you start?';
  return [
    { label: 'Invite to interview', body: composeLetter(names, `${composeThanks(names)} ${invitation}`, 'Thanks') },
    {
      label: 'Ask availability',
      body: composeLetter(names, `${composeThanks(names)} ${availabilityQuestion}`, 'Thanks'),
    },
    { label: 'Decline kindly', body: composeDecline(names) },
  ];
}
