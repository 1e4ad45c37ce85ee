import { Children } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/use-is-large-text';

/** Lays out `children` side by side at equal widths, or stacked with large text. */
export function Columns({ children, ...props }: ViewProps) {
  const isLargeText = useIsLargeText();

  return (
    <View className={isLargeText ? 'gap-2' : 'flex-row gap-2'} {...props}>
      {Children.map(children, (child) => (
        <View className={isLargeText ? undefined : 'flex-1'}>{child}</View>
      ))}
    </View>
  );
}
