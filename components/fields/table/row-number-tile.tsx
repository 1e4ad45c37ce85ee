import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/ui/class-names';

/** Takes the position of a row's photo, so that the texts of rows with and without one are aligned. */
export function RowNumberTile({ rowNumber, className }: { rowNumber: number; className: string }) {
  return (
    <View className={mergeClassNames('items-center justify-center bg-fill/10', className)}>
      <Text variant="label" tone="muted" maxFontSizeMultiplier={1.2}>
        {rowNumber}
      </Text>
    </View>
  );
}
