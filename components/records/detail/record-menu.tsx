import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReassignSheet } from '@/components/approvals/reassign-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { LazyMount } from '@/components/ui/sheets/lazy-mount';
import { MenuSheet, type MenuAction } from '@/components/ui/sheets/menu-sheet';
import { useRecordPrint } from '@/hooks/exports/use-record-print';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useRecordCommand } from '@/hooks/records/use-record-command';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { canDeleteRecord, getEditableFieldKeys } from '@/lib/access/record-access';
import { listAvailableActions } from '@/lib/approvals/available-actions';
import type { LocalRecord } from '@/lib/records/local-record';
import { confirmAction } from '@/stores/confirmation-store';
import { actOnRecord, deleteRecord } from '@/stores/pending-change-store';
import { showToast } from '@/stores/toast-store';

type RecordMenuProps = { record: LocalRecord; title: string; onEdit: () => void; onWithdraw: () => void };

type RecordMenuSheetProps = RecordMenuProps & { isOpen: boolean; onClose: () => void; onPrint: () => void };

function RecordMenuSheet({ record, title, isOpen, onClose, onEdit, onWithdraw, onPrint }: RecordMenuSheetProps) {
  const { t } = useTranslation(['records', 'common', 'exports']);
  const goBack = useGoBack('/records');
  const snapshot = useSnapshot();
  const [isReassigning, setIsReassigning] = useState(false);
  const availableActions = listAvailableActions(snapshot, record);
  const claim = useRecordCommand(
    () => actOnRecord(record, 'claimTask'),
    () => showToast({ message: t('actions.claimed') }),
  );
  const deletion = useRecordCommand(
    () => deleteRecord(record),
    () => {
      goBack();
      showToast({ message: t('deletion.done') });
    },
  );

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const actions = compact<MenuAction | false>([
    getEditableFieldKeys(snapshot, record).length > 0 && {
      label: t('common:actions.edit'),
      icon: 'edit',
      onPress: onEdit,
    },
    availableActions.includes('claimTask') && {
      label: t('actions.claimTask'),
      description: t('actions.titles.claimTask'),
      icon: 'front-hand',
      onPress: claim.mutate,
    },
    availableActions.includes('reassignTask') && {
      label: t('actions.reassignTask'),
      icon: 'switch-account',
      onPress: () => setIsReassigning(true),
    },
    { label: t('exports:record.print'), icon: 'print', onPress: onPrint },
    availableActions.includes('withdraw') && {
      label: t('actions.withdraw'),
      icon: 'block',
      isDestructive: true,
      onPress: onWithdraw,
    },
    canDeleteRecord(snapshot, record) && {
      label: t('common:actions.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ]);

  return (
    <>
      <MenuSheet isOpen={isOpen} onClose={onClose} title={title} actions={actions} />
      <ReassignSheet record={record} isOpen={isReassigning} onClose={() => setIsReassigning(false)} />
    </>
  );
}

export function RecordMenu(props: RecordMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const print = useRecordPrint(props.record, props.title);

  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t('actions.more')}
        isLoading={print.isPending}
        onPress={() => setIsOpen(true)}
      />
      <LazyMount isOpen={isOpen}>
        <RecordMenuSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} onPrint={print.mutate} />
      </LazyMount>
    </>
  );
}
