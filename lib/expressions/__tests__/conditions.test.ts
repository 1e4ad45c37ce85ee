import type { Expression, FieldDef } from '@/lib/api/generated';
import {
  convertToExpression,
  convertToRows,
  getComparatorNames,
  isRowComplete,
} from '@/lib/expressions/condition-rows';
import { describeExpression, describeExpressionIssue } from '@/lib/expressions/describe-expression';
import { createFormatter } from '@/lib/formatting/formatter';
import { buildSnapshot, OTHER_USER_ID } from '@/tests/factories';

const AMOUNT: FieldDef = { key: 'amount', label: 'Amount', type: 'number', decimalCount: 0 };
const FIELD_SAMPLES: { field: FieldDef; value: Expression['value'] }[] = [
  { field: AMOUNT, value: 0 },
  { field: { key: 'note', label: 'Note', type: 'text' }, value: 'taxi' },
  { field: { key: 'day', label: 'Day', type: 'date' }, value: '2022-06-07' },
  { field: { key: 'type', label: 'Type', type: 'choice', options: ['Travel'] }, value: 'Travel' },
  { field: { key: 'tools', label: 'Tools', type: 'choice', options: ['Saw'], multiple: true }, value: 'Saw' },
  { field: { key: 'urgent', label: 'Urgent', type: 'checkbox' }, value: null },
  { field: { key: 'receipt', label: 'Receipt', type: 'photo' }, value: null },
  { field: { key: 'owner', label: 'Owner', type: 'user' }, value: OTHER_USER_ID },
];
const FIELDS = FIELD_SAMPLES.map(({ field }) => field);
const IS_LARGE: Expression = { operator: 'greater', fieldKey: 'amount', value: 1500 };
const IS_TRAVEL: Expression = { operator: 'equal', fieldKey: 'type', value: 'travel' };
const NESTED: Expression = {
  operator: 'and',
  operands: [IS_LARGE, { operator: 'or', operands: [IS_TRAVEL, IS_LARGE] }],
};

describe('condition rows', () => {
  it.each(FIELD_SAMPLES)('keep each comparator of $field.key through a conversion to a tree', ({ field, value }) => {
    const names = getComparatorNames(field);
    const rows = names.map((comparatorName) => ({ field, comparatorName, value }));

    const restored = convertToRows(convertToExpression({ operator: 'or', rows })!, FIELDS);

    expect(restored?.rows.map((row) => row.comparatorName)).toEqual(names);
  });

  it.each<[string, Expression]>([
    ['nested operators', NESTED],
    ['an unknown key', { ...IS_LARGE, fieldKey: 'cost' }],
    ['an unknown option', { ...IS_TRAVEL, value: 'Hotel' }],
    ['a literal of another type', { ...IS_LARGE, value: '1500' }],
  ])('cannot represent %s', (_name, expression) => {
    expect(convertToRows(expression, FIELDS)).toBeNull();
  });

  it('are incomplete while the text of a number is invalid', () => {
    expect(isRowComplete({ field: AMOUNT, comparatorName: 'isGreater', value: '1,.5' })).toBe(false);
  });
});

describe('descriptions', () => {
  const context = { formatter: createFormatter('en-GB'), snapshot: buildSnapshot() };

  it.each<[string, Expression]>([
    ['Amount is over 1,500 and (Type is Travel or Amount is over 1,500)', NESTED],
    ['Amount is over 0.5', { ...IS_LARGE, value: 0.5 }],
    ['not (Amount is over 1,500)', { operator: 'not', operands: [IS_LARGE] }],
    ['Day is before 7 Jun 2022', { operator: 'less', fieldKey: 'day', value: '2022-06-07' }],
    ['Owner is Tom Weber', { operator: 'equal', fieldKey: 'owner', value: OTHER_USER_ID }],
    ['Receipt is empty', { operator: 'isEmpty', fieldKey: 'receipt', value: null }],
  ])('read "%s"', (expectedText, expression) => {
    expect(describeExpression(expression, FIELDS, context)).toBe(expectedText);
  });

  it('count the position of a syntax error from 1', () => {
    const message = describeExpressionIssue({ code: 'syntaxError', reason: 'expectedKey', position: 0 }, FIELDS);

    expect(message).toBe('At character 1: a field is missing.');
  });
});
