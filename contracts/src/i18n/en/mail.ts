export const mail = {
  job: 'Job',
  location: 'Location',
  viewApplication: 'View your application',
  message: {
    /** Replies are recognized by `subjectPrefix` and the footer, which has the company's name between its parts. */
    subjectPrefix: 'Your application',
    footerPrefix: 'Reply to this email to answer.',
    footerSuffix: 'sent it with Hirebell.',
    formatSender: (senderName: string, companyName: string) => `${senderName} at ${companyName}`,
  },
  confirmation: {
    formatSubject: (jobTitle: string, companyName: string) => `Your application for ${jobTitle} at ${companyName}`,
    heading: 'Application received',
    formatText: (companyName: string) =>
      `${companyName} has your application. If the team would like to talk, they’ll email or call you.`,
    footnote: 'If you didn’t apply, or want your details deleted, reply to this email to reach Hirebell support.',
  },
};
