import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/inputs/form-text-field';
import type { TextFieldProps } from '@/components/ui/inputs/text-field';
import type { useRequestForm } from '@/hooks/ui/use-request-form';

/** These select the keyboard, and let a password manager fill in and save the credentials. */
const INPUT_PROPS_BY_KIND = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  password: { isPassword: true, autoComplete: 'current-password' },
  newPassword: { isPassword: true, autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, Partial<TextFieldProps>>;

type AccountFieldProps<Values extends FieldValues> = {
  form: ReturnType<typeof useRequestForm<Values>>;
  name: FieldPath<Values>;
  kind: keyof typeof INPUT_PROPS_BY_KIND;
  /** Defaults to the label of `kind`. */
  label?: string;
  /** The return key focuses this field. Without it, the key submits the form. */
  nextName?: FieldPath<Values>;
};

export function AccountField<Values extends FieldValues>({
  form,
  name,
  kind,
  label,
  nextName,
}: AccountFieldProps<Values>) {
  const { t } = useTranslation('accounts', { keyPrefix: 'fields' });
  // `submitBehavior` keeps the keyboard open while the focus moves.
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) }
    : { enterKeyHint: 'go', onSubmitEditing: form.submitForm };

  return (
    <FormTextField
      control={form.control}
      name={name}
      label={label ?? t(kind)}
      placeholder={kind === 'newPassword' ? t('passwordHint') : undefined}
      {...INPUT_PROPS_BY_KIND[kind]}
      {...returnKeyProps}
    />
  );
}
