import { keepPreviousData, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import {
  getImport,
  listImports,
  listRejectedRows,
  previewImport,
  startImport,
  type ImportJob,
  type ImportOptions,
  type ImportStart,
} from '@/lib/api/generated';
import { SPREADSHEET_TIMEOUT_MS } from '@/lib/exports/file-formats';
import { triggerHaptic } from '@/lib/platform/haptics';
import { refreshSnapshot } from '@/stores/workspace-store';

const PROGRESS_INTERVAL_MS = 700;

export function useRecentImports() {
  const workspaceId = useSnapshot().workspace.id;
  return useQuery({
    queryKey: ['imports', workspaceId],
    queryFn: async () => (await listImports({ query: { workspaceId } })).data,
  });
}

/** While changed `options` load, the previous preview stays as placeholder data. */
export function useImportPreview(importId: string, options: ImportOptions) {
  return useQuery({
    queryKey: ['imports', importId, 'preview', options],
    queryFn: async ({ signal }) =>
      (await previewImport({ path: { importId }, body: options, timeout: SPREADSHEET_TIMEOUT_MS, signal })).data,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useImportJob(importId: string) {
  return useQuery({
    queryKey: ['imports', importId],
    queryFn: async () => (await getImport({ path: { importId } })).data,
    refetchInterval: ({ state }) => state.data?.status === 'running' && PROGRESS_INTERVAL_MS,
  });
}

export function useRejectedRows({ id: importId, status, rejectedCount }: ImportJob) {
  return useInfiniteQuery({
    queryKey: ['imports', importId, 'rejectedRows', rejectedCount],
    queryFn: async ({ pageParam: afterRowNumber }) =>
      (await listRejectedRows({ path: { importId }, query: { afterRowNumber } })).data,
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (pages.flat().length < rejectedCount ? lastPage.at(-1)?.number : undefined),
    enabled: status !== 'running' && rejectedCount > 0,
  });
}

/** Starts an import or continues a failed one. It succeeds once the snapshot holds a process that it has created. */
export function useImportStart(importId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(body: ImportStart) {
      const { data: job } = await startImport({ path: { importId }, body, timeout: SPREADSHEET_TIMEOUT_MS });
      queryClient.setQueryData(['imports', importId], job);
      if (body.newProcess) await refreshSnapshot();
    },
    onError: () => triggerHaptic('error'),
  });
}
