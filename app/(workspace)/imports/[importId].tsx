import { useLocalSearchParams } from 'expo-router';

import { ImportResultScreen } from '@/components/imports/import-result-screen';

export default function ImportRoute() {
  const { importId } = useLocalSearchParams<{ importId: string }>();
  return <ImportResultScreen importId={importId} />;
}
