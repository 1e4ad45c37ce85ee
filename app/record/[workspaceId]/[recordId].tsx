import { useLocalSearchParams } from 'expo-router';

import { LinkScreen } from '@/components/qr/link-screen';

export default function RecordLinkRoute() {
  const { workspaceId, recordId } = useLocalSearchParams<{ workspaceId: string; recordId: string }>();
  return <LinkScreen link={{ type: 'record', workspaceId, targetId: recordId }} />;
}
