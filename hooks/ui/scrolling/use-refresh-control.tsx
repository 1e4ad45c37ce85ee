import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';

import { useThemeColors } from '@/hooks/ui/use-theme-colors';

/** Returns a scroll view's `refreshControl`, which spins until the result of `onRefresh` settles. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.muted}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
}
