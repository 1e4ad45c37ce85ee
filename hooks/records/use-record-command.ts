import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/lib/platform/haptics';
import { showToast } from '@/stores/toast-store';

/** Runs a command that queues a change. `onStored` is called only if the device stored it. */
export function useRecordCommand<Input = void>(runCommand: (input: Input) => Promise<void>, onStored: () => void) {
  const { t } = useTranslation('records');

  return useMutation({
    mutationFn: runCommand,
    networkMode: 'always',
    onSuccess() {
      triggerHaptic('success');
      onStored();
    },
    onError: () => showToast({ tone: 'danger', message: t('notStored') }),
  });
}
