import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProcessDetailsSheet, type ProcessDetails } from '@/components/processes/process-details-sheet';
import { ProcessMenu } from '@/components/processes/process-menu';
import { ProcessRow } from '@/components/processes/process-row';
import { TemplateGallery } from '@/components/templates/template-gallery';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { FloatingButton } from '@/components/ui/floating-button';
import { IconButton } from '@/components/ui/icon-button';
import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { SearchField } from '@/components/ui/inputs/search-field';
import { Screen } from '@/components/ui/layout/screen';
import { useProcessNavigation } from '@/hooks/processes/use-process-navigation';
import { useOpenRecordCounts } from '@/hooks/processes/use-process-queries';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { listAdministeredProcesses } from '@/lib/access/process-access';
import type { Process } from '@/lib/api/generated';
import { createId } from '@/lib/platform/ids';
import { normalizeText } from '@/lib/search/normalize-text';
import { refreshSnapshot } from '@/stores/workspace-store';

const EMPTY_STATE_ICONS = {
  search: 'search-off',
  archived: 'archive',
  builder: 'account-tree',
  member: 'account-tree',
} as const;

export function ProcessListScreen() {
  const { t, i18n } = useTranslation(['processes', 'common', 'imports']);
  const snapshot = useSnapshot();
  const { openImport } = useProcessNavigation();
  const openCounts = useOpenRecordCounts();
  const [searchText, setSearchText] = useState('');
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const [menuProcess, setMenuProcess] = useState<Process | null>(null);
  const [editedProcess, setEditedProcess] = useState<ProcessDetails | null>(null);

  const { isAdmin } = snapshot.currentMember;
  const administeredProcesses = listAdministeredProcesses(snapshot);
  const query = normalizeText(searchText);
  const processes = (isArchiveShown ? administeredProcesses : snapshot.processes)
    .filter((process) => (process.status === 'archived') === isArchiveShown)
    .filter((process) => normalizeText(process.name).includes(query))
    .sort((first, second) => first.name.localeCompare(second.name, i18n.language));

  function addProcess() {
    setEditedProcess({ id: createId(), name: '', icon: 'description', color: 'orange' });
  }

  function getEmptyReason(): keyof typeof EMPTY_STATE_ICONS {
    if (query !== '') return 'search';
    if (isArchiveShown) return 'archived';
    return isAdmin ? 'builder' : 'member';
  }
  const emptyReason = getEmptyReason();
  const isFirstProcess = processes.length === 0 && emptyReason === 'builder';

  return (
    <Screen
      title={t('common:tabs.processes')}
      actions={isAdmin && <IconButton icon="upload-file" label={t('imports:title')} onPress={openImport} />}
      onRefresh={() => Promise.all([refreshSnapshot(), openCounts.refetch()])}
      floatingButton={
        isAdmin && !isFirstProcess && <FloatingButton label={t('details.newTitle')} onPress={addProcess} />
      }
    >
      {snapshot.processes.length > 0 && (
        <SearchField placeholder={t('list.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {administeredProcesses.length > 0 && (
        <ChipRow>
          <Chip label={t('list.active')} isSelected={!isArchiveShown} onPress={() => setIsArchiveShown(false)} />
          <Chip label={t('list.archived')} isSelected={isArchiveShown} onPress={() => setIsArchiveShown(true)} />
        </ChipRow>
      )}
      {processes.length === 0 ? (
        <EmptyState
          icon={EMPTY_STATE_ICONS[emptyReason]}
          title={t(`empty.${emptyReason}.title`)}
          message={t(`empty.${emptyReason}.message`)}
          className={isFirstProcess ? 'grow-0 gap-4 pb-3 pt-2' : undefined}
        />
      ) : (
        <View className="gap-2">
          {processes.map((process) => (
            <ProcessRow
              key={process.id}
              process={process}
              openCount={openCounts.data?.[process.id]}
              onOpenMenu={() => setMenuProcess(process)}
            />
          ))}
        </View>
      )}
      {isAdmin && !isArchiveShown && query === '' && (
        <TemplateGallery isExpanded={isFirstProcess} onStartFromScratch={addProcess} />
      )}
      <ProcessMenu process={menuProcess} onClose={() => setMenuProcess(null)} onEditDetails={setEditedProcess} />
      <ProcessDetailsSheet process={editedProcess} onClose={() => setEditedProcess(null)} />
    </Screen>
  );
}
