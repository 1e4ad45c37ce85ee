import { useLocalSearchParams } from 'expo-router';

import { RolePreviewScreen } from '@/components/security/preview/role-preview-screen';

export default function RolePreviewRoute() {
  const { roleId, processId } = useLocalSearchParams<{ roleId: string; processId: string }>();

  return <RolePreviewScreen roleId={roleId} processId={processId} />;
}
