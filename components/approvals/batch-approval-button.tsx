import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProcessIcon } from '@/components/processes/process-icon';
import { Button } from '@/components/ui/button';
import { OptionSheet, type SheetOption } from '@/components/ui/sheets/option-sheet';
import { useRecordCommand } from '@/hooks/records/use-record-command';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { listSelectableRoleIds } from '@/lib/approvals/assignment';
import { canApproveInBatch } from '@/lib/approvals/available-actions';
import type { LocalRecord } from '@/lib/records/local-record';
import { getRecordAmount } from '@/lib/records/presentation/amount';
import { getRecordTitle } from '@/lib/records/record-title';
import { findProcess } from '@/lib/snapshots/lookups';
import { getMemberName } from '@/lib/snapshots/names';
import { actOnRecord } from '@/stores/pending-change-store';
import { showToast } from '@/stores/toast-store';

const MAX_BATCH_SIZE = 50;

/** Queues one ordinary approval for each selected task, so that each is applied or refused on its own. */
export function BatchApprovalButton({ tasks }: { tasks: readonly LocalRecord[] }) {
  const { t } = useTranslation('approvals', { keyPrefix: 'batch' });
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  // The records as they were when the sheet opened. One that changes behind it conflicts.
  const [records, setRecords] = useState<LocalRecord[]>([]);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const approvableTasks = tasks.filter((record) => canApproveInBatch(snapshot, record));
  const areAllSelected = selectedIds.length === records.length;

  async function approveSelection() {
    for (const record of records.filter(({ id }) => selectedIds.includes(id))) {
      await actOnRecord(record, 'approve', undefined, { assigneeId: listSelectableRoleIds(snapshot, record).at(0) });
    }
  }

  const command = useRecordCommand(approveSelection, () => {
    setIsOpen(false);
    showToast({ message: t('done', { count: selectedIds.length }) });
  });

  function openSheet() {
    setRecords(approvableTasks.slice(0, MAX_BATCH_SIZE));
    setSelectedIds([]);
    setIsOpen(true);
  }

  function buildOption(record: LocalRecord): SheetOption {
    const details = [
      record.recordNumber,
      getMemberName(snapshot, record.submitterId),
      getRecordAmount(snapshot, record, formatter),
    ];
    return {
      value: record.id,
      label: getRecordTitle(snapshot, record),
      description: compact(details).join(' · '),
      leading: <ProcessIcon process={findProcess(snapshot, record.processId)} size="medium" />,
    };
  }

  return (
    <>
      {approvableTasks.length > 1 && (
        <Button variant="tinted" size="compact" icon="checklist" label={t('title')} onPress={openSheet} />
      )}
      <OptionSheet
        isMultiple
        isSearchable={false}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('title')}
        subtitle={t('help')}
        options={records.map(buildOption)}
        values={selectedIds}
        onValuesChange={setSelectedIds}
        footer={
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="neutral"
              label={t(areAllSelected ? 'selectNone' : 'selectAll')}
              onPress={() => setSelectedIds(areAllSelected ? [] : records.map(({ id }) => id))}
              className="grow"
            />
            <Button
              variant="approve"
              icon="check"
              label={t('approve', { selectedCount: selectedIds.length })}
              isDisabled={selectedIds.length === 0 || !isOpen}
              isLoading={command.isPending}
              onPress={command.mutate}
              className="grow-[3]"
            />
          </View>
        }
      />
    </>
  );
}
