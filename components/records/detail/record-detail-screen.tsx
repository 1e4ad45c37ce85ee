import { compact, difference } from 'es-toolkit';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StartButtons } from '@/components/lookup-tables/start-buttons';
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { RecordQrButton } from '@/components/qr/codes/record-qr-button';
import { ActionButtons } from '@/components/records/detail/action-buttons';
import { ActionSheet } from '@/components/records/detail/action-sheet';
import { DeletedBanner } from '@/components/records/detail/deleted-banner';
import { RecordContent } from '@/components/records/detail/record-content';
import { RecordMenu } from '@/components/records/detail/record-menu';
import { RecordBadges } from '@/components/records/record-badges';
import type { LoadedRecord } from '@/components/records/record-loader';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { Screen } from '@/components/ui/layout/screen';
import { useActionSheet } from '@/hooks/approvals/use-action-sheet';
import { useRecordTitle } from '@/hooks/records/use-record-title';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { hasTask } from '@/lib/access/record-access';
import { getErrorMessage } from '@/lib/api/errors';
import { listAvailableActions } from '@/lib/approvals/available-actions';
import { listStartableReferrers } from '@/lib/lookup-tables/references';
import { findProcess, findStep } from '@/lib/snapshots/lookups';
import type { RecordAction } from '@/lib/workflows/actions';

const MENU_ACTIONS: RecordAction[] = ['claimTask', 'reassignTask', 'withdraw'];

export function RecordDetailScreen({ record, error, refetch }: LoadedRecord) {
  const { t } = useTranslation('records');
  const snapshot = useSnapshot();
  const router = useRouter();
  const actionSheet = useActionSheet(record);

  const title = useRecordTitle(record);
  const referrers = listStartableReferrers(snapshot, record);
  const step = findStep(snapshot, record.workflowVersionId, record.currentStepId);
  const actions = difference(listAvailableActions(snapshot, record), MENU_ACTIONS);

  function openEditForm() {
    router.push({ pathname: '/records/[recordId]/edit', params: { recordId: record.id } });
  }

  return (
    <Screen
      back={{ fallbackHref: '/records' }}
      overline={compact([findProcess(snapshot, record.processId)?.name, record.recordNumber]).join(' · ')}
      title={title}
      actions={
        <>
          {!record.deleted && <RecordQrButton record={record} title={title} />}
          <RecordMenu
            record={record}
            title={title}
            onEdit={openEditForm}
            onWithdraw={() => actionSheet.startAction('withdraw')}
          />
        </>
      }
      footer={
        referrers.length > 0 ? (
          <StartButtons recordId={record.id} referrers={referrers} />
        ) : (
          actions.length > 0 && (
            <ActionButtons step={step} actions={actions} onPress={actionSheet.startAction}>
              {record.isReturned && (
                <Button
                  variant="tinted"
                  icon="edit"
                  label={t('actions.correct')}
                  onPress={openEditForm}
                  className="grow"
                />
              )}
            </ActionButtons>
          )
        )
      }
      onRefresh={refetch}
    >
      <RecordBadges
        isDetailed
        record={record}
        stepLabel={hasTask(snapshot, record) ? t('detail.waitingForYou') : undefined}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} onRetry={refetch} />}
      {record.deleted && <DeletedBanner recordId={record.id} />}
      <RecordContent record={record} title={title} />
      {actionSheet.needsGuard && <UnsavedChangesGuard onDiscard={() => actionSheet.setComment('')} />}
      {actionSheet.request && (
        <ActionSheet key={actionSheet.request.id} request={actionSheet.request} state={actionSheet} />
      )}
    </Screen>
  );
}
