export const site = {
  languageName: 'English',
  allJobs: 'All jobs',
  browseJobs: 'Browse all jobs',
  postJob: 'Hiring? Post a job',
  reportProblem: 'Report a problem',
  terms: 'Terms',
  privacy: 'Privacy',
  tryAgain: 'Try again',
  notFound: {
    heading: 'We can’t find that page',
    text: 'The link may be mistyped, or the job may have been removed.',
  },
  tooLarge: {
    heading: 'That file is too large',
    text: 'Nothing was sent. Go back and choose a file of at most 10 MB.',
  },
  badRequest: {
    heading: 'That didn’t come through',
    text: 'Part of the link or form was missing. Go back and try again.',
  },
  serverError: {
    heading: 'Something went wrong on our side',
    text: 'Please wait a moment, then try again.',
  },
  busyHeading: 'We’re very busy right now',
};
