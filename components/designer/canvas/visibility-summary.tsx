import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineIcon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function VisibilitySummary({ condition }: { condition: string }) {
  const { t } = useTranslation('designer');
  return (
    <View className="flex-row gap-1 pt-0.5">
      <InlineIcon name="alt-route" size={16} tone="info" />
      <Text variant="meta" tone="info" numberOfLines={2} className="flex-1">
        {t('visibility.summary', { condition })}
      </Text>
    </View>
  );
}
