import type { HttpApp, ServerModule } from '../../platform/server-module';
import { sendConfirmationTask } from './confirmations';
import { registerListRoutes } from './list-routes';
import { applicantsMigrations } from './migrations';
import { registerReviewRoutes } from './review-routes';
import { rebuildSearchTextTask, rebuildSearchWordsTask } from './search-text-rebuild';
import { extractResumeWordsTask } from './search-words';
import { registerWalkInRoute } from './walk-in-routes';

export { calculateAverageRating, lockApplicantRow, type ApplicantRow } from './applicant-rows';
export { addCertificate, changePhone, replaceResume, saveLanguage, setWithdrawal } from './candidate-changes';
export { listCandidateChanges, listCertificates } from './change-log';
export { CONFIRMATION_LIMITS } from './confirmations';
export { createApplicantCsvStream } from './csv-export';
export { deleteApplicant } from './delete-applicant';
export { receiveApplication } from './receive-application';
export { decodeBase64, registerResumeParser } from './resume-upload';
export { listOtherPeople, switchPerson } from './shared-address';
export { changeStage, clearDeclines, recordDeclines } from './stages';
export type { SubmissionColumns } from './tables';

export const applicantsModule: ServerModule = {
  migrations: applicantsMigrations,
  tasks: [sendConfirmationTask, rebuildSearchTextTask, rebuildSearchWordsTask, extractResumeWordsTask],
  eventHandlers: {
    // Unread rows are keyed by user and not by company, so they would otherwise count in the user's next company.
    async membershipEnded({ database }, { userId }) {
      await database.deleteFrom('unread_applicants').where('userId', '=', userId).execute();
    },
  },
  async registerRoutes(app, context) {
    registerListRoutes(app, context);
    registerReviewRoutes(app, context);
    await app.register(async (scope: HttpApp) => registerWalkInRoute(scope, context));
  },
};
