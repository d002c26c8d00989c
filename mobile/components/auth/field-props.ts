import { ACCOUNT_CODE_LIFETIME_MINUTES, MIN_PASSWORD_LENGTH } from '@hirebell/contracts/accounts';

import { EMAIL_INPUT_PROPS, type TextFieldProps } from '@/components/ui/text-field';

export const ACCOUNT_EMAIL_PROPS = {
  ...EMAIL_INPUT_PROPS,
  label: 'Email',
  placeholder: 'you@example.com',
} satisfies TextFieldProps;

export const NEW_PASSWORD_PROPS = {
  helperText: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  secureTextEntry: true,
  autoComplete: 'new-password',
} satisfies Partial<TextFieldProps>;

export const CODE_LIFETIME_TEXT = `It works for ${ACCOUNT_CODE_LIFETIME_MINUTES} minutes.`;

export const EMAILED_CODE_PROPS = {
  placeholder: 'XXXX-XXXX',
  autoComplete: 'one-time-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;
