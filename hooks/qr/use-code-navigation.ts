import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { useLocalRecords } from '@/hooks/records/use-local-records';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { queryRecords } from '@/lib/api/generated';
import { getLinkPath, isRecordId, isRecordNumber, parseQrLink } from '@/lib/qr/links';
import { createRecordPredicate } from '@/lib/records/filter-records';

/** Opens what a code refers to, and calls `onPlainValue` for a code that refers to nothing. */
export function useCodeNavigation(onPlainValue: (value: string) => void) {
  const router = useRouter();
  const snapshot = useSnapshot();
  const isOnline = useIsOnline();
  const recordsById = useLocalRecords();
  const { openRecord } = useRecordNavigation();
  const workspaceId = snapshot.workspace.id;

  async function findRecordId(recordNumber: string): Promise<string | undefined> {
    const filter = { recordNumber };
    const cachedRecord = [...recordsById.values()].find(createRecordPredicate(snapshot, filter));
    if (cachedRecord || !isOnline) return cachedRecord?.id;
    const { data } = await queryRecords({ body: { workspaceId, filter, limit: 1 } });
    return data.records[0]?.id;
  }

  const lookup = useMutation({
    mutationFn: findRecordId,
    // An asset tag such as "PUMP-7" has the same shape as a record number.
    onSettled: (recordId, _error, text) => (recordId ? openRecord(recordId) : onPlainValue(text)),
  });

  function openScannedCode(code: string) {
    const link = parseQrLink(code);
    if (link) router.push(getLinkPath(link, workspaceId));
    else onPlainValue(code);
  }

  function openTypedCode(code: string) {
    if (lookup.isPending) return;
    if (isRecordId(code)) openRecord(code.toLowerCase());
    else if (isRecordNumber(code)) lookup.mutate(code);
    else openScannedCode(code);
  }

  return { openScannedCode, openTypedCode, isLookupPending: lookup.isPending };
}
