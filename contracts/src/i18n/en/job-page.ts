export const jobPage = {
  formatTitle: (jobTitle: string, companyName: string) => `${jobTitle} at ${companyName}`,
  applyNow: 'Apply now',
  posted: 'Posted',
  applyBy: 'Apply by',
  about: 'About the job',
  allCompanyJobs: 'All jobs at this company',
  noOtherJobs: 'has no other openings right now. New ones appear on',
  companyPage: 'its jobs page',
  applied: {
    heading: 'Application sent',
    text: 'Thank you. If the team would like to talk, they’ll email or call you, so keep an eye on your inbox.',
    otherJobs: 'Also hiring for',
  },
  ended: {
    title: 'Closed',
    formatHeading: (date: string) => `This job closed on ${date}`,
    text: 'It is no longer accepting applications.',
    unsentText: 'It is no longer accepting applications, so yours wasn’t sent.',
    unsentLetter: 'Your cover letter, to keep',
    otherJobs: 'Still hiring for',
  },
  removed: {
    heading: 'Your application wasn’t sent',
    text: 'This job is no longer on Hirebell, so nobody received your details and we didn’t keep them.',
  },
  reposted: {
    heading: 'Not sent yet: this job was posted again',
    formatChange: (label: string) => `${label} is now`,
    formatPrevious: (value: string) => `(was ${value})`,
    notStated: 'not stated',
    text: 'We kept your answers. Read the new ad, then send again if it still suits you.',
  },
};
