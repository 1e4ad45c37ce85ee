import { getDefaultSort, matchesCode } from '@/lib/lookup-tables/entries';
import { collectCoveredIds, listStartableReferrers } from '@/lib/lookup-tables/references';
import { createRecordPredicate } from '@/lib/records/filter-records';
import { getRecordTitle } from '@/lib/records/record-title';
import { buildAsset, buildAssetSnapshot, TABLE_ID } from '@/tests/factories/assets';
import { buildRecord, PROCESS_ID, TIMESTAMP } from '@/tests/factories';

const snapshot = buildAssetSnapshot();
const asset = buildAsset();
const inspection = buildRecord({ values: { asset: asset.id } });

it('omits listed records from a general list', () => {
  expect([asset, inspection].filter(createRecordPredicate(snapshot, {}))).toEqual([inspection]);
});

it('selects referring and linked records as related', () => {
  const linkedRecord = buildRecord({ sourceRecordId: asset.id });
  const isRelated = createRecordPredicate(snapshot, { relatedRecordId: asset.id });

  expect([asset, inspection, linkedRecord, buildRecord()].filter(isRelated)).toEqual([inspection, linkedRecord]);
});

it.each([
  ['fe-001', true],
  ['EXT-1', true],
  ['FE-00', false],
])('matches the code %s only as a whole value: %s', (code, expected) => {
  expect(matchesCode(snapshot, asset, code)).toBe(expected);
});

it('sorts a lookup table by its title field', () => {
  expect(getDefaultSort(snapshot, { processIds: [TABLE_ID] })).toEqual({
    by: 'field',
    fieldKey: 'tag',
    direction: 'asc',
  });
});

it('titles a record without a text by its reference', () => {
  expect(getRecordTitle(snapshot, inspection, { [asset.id]: 'FE-001' })).toBe('FE-001');
});

it('titles a record by its process if its reference is unreadable', () => {
  expect(getRecordTitle(snapshot, inspection, {})).toBe('Inspection');
});

it.each([
  [TIMESTAMP, true],
  ['2027-02-01T00:00:00Z', false],
])('counts a reference in the period from %s: %s', (createdFrom, expected) => {
  expect(collectCoveredIds(snapshot, [inspection], { processId: PROCESS_ID, createdFrom }).has(asset.id)).toBe(
    expected,
  );
});

it('offers no process that the member cannot start', () => {
  expect(listStartableReferrers(buildAssetSnapshot({ accessByProcessId: {} }), asset)).toEqual([]);
});
