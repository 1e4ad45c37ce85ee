import { startEdit } from '@/lib/records/start-edit';

const earlierEdit = { values: { amount: 820 }, baseValues: { amount: 800 } };

it('keeps the base value of a draft when the record has changed since', () => {
  expect(startEdit({ amount: 790 }, ['amount'], earlierEdit)).toEqual(earlierEdit);
});

it('ignores the draft value of a field that is no longer editable', () => {
  expect(startEdit({ amount: 800 }, [], earlierEdit).values).toEqual({ amount: 800 });
});
