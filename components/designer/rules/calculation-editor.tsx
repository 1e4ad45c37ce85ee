import { useTranslation } from 'react-i18next';

import { OperandInputs } from '@/components/designer/rules/operand-inputs';
import type { RuleEditorProps } from '@/components/designer/rules/rule-editor-props';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import type { Calculation } from '@/lib/api/generated';
import { CALCULATION_OPERATORS, changeOperator } from '@/lib/designer/rules/calculations';
import { listInputCandidates } from '@/lib/designer/rules/references';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';

export function CalculationEditor({
  field,
  fields,
  error,
  onChange,
  isColumn,
}: RuleEditorProps & { isColumn?: boolean }) {
  const { t } = useTranslation('designer', { keyPrefix: 'calculation' });
  if (FIELD_HANDLERS[field.type].operandKind !== 'number') return null;

  const candidates = listInputCandidates(fields, field.key);
  const operators = CALCULATION_OPERATORS.filter((operator) => !isColumn || operator !== 'sum');
  const changeCalculation = (calculation: Calculation) =>
    onChange({ calculation, required: false, defaultValue: null });

  return (
    <FieldFrame label={t('label')} error={error}>
      <SelectField
        isLabelHidden
        label={t('label')}
        placeholder={t('none')}
        options={operators.map((operator) => ({ value: operator, label: t(`operators.${operator}`) }))}
        value={field.calculation?.operator}
        onChange={(operator) => changeCalculation(changeOperator(field.calculation, operator, candidates))}
        onClear={() => onChange({ calculation: null })}
      />
      {field.calculation && (
        <OperandInputs calculation={field.calculation} fields={candidates} onChange={changeCalculation} />
      )}
    </FieldFrame>
  );
}
