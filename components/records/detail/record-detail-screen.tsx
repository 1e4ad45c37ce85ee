import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldValueList } from '@/components/fields/field-value-list';
import { StartButtons } from '@/components/lookup-tables/start-buttons';
import { RecordQrButton } from '@/components/qr/codes/record-qr-button';
import { ActionButtons } from '@/components/records/detail/action-buttons';
import { ActionSheet, type ActionRequest } from '@/components/records/detail/action-sheet';
import { CommentButton } from '@/components/records/detail/comment-button';
import { DeletedBanner } from '@/components/records/detail/deleted-banner';
import { HistoryTimeline } from '@/components/records/detail/history-timeline';
import { RecordMenu } from '@/components/records/detail/record-menu';
import { RelatedRecords, SourceRecord } from '@/components/records/detail/related-records';
import { StepProgress } from '@/components/records/detail/step-progress';
import { RecordBadges } from '@/components/records/record-badges';
import type { LoadedRecord } from '@/components/records/record-loader';
import { Banner } from '@/components/ui/feedback/banner';
import { Screen } from '@/components/ui/layout/screen';
import { SectionCaption } from '@/components/ui/section-caption';
import { useRecordTitle } from '@/hooks/records/use-record-title';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { canActOnRecord, isAssignee } from '@/lib/access/record-access';
import { getErrorCodeMessage, getErrorMessage } from '@/lib/api/errors';
import { listStartableReferrers } from '@/lib/lookup-tables/references';
import { describeActionOutcome } from '@/lib/records/presentation/action-outcome';
import { findProcess, findStep, getFormFields } from '@/lib/snapshots/lookups';
import type { Action } from '@/lib/workflows/actions';
import { showToast } from '@/stores/toast-store';

export function RecordDetailScreen({ record, error, refetch }: LoadedRecord) {
  const { t } = useTranslation('records');
  const snapshot = useSnapshot();
  const [actionRequest, setActionRequest] = useState<ActionRequest>();
  const [isActionSheetOpen, setIsActionSheetOpen] = useState(false);

  const title = useRecordTitle(record);
  const referrers = listStartableReferrers(snapshot, record);
  const canHaveRelatedRecords = record.status === 'listed' || record.stepEntryNumber > 1;
  const canAct = canActOnRecord(snapshot, record) && !record.isNextStepUnknown;
  const actions = canAct ? (findStep(snapshot, record.workflowVersionId, record.currentStepId)?.actions ?? []) : [];

  function startAction(action: Action) {
    const outcome = describeActionOutcome(snapshot, record, action);
    if (!outcome) return showToast({ tone: 'danger', message: getErrorCodeMessage('no_matching_transition') });
    setActionRequest({ action, record, outcome });
    setIsActionSheetOpen(true);
  }

  return (
    <Screen
      back={{ fallbackHref: '/records' }}
      overline={compact([findProcess(snapshot, record.processId)?.name, record.recordNumber]).join(' · ')}
      title={title}
      actions={
        <>
          {!record.deleted && <RecordQrButton record={record} title={title} />}
          <RecordMenu record={record} title={title} />
        </>
      }
      footer={
        referrers.length > 0 ? (
          <StartButtons recordId={record.id} referrers={referrers} />
        ) : (
          actions.length > 0 && <ActionButtons actions={actions} onPress={startAction} />
        )
      }
      onRefresh={refetch}
    >
      <RecordBadges
        record={record}
        stepLabel={canAct && isAssignee(snapshot, record) ? t('detail.waitingForYou') : undefined}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} onRetry={refetch} />}
      {record.deleted && <DeletedBanner recordId={record.id} />}
      <StepProgress record={record} />
      <FieldValueList
        fields={getFormFields(snapshot, record.formVersionId)}
        values={record.values}
        changedKeys={record.changedAfterApprovalKeys}
      />
      {record.sourceRecordId && <SourceRecord recordId={record.sourceRecordId} />}
      {canHaveRelatedRecords && <RelatedRecords recordId={record.id} title={title} />}
      <View className="-mb-3 -mt-1 min-h-11 flex-row flex-wrap items-center justify-between">
        <SectionCaption>{t('history.title')}</SectionCaption>
        {!record.deleted && <CommentButton record={record} />}
      </View>
      <HistoryTimeline record={record} />
      {actionRequest && (
        <ActionSheet request={actionRequest} isOpen={isActionSheetOpen} onClose={() => setIsActionSheetOpen(false)} />
      )}
    </Screen>
  );
}
