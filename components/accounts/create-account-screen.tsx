import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountFormScreen } from '@/components/accounts/account-form-screen';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS, NEXT_KEY_PROPS } from '@/components/accounts/input-props';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { accountSchema } from '@/lib/accounts/form-schemas';
import { createAccount } from '@/lib/api/generated';
import { startSession } from '@/stores/auth-store';

export function CreateAccountScreen() {
  const { t } = useTranslation('accounts');
  const router = useRouter();
  const form = useRequestForm({
    schema: accountSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    sendRequest: async (body) => startSession((await createAccount({ body })).data),
    fieldNameByErrorCode: { email_taken: 'email' },
  });

  return (
    <AccountFormScreen
      title={t('createAccount.title')}
      description={t('createAccount.description')}
      alternative={{
        question: t('createAccount.hasAccount'),
        label: t('signIn.submit'),
        onPress: () => router.replace('/sign-in/email'),
      }}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('fields.name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('email')}
        {...NEXT_KEY_PROPS}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        onSubmitEditing={() => form.setFocus('password')}
        {...EMAIL_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        placeholder={t('fields.passwordHint')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <FormSubmit form={form} label={t('createAccount.submit')} />
    </AccountFormScreen>
  );
}
