import { queryClient } from '@/lib/api/query-client';

/** The first elements of the keys of the queries that follow other members' work. */
const LIVE_QUERY_ROOTS = ['records', 'dashboard', 'notifications', 'processes', 'security'];

export function invalidateLiveQueries(): void {
  for (const root of LIVE_QUERY_ROOTS) void queryClient.invalidateQueries({ queryKey: [root] });
}

/** Cancels and empties every query whose data depends on the member's permissions, and refetches the active ones. */
export function resetWorkspaceQueries(): void {
  void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'workspaces' });
}
