import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FeatureIllustration } from '@/components/accounts/feature-illustration';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';

/** In the wide layout, shows an illustration beside the screens of a signed-out user. */
export function AccountFlowFrame({ children }: { children: ReactNode }) {
  const isWideLayout = useIsWideLayout();

  return (
    <View className="flex-1 flex-row bg-background">
      <View className="flex-1">{children}</View>
      {isWideLayout && <FeatureIllustration className="m-4 flex-1" />}
    </View>
  );
}
