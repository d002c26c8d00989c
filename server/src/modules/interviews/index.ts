import type { ServerModule } from '../../platform/server-module';
import { enqueueCandidateMail } from './announcements';
import { sendInterviewMailTask } from './interview-mail';
import { registerInterviewRoutes } from './interview-routes';
import { interviewsMigrations } from './migrations';
import { remindCandidateTask } from './reminders';
import { cancelCompanyInterviews, cancelDeclinedInterviews, detachInterview } from './team-changes';

export { listInterviewItems } from './action-items';
export { findCalendarFile } from './calendar-file';
export { bookInterview, cancelBooking, getBookingState, type BookingState } from './candidate-booking';

export const interviewsModule: ServerModule = {
  migrations: interviewsMigrations,
  tasks: [sendInterviewMailTask, remindCandidateTask],
  eventHandlers: {
    applicantsDeclined: (transaction, { companyId, applicantIds }) =>
      cancelDeclinedInterviews(transaction, companyId, applicantIds),
    companyClosing: cancelCompanyInterviews,
    async applicantIdentityChanged(transaction, { companyId, applicantId, reason }) {
      if (reason === 'email_corrected') await enqueueCandidateMail(transaction, applicantId, 'booked');
      else await detachInterview(transaction, { companyId, applicantId });
    },
  },
  registerRoutes: registerInterviewRoutes,
};
