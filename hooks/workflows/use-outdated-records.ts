import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { countOutdatedRecords, moveOutdatedRecords, type Process } from '@/lib/api/generated';
import { showErrorToast } from '@/stores/toast-store';

function getQueryKey(process: Process) {
  return ['processes', process.workspaceId, process.id, 'outdated-records', process.currentWorkflowVersionId];
}

/** Counts the open records that are on older workflow versions. */
export function useOutdatedRecords(process: Process) {
  return useQuery({
    queryKey: getQueryKey(process),
    queryFn: async () => (await countOutdatedRecords({ path: { processId: process.id } })).data,
    enabled: process.currentWorkflowVersionId !== null,
  });
}

/** Moves records batch by batch. `movedCount` is the progress, and the mutation resolves to its final value. */
export function useMoveRecords(process: Process) {
  const queryClient = useQueryClient();
  const [movedCount, setMovedCount] = useState(0);

  async function moveBatches(stepMapping: Record<string, string>, previousCount: number): Promise<number> {
    setMovedCount(previousCount);
    const { data } = await moveOutdatedRecords({ path: { processId: process.id }, body: { stepMapping } });
    const totalCount = previousCount + data.movedCount;
    return data.hasMore ? moveBatches(stepMapping, totalCount) : totalCount;
  }

  const mutation = useMutation({
    mutationFn: (stepMapping: Record<string, string>) => moveBatches(stepMapping, 0),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: getQueryKey(process) }),
  });
  return { mutation, movedCount };
}
