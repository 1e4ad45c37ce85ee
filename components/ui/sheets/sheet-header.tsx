import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export type SheetHeaderProps = { title?: string; subtitle?: string; isTitleCentered?: boolean };

export function SheetHeader({ title, subtitle, isTitleCentered }: SheetHeaderProps) {
  if (!title) return null;
  const alignmentClassName = isTitleCentered ? 'text-center' : undefined;

  return (
    <View className="gap-1 px-4 pb-3">
      <Text role="heading" aria-level={2} variant="heading" numberOfLines={4} className={alignmentClassName}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" tone="muted" className={alignmentClassName}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
