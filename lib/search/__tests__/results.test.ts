import { range } from 'es-toolkit';

import { findResults } from '@/lib/search/find-results';
import { splitAtMatch, truncatePrefix } from '@/lib/search/highlight';
import { prependSearch } from '@/lib/search/recent-searches';
import { buildId, buildMember, buildParticipantSnapshot, buildRecord, buildSnapshot } from '@/tests/factories';

describe('splitAtMatch', () => {
  it.each([
    ['case', 'Flights to Lisbon', 'LIS', ['Flights to ', 'Lis', 'bon']],
    ['an accent in the text', 'Le Café noir', 'cafe', ['Le ', 'Café', ' noir']],
    ['an accent in the query', 'Le Cafe noir', 'café', ['Le ', 'Cafe', ' noir']],
    ['a combining accent', 'Cafe\u0301 noir', 'cafe', ['', 'Cafe\u0301', ' noir']],
    ['a letter that expands', 'Große Straße 4', 'strasse', ['Große ', 'Straße', ' 4']],
    ['half of an expanded letter', 'Straße', 'stras', ['', 'Straß', 'e']],
    ['repeated whitespace', 'a  b \n c d', 'b c', ['a  ', 'b \n c', ' d']],
    ['a surrogate pair', '🔥 Οδός', 'ΟΔΟΣ', ['🔥 ', 'Οδός', '']],
  ])('locates a match despite %s', (_, text, query, [prefix, match, suffix]) => {
    expect(splitAtMatch(text, query)).toEqual({ prefix, match, suffix });
  });

  it.each(['porto', '.*', ' '])('finds no match for "%s"', (query) => {
    expect(splitAtMatch('Flights to Lisbon', query)).toBeUndefined();
  });
});

describe('truncatePrefix', () => {
  it('starts a long prefix at a word', () => {
    expect(truncatePrefix('The door of the boiler room on the second ')).toBe('…room on the second ');
  });
});

describe('findResults', () => {
  const NEWER_TIMESTAMP = '2027-02-01T00:00:00Z';

  it('ranks the exact record number first', () => {
    const exactRecord = buildRecord({ recordNumber: 'EXP-14' });
    const newerRecord = buildRecord({ recordNumber: 'EXP-142', updatedAt: NEWER_TIMESTAMP });

    const { records } = findResults(buildSnapshot(), [newerRecord, exactRecord], 'exp-14');

    expect(records.map(({ record }) => record)).toEqual([exactRecord, newerRecord]);
  });

  it('ranks a match by id last', () => {
    const idRecord = buildRecord({ id: buildId(142), recordNumber: 'EXP-7', updatedAt: NEWER_TIMESTAMP });

    const { records } = findResults(buildSnapshot(), [idRecord, buildRecord()], '142');

    expect(records.map(({ match }) => match.source)).toEqual(['recordNumber', 'id']);
  });

  it('returns the first matches up to recordLimit', () => {
    const cachedRecords = range(3).map((index) => buildRecord({ id: buildId(index) }));

    const { records } = findResults(buildSnapshot(), cachedRecords, 'lisbon', 2);

    expect(records.map(({ record }) => record)).toEqual(cachedRecords.slice(0, 2));
  });

  it('finds the exact record number after recordLimit other matches', () => {
    const exactRecord = buildRecord({ recordNumber: 'EXP-14' });

    const { records } = findResults(
      buildSnapshot(),
      [buildRecord({ recordNumber: 'EXP-142' }), exactRecord],
      'exp-14',
      1,
    );

    expect(records.map(({ record }) => record)).toEqual([exactRecord]);
  });

  it('finds no match that spans two texts of a record', () => {
    const record = buildRecord({ values: { title: 'Flights' }, recordNumber: 'EXP-14' });

    expect(findResults(buildSnapshot(), [record], 'flights\nexp').records).toEqual([]);
  });

  it('includes a record of a lookup table', () => {
    expect(findResults(buildSnapshot(), [buildRecord({ status: 'listed' })], 'lisbon').records).toHaveLength(1);
  });

  it('omits a record that the member cannot read', () => {
    expect(findResults(buildParticipantSnapshot({ read: 'own' }), [buildRecord()], 'lisbon').records).toEqual([]);
  });

  it('ignores the value of a field that the member cannot see', () => {
    const record = buildRecord({ values: { title: 'Flights', secret: 'ZEBRA' } });

    expect(findResults(buildSnapshot(), [record], 'zebr').records).toEqual([]);
  });

  it('omits a removed member', () => {
    const snapshot = buildSnapshot({ members: [buildMember({ status: 'removed' })] });

    expect(findResults(snapshot, [], 'tom').members).toEqual([]);
  });
});

describe('prependSearch', () => {
  it('moves a repeated search to the start', () => {
    expect(prependSearch(['taxi', 'cafe'], 'Café')).toEqual(['Café', 'taxi']);
  });

  it('retains eight searches', () => {
    expect(prependSearch(range(8).map(String), 'taxi')).toEqual(['taxi', ...range(7).map(String)]);
  });
});
