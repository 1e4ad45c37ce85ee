import type { FieldDisplayProps } from '@/components/fields/field-view';
import { Text, type TextVariant } from '@/components/ui/text';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { formatFieldValue } from '@/lib/fields/values';

export function FormattedValue({ field, value, variant }: FieldDisplayProps<unknown> & { variant?: TextVariant }) {
  const formatter = useFormatter();
  const snapshot = useSnapshot();
  return (
    <Text selectable variant={variant} className="max-w-full shrink">
      {formatFieldValue(field, value, { formatter, snapshot })}
    </Text>
  );
}
