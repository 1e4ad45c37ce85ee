import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/ui/time/use-debounced-value';
import { checkCondition, type Expression, type FieldDef } from '@/lib/api/generated';
import {
  convertToExpression,
  convertToRows,
  isRowComplete,
  type ConditionRows,
} from '@/lib/expressions/condition-rows';
import { serializeExpression } from '@/lib/expressions/serialize-expression';
import type { Condition } from '@/lib/workflows/definition';
import type { ConditionDraft } from '@/lib/workflows/sheet-draft';

const CHECK_DELAY_MS = 350;
const MAX_CONDITION_LENGTH = 1000;

export type ConditionEditorController = ReturnType<typeof useConditionEditor>;

function getCheckOptions(processId: string, text: string) {
  return queryOptions({
    queryKey: ['condition-check', processId, text],
    queryFn: async () => ({ text, ...(await checkCondition({ path: { processId }, body: { condition: text } })).data }),
    gcTime: 0,
  });
}

/** The state of a ConditionEditor. `rows` is null while the condition is edited as text, which the server parses. */
export function useConditionEditor(
  processId: string,
  fields: readonly FieldDef[],
  initial: Condition = {},
  draft: ConditionDraft | null = null,
) {
  function findRows(conditionText: string, tree: Expression | null | undefined): ConditionRows | null {
    if (conditionText.trim() === '') return { operator: 'and', rows: [] };
    return tree ? convertToRows(tree, fields) : null;
  }

  const queryClient = useQueryClient();
  const [text, setText] = useState(draft?.text ?? initial.condition ?? '');
  const [rows, setRows] = useState(() => (draft ? draft.rows : findRows(text, initial.expression)));
  const [isDirty, setIsDirty] = useState(draft !== null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const hasCondition = rows ? rows.rows.length > 0 : text.trim() !== '';
  const debouncedText = useDebouncedValue(text, CHECK_DELAY_MS);
  const checkQuery = useQuery({
    ...getCheckOptions(processId, debouncedText),
    enabled: !rows && debouncedText.trim() !== '',
    placeholderData: keepPreviousData,
  });
  // While the Builder types, this is the check of an earlier text.
  const check = !rows && hasCondition ? checkQuery.data : undefined;
  const expression = rows ? convertToExpression(rows) : (check?.expression ?? null);
  const rowsOfText = findRows(text, check?.text === text ? check.expression : null);

  function changeRows(nextRows: ConditionRows) {
    setRows(nextRows);
    setIsDirty(true);
  }

  function changeText(nextText: string) {
    setText(nextText);
    setIsDirty(true);
  }

  function toggleMode() {
    if (rows) setText(expression ? serializeExpression(expression) : '');
    setRows(rows ? null : rowsOfText);
  }

  /** Resolves to null, and shows the errors, if the condition is incomplete or invalid. */
  async function submitCondition(): Promise<Condition | null> {
    setIsSubmitted(true);
    if (!hasCondition) return { condition: null, expression: null };
    if (rows) {
      if (!expression || !rows.rows.every(isRowComplete)) return null;
      const condition = isDirty ? serializeExpression(expression) : (initial.condition ?? '');
      if (condition.length <= MAX_CONDITION_LENGTH) return { condition, expression };
      // The text input shows the server's error, which names the limit.
      toggleMode();
      return null;
    }
    // Text that cannot be checked is kept, because the server validates it again when it is saved.
    const result = await queryClient.fetchQuery(getCheckOptions(processId, text)).catch(() => undefined);
    return result?.issues.length ? null : { condition: text.trim(), expression: result?.expression };
  }

  return {
    fields,
    rows,
    text,
    expression,
    check,
    checkError: checkQuery.error,
    hasCondition,
    isDirty,
    isSubmitted,
    canToggleMode: rows !== null || rowsOfText !== null,
    changeRows,
    changeText,
    toggleMode,
    submitCondition,
  };
}
