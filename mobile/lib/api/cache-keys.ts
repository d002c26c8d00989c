import type { JobTab } from '@hirebell/contracts/jobs';

/** Query keys. Invalidating a key also invalidates every key that extends it. */
export const cacheKeys = {
  currentUser: ['current-user'],
  unreadCounts: ['unread-counts'],
  boards: ['boards'],
  members: ['members'],
  billing: ['billing'],
  ownerBilling: ['billing', 'owner'],
  resolvedLocation: (text: string) => ['locations', 'resolved', text],
  locationSuggestions: (text: string) => ['locations', 'suggestions', text],
  nearbyPay: ['nearby-pay'],

  jobs: ['jobs'],
  jobLists: ['jobs', 'list'],
  jobList: (tab: JobTab) => ['jobs', 'list', tab],
  jobCounts: ['jobs', 'list', 'counts'],
  job: (jobId: string) => ['jobs', 'detail', jobId],

  applicants: ['applicants'],
  allApplicantLists: ['applicants', 'list'],
  applicantLists: (jobId: string) => ['applicants', 'list', jobId],
  applicant: (applicantId: string) => ['applicants', 'detail', applicantId],

  conversations: ['conversations'],
  messages: (applicantId: string) => ['messages', applicantId],
} as const;
