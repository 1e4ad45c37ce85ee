import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProcessIcon } from '@/components/processes/process-icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { useProcessNavigation } from '@/hooks/processes/use-process-navigation';
import { useRecordNavigation } from '@/hooks/records/use-record-navigation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { listStartableProcesses } from '@/lib/access/process-access';

/** What a member who cannot add widgets can do from an empty dashboard. */
export function MemberShortcuts() {
  const { t } = useTranslation('dashboard');
  const router = useRouter();
  const snapshot = useSnapshot();
  const { startRecord } = useProcessNavigation();
  const { openRecordList } = useRecordNavigation();
  const startableProcesses = listStartableProcesses(snapshot);
  const canAct = Object.values(snapshot.accessByProcessId).some((access) => access.act);

  return (
    <ListGroup>
      {canAct && (
        <ListRow
          leading={<IconTile icon="assignment-ind" tone="info" />}
          title={t('types.myTasks.name')}
          subtitle={t('shortcuts.tasksHint')}
          onPress={() => openRecordList(t('types.myTasks.name'), { myTasks: true })}
        />
      )}
      {startableProcesses.map((process) => (
        <ListRow
          key={process.id}
          leading={<ProcessIcon process={process} />}
          title={process.name}
          subtitle={t('shortcuts.startHint')}
          onPress={() => startRecord(process)}
        />
      ))}
      <ListRow
        leading={<IconTile icon="checklist" tone="neutral" />}
        title={t('shortcuts.records')}
        subtitle={t('shortcuts.recordsHint')}
        onPress={() => router.navigate('/records')}
      />
    </ListGroup>
  );
}
