import { compact } from 'es-toolkit';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet, type MenuAction } from '@/components/ui/sheets/menu-sheet';
import { useRecordPrint } from '@/hooks/exports/use-record-print';
import { useRecordCommand } from '@/hooks/records/use-record-command';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { canDeleteRecord, getEditableFieldKeys } from '@/lib/access/record-access';
import type { LocalRecord } from '@/lib/records/local-record';
import { confirmAction } from '@/stores/confirmation-store';
import { deleteRecord } from '@/stores/pending-change-store';
import { showToast } from '@/stores/toast-store';

export function RecordMenu({ record, title }: { record: LocalRecord; title: string }) {
  const { t } = useTranslation(['records', 'common', 'exports']);
  const router = useRouter();
  const goBack = useGoBack('/records');
  const snapshot = useSnapshot();
  const [isOpen, setIsOpen] = useState(false);
  const print = useRecordPrint(record, title);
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
      onPress: () => router.push({ pathname: '/records/[recordId]/edit', params: { recordId: record.id } }),
    },
    { label: t('exports:record.print'), icon: 'print', onPress: print.mutate },
    canDeleteRecord(snapshot, record) && {
      label: t('common:actions.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ]);

  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t('common:actions.more')}
        isLoading={print.isPending}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} actions={actions} />
    </>
  );
}
