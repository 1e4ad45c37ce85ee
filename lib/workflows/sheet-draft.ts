import type { ConditionRows } from '@/lib/expressions/condition-rows';
import { pickChangedValues } from '@/lib/sync/queue/entry-content';

/** `rows` is null while the condition is edited as `text`. */
export type ConditionDraft = { text: string; rows: ConditionRows | null };

/** The unsaved input of a step sheet or a transition sheet. */
export type WorkflowSheetDraft<Values> = {
  values: Values;
  /** The values of the saved step or transition when the sheet opened. */
  baseValues: Values;
  /** Null if the condition is unchanged. */
  condition: ConditionDraft | null;
};

/** Applies only the `values` that differ from `baseValues`, so that newer changes in `savedValues` are kept. */
export function rebaseValues<Values extends Record<string, unknown>>(
  savedValues: Values,
  baseValues: Values,
  values: Values,
): Values {
  return { ...savedValues, ...pickChangedValues({ values, baseValues }).values };
}
