import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useBackButton } from '@/hooks/ui/use-back-button';
import { useGoBack } from '@/hooks/ui/use-go-back';

export type BackLinkProps = {
  /** Defaults to "Back". */
  label?: string;
  /** The destination when there is no history. Defaults to `/`. */
  fallbackHref?: Href;
  /** Replaces the navigation. */
  onPress?: () => void;
};

export function BackLink({ label, fallbackHref, onPress }: BackLinkProps) {
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);
  const handlePress = onPress ?? goBack;
  useBackButton(handlePress);

  return (
    <Pressable
      onPress={() => handlePress()}
      className="-ml-2.5 min-h-11 shrink flex-row items-center rounded-field pr-2"
    >
      <Icon name="chevron-left" size={30} tone="accent" />
      <Text tone="accent" numberOfLines={1} maxFontSizeMultiplier={1.5} className="shrink">
        {label ?? t('actions.back')}
      </Text>
    </Pressable>
  );
}
