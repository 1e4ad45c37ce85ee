import { useLocalSearchParams } from 'expo-router';

import { ProcessDesigner } from '@/components/designer/process-designer';

export default function ProcessDesignerRoute() {
  const { processId, tab } = useLocalSearchParams<{ processId: string; tab?: string }>();
  return <ProcessDesigner key={processId} processId={processId} tab={tab} />;
}
