import { useLocalSearchParams, useRouter } from 'expo-router';

import { RoleScreen } from '@/components/security/roles/role-screen';

export default function RoleRoute() {
  const router = useRouter();
  const params = useLocalSearchParams<{ roleId: string; processId?: string }>();

  return (
    <RoleScreen
      roleId={params.roleId}
      processId={params.processId}
      onProcessChange={(processId) => router.setParams({ processId })}
    />
  );
}
