import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelSheet } from '@/components/labels/label-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet, type MenuAction } from '@/components/ui/sheets/menu-sheet';
import { useRecordExport, type ExportedList } from '@/hooks/exports/use-record-export';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { usePendingChangeStore } from '@/stores/pending-change-store';

const FORMATS = [
  { format: 'xlsx', icon: 'table-chart' },
  { format: 'csv', icon: 'description' },
] as const;

export function ExportButton(list: ExportedList) {
  const { t } = useTranslation(['exports', 'lists']);
  const isOnline = useIsOnline();
  const hasPendingChanges = usePendingChangeStore((state) => state.entries.length > 0);
  const [isOpen, setIsOpen] = useState(false);
  const [isLabelSheetOpen, setIsLabelSheetOpen] = useState(false);
  const recordExport = useRecordExport(list);

  const scopeMessage = t(hasPendingChanges ? 'list.scopeWithoutPending' : 'list.scope');
  const actions = FORMATS.map<MenuAction>(({ format, icon }) => ({
    icon,
    label: t(`list.formats.${format}.label`),
    description: t(`list.formats.${format}.description`),
    isDisabled: !isOnline,
    onPress: () => recordExport.mutate(format),
  }));
  const labelAction: MenuAction = {
    icon: 'qr-code-2',
    label: t('lists:labels.title'),
    description: t('lists:labels.description'),
    onPress: () => setIsLabelSheetOpen(true),
  };

  return (
    <>
      <IconButton
        icon="ios-share"
        label={t('list.title')}
        isLoading={recordExport.isPending}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('list.title')}
        subtitle={isOnline ? scopeMessage : t('list.offline')}
        actions={[...actions, labelAction]}
      />
      <LabelSheet
        filter={list.filter}
        sort={list.sort}
        isOpen={isLabelSheetOpen}
        onClose={() => setIsLabelSheetOpen(false)}
      />
    </>
  );
}
