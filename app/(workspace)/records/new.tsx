import { useLocalSearchParams } from 'expo-router';

import { DraftLoader } from '@/components/records/form/draft-loader';
import { NewRecordForm } from '@/components/records/form/new-record-form';
import { useFailedChange } from '@/hooks/records/use-failed-change';

/** `fieldKey` and `referenceId` fill in a reference field. */
type RouteParameters = { processId: string; changeId?: string; fieldKey?: string; referenceId?: string };

export default function NewRecordRoute() {
  const { processId, changeId, fieldKey, referenceId } = useLocalSearchParams<RouteParameters>();
  const failedEntry = useFailedChange(changeId);
  const presetValues = fieldKey && referenceId ? { [fieldKey]: referenceId } : undefined;
  const draftId = failedEntry?.id ?? (presetValues ? `${processId}.${referenceId}` : processId);

  return (
    <DraftLoader key={draftId} draftId={draftId}>
      {(loadedDraft) => (
        <NewRecordForm processId={processId} failedEntry={failedEntry} presetValues={presetValues} {...loadedDraft} />
      )}
    </DraftLoader>
  );
}
