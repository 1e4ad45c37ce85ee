import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PaletteTile, type PaletteProps } from '@/components/designer/palette/palette-tile';
import { BASIC_FIELD_TYPES } from '@/components/fields/field-views';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionCaption } from '@/components/ui/section-caption';
import { Text } from '@/components/ui/text';

/** The palette of the wide layout. */
export function PaletteColumn({ onOpenMenu, ...props }: PaletteProps) {
  const { t } = useTranslation(['designer', 'common']);

  return (
    <View className="w-[19%] min-w-[160px]">
      <ScrollView contentContainerClassName="pb-4">
        <Card className="gap-2 p-3">
          <SectionCaption>{t('palette.caption')}</SectionCaption>
          {BASIC_FIELD_TYPES.map((type) => (
            <PaletteTile key={type} type={type} isInScrollView {...props} />
          ))}
          <Button variant="plain" size="compact" label={t('common:actions.more')} onPress={onOpenMenu} />
          <Text variant="meta" tone="muted">
            {t('palette.hint')}
          </Text>
        </Card>
      </ScrollView>
    </View>
  );
}
