import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ResetCodeScreen } from '@/components/accounts/reset-code-screen';
import { ResetRequestScreen } from '@/components/accounts/reset-request-screen';

export default function ResetPasswordRoute() {
  const params = useLocalSearchParams<{ email?: string }>();
  const [{ email, isCodeSent }, setProgress] = useState({ email: params.email ?? '', isCodeSent: false });

  if (isCodeSent) return <ResetCodeScreen email={email} onBack={() => setProgress({ email, isCodeSent: false })} />;
  return (
    <ResetRequestScreen
      initialEmail={email}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
