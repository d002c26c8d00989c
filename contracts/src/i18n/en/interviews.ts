export const interviews = {
  formatInvitation: (firstName: string, jobTitle: string) =>
    `Hi ${firstName},\n\nWe’d like to meet you for the ${jobTitle} job. Please pick a time with the link below. If none of the times work, just reply.`,
  formatTextInvitation: (url: string) => `We’d like to meet you. Pick a time here: ${url}`,
  headings: {
    booked: 'Your interview is booked',
    changed: 'Your interview has changed',
    canceled: 'Your interview is canceled',
    reminder: 'Reminder: your interview is coming up',
  },
  formatEventTitle: (jobTitle: string, companyName: string) => `Interview for ${jobTitle} at ${companyName}`,
  calendarHint: 'Open the attached file to update your calendar.',
  time: 'When',
  formatTime: (day: string, time: string) => `${day} at ${time}`,
  duration: 'Length',
  formatDuration: (minuteCount: number) => `${minuteCount} minutes`,
  location: 'Where',
  changeOrCancel: 'Change or cancel',
  formatFootnote: (companyName: string) => `Reply to this email to reach ${companyName}.`,
};
