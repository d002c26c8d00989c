import { z } from 'zod';

import { emailSchema, timestampSchema } from './common';
import { companySchema, roleSchema } from './companies';
import { formErrors } from './i18n/en/form-errors';
import { createTextSchema, normalizeParserInput } from './text';

export const MIN_PASSWORD_LENGTH = 8;
export const ONE_TIME_CODE_LENGTH = 8;
/** Of the code of a password reset or an email change. */
export const ACCOUNT_CODE_LIFETIME_MINUTES = 30;
export const VERIFICATION_CODE_LIFETIME_DAYS = 7;

export function createPersonNameSchema(errorTexts = formErrors) {
  return createTextSchema({ requiredMessage: errorTexts.nameRequired, maxLength: 120 }, errorTexts);
}
const personNameSchema = createPersonNameSchema();

const newPasswordSchema = z
  .string({ error: 'Choose a password.' })
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(256, 'Use at most 256 characters.');

export const currentPasswordSchema = z
  .string({ error: 'Enter your password.' })
  .min(1, 'Enter your password.')
  .max(256, 'Use at most 256 characters.');

/** An emailed code in Crockford's Base32: case, spaces and dashes are ignored, O is 0, I and L are 1. */
export const oneTimeCodeSchema = z
  .string({ error: 'Enter the code from the email.' })
  .overwrite(normalizeParserInput)
  .toUpperCase()
  .overwrite((code) =>
    code
      .replace(/[^A-Z0-9]/g, '')
      .replaceAll('O', '0')
      .replace(/[IL]/g, '1'),
  )
  .length(ONE_TIME_CODE_LENGTH, `Enter the ${ONE_TIME_CODE_LENGTH}-character code from the email.`);

export const signUpSchema = z.object({ name: personNameSchema, email: emailSchema, password: newPasswordSchema });
export type SignUpRequest = z.output<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type SignInRequest = z.output<typeof signInSchema>;

export const requestResetSchema = z.object({ email: emailSchema });

export const confirmResetSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
  password: newPasswordSchema,
});
export type ConfirmResetRequest = z.output<typeof confirmResetSchema>;

export const profileSchema = z.object({
  name: personNameSchema,
  /** Kept as typed. The empty string removes it. */
  phone: createTextSchema({ maxLength: 40 }).refine(
    (phone) => phone === '' || /\p{Nd}/u.test(phone),
    'Enter a phone number, or leave this empty.',
  ),
});

export const profileChangesSchema = profileSchema
  .extend({
    phone: profileSchema.shape.phone.nullable(),
    notifyNewApplicant: z.boolean(),
    notifyNewMessage: z.boolean(),
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChangesSchema>;

export const changePasswordSchema = z
  .object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema })
  .refine(({ currentPassword, newPassword }) => currentPassword !== newPassword, {
    path: ['newPassword'],
    error: 'Choose a password that’s different from your current one.',
  });
export type ChangePasswordRequest = z.output<typeof changePasswordSchema>;

export const changeEmailSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type ChangeEmailRequest = z.output<typeof changeEmailSchema>;

export const confirmEmailChangeSchema = z.object({ code: oneTimeCodeSchema });

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Missing from a session that an earlier release stored. */
  emailVerified: z.boolean().optional(),
  /** The new address of an email change that awaits its code. */
  pendingEmail: z.string().nullish(),
  name: z.string(),
  phone: z.string().nullable(),
  notifyNewApplicant: z.boolean(),
  notifyNewMessage: z.boolean(),
  createdAt: timestampSchema,
  role: roleSchema.nullable(),
  company: companySchema.nullable(),
});
export type User = z.output<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;
