import { useReferenceTitles } from '@/hooks/lookup-tables/use-reference-titles';
import { findTitleText, getRecordTitle } from '@/lib/records/record-title';
import { findFormVersion } from '@/lib/snapshots/lookups';
import { getChangeValues, type QueueEntry } from '@/lib/sync/queue/queue-entry';
import { usePendingChangeStore } from '@/stores/pending-change-store';
import { useRecordStore } from '@/stores/record-store';
import { useWorkspaceStore } from '@/stores/workspace-store';

/** Returns the entry's title, with its snapshot and server record where its workspace is open and accessible. */
export function useEntryContext(entry: QueueEntry) {
  const recordId = entry.change.entityId;
  const snapshot = useWorkspaceStore((state) => (state.workspaceId === entry.workspaceId ? state.snapshot : null));
  const record = useRecordStore((state) => state.recordsById.get(recordId));
  const firstEntry = usePendingChangeStore((state) => state.entries.find(({ change }) => change.entityId === recordId));
  const { change, labels } = firstEntry ?? entry;
  const titlesByRecordId = useReferenceTitles(labels.fields, [record?.values ?? getChangeValues(change)]);
  if (snapshot && record) return { snapshot, record, title: getRecordTitle(snapshot, record, titlesByRecordId) };

  const titleFieldKey = (snapshot && findFormVersion(snapshot, entry.formVersionId)?.titleFieldKey) ?? null;
  const ownTitle =
    change.op === 'create' &&
    findTitleText(labels, { fields: labels.fields, titleFieldKey }, getChangeValues(change), titlesByRecordId);
  return { snapshot, record, title: ownTitle || `${labels.processName} ${labels.recordNumber}`.trim() };
}
