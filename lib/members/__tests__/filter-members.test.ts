import { filterMembers } from '@/lib/members/filter-members';
import { BUILDER_ROLE_ID, buildId, buildMember, buildSnapshot, WORKSPACE_ID } from '@/tests/factories';

const MEMBERS = [
  {
    ...buildMember({ displayName: 'José Álvarez' }),
    id: buildId(20),
    workspaceId: WORKSPACE_ID,
    email: 'ja@example.com',
  },
  { ...buildMember({ roleId: BUILDER_ROLE_ID }), id: buildId(21), workspaceId: WORKSPACE_ID, email: 'tom@example.com' },
];

it.each([
  ['name without accents', 'jose'],
  ['email address', 'JA@'],
  ['role', 'particip'],
])('matches a member by %s', (_attribute, searchText) => {
  expect(filterMembers(buildSnapshot(), MEMBERS, searchText)).toEqual([MEMBERS[0]]);
});
