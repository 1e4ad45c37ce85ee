import type { Membership, WorkspaceSnapshot } from '@/lib/api/generated';
import { normalizeText } from '@/lib/search/normalize-text';
import { getRoleName } from '@/lib/snapshots/names';

/** Matches `searchText` against each member's name, email address and role. */
export function filterMembers(
  snapshot: WorkspaceSnapshot,
  members: readonly Membership[],
  searchText: string,
): Membership[] {
  const query = normalizeText(searchText.trim());
  return members.filter(({ displayName, email, roleId }) =>
    [displayName, email, getRoleName(snapshot, roleId)].some((text) => normalizeText(text).includes(query)),
  );
}
