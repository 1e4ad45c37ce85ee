import { Stack } from 'expo-router';

import { AccountFlowFrame } from '@/components/accounts/account-flow-frame';

export const unstable_settings = { anchor: 'sign-in/index' };

export default function AuthLayout() {
  return (
    <AccountFlowFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </AccountFlowFrame>
  );
}
