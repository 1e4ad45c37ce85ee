import { useRouter } from 'expo-router';

import type { Process, RecordFilter } from '@/lib/api/generated';

export function useProcessNavigation() {
  const router = useRouter();

  return {
    openDesigner(process: Process, tab: 'form' | 'workflow' = 'form') {
      router.push({ pathname: '/processes/[processId]', params: { processId: process.id, tab } });
    },
    openRecords(process: Process) {
      const filter: RecordFilter = { processIds: [process.id] };
      router.push({ pathname: '/records/list', params: { title: process.name, filter: JSON.stringify(filter) } });
    },
    startRecord(process: Process) {
      router.push({ pathname: '/records/new', params: { processId: process.id } });
    },
  };
}
