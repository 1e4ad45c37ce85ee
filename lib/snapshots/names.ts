import type { WorkspaceSnapshot } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { findMember, findRole, type OptionalId } from '@/lib/snapshots/lookups';

/** The submitter of every record from a public form. */
export const VISITOR_USER_ID = '00000000-0000-0000-0000-000000000000';

/** Returns a translated substitute for a visitor, a deleted account or an unknown `userId`. */
export function getMemberName(snapshot: Pick<WorkspaceSnapshot, 'members'>, userId: OptionalId): string {
  if (userId === VISITOR_USER_ID) return i18n.t('sync:names.visitor');
  const member = findMember(snapshot, userId);
  if (!member) return i18n.t('sync:names.unknownMember');
  return member.isDeleted ? i18n.t('sync:names.deletedUser') : member.displayName;
}

/** Returns a translated substitute for an unknown `roleId`. */
export function getRoleName(snapshot: WorkspaceSnapshot, roleId: OptionalId): string {
  return findRole(snapshot, roleId)?.name ?? i18n.t('sync:names.unknownRole');
}
