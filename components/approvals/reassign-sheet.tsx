import { useTranslation } from 'react-i18next';

import { getMemberOptions } from '@/components/members/member-select-row';
import { IconTile } from '@/components/ui/icon-tile';
import { OptionSheet, type SheetOption } from '@/components/ui/sheets/option-sheet';
import { useRecordCommand } from '@/hooks/records/use-record-command';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { ProcessRecord } from '@/lib/api/generated';
import { canAssignUser } from '@/lib/approvals/assignment';
import { getRoleName } from '@/lib/snapshots/names';
import { actOnRecord } from '@/stores/pending-change-store';
import { showToast } from '@/stores/toast-store';

type ReassignSheetProps = { record: ProcessRecord; isOpen: boolean; onClose: () => void };

export function ReassignSheet({ record, ...sheetProps }: ReassignSheetProps) {
  const { t } = useTranslation(['approvals', 'records']);
  const snapshot = useSnapshot();
  const command = useRecordCommand(
    (assigneeId: string) => actOnRecord(record, 'reassignTask', undefined, { assigneeId }),
    () => showToast({ message: t('reassignment.done') }),
  );
  const currentId = record.assigneeIds.length === 1 ? record.assigneeIds[0] : null;

  function listOptions(): SheetOption[] {
    const memberOptions = getMemberOptions(snapshot).filter(({ value }) => canAssignUser(snapshot, record, value));
    if (!record.assigneeRoleId) return memberOptions;
    const roleOption = {
      value: record.assigneeRoleId,
      label: getRoleName(snapshot, record.assigneeRoleId),
      description: t('reassignment.role'),
      leading: <IconTile icon="groups" tone="neutral" className="rounded-full" />,
    };
    return [roleOption, ...memberOptions];
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('records:actions.titles.reassignTask')}
      subtitle={t('reassignment.help')}
      options={sheetProps.isOpen ? listOptions() : []}
      value={currentId}
      onChange={(assigneeId) => assigneeId !== currentId && command.mutate(assigneeId)}
    />
  );
}
