import { range } from 'es-toolkit';

import type { Calculation, FieldDef } from '@/lib/api/generated';
import { getInitialProperties } from '@/lib/fields/definitions';
import { calculateValue } from '@/lib/fields/rules/calculation';
import { addInputKeys } from '@/lib/fields/rules/dependencies';
import { evaluateForm } from '@/lib/fields/rules/evaluation';
import { redactForm } from '@/lib/fields/rules/redaction';
import { omitEqualRows } from '@/lib/fields/table-rows';
import { validateValue, validateValues } from '@/lib/fields/validation';
import { getAttachmentIds, getSearchText, type FieldValues } from '@/lib/fields/values';
import { createId } from '@/lib/platform/ids';
import vectors from '@/test-vectors/form-rules.json';
import { buildField } from '@/tests/factories';

function loadForm(name: string): FieldDef[] {
  return (vectors.forms as Record<string, Partial<FieldDef>[]>)[name].map(buildField);
}

describe('calculateValue', () => {
  it.each(vectors.calculations)('$name', ({ operator, inputs, decimalCount, expected }) => {
    const values = Object.fromEntries(inputs.entries());
    const calculation = { operator, operands: Object.keys(values) } as Calculation;

    expect(calculateValue(buildField({ decimalCount }), calculation, values) ?? null).toBe(expected);
  });
});

describe('evaluateForm', () => {
  it.each(vectors.evaluations)('$name', ({ form, values, expected }) => {
    expect(evaluateForm(loadForm(form), values).values).toStrictEqual(expected);
  });
});

describe('validateValues', () => {
  it.each(vectors.validations)('$name', ({ form, hiddenKeys = [], values, expected }) => {
    const issues = validateValues(redactForm(loadForm(form), hiddenKeys), values);

    expect(Object.fromEntries(issues.map(({ key, code }) => [key, code]))).toEqual(expected);
  });
});

describe('addInputKeys', () => {
  it('follows calculations and conditions', () => {
    expect(addInputKeys(loadForm('mileage'), ['allowance'])).toEqual(['by_car', 'distance', 'allowance']);
  });
});

describe('a table', () => {
  const table = buildField({ type: 'table', ...getInitialProperties('table') });
  const buildRow = (values: FieldValues) => ({ id: createId(), values });
  const taxi = buildRow({ description: 'Taxi', amount: 20, photo: ['receipt'] });
  const hotel = buildRow({ description: 'Hotel' });

  it('is searched by its text cells', () => {
    expect(getSearchText(table, [taxi, hotel])).toBe('Taxi · Hotel');
  });

  it('has the attachments of its rows', () => {
    expect(getAttachmentIds([table], { answer: [taxi, hotel] })).toEqual(['receipt']);
  });

  it('refuses more than 200 rows', () => {
    const rows = range(201).map(() => buildRow(hotel.values));

    expect(validateValue(table, rows)).toEqual({ key: 'answer', code: 'tooManyRows', limit: 200 });
  });

  it('names the row of an invalid cell', () => {
    expect(validateValue(table, [hotel, buildRow({ amount: 1 })])).toMatchObject({ code: 'required', rowIndex: 1 });
  });

  it('is compared by the rows that differ', () => {
    expect(omitEqualRows(table, [taxi], [taxi, hotel])).toEqual([[], [hotel]]);
  });
});
