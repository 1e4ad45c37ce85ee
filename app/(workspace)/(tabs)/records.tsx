import { RecordListScreen } from '@/components/records/list/record-list-screen';

export default function RecordsRoute() {
  return <RecordListScreen />;
}
