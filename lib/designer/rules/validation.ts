import { isUndefined, omitBy } from 'es-toolkit';

import type { Expression, FieldDef } from '@/lib/api/generated';
import { zFieldDef } from '@/lib/api/generated/zod.gen';
import { findDefinition } from '@/lib/designer/field-comparison';
import { isCalculationValid } from '@/lib/designer/rules/calculations';
import { listComparableFields } from '@/lib/designer/rules/checks';
import { convertToRow } from '@/lib/expressions/condition-rows';
import type { DefinitionErrors } from '@/lib/fields/field-handler';
import { isDateOperator } from '@/lib/fields/rules/calculation';
import { addInputKeys, getInputKeys, getVisibilityKeys } from '@/lib/fields/rules/dependencies';
import { i18n } from '@/lib/i18n/i18n';

const t = i18n.getFixedT(null, 'designer', 'issues');

function listComparisons(expression: Expression): Expression[] {
  return expression.operands?.flatMap(listComparisons) ?? [expression];
}

function findVisibilityError(field: FieldDef, fields: readonly FieldDef[]): string | undefined {
  if (!field.visibilityExpression) return undefined;
  for (const comparison of listComparisons(field.visibilityExpression)) {
    const input = findDefinition(fields, comparison.fieldKey ?? null);
    if (!input) return t('missingInput');
    if (input.options && !convertToRow(comparison, fields)) return t('changedOptions', { label: input.label });
  }
  if (!zFieldDef.shape.visibilityCondition.safeParse(field.visibilityCondition).success) return t('conditionTooLong');
  return addInputKeys(fields, getVisibilityKeys(field)).includes(field.key) ? t('cycle') : undefined;
}

function findCalculationError(field: FieldDef, fields: readonly FieldDef[]): string | undefined {
  const { calculation } = field;
  if (!calculation) return undefined;
  if (addInputKeys(fields, getInputKeys(field)).includes(field.key)) return t('cycle');
  if (isCalculationValid(calculation, fields)) return undefined;
  if (calculation.operator === 'sum') return t('missingColumn');
  return t(isDateOperator(calculation.operator) ? 'missingDates' : 'missingOperand');
}

function findChecksError(field: FieldDef, fields: readonly FieldDef[]): string | undefined {
  const checks = field.checks ?? [];
  if (checks.some(({ fieldKey }) => !findDefinition(listComparableFields(fields, field), fieldKey)))
    return t('missingInput');
  return checks.some(({ message }) => message.trim() === '') ? t('checkMessageBlank') : undefined;
}

/** The pickers offer only valid rules, but a later edit of another field, or a merge, can invalidate one. */
export function validateRules(field: FieldDef, fields: readonly FieldDef[]): DefinitionErrors {
  const errors = {
    visibilityCondition: findVisibilityError(field, fields),
    calculation: findCalculationError(field, fields),
    checks: findChecksError(field, fields),
  };
  return omitBy(errors, isUndefined);
}
