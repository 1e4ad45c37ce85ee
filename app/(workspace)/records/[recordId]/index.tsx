import { useLocalSearchParams } from 'expo-router';

import { RecordDetailScreen } from '@/components/records/detail/record-detail-screen';
import { RecordLoader } from '@/components/records/record-loader';

export default function RecordRoute() {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  return <RecordLoader recordId={recordId}>{(loadedRecord) => <RecordDetailScreen {...loadedRecord} />}</RecordLoader>;
}
