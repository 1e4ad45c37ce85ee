import { useRouter } from 'expo-router';

import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getProcessAccess } from '@/lib/access/process-access';
import type { Process } from '@/lib/api/generated';

export function useProcessNavigation() {
  const router = useRouter();
  const snapshot = useSnapshot();
  const { openRecordList } = useRecordNavigation();

  function openDesigner(process: Process, tab: 'form' | 'workflow' = 'form') {
    router.push({ pathname: '/processes/[processId]', params: { processId: process.id, tab } });
  }

  function openRecords(process: Process) {
    openRecordList(process.name, { processIds: [process.id] });
  }

  function startRecord(process: Process) {
    router.push({ pathname: '/records/new', params: { processId: process.id } });
  }

  /** Without `process`, the file becomes a new one. */
  function openImport(process?: Process) {
    router.push({ pathname: '/imports/new', params: process && { processId: process.id } });
  }

  function openPublicLinks(process: Process) {
    router.push({ pathname: '/public-links/[processId]', params: { processId: process.id } });
  }

  /** Opens the screen that suits the member's access to `process`. */
  function openProcess(process: Process) {
    const access = getProcessAccess(snapshot, process.id);
    const isPublishedTable = process.isLookupTable && process.status === 'published';
    if (access.admin && !isPublishedTable) openDesigner(process);
    else if (access.read === 'none') startRecord(process);
    else openRecords(process);
  }

  return { openDesigner, openRecords, startRecord, openImport, openPublicLinks, openProcess };
}
