import { useLocalSearchParams } from 'expo-router';

import { NewImportScreen } from '@/components/imports/new-import-screen';

export default function NewImportRoute() {
  const { processId } = useLocalSearchParams<{ processId?: string }>();
  return <NewImportScreen key={processId} processId={processId} />;
}
