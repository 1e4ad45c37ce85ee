import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaletteTile, type PaletteProps } from '@/components/designer/palette/palette-tile';
import { BASIC_FIELD_TYPES } from '@/components/fields/field-views';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { FontScaleLimit } from '@/components/ui/layout/font-scale-limit';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { ROW_GAP } from '@/constants/layout';
import { SHADOWS } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/use-font-scale';
import { getFieldTypeName } from '@/lib/fields/definitions';

const COLUMN_COUNT = 3;
const AVERAGE_CHARACTER_WIDTH = 7.5;
/** The part of a column that the gutter, the padding and the icon take. */
const NON_LABEL_WIDTH = 56;

/** The palette of the phone layout, docked under the canvas. */
export function PaletteDock({ onOpenMenu, ...props }: PaletteProps) {
  const { t } = useTranslation(['designer', 'common']);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const [isExpanded, setIsExpanded] = useState(height > width);

  const maxLabelLength = Math.max(...BASIC_FIELD_TYPES.map((type) => getFieldTypeName(type).length));
  const isStacked = maxLabelLength * AVERAGE_CHARACTER_WIDTH * fontScale > width / COLUMN_COUNT - NON_LABEL_WIDTH;

  return (
    <FontScaleLimit maxFontScale={1.3}>
      <View
        style={[SHADOWS.floating, { paddingBottom: Math.max(insets.bottom, ROW_GAP) }]}
        className="-mx-4 rounded-t-sheet bg-card px-3"
      >
        <Pressable
          aria-label={t(isExpanded ? 'palette.collapse' : 'palette.expand')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-12 items-center gap-2 pb-1 pt-2.5"
        >
          <View className="h-[5px] w-9 rounded-full bg-border" />
          <View className="flex-row items-center gap-1">
            <Text
              variant={isExpanded ? 'meta' : 'bodyMedium'}
              tone={isExpanded ? 'muted' : 'accent'}
              className="shrink text-center"
            >
              {t(isExpanded ? 'palette.hint' : 'palette.expand')}
            </Text>
            <Icon name={isExpanded ? 'expand-more' : 'expand-less'} size={18} tone={isExpanded ? 'muted' : 'accent'} />
          </View>
        </Pressable>
        {isExpanded && (
          <View className="flex-row flex-wrap pb-1">
            {BASIC_FIELD_TYPES.map((type) => (
              <View key={type} className="w-1/3 p-1">
                <PaletteTile type={type} isStacked={isStacked} {...props} />
              </View>
            ))}
            <Button
              variant="plain"
              size="compact"
              label={t('common:actions.more')}
              onPress={onOpenMenu}
              className="-mb-2 w-full"
            />
          </View>
        )}
      </View>
    </FontScaleLimit>
  );
}
