import type { FieldDef } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import { summarizeField } from '@/lib/fields/definitions';
import { parseOptionList } from '@/lib/fields/field-types/choice';
import { formatFieldValue, getAttachmentIds, getDefaultValues, type FieldValues } from '@/lib/fields/values';
import { createFormatter } from '@/lib/formatting/formatter';
import { buildField, buildId, buildSnapshot, OTHER_USER_ID, USER_ID } from '@/tests/factories';

const formatter = createFormatter('en-GB');

describe('getDefaultValues', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 23, 59) }));
  afterEach(() => jest.useRealTimers());

  it.each<[Partial<FieldDef>, FieldValues]>([
    [{ type: 'date', defaultValue: 'today' }, { answer: '2027-01-06' }],
    [{ type: 'user', defaultValue: 'me' }, { answer: USER_ID }],
    [{ type: 'text', defaultValue: 'today' }, { answer: 'today' }],
    [{ type: 'number', defaultValue: 0 }, { answer: 0 }],
    [{ type: 'checkbox' }, { answer: false }],
    [{ type: 'text', defaultValue: null }, {}],
  ])('resolves %j to %j', (attributes, expected) => {
    expect(getDefaultValues([buildField(attributes)], USER_ID)).toEqual(expected);
  });
});

it.each<[Partial<FieldDef>, unknown, string]>([
  [{ type: 'number', decimalCount: 2 }, 800, '800.00'],
  [{ type: 'number', unit: 'bar' }, 1250.5, '1,250.5 bar'],
  [{ type: 'number', currency: 'EUR' }, 12.5, '€12.50'],
  [{ type: 'number', currency: 'EUR' }, 1.799, '€1.799'],
  [{ type: 'number' }, '12,,5', '12,,5'],
  [{ type: 'date' }, '2022-06-07', '7 Jun 2022'],
  [{ type: 'choice', multiple: true }, ['Good', 'Worn'], 'Good, Worn'],
  [{ type: 'checkbox' }, false, 'No'],
  [{ type: 'photo' }, ['a', 'b'], '2 photos'],
  [{ type: 'user' }, OTHER_USER_ID, 'Tom Weber'],
  [{ type: 'text' }, null, ''],
])('formats a value of %j, %j, as %j', (attributes, value, expected) => {
  expect(formatFieldValue(buildField(attributes), value, { formatter, snapshot: buildSnapshot() })).toBe(expected);
});

it.each<[Partial<FieldDef>, unknown, string]>([
  [{ type: 'text' }, 'Taxi', 'Taxi'],
  [{ type: 'number', currency: 'EUR' }, 12.5, '€12.50'],
  [{ type: 'number' }, 3, 'Answer: 3'],
  [{ type: 'checkbox' }, true, 'Answer: Yes'],
])('formats a table cell of %j, %j, as %j', (attributes, cell, expected) => {
  const table = buildField({ type: 'table', columns: [buildField(attributes)] });
  const rows = [{ id: buildId(1), values: { answer: cell } }];

  expect(formatFieldValue(table, rows, { formatter, snapshot: buildSnapshot() })).toBe(expected);
});

it.each(['constructor', '__proto__'])('treats the absent key %s as blank', (key) => {
  const values: FieldValues = {};

  expect(isBlank(values[key])).toBe(true);
});

it('collects the attachment ids of photos and signatures', () => {
  const types = ['photo', 'signature', 'user'] as const;
  const fields = types.map((type) => buildField({ key: type, type }));

  expect(getAttachmentIds(fields, { photo: ['a', 'b'], signature: 'c', user: 'd' })).toEqual(['a', 'b', 'c']);
});

it('parses a pasted list of options', () => {
  expect(parseOptionList('• Good\r\n\n- Worn, but usable \n-5 °C\tLost')).toEqual([
    'Good',
    'Worn, but usable',
    '-5 °C',
    'Lost',
  ]);
});

it('summarizes a field in one line', () => {
  const field = buildField({ type: 'number', required: true, min: 0, max: 10_000 });

  expect(summarizeField(field, formatter)).toBe('Number · Required · 0 to 10,000');
});
