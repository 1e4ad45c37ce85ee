import { useTranslation } from 'react-i18next';

import type { FieldDisplayProps } from '@/components/fields/field-view';
import { FIELD_VIEWS } from '@/components/fields/field-views';
import { FormattedValue } from '@/components/fields/formatted-value';
import { Text } from '@/components/ui/text';
import { isBlank } from '@/lib/fields/blank-values';

function BlankValue() {
  const { t } = useTranslation('fields');
  return (
    <Text role="img" aria-label={t('values.blank')} tone="muted">
      –
    </Text>
  );
}

/** One stored value of any type, without its label. */
export function FieldValue({ field, value }: FieldDisplayProps<unknown>) {
  const { Display = FormattedValue } = FIELD_VIEWS[field.type];
  return isBlank(value) ? <BlankValue /> : <Display field={field} value={value} />;
}
