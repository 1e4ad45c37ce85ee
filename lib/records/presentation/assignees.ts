import type { WorkspaceSnapshot } from '@/lib/api/generated';
import { findMember } from '@/lib/snapshots/lookups';
import { getMemberName, getRoleName } from '@/lib/snapshots/names';

/** `assigneeId` is the id of a user or of a role. */
export function getAssigneeName(snapshot: WorkspaceSnapshot, assigneeId: string): string {
  return findMember(snapshot, assigneeId) ? getMemberName(snapshot, assigneeId) : getRoleName(snapshot, assigneeId);
}
