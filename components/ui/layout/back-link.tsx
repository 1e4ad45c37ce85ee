import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useBackButton } from '@/hooks/navigation/use-back-button';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { usePreviousScreenTitle } from '@/hooks/navigation/use-previous-screen-title';

export type BackLinkProps = {
  /** Defaults to the title of the previous screen, or "Back". */
  label?: string;
  /** The destination when there is no history. Defaults to `/`. */
  fallbackHref?: Href;
  /** Replaces the navigation. */
  onPress?: () => void;
};

export function BackLink({ label, fallbackHref, onPress }: BackLinkProps) {
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);
  const previousTitle = usePreviousScreenTitle();
  const handlePress = onPress ?? goBack;
  useBackButton(handlePress);

  // A label that does not fit wraps onto a second, clipped line, which leaves the chevron instead of half a word.
  return (
    <Pressable
      onPress={() => handlePress()}
      className="-ml-2.5 h-11 min-w-11 shrink flex-row flex-wrap content-start overflow-hidden rounded-field"
    >
      <View className="h-11 justify-center">
        <Icon name="chevron-left" size={30} tone="accent" />
      </View>
      <View className="h-11 justify-center">
        <Text tone="accent" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {label ?? previousTitle ?? t('actions.back')}
        </Text>
      </View>
    </Pressable>
  );
}
