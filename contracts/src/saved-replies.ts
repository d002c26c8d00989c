import { z } from 'zod';

import { createPageSchema } from './common';
import { findUnknownPlaceholder, FIRST_NAME_PLACEHOLDER, FIRST_NAME_PLACEHOLDERS, messageBodySchema } from './messages';
import { createTextSchema } from './text';

export const MAX_SAVED_REPLIES = 20;
export const MAX_REPLY_TITLE_LENGTH = 30;
export const JOB_TITLE_PLACEHOLDER = '{job title}';
const JOB_TITLE_PLACEHOLDERS = /[{[]{1,2} ?job[ _-]?title ?[}\]]{1,2}/gi;

export const savedReplyFieldsSchema = z.object({
  title: createTextSchema({ requiredMessage: 'Give it a short name.', maxLength: MAX_REPLY_TITLE_LENGTH }),
  body: messageBodySchema.refine(
    (body) => !findUnknownPlaceholder(body.replace(JOB_TITLE_PLACEHOLDERS, '')),
    `We can only fill in ${FIRST_NAME_PLACEHOLDER} and ${JOB_TITLE_PLACEHOLDER}. Write out anything else in braces.`,
  ),
  /** The app sends a message that starts from this reply as a decline. */
  isDecline: z.boolean().default(false),
});

export const savedReplySchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  isDecline: z.boolean(),
});
export type SavedReply = z.output<typeof savedReplySchema>;

/** One page holds them all, by title. */
export const savedReplyPageSchema = createPageSchema(savedReplySchema);

export function fillSavedReply(body: string, names: { greetingName: string; jobTitle: string }): string {
  return body
    .replace(JOB_TITLE_PLACEHOLDERS, () => names.jobTitle)
    .replace(FIRST_NAME_PLACEHOLDERS, () => names.greetingName);
}
