import { useLocalSearchParams } from 'expo-router';

import { DraftLoader } from '@/components/records/form/draft-loader';
import { NewRecordForm } from '@/components/records/form/new-record-form';
import { useFailedChange } from '@/hooks/records/use-failed-change';

export default function NewRecordRoute() {
  const { processId, changeId } = useLocalSearchParams<{ processId: string; changeId?: string }>();
  const failedEntry = useFailedChange(changeId);
  const draftId = failedEntry?.id ?? processId;

  return (
    <DraftLoader key={draftId} draftId={draftId}>
      {(loadedDraft) => <NewRecordForm processId={processId} failedEntry={failedEntry} {...loadedDraft} />}
    </DraftLoader>
  );
}
