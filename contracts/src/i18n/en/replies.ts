export const replies = {
  formatGreeting: (name: string) => `Hi ${name},`,
  formatThanks: (jobTitle: string, companyName: string) =>
    `Thank you for applying to ${companyName} for the ${jobTitle} job.`,
  availabilityQuestion: 'Which days and hours can you work, and when could you start?',
  declineSentence: 'We’ve decided to move forward with someone else this time.',
  declineWishes: 'We appreciate the time you took, and wish you the best in your search.',
  formatNewRound: (jobTitle: string, companyName: string) =>
    `You applied to ${companyName} before, and we liked your application. We’re hiring for the ${jobTitle} job now. Are you still interested? Just reply to this email.`,
  closing: 'Thanks',
  declineClosing: 'Kind regards',
  formatText: (name: string, senderName: string, jobTitle: string, companyName: string) =>
    `Hi ${name}, this is ${senderName} at ${companyName}. Thanks for applying${jobTitle && ` for the ${jobTitle} job`}.`,
  textQuestion: 'When is a good time to talk?',
};
