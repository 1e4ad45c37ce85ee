import { useReferenceTitles } from '@/hooks/lookup-tables/use-reference-titles';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { ProcessRecord } from '@/lib/api/generated';
import { getRecordTitle } from '@/lib/records/record-title';
import { getFormFields } from '@/lib/snapshots/lookups';

/** Returns the title of `record`, which can be that of a record that it refers to. */
export function useRecordTitle(record: ProcessRecord): string {
  const snapshot = useSnapshot();
  const titlesByRecordId = useReferenceTitles(getFormFields(snapshot, record.formVersionId), [record.values]);
  return getRecordTitle(snapshot, record, titlesByRecordId);
}
