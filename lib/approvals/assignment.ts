// Who can hold a task, as server/src/formlane/records/writes/assignment.py decides it.
import { uniq } from 'es-toolkit';

import { getProcessAccess } from '@/lib/access/process-access';
import { isExcludedSubmitter, listMatchingAssignees } from '@/lib/access/record-access';
import type { MemberProfile, ProcessRecord, Step, WorkspaceSnapshot } from '@/lib/api/generated';
import { getCurrentCalendarDate } from '@/lib/formatting/calendar-dates';
import { findMember } from '@/lib/snapshots/lookups';

function findCurrentDelegateId(member: MemberProfile | undefined): string | undefined {
  const period = member?.delegationPeriod;
  const today = getCurrentCalendarDate();
  return period && period.firstDay <= today && today <= period.lastDay ? period.delegateId : undefined;
}

export function canActInProcess(snapshot: WorkspaceSnapshot, userId: string, processId: string): boolean {
  const member = findMember(snapshot, userId);
  const roleIds = snapshot.actorRoleIdsByProcessId[processId] ?? [];
  return member?.status === 'active' && (userId === snapshot.workspace.ownerId || roleIds.includes(member.roleId));
}

function canUserAct(snapshot: WorkspaceSnapshot, record: ProcessRecord, userId: string): boolean {
  return canActInProcess(snapshot, userId, record.processId) && !isExcludedSubmitter(userId, record);
}

/** Whether the user's tasks reach someone who may act on `record`: the user, or a delegate who has no delegate. */
function hasAvailableActor(snapshot: WorkspaceSnapshot, record: ProcessRecord, userId: string): boolean {
  const actorId = findCurrentDelegateId(findMember(snapshot, userId)) ?? userId;
  return canUserAct(snapshot, record, actorId) && !findCurrentDelegateId(findMember(snapshot, actorId));
}

/** Whether the user may act on `record` and, during a delegation period, their delegate too. */
export function canAssignUser(snapshot: WorkspaceSnapshot, record: ProcessRecord, userId: string): boolean {
  return canUserAct(snapshot, record, userId) && hasAvailableActor(snapshot, record, userId);
}

/** Each pending role of a parallel step needs an actor of its own, or one of the escalation role. */
export function hasActors(snapshot: WorkspaceSnapshot, record: ProcessRecord): boolean {
  const { assigneeIds, pendingRoleIds } = record;
  const members = snapshot.members.filter(
    ({ status, userId }) => status === 'active' && !isExcludedSubmitter(userId, record),
  );
  // Resubmitting needs no `act` permission and cannot be delegated.
  if (record.isReturned)
    return members.some((member) => member.userId === record.submitterId && !findCurrentDelegateId(member));

  const hasActor = (assigneeId: string) =>
    members.some(
      ({ userId, roleId }) => [userId, roleId].includes(assigneeId) && hasAvailableActor(snapshot, record, userId),
    );
  const otherIds = assigneeIds.filter((assigneeId) => !pendingRoleIds.includes(assigneeId));
  return otherIds.some(hasActor) || (pendingRoleIds.length > 0 && pendingRoleIds.every(hasActor));
}

export function getRequiredRoleIds({ assigneeRoleId, parallelRoleIds = [] }: Step): string[] {
  return assigneeRoleId ? uniq([assigneeRoleId, ...parallelRoleIds]) : [];
}

/** Returns the user that `step` names if they can hold the task, and otherwise its roles. */
export function getStepAssigneeIds(snapshot: WorkspaceSnapshot, record: ProcessRecord, step: Step): string[] {
  const userIdByAssigneeType = {
    role: null,
    submitter: record.submitterId,
    manager: findMember(snapshot, record.submitterId)?.managerId,
    userField: record.values[step.assigneeFieldKey ?? ''],
  };
  const userId = userIdByAssigneeType[step.assigneeType ?? 'role'];
  return typeof userId === 'string' && canAssignUser(snapshot, record, userId) ? [userId] : getRequiredRoleIds(step);
}

/** Lists the pending roles of a parallel step that the member may act for, their own first. */
export function listSelectableRoleIds(snapshot: WorkspaceSnapshot, record: ProcessRecord): string[] {
  const matchingIds = listMatchingAssignees(snapshot, record).map(({ assigneeId }) => assigneeId);
  const ownRoleIds = matchingIds.filter((assigneeId) => record.pendingRoleIds.includes(assigneeId));
  const hasEscalationRole = ownRoleIds.length < matchingIds.length;
  const canActForAny = hasEscalationRole || getProcessAccess(snapshot, record.processId).admin;
  return uniq([...ownRoleIds, ...(canActForAny ? record.pendingRoleIds : [])]);
}

/** Returns the assignee for whom the member acts, or null if they act for themselves. */
export function getOnBehalfOfId(snapshot: WorkspaceSnapshot, record: ProcessRecord, parallelRoleId: string | null) {
  const match = listMatchingAssignees(snapshot, record).find(
    ({ assigneeId }) => !parallelRoleId || assigneeId === parallelRoleId || !record.pendingRoleIds.includes(assigneeId),
  );
  if (!match) return parallelRoleId ?? record.assigneeIds[0] ?? null;
  return match.userId === snapshot.currentMember.userId ? null : match.userId;
}
