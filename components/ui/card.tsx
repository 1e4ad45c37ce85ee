import { View, type ViewProps } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { useSurfaceClassName } from '@/hooks/ui/use-surface-class-name';
import { mergeClassNames } from '@/lib/ui/class-names';

type CardProps = ViewProps & {
  /** Makes the card one button, which must not contain another control. */
  onPress?: () => void;
};

export function Card({ onPress, className, ...props }: CardProps) {
  const cardClassName = mergeClassNames('rounded-card p-3.5', useSurfaceClassName(), className);

  if (onPress) return <Pressable onPress={() => onPress()} className={cardClassName} {...props} />;
  return <View className={cardClassName} {...props} />;
}
