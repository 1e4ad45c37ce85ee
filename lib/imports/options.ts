import { upperFirst } from 'es-toolkit';

import type { ColumnOverride, ImportOptions, ImportPreview } from '@/lib/api/generated';
import { MAX_PROCESS_NAME_LENGTH } from '@/lib/processes/process-names';

export function findOverride({ columnOverrides }: ImportOptions, index: number): ColumnOverride {
  return columnOverrides?.find((override) => override.index === index) ?? { index };
}

/** Replaces the choices for one column. A field has one column, so it is taken from any other that has it. */
export function setOverride(options: ImportOptions, override: ColumnOverride): ImportOptions {
  const otherOverrides = (options.columnOverrides ?? []).filter(
    ({ index, fieldKey }) => index !== override.index && !(fieldKey && fieldKey === override.fieldKey),
  );
  return { ...options, columnOverrides: [...otherOverrides, override] };
}

export function suggestProcessName(fileName: string): string {
  const words = fileName.replace(/\.\w+$/, '').replace(/[_-]+/g, ' ');
  return [...upperFirst(words.trim())].slice(0, MAX_PROCESS_NAME_LENGTH).join('');
}

/** Returns what the user must settle before the import can start. */
export function findBlockingIssue({ columns, missingFieldKeys }: Pick<ImportPreview, 'columns' | 'missingFieldKeys'>) {
  if (!columns.some(({ field }) => field)) return 'noColumns';
  if (missingFieldKeys.length > 0) return 'missingFields';
  if (columns.some(({ ambiguity, notation }) => ambiguity && !notation)) return 'ambiguity';
  return undefined;
}
