import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit } from '@/components/ui/layout/font-scale-limit';
import { ScreenBannerContext } from '@/components/ui/layout/screen-banner-context';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import { mergeClassNames } from '@/lib/ui/class-names';

type ScreenHeaderProps = { leading: ReactNode; center: ReactNode; actions: ReactNode; className: string };

/** The part of a Screen above its scrolling body. */
export function ScreenHeader({ leading, center, actions, className }: ScreenHeaderProps) {
  const isWideLayout = useIsWideLayout();
  const banner = useContext(ScreenBannerContext);

  return (
    <FontScaleLimit>
      <View className={mergeClassNames('gap-2 pb-2', isWideLayout ? 'pt-6' : 'pt-2', className)}>
        {leading || actions ? (
          <View className="min-h-11 flex-row items-center gap-2">
            <View className="flex-1 flex-row">{leading}</View>
            {center}
            {center ? <View className="flex-1 flex-row items-center justify-end gap-2">{actions}</View> : actions}
          </View>
        ) : null}
        {banner}
      </View>
    </FontScaleLimit>
  );
}
