import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createPublicLink, getPublicAccess, revokePublicLink, type PublicLinkInput } from '@/lib/api/generated';

const getQueryKey = (processId: string) => ['processes', processId, 'publicAccess'];

export function usePublicAccess(processId: string) {
  return useQuery({
    queryKey: getQueryKey(processId),
    queryFn: async () => (await getPublicAccess({ path: { processId } })).data,
  });
}

export function useLinkCreation(processId: string, linkId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: PublicLinkInput) => (await createPublicLink({ path: { processId, linkId }, body })).data,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getQueryKey(processId) }),
  });
}

export function useLinkRevocation(processId: string, linkId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => revokePublicLink({ path: { processId, linkId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getQueryKey(processId) }),
  });
}
