import { addHours } from 'date-fns/addHours';
import { mapValues, pick } from 'es-toolkit';

import type { RecordFilter, RecordSort } from '@/lib/api/generated';
import { createRecordPredicate } from '@/lib/records/filter-records';
import { sortRecords } from '@/lib/records/sort-records';
import actionVectors from '@/test-vectors/records/actions.json';
import filterVectors from '@/test-vectors/records/filters.json';
import { TIMESTAMP } from '@/tests/factories';
import { buildVectorSnapshot, predictVectorRecord } from '@/tests/factories/vector-workspace';

/** Compares only the properties of `expected`. The order of a list is not part of the contract. */
function expectProperties(actual: Record<string, unknown>, expected: Record<string, unknown>) {
  const ignoreOrder = (value: unknown) => (Array.isArray(value) ? new Set(value) : value);
  expect(mapValues(pick(actual, Object.keys(expected)), ignoreOrder)).toEqual(mapValues(expected, ignoreOrder));
}

it.each(actionVectors)('$name', (vector) => {
  const record = predictVectorRecord(vector.record, vector.setup);

  expectProperties(record, vector.expected);
  expectProperties(record.history.at(-1)!, vector.expectedEntry ?? {});
});

it.each(filterVectors.cases)('$name', ({ userId, setup, filter, sort, elapsedHours = 0, expected }) => {
  const records = filterVectors.records.map((record) => predictVectorRecord(record, setup));
  const now = addHours(TIMESTAMP, elapsedHours).getTime();

  const matches = records.filter(
    createRecordPredicate(buildVectorSnapshot(userId, setup), filter as RecordFilter, now),
  );

  expect((sort ? sortRecords(matches, sort as RecordSort) : matches).map(({ id }) => id)).toEqual(expected);
});
