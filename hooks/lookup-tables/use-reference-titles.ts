import { useQueries } from '@tanstack/react-query';
import { compact, uniq } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';

import { createRecordQuery } from '@/hooks/records/use-record';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { getProcessAccess } from '@/lib/access/process-access';
import { canReadRecord } from '@/lib/access/record-access';
import type { FieldDef } from '@/lib/api/generated';
import type { FieldValues } from '@/lib/fields/values';
import { getReferencedIds } from '@/lib/lookup-tables/references';
import { applyPendingChanges } from '@/lib/records/apply-pending-changes';
import { getRecordTitle } from '@/lib/records/record-title';
import { usePendingChangeStore } from '@/stores/pending-change-store';
import { useRecordStore } from '@/stores/record-store';
import { useWorkspaceStore } from '@/stores/workspace-store';

/**
 * Returns the `titlesByRecordId` with which `valueSets` are formatted: one for each readable record that they refer to.
 * It fetches only what the device lacks, and returns no title while no workspace is open.
 */
export function useReferenceTitles(
  fields: readonly FieldDef[],
  valueSets: readonly FieldValues[],
): Record<string, string> {
  const snapshot = useWorkspaceStore((state) => state.snapshot);
  const isOnline = useIsOnline();
  const isCacheLoaded = useRecordStore((state) => state.isLoaded);
  const readableFields = fields.filter(
    ({ lookupTableId }) => snapshot && lookupTableId && getProcessAccess(snapshot, lookupTableId).read !== 'none',
  );
  const recordIds = uniq(valueSets.flatMap((values) => getReferencedIds(readableFields, values)));
  const cachedRecords = useRecordStore(useShallow((state) => recordIds.map((id) => state.recordsById.get(id))));
  const entries = usePendingChangeStore(
    useShallow((state) => recordIds.flatMap((id) => state.entries.filter(({ change }) => change.entityId === id))),
  );
  const records = recordIds.map((id, index) => {
    const recordEntries = entries.filter(({ change }) => change.entityId === id);
    return snapshot && applyPendingChanges(snapshot, cachedRecords[index], recordEntries);
  });

  const missingIds = isOnline && isCacheLoaded ? recordIds.filter((_id, index) => !records[index]) : [];
  useQueries({ queries: snapshot ? missingIds.map((id) => createRecordQuery(snapshot.workspace.id, id)) : [] });

  if (!snapshot) return {};
  const readableRecords = compact(records).filter((record) => canReadRecord(snapshot, record));
  return Object.fromEntries(readableRecords.map((record) => [record.id, getRecordTitle(snapshot, record)]));
}
