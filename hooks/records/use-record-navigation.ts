import { useRouter } from 'expo-router';

import type { RecordFilter } from '@/lib/api/generated';

export function useRecordNavigation() {
  const router = useRouter();

  return {
    openRecord(recordId: string) {
      router.push({ pathname: '/records/[recordId]', params: { recordId } });
    },
    openRecordList(title: string, filter: RecordFilter) {
      router.push({ pathname: '/records/list', params: { title, filter: JSON.stringify(filter) } });
    },
  };
}
