import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoadedDraft } from '@/components/records/form/draft-loader';
import { RecordForm } from '@/components/records/form/record-form';
import { ForbiddenScreen } from '@/components/ui/feedback/forbidden-screen';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { canStartProcess, getProcessAccess } from '@/lib/access/process-access';
import { getErrorCodeMessage } from '@/lib/api/errors';
import { migrateValues } from '@/lib/fields/migrate-values';
import { getDefaultValues, type FieldValues } from '@/lib/fields/values';
import { createId } from '@/lib/platform/ids';
import { findProcess, getFormFields, getSubmissionFields } from '@/lib/snapshots/lookups';
import { getChangeValues, type QueueEntry } from '@/lib/sync/queue/queue-entry';
import { createRecord, replaceFailedChange } from '@/stores/pending-change-store';
import { showToast } from '@/stores/toast-store';

type NewRecordFormProps = LoadedDraft & {
  processId: string;
  /** A refused `create`, which this form corrects and replaces. */
  failedEntry?: QueueEntry;
  /** Take precedence over the defaults of a new draft. */
  presetValues?: FieldValues;
};

export function NewRecordForm({ processId, failedEntry, presetValues, storedDraft, ...formProps }: NewRecordFormProps) {
  const { t } = useTranslation('records');
  const router = useRouter();
  const goBack = useGoBack('/records');
  const snapshot = useSnapshot();
  const [recordId] = useState(() => storedDraft?.recordId ?? createId());
  const process = findProcess(snapshot, processId);

  if (!process?.currentFormVersionId || !canStartProcess(snapshot, process)) {
    return (
      <ForbiddenScreen
        back={{ fallbackHref: '/records' }}
        message={process?.status === 'archived' ? getErrorCodeMessage('process_archived') : undefined}
      />
    );
  }

  const formVersionId = process.currentFormVersionId;
  const fields = getSubmissionFields(snapshot, process);
  const { userId } = snapshot.currentMember;
  const earlierInput =
    storedDraft ??
    (failedEntry && { formVersionId: failedEntry.formVersionId, values: getChangeValues(failedEntry.change) });
  const firstValues = earlierInput
    ? migrateValues(earlierInput.values, getFormFields(snapshot, earlierInput.formVersionId), fields, userId)
    : { ...getDefaultValues(fields, userId), ...presetValues };

  /** Returns the id of the record to open, if the member should see it next. */
  async function storeValues(values: FieldValues): Promise<string | undefined> {
    if (failedEntry) {
      await replaceFailedChange(failedEntry, { values, formVersionId });
      return undefined;
    }
    const createdId = await createRecord({ recordId, processId, formVersionId, values });
    return getProcessAccess(snapshot, processId).read === 'none' ? undefined : createdId;
  }

  function leaveForm(createdId: string | undefined) {
    if (createdId) return router.replace({ pathname: '/records/[recordId]', params: { recordId: createdId } });
    showToast({ message: t('form.submitted') });
    goBack();
  }

  return (
    <RecordForm
      {...formProps}
      title={process.name}
      initialDraft={{ recordId, formVersionId, values: firstValues }}
      fields={fields}
      submitLabel={t('form.submit')}
      storeValues={storeValues}
      onStored={leaveForm}
    />
  );
}
