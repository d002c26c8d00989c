import type { WriteDefinition } from '@/lib/offline/write-definition';

import { accountWrites } from './account-writes';
import { applicantWrites } from './applicant-writes';
import { contactWrite } from './contact-write';
import { interviewWrites } from './interview-writes';
import { jobWrites } from './job-writes';
import { messageWrites } from './message-writes';
import { alertDismissalWrite } from './performance-alerts';
import { savedReplyWrite } from './saved-replies';
import { stageWrite } from './stage-write';

/** Every kind of write that the queue can send after a restart. */
export const writeDefinitions: WriteDefinition[] = [
  ...jobWrites,
  alertDismissalWrite,
  ...applicantWrites,
  stageWrite,
  contactWrite,
  savedReplyWrite,
  ...interviewWrites,
  ...messageWrites,
  ...accountWrites,
];
