import { useLocalSearchParams } from 'expo-router';

import { DraftLoader } from '@/components/records/form/draft-loader';
import { EditRecordForm } from '@/components/records/form/edit-record-form';
import { RecordLoader } from '@/components/records/record-loader';
import { useFailedChange } from '@/hooks/records/use-failed-change';

export default function EditRecordRoute() {
  const { recordId, changeId } = useLocalSearchParams<{ recordId: string; changeId?: string }>();
  const failedEntry = useFailedChange(changeId);
  const draftId = failedEntry?.id ?? recordId;

  return (
    <RecordLoader recordId={recordId}>
      {({ record }) => (
        <DraftLoader key={draftId} draftId={draftId}>
          {(loadedDraft) => <EditRecordForm record={record} failedEntry={failedEntry} {...loadedDraft} />}
        </DraftLoader>
      )}
    </RecordLoader>
  );
}
