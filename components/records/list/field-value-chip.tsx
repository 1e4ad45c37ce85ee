import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { ActiveFilterChip } from '@/components/records/list/filter-chip';
import { useFormatContext } from '@/hooks/fields/use-format-context';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { FieldValueFilter } from '@/lib/api/generated';
import { formatFieldValue } from '@/lib/fields/values';
import { findLatestField, type OptionalId } from '@/lib/snapshots/lookups';

type FieldValueChipProps = { processId: OptionalId; fieldValue: FieldValueFilter; onClear: () => void };

/** Names the value that a list opened from one bar of a chart is limited to. */
export function FieldValueChip({ processId, fieldValue: { key, value }, onClear }: FieldValueChipProps) {
  const { t } = useTranslation('dashboard');
  const field = findLatestField(useSnapshot(), processId, key);
  const context = useFormatContext(compact([field]), [{ [key]: value }]);
  if (!field) return null;

  const valueText = formatFieldValue(field, value, context) || t('blankValue');
  return <ActiveFilterChip label={`${field.label}: ${valueText}`} onClear={onClear} />;
}
