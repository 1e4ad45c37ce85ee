import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { logCacheError } from '@/lib/platform/storage/log-cache-error';
import { prependSearch, readRecentSearches, writeRecentSearches } from '@/lib/search/recent-searches';

/** The account's last searches on this device, newest first. */
export function useRecentSearches() {
  const { userId } = useSnapshot().currentMember;
  const queryClient = useQueryClient();
  const queryKey = ['recent-searches', userId];
  const { data: recentSearches = [] } = useQuery({ queryKey, queryFn: () => readRecentSearches(userId) });

  function saveSearches(searches: string[]) {
    queryClient.setQueryData(queryKey, searches);
    writeRecentSearches(userId, searches).catch(logCacheError);
  }

  return {
    recentSearches,
    addRecentSearch(query: string) {
      if (query) saveSearches(prependSearch(recentSearches, query));
    },
    clearRecentSearches: () => saveSearches([]),
  };
}
