import type { WorkspaceSnapshot } from '@/lib/api/generated';
import { VISITOR_USER_ID } from '@/lib/snapshots/names';

/** Field inputs read the open workspace. A visitor's has no members, roles or processes. */
export const VISITOR_SNAPSHOT: WorkspaceSnapshot = {
  workspace: { id: '', name: '', ownerId: '', createdAt: '', archived: false },
  currentMember: {
    userId: VISITOR_USER_ID,
    roleId: '',
    isOwner: false,
    isAdmin: false,
    accessVersion: '',
    delegators: [],
  },
  roles: [],
  members: [],
  processes: [],
  accessByProcessId: {},
  actorRoleIdsByProcessId: {},
  formVersions: [],
  workflowVersions: [],
};
