import { View } from 'react-native';

import { Spinner } from '@/components/ui/feedback/spinner';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

type ActionTileProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
  isDisabled?: boolean;
};

/** A button with its icon above its label. Several share the width of a row in a sheet. */
export function ActionTile({ icon, label, onPress, isLoading, isDisabled }: ActionTileProps) {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 rounded-card bg-inset px-1 py-3"
    >
      <View className="h-7 justify-center">
        {isLoading ? <Spinner /> : <Icon name={icon} size={26} tone="accent" />}
      </View>
      <Text variant="label" maxFontSizeMultiplier={1.3} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
