export const applicationPage = {
  title: 'Your application',
  privateLink: 'This page is only for you. Anyone who has its link can use it, so don’t share it.',
  invalidLink: {
    heading: 'This link no longer works',
    text: 'Use the link in your newest email from the employer. If that fails too, the application may have been deleted or the job taken down.',
  },
  received: 'Received',
  jobStatus: 'Job',
  jobOpen: 'Open',
  jobClosed: 'Closed to new applications',
  viewJob: 'View the job',
  save: 'Save',
  none: 'None yet',
  rateLimited: 'That’s too many changes for now, so this one wasn’t saved. Please try again later.',
  serverError: 'Something went wrong on our side. Please try again in a moment.',
  phone: {
    heading: 'Update your phone',
    saved: 'Your phone number is saved.',
  },
  resume: {
    heading: 'Update your résumé',
    saved: 'The team has your new résumé.',
  },
  certificate: {
    heading: 'Add a certificate',
    label: 'Certificate or license',
    hint: 'Such as a food handler card',
    saved: 'The team has your certificate.',
    formatLimit: (maxCount: number) => `You can add at most ${maxCount} certificates.`,
  },
  message: {
    heading: 'Write to the employer',
    hint: 'Their answer comes by email',
    label: 'Message',
    send: 'Send message',
    saved: 'Your message is sent.',
  },
  withdrawal: {
    heading: 'Withdraw your application',
    hint: 'If you no longer want this job',
    text: 'We’ll tell the team, and cancel any interview that you booked.',
    confirm: 'Yes, withdraw',
    status: 'You withdrew this application',
    formatStatus: (date: string) => `We told the team on ${date}. Changed your mind?`,
  },
  person: {
    heading: 'Someone else applied with this email',
    formatText: (name: string) =>
      `The team can read each application, but this page is for one person at a time. It’s now for ${name}. If that’s right, there’s nothing to do.`,
    interviewWarning: 'Switching cancels the interview.',
    formatSwitch: (name: string) => `Switch to ${name}`,
    saved: 'This page is now yours, and it has a new link.',
  },
  reinstatement: {
    confirm: 'I’m still interested',
    saved: 'The team has your application again.',
  },
};
