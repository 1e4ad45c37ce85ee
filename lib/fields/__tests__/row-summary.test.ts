import type { FieldDef } from '@/lib/api/generated';
import { summarizeRow } from '@/lib/fields/row-summary';
import { createFormatter } from '@/lib/formatting/formatter';
import { buildField, buildId, buildSnapshot } from '@/tests/factories';

const CONTEXT = { formatter: createFormatter('en-GB'), snapshot: buildSnapshot() };
const COLUMNS = [buildField({ key: 'item' }), buildField({ key: 'price', type: 'number', currency: 'EUR' })];

it.each<[string, Partial<FieldDef>, unknown, string]>([
  ['a number with its label', { type: 'number' }, 3, 'Answer: 3'],
  ['a checked checkbox as its label', { type: 'checkbox' }, true, 'Answer'],
  ['an unchecked checkbox as nothing', { type: 'checkbox' }, false, ''],
  ['a photo as nothing', { type: 'photo' }, [buildId(1)], ''],
  ['a choice as its option', { type: 'choice' }, 'Travel', 'Travel'],
])('summarizes %s, beside the title and the amount', (_, attributes, answer, details) => {
  const summary = summarizeRow([buildField(attributes), ...COLUMNS], { answer, item: 'Taxi', price: 20 }, CONTEXT);

  expect(summary).toEqual({ title: 'Taxi', amount: '€20.00', details });
});
