import { accountWrites } from './account-writes';
import { applicantWrites } from './applicant-writes';
import { jobWrites } from './job-writes';
import { messageWrites } from './message-writes';

/** Every kind of write that the queue can send after a restart. */
export const writeDefinitions = [...jobWrites, ...applicantWrites, ...messageWrites, ...accountWrites];
