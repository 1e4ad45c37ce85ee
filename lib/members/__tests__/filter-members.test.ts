import { filterMembers } from '@/lib/members/filter-members';
import { BUILDER_ROLE_ID, buildId, buildMember, buildSnapshot } from '@/tests/factories';

const MEMBERS = [
  { ...buildMember({ displayName: 'José Álvarez' }), id: buildId(20), email: 'ja@example.com' },
  { ...buildMember({ roleId: BUILDER_ROLE_ID }), id: buildId(21), email: 'tom@example.com' },
];

it.each([
  ['name without accents', 'jose'],
  ['email address', 'JA@'],
  ['role', 'particip'],
])('matches a member by %s', (_attribute, searchText) => {
  expect(filterMembers(buildSnapshot(), MEMBERS, searchText)).toEqual([MEMBERS[0]]);
});
