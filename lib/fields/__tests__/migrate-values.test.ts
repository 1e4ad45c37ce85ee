import { migrateValues } from '@/lib/fields/migrate-values';
import { buildField, buildId, USER_ID } from '@/tests/factories';

const title = buildField({ key: 'title', defaultValue: 'Taxi' });

it('gives a new checkbox the value false, which a condition can compare', () => {
  const newFields = [title, buildField({ key: 'urgent', type: 'checkbox' })];

  expect(migrateValues({ title: 'Hotel' }, [title], newFields, USER_ID)).toEqual({ title: 'Hotel', urgent: false });
});

it('does not restore a default that the member cleared', () => {
  expect(migrateValues({}, [title], [title], USER_ID)).toEqual({});
});

it('drops the cells of a column whose key now has another type', () => {
  const buildTable = (type: 'text' | 'date') =>
    buildField({ key: 'items', type: 'table', columns: [title, buildField({ key: 'day', type })] });
  const items = [{ id: buildId(1), values: { title: 'Hotel', day: 'Monday' } }];

  const values = migrateValues({ items }, [buildTable('text')], [buildTable('date')], USER_ID);

  expect(values).toEqual({ items: [{ id: buildId(1), values: { title: 'Hotel' } }] });
});
