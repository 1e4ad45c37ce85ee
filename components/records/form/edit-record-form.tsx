import { difference, pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReturnNotice } from '@/components/approvals/task-notices';
import type { LoadedDraft } from '@/components/records/form/draft-loader';
import { RecordForm } from '@/components/records/form/record-form';
import { ForbiddenScreen } from '@/components/ui/feedback/forbidden-screen';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useRecordTitle } from '@/hooks/records/use-record-title';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getEditableFieldKeys } from '@/lib/access/record-access';
import { getErrorCodeMessage } from '@/lib/api/errors';
import { getActionFields, getEditFields } from '@/lib/approvals/available-actions';
import type { LocalRecord } from '@/lib/records/local-record';
import { startEdit } from '@/lib/records/start-edit';
import { getChangeBaseValues, getChangeValues, type QueueEntry } from '@/lib/sync/queue/queue-entry';
import { replaceFailedChange, updateRecord } from '@/stores/pending-change-store';

type EditRecordFormProps = LoadedDraft & {
  record: LocalRecord;
  /** A refused `update` or `action`, which this form corrects and replaces. */
  failedEntry?: QueueEntry;
};

export function EditRecordForm({ record, failedEntry, storedDraft, ...formProps }: EditRecordFormProps) {
  const { t } = useTranslation(['records', 'common']);
  const snapshot = useSnapshot();
  const title = useRecordTitle(record);
  const goBack = useGoBack(`/records/${record.id}`);
  const failedEdit = failedEntry && {
    values: getChangeValues(failedEntry.change),
    baseValues: getChangeBaseValues(failedEntry.change),
  };
  const failedAction = failedEntry?.change.op === 'action' && failedEntry.change.payload.action;
  const fields = failedAction ? getActionFields(snapshot, record, failedAction) : getEditFields(snapshot, record);
  const visibleKeys = fields.map((field) => field.key);
  // Captured when editing starts. If the record is approved meanwhile, the server refuses and the input is kept.
  const [editableKeys] = useState(() => (failedAction ? visibleKeys : getEditableFieldKeys(snapshot, record)));
  const [edit] = useState(() => startEdit(record.values, editableKeys, storedDraft ?? failedEdit));

  if (editableKeys.length === 0) {
    return <ForbiddenScreen back={{ onPress: goBack }} message={getErrorCodeMessage('record_not_editable')} />;
  }

  // A field that becomes hidden leaves the form, which must not count as clearing it.
  const baseValues = pick(edit.baseValues, visibleKeys);

  return (
    <RecordForm
      {...formProps}
      overline={t('form.editing')}
      title={title}
      notice={record.isReturned && <ReturnNotice record={record} />}
      initialDraft={{ recordId: record.id, formVersionId: record.formVersionId, values: edit.values, baseValues }}
      fields={fields}
      readOnlyKeys={difference(visibleKeys, editableKeys)}
      submitLabel={t('common:actions.save')}
      storeValues={(values) =>
        failedEntry
          ? replaceFailedChange(failedEntry, { values, baseValues })
          : updateRecord(record, { values, baseValues })
      }
      onStored={goBack}
    />
  );
}
