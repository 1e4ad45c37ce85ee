import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProcessIcon } from '@/components/processes/process-icon';
import { FloatingButton } from '@/components/ui/floating-button';
import { OptionSheet } from '@/components/ui/sheets/option-sheet';
import { useProcessNavigation } from '@/hooks/processes/use-process-navigation';
import type { Process } from '@/lib/api/generated';

type NewRecordButtonProps = { label: string; processes: Process[] };

/** Opens the form of one of `processes`, and asks which if there are several. */
export const NewRecordButton = memo(function NewRecordButton({ label, processes }: NewRecordButtonProps) {
  const { t } = useTranslation('records');
  const { startRecord } = useProcessNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function startProcess(processId: string | undefined) {
    const process = processes.find(({ id }) => id === processId);
    if (process) startRecord(process);
  }

  return (
    <>
      <FloatingButton
        label={label}
        onPress={() => (processes.length === 1 ? startProcess(processes[0]?.id) : setIsOpen(true))}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('list.chooseProcess')}
        options={processes.map((process) => ({
          value: process.id,
          label: process.name,
          leading: <ProcessIcon process={process} />,
        }))}
        value={null}
        onChange={startProcess}
      />
    </>
  );
});
