import type { MemberProfile, WorkspaceSnapshot } from '@/lib/api/generated';

export function listRoleMembers(snapshot: WorkspaceSnapshot, roleId: string): MemberProfile[] {
  return snapshot.members.filter((member) => member.roleId === roleId && member.status === 'active');
}
