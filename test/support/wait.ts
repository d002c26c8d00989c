export { extractCode, waitForIdleTasks, waitForMail, waitUntil } from '../../dev/wait';
