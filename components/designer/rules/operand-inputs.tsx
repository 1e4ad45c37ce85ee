import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NumberField } from '@/components/fields/number-field';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SelectField, SelectRow } from '@/components/ui/inputs/pickers/select-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { Text } from '@/components/ui/text';
import type { Calculation, FieldDef } from '@/lib/api/generated';
import { listOperandFields, listSummableColumns } from '@/lib/designer/rules/calculations';
import { isDateOperator } from '@/lib/fields/rules/calculation';

const MAX_OPERAND_COUNT = 10;
/** No field key contains "#" or ".". */
const CONSTANT_OPTION = '#constant';
const KEY_SEPARATOR = '.';
const SYMBOL_BY_OPERATOR = { add: '+', subtract: '−', multiply: '×', divide: '÷' };

type OperandInputsProps = {
  calculation: Calculation;
  /** The fields that the calculation may read. */
  fields: readonly FieldDef[];
  onChange: (calculation: Calculation) => void;
};

function getFieldOptions({ calculation, fields }: OperandInputsProps) {
  return listOperandFields(calculation.operator, fields).map(({ key, label }) => ({ value: key, label }));
}

function changeOperand({ calculation, onChange }: OperandInputsProps, index: number, operand: string | number) {
  onChange({
    ...calculation,
    operands: calculation.operands.map((other, otherIndex) => (otherIndex === index ? operand : other)),
  });
}

function ColumnInput({ calculation, fields, onChange }: OperandInputsProps) {
  const { t } = useTranslation('designer');
  const options = listSummableColumns(fields).map(({ table, column }) => ({
    value: [table.key, column.key].join(KEY_SEPARATOR),
    label: `${table.label}: ${column.label}`,
  }));
  if (options.length === 0) return null;

  function selectColumn(value: string) {
    const [tableKey = '', columnKey] = value.split(KEY_SEPARATOR);
    onChange({ ...calculation, operands: [tableKey], columnKey });
  }

  return (
    <SelectField
      isCompact
      label={t('calculation.column')}
      options={options}
      value={[calculation.operands[0], calculation.columnKey].join(KEY_SEPARATOR)}
      onChange={selectColumn}
    />
  );
}

function DateInputs(props: OperandInputsProps) {
  const { t } = useTranslation('designer');
  const options = getFieldOptions(props);
  if (options.length < 2) return null;

  return (
    <ListGroup>
      {props.calculation.operands.map((operand, index) => (
        <SelectRow
          key={index}
          label={t(index === 0 ? 'calculation.startDate' : 'calculation.endDate')}
          options={options}
          value={String(operand)}
          onChange={(key) => changeOperand(props, index, key)}
        />
      ))}
    </ListGroup>
  );
}

function NumberInputs({ symbol, ...props }: OperandInputsProps & { symbol: string }) {
  const { t } = useTranslation('designer', { keyPrefix: 'calculation' });
  const { operands } = props.calculation;
  const changeOperands = (nextOperands: Calculation['operands']) =>
    props.onChange({ ...props.calculation, operands: nextOperands });

  return (
    <>
      {operands.map((operand, index) => (
        // A removal shifts the operands, so every row remounts and no input keeps another row's typed text.
        <View key={`${operands.length}/${index}`} className="flex-row items-center gap-1.5">
          <Text variant="subheading" tone="muted" className="min-w-6 text-center">
            {index === 0 ? '=' : symbol}
          </Text>
          <View className="flex-1 gap-1.5">
            <SelectField
              isCompact
              label={t('operand', { number: index + 1 })}
              options={[...getFieldOptions(props), { value: CONSTANT_OPTION, label: t('constant') }]}
              value={typeof operand === 'string' ? operand : CONSTANT_OPTION}
              onChange={(value) => changeOperand(props, index, value === CONSTANT_OPTION ? 1 : value)}
            />
            {typeof operand === 'number' && (
              <NumberField
                isLabelHidden
                allowsNegative
                label={t('constantValue', { number: index + 1 })}
                value={Number.isNaN(operand) ? null : operand}
                onChange={(value) => changeOperand(props, index, typeof value === 'number' ? value : NaN)}
              />
            )}
          </View>
          {operands.length > 2 && (
            <IconButton
              variant="plain"
              icon="close"
              label={t('removeOperand', { number: index + 1 })}
              onPress={() => changeOperands(operands.filter((_, otherIndex) => otherIndex !== index))}
              className="-ml-1.5 -mr-3"
            />
          )}
        </View>
      ))}
      {operands.length < MAX_OPERAND_COUNT && (
        <Button
          variant="plain"
          icon="add"
          label={t('addOperand')}
          onPress={() =>
            changeOperands([
              ...operands,
              getFieldOptions(props).find(({ value }) => !operands.includes(value))?.value ?? 1,
            ])
          }
          className="-mt-1 gap-1 self-start"
        />
      )}
    </>
  );
}

export function OperandInputs(props: OperandInputsProps) {
  const { operator } = props.calculation;
  if (operator === 'sum') return <ColumnInput {...props} />;
  return isDateOperator(operator) ? (
    <DateInputs {...props} />
  ) : (
    <NumberInputs symbol={SYMBOL_BY_OPERATOR[operator]} {...props} />
  );
}
