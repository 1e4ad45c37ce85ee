import { Redirect, useLocalSearchParams } from 'expo-router';

import { RecordListScreen } from '@/components/records/list/record-list-screen';
import { parseFilterParameter } from '@/lib/records/filter-parameter';

export default function FilteredRecordsRoute() {
  const { title, filter } = useLocalSearchParams<{ title?: string; filter?: string }>();
  const initialFilter = parseFilterParameter(filter);
  if (!initialFilter) return <Redirect href="/records" />;
  return (
    <RecordListScreen key={filter} title={title} back={{ fallbackHref: '/records' }} initialFilter={initialFilter} />
  );
}
