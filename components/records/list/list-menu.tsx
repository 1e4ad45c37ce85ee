import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { listAdministeredProcesses } from '@/lib/access/process-access';

/** Each `property` is a boolean of RecordFilter. */
const PRESET_LISTS = [
  { property: 'myTasks', icon: 'assignment-ind', isAdminOnly: false },
  { property: 'submittedByMe', icon: 'send', isAdminOnly: false },
  { property: 'unassigned', icon: 'person-off', isAdminOnly: true },
  { property: 'deleted', icon: 'delete', isAdminOnly: true },
] as const;

export function ListMenu() {
  const { t } = useTranslation('records');
  const { openRecordList } = useRecordNavigation();
  const isAdmin = listAdministeredProcesses(useSnapshot()).length > 0;
  const [isOpen, setIsOpen] = useState(false);

  const actions = PRESET_LISTS.filter(({ isAdminOnly }) => isAdmin || !isAdminOnly).map(({ property, icon }) => {
    const label = t(`filters.${property}`);
    return { label, icon, onPress: () => openRecordList(label, { [property]: true }) };
  });

  return (
    <>
      <IconButton icon="more-horiz" label={t('list.moreLists')} onPress={() => setIsOpen(true)} />
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('list.moreLists')} actions={actions} />
    </>
  );
}
