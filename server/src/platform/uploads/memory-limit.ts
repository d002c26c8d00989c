import pLimit from 'p-limit';

/**
 * Runs one at a time the operations that can each need over 100 MB, so that their peaks do not add up: a large gateway
 * request or email, a large image, and a background text extraction. No person waits for one of these on a main path.
 */
export const highMemoryLimit = pLimit(1);
