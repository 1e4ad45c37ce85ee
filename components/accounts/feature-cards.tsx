import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/theme';

const FEATURES = [
  { key: 'submit', icon: 'edit-note', tone: 'info', className: 'mr-[8%]' },
  { key: 'route', icon: 'alt-route', tone: 'accent', className: 'mx-[4%]' },
  { key: 'approve', icon: 'task-alt', tone: 'success', className: 'ml-[8%]' },
] as const;

const ENTER_TIMING = { duration: 420, easing: Easing.out(Easing.cubic) };
const ENTER_STAGGER_MS = 120;
const ENTER_OFFSET = 16;

function StaggeredEntry({ index, children }: { index: number; children: ReactNode }) {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTER_OFFSET }],
  }));

  useEffect(() => {
    progress.set(withDelay(index * ENTER_STAGGER_MS, withTiming(1, ENTER_TIMING)));
  }, [index, progress]);

  return <Animated.View style={style}>{children}</Animated.View>;
}

export function FeatureCards() {
  const { t } = useTranslation('accounts');

  return (
    <View className="gap-2.5">
      {FEATURES.map(({ key, icon, tone, className }, index) => (
        <StaggeredEntry key={key} index={index}>
          <Card style={SHADOWS.floating} className={`flex-row items-center gap-3 py-3 ${className}`}>
            <IconTile icon={icon} tone={tone} size="large" />
            <View className="flex-1">
              <Text variant="bodyMedium">{t(`features.${key}.title`)}</Text>
              <Text variant="meta" tone="muted">
                {t(`features.${key}.description`)}
              </Text>
            </View>
          </Card>
        </StaggeredEntry>
      ))}
    </View>
  );
}
