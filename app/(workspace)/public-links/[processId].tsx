import { useLocalSearchParams } from 'expo-router';

import { PublicLinksScreen } from '@/components/public-forms/public-links-screen';

export default function PublicLinksRoute() {
  const { processId } = useLocalSearchParams<{ processId: string }>();
  return <PublicLinksScreen processId={processId} />;
}
