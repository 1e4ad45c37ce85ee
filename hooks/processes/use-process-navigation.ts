import { useRouter } from 'expo-router';

import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import type { Process } from '@/lib/api/generated';

export function useProcessNavigation() {
  const router = useRouter();
  const { openRecordList } = useRecordNavigation();

  return {
    openDesigner(process: Process, tab: 'form' | 'workflow' = 'form') {
      router.push({ pathname: '/processes/[processId]', params: { processId: process.id, tab } });
    },
    openRecords(process: Process) {
      openRecordList(process.name, { processIds: [process.id] });
    },
    startRecord(process: Process) {
      router.push({ pathname: '/records/new', params: { processId: process.id } });
    },
  };
}
