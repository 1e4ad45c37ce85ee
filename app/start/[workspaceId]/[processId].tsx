import { useLocalSearchParams } from 'expo-router';

import { LinkScreen } from '@/components/qr/link-screen';

export default function StartLinkRoute() {
  const { workspaceId, processId } = useLocalSearchParams<{ workspaceId: string; processId: string }>();
  return <LinkScreen link={{ type: 'start', workspaceId, targetId: processId }} />;
}
