import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { mergeClassNames } from '@/lib/ui/class-names';

type RemoveImageButtonProps = {
  label: string;
  onPress: () => void;
  /** Positions the button over a corner of the image. */
  className: string;
};

export function RemoveImageButton({ label, onPress, className }: RemoveImageButtonProps) {
  return (
    <Pressable
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClassNames('absolute h-11 w-11 items-center justify-center rounded-full', className)}
    >
      <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-black/60">
        <Icon name="close" size={14} tone="white" />
      </View>
    </Pressable>
  );
}
