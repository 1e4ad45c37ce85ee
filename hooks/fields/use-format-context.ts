import { useReferenceTitles } from '@/hooks/lookup-tables/use-reference-titles';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { FieldDef } from '@/lib/api/generated';
import type { FormatContext } from '@/lib/fields/field-handler';
import type { FieldValues } from '@/lib/fields/values';

/** Returns the context with which `formatFieldValue` formats the values in `valueSets`. */
export function useFormatContext(fields: readonly FieldDef[], valueSets: readonly FieldValues[]): FormatContext {
  return {
    snapshot: useSnapshot(),
    formatter: useFormatter(),
    titlesByRecordId: useReferenceTitles(fields, valueSets),
  };
}
