import { queryOptions } from '@tanstack/react-query';

import { getFormDesign, type Process } from '@/lib/api/generated';

export function createFormDesignQuery(process: Process) {
  return queryOptions({
    queryKey: ['processes', process.workspaceId, process.id, 'formDesign'],
    queryFn: async () => (await getFormDesign({ path: { processId: process.id } })).data,
    // A draft must not start from a cached form that has been replaced since.
    gcTime: 0,
  });
}
