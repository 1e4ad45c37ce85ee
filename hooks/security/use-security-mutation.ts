import { useMutation } from '@tanstack/react-query';

import { SECURITY_QUERY_KEY } from '@/hooks/security/use-security-queries';
import { queryClient } from '@/lib/api/query-client';
import { refreshSnapshot } from '@/stores/workspace-store';

export async function refreshSecurityData(): Promise<void> {
  await Promise.all([refreshSnapshot(), queryClient.invalidateQueries({ queryKey: [SECURITY_QUERY_KEY] })]);
}

/** A mutation that stays pending until the snapshot and the security queries show its result. */
export function useSecurityMutation<Result, Variables = void>(mutationFn: (variables: Variables) => Promise<Result>) {
  return useMutation({ mutationFn, onSuccess: refreshSecurityData });
}
