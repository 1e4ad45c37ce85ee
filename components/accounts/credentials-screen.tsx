import { useRouter } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountFormScreen } from '@/components/accounts/account-form-screen';
import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS, NEXT_KEY_PROPS } from '@/components/accounts/input-props';
import { Button } from '@/components/ui/button';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { credentialsSchema } from '@/lib/accounts/form-schemas';
import { createSession } from '@/lib/api/generated';
import { startSession } from '@/stores/auth-store';

export function CredentialsScreen() {
  const { t } = useTranslation('accounts');
  const router = useRouter();
  const form = useRequestForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: async (body) => startSession((await createSession({ body })).data),
  });
  const email = useWatch({ control: form.control, name: 'email' });

  return (
    <AccountFormScreen
      title={t('signIn.title')}
      description={t('signIn.description')}
      alternative={{
        question: t('signIn.noAccount'),
        label: t('signIn.createAccount'),
        onPress: () => router.replace('/create-account'),
      }}
    >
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
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...CURRENT_PASSWORD_INPUT_PROPS}
      />
      <Button
        variant="plain"
        size="compact"
        label={t('signIn.forgotPassword')}
        onPress={() => router.navigate({ pathname: '/reset-password', params: { email } })}
        className="-my-3 self-end"
      />
      <FormSubmit form={form} label={t('signIn.submit')} />
    </AccountFormScreen>
  );
}
