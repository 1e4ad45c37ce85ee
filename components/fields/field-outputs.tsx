import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldValue } from '@/components/fields/field-value';
import type { FieldInputProps } from '@/components/fields/field-view';
import { Icon } from '@/components/ui/icon';
import { FieldBox, FieldFrame } from '@/components/ui/inputs/field-frame';
import { Text } from '@/components/ui/text';

const OUTPUT_CLASS_NAME = 'gap-3 border-transparent bg-fill/10 py-2.5';

export function LockedOutput({ field, value, error }: FieldInputProps<unknown>) {
  const { t } = useTranslation('fields');
  return (
    <FieldFrame label={field.label} help={t('values.locked')} error={error}>
      <FieldBox className={OUTPUT_CLASS_NAME}>
        <View className="flex-1 items-start">
          <FieldValue field={field} value={value} />
        </View>
        <Icon name="lock" size={18} tone="muted" />
      </FieldBox>
    </FieldFrame>
  );
}

export function CalculatedOutput({ field, value, error }: FieldInputProps<unknown>) {
  return (
    <FieldFrame isLabelHidden label={field.label} help={field.helpText ?? undefined} error={error}>
      <FieldBox className={OUTPUT_CLASS_NAME}>
        <Icon name="calculate" size={20} tone="muted" />
        <View
          role="status"
          aria-label={field.label}
          className="flex-1 flex-row flex-wrap items-center justify-between gap-x-4"
        >
          <Text variant="bodyMedium" className="max-w-full">
            {field.label}
          </Text>
          <FieldValue field={field} value={value} />
        </View>
      </FieldBox>
    </FieldFrame>
  );
}
