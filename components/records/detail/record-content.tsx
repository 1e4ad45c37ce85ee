import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ParallelProgress } from '@/components/approvals/parallel-progress';
import { TaskNotices } from '@/components/approvals/task-notices';
import { FieldValueList, FIRST_SCREEN_FIELD_COUNT } from '@/components/fields/field-value-list';
import { CommentButton } from '@/components/records/detail/comment-button';
import { HistoryTimeline } from '@/components/records/detail/history-timeline';
import { RelatedRecords, SourceRecord } from '@/components/records/detail/related-records';
import { StepProgress } from '@/components/records/detail/step-progress';
import { SectionCaption } from '@/components/ui/section-caption';
import { useRenderLimit } from '@/hooks/ui/scrolling/use-render-limit';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { LocalRecord } from '@/lib/records/local-record';
import { findStep, getFormFields, getStepOnlyKeys } from '@/lib/snapshots/lookups';

function HistorySection({ record }: { record: LocalRecord }) {
  const { t } = useTranslation('records');

  return (
    <>
      <View className="-mb-3 -mt-1 min-h-11 flex-row flex-wrap items-center justify-between">
        <SectionCaption>{t('history.title')}</SectionCaption>
        {!record.deleted && <CommentButton record={record} />}
      </View>
      <HistoryTimeline record={record} />
    </>
  );
}

/** Memoized, so that typing in the screen's action sheet does not render the values and the history. */
export const RecordContent = memo(function RecordContent({ record, title }: { record: LocalRecord; title: string }) {
  const snapshot = useSnapshot();
  const canHaveRelatedRecords = record.status === 'listed' || record.stepEntryNumber > 1;
  const step = findStep(snapshot, record.workflowVersionId, record.currentStepId);
  const stepOnlyKeys = getStepOnlyKeys(snapshot, record.workflowVersionId);
  const fields = getFormFields(snapshot, record.formVersionId).filter(
    ({ key }) => key in record.values || !stepOnlyKeys.includes(key),
  );
  // The history of a long record is below the viewport, so it is rendered with the last fields.
  const areFieldsRendered = useRenderLimit(fields.length, FIRST_SCREEN_FIELD_COUNT) === fields.length;

  return (
    <>
      <StepProgress record={record} />
      <TaskNotices record={record} />
      {step && record.pendingRoleIds.length > 0 && <ParallelProgress record={record} step={step} />}
      <FieldValueList fields={fields} values={record.values} changedKeys={record.changedAfterApprovalKeys} />
      {record.sourceRecordId && <SourceRecord recordId={record.sourceRecordId} />}
      {canHaveRelatedRecords && <RelatedRecords recordId={record.id} title={title} />}
      {areFieldsRendered && <HistorySection record={record} />}
    </>
  );
});
