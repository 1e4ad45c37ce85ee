import type { TextFieldProps } from '@/components/ui/inputs/text-field';

// These select the keyboard, and let a password manager fill in and save the credentials.

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  autoComplete: 'new-password',
} satisfies Partial<TextFieldProps>;

/** Keeps the keyboard open while `onSubmitEditing` moves the focus. */
export const NEXT_KEY_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } satisfies Partial<TextFieldProps>;
