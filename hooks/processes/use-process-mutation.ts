import { useMutation } from '@tanstack/react-query';

import type { Process } from '@/lib/api/generated';
import { triggerHaptic } from '@/lib/platform/haptics';
import { refreshSnapshot } from '@/stores/workspace-store';

/** Runs the request that is passed to `mutate`, and succeeds once the snapshot holds the changed process. */
export function useProcessMutation() {
  return useMutation({
    async mutationFn(sendRequest: () => Promise<{ data: Process }>) {
      const { data: process } = await sendRequest();
      await refreshSnapshot();
      return process;
    },
    onSuccess: () => triggerHaptic('success'),
    onError: () => triggerHaptic('error'),
  });
}
