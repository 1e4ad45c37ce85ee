import { useTranslation } from 'react-i18next';

import type { FieldDisplayProps } from '@/components/fields/field-view';
import { FIELD_VIEWS } from '@/components/fields/field-views';
import { FormattedValue } from '@/components/fields/formatted-value';
import { Text } from '@/components/ui/text';
import { isBlank } from '@/lib/fields/blank-values';

/** One stored value of any type, without its label. */
export function FieldValue({ field, value }: FieldDisplayProps<unknown>) {
  const { t } = useTranslation('fields');
  const { Display = FormattedValue } = FIELD_VIEWS[field.type];

  if (!isBlank(value)) return <Display field={field} value={value} />;
  return (
    <Text role="img" aria-label={t('values.blank')} tone="muted">
      –
    </Text>
  );
}
