import { useLocalSearchParams, useRouter } from 'expo-router';

import { SECURITY_TABS, SecurityScreen } from '@/components/security/security-screen';

export default function SecurityRoute() {
  const router = useRouter();
  const params = useLocalSearchParams<{ tab?: string }>();

  return (
    <SecurityScreen
      tab={SECURITY_TABS.find((tab) => tab === params.tab) ?? 'roles'}
      onTabChange={(tab) => router.setParams({ tab })}
    />
  );
}
