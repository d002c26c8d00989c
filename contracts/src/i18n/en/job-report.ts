export const jobReport = {
  heading: 'Report this job',
  text: 'Your report goes to Hirebell support. The employer doesn’t see it.',
  reason: 'What’s wrong?',
  reasons: {
    scam: 'It looks like a scam',
    impersonation: 'It isn’t from this company',
    discrimination: 'It’s discriminatory or offensive',
    inaccurate: 'The details are wrong',
    other: 'Something else',
  },
  details: 'What happened?',
  email: 'Your email, in case we have questions',
  send: 'Send report',
  back: 'Back to the job',
  reasonRequired: 'Choose what’s wrong.',
  formatDetailsTooLong: (maxLength: number) => `Use at most ${maxLength} characters.`,
  emailInvalid: 'Check this address, or leave it empty.',
  rateLimited: 'We can’t take more reports here today. Please email yours to',
  sent: {
    heading: 'Thanks for telling us',
    text: 'Our support team will look at this job. Never send money, bank details or ID numbers to apply for a job.',
  },
};
