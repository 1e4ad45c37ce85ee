import { randomUUID } from 'node:crypto';

import type {
  FieldDef,
  FormDesign,
  FormVersion,
  HistoryEntry,
  MemberProfile,
  Process,
  ProcessAccess,
  ProcessRecord,
  Session,
  WorkflowDraft,
  WorkflowVersion,
  WorkspaceSnapshot,
} from '@/lib/api/generated';

/** Returns the same valid UUID for the same `index`. */
export const buildId = (index: number) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const WORKSPACE_ID = buildId(1);
/** Maya Okafor, who is signed in. */
export const USER_ID = buildId(2);
/** Tom Weber. */
export const OTHER_USER_ID = buildId(3);
export const BUILDER_ROLE_ID = buildId(4);
export const PARTICIPANT_ROLE_ID = buildId(5);
export const VIEWER_ROLE_ID = buildId(6);
export const PROCESS_ID = buildId(7);
export const FORM_VERSION_ID = buildId(8);
const WORKFLOW_VERSION_ID = buildId(9);
export const TIMESTAMP = '2027-01-06T09:12:00Z';

const ADMIN_ACCESS: ProcessAccess = { create: true, read: 'all', edit: 'all', act: true, admin: true };
const NO_ACCESS: ProcessAccess = { create: false, read: 'none', edit: 'none', act: false, admin: false };

export function buildSession(): Session {
  const user = {
    id: USER_ID,
    email: 'maya@example.com',
    displayName: 'Maya Okafor',
    avatarUrl: null,
    createdAt: TIMESTAMP,
  };
  return { token: 'token', user };
}

export function buildMember(overrides: Partial<MemberProfile> = {}): MemberProfile {
  return {
    userId: OTHER_USER_ID,
    roleId: PARTICIPANT_ROLE_ID,
    status: 'active',
    displayName: 'Tom Weber',
    avatarUrl: null,
    isDeleted: false,
    managerId: null,
    delegationPeriod: null,
    ...overrides,
  };
}

export function buildProcess(overrides: Partial<Process> = {}): Process {
  return {
    id: PROCESS_ID,
    workspaceId: WORKSPACE_ID,
    name: 'Expense claim',
    icon: 'receipt-long',
    color: 'orange',
    status: 'published',
    isLookupTable: false,
    isAvailableOffline: false,
    currentFormVersionId: FORM_VERSION_ID,
    workflowId: PROCESS_ID,
    currentWorkflowVersionId: WORKFLOW_VERSION_ID,
    editedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildField(overrides: Partial<FieldDef> = {}): FieldDef {
  return { key: 'answer', label: 'Answer', type: 'text', ...overrides };
}

export function buildFormVersion(overrides: Partial<FormVersion> = {}): FormVersion {
  return {
    id: FORM_VERSION_ID,
    processId: PROCESS_ID,
    version: 1,
    fields: [
      { key: 'title', label: 'Title', type: 'text', required: true, order: 0 },
      { key: 'amount', label: 'Amount', type: 'number', required: true, order: 1 },
    ],
    titleFieldKey: null,
    createdBy: USER_ID,
    createdAt: TIMESTAMP,
    replacedAt: null,
    ...overrides,
  };
}

export function buildFormDesign(overrides: Partial<FormDesign> = {}): FormDesign {
  return {
    formVersion: buildFormVersion(),
    hiddenRoleIdsByFieldKey: {},
    publishedTypeByFieldKey: { title: 'text', amount: 'number' },
    processAdminRoleIds: [],
    ...overrides,
  };
}

/** Review, assigned to the Builder role, leads to Approved or Rejected. */
export function buildWorkflowVersion(overrides: Partial<WorkflowVersion> = {}): WorkflowVersion {
  const transition = { fromStepId: 'review', condition: null, expression: null, hasHiddenCondition: false };
  return {
    id: WORKFLOW_VERSION_ID,
    processId: PROCESS_ID,
    version: 1,
    startStepId: 'review',
    steps: [
      { id: 'review', name: 'Review', assigneeRoleId: BUILDER_ROLE_ID, actions: ['approve', 'reject'] },
      { id: 'approved', name: 'Approved', actions: [], terminal: true },
      { id: 'rejected', name: 'Rejected', actions: [], terminal: true },
    ],
    transitions: [
      { ...transition, action: 'approve', toStepId: 'approved' },
      { ...transition, action: 'reject', toStepId: 'rejected' },
    ],
    options: {},
    publishedAt: TIMESTAMP,
    ...overrides,
  };
}

/** The steps and transitions of `buildWorkflowVersion`, without issues. */
export function buildWorkflowDraft(overrides: Partial<WorkflowDraft> = {}): WorkflowDraft {
  const { processId, startStepId, steps, transitions } = buildWorkflowVersion();
  return {
    id: buildId(10),
    processId,
    revision: 1,
    startStepId,
    steps,
    transitions: transitions.map(({ fromStepId, action, toStepId }) => ({ fromStepId, action, toStepId })),
    options: {},
    publishedAt: null,
    issues: [],
    expressionsByCondition: {},
    hasUnpublishedChanges: true,
    ...overrides,
  };
}

/** The workspace Facilities with one published process, as its owner sees it. */
export function buildSnapshot(overrides: Partial<WorkspaceSnapshot> = {}): WorkspaceSnapshot {
  const processes = overrides.processes ?? [buildProcess()];
  const roleId = overrides.currentMember?.roleId ?? BUILDER_ROLE_ID;
  return {
    workspace: { id: WORKSPACE_ID, name: 'Facilities', ownerId: USER_ID, createdAt: TIMESTAMP, archived: false },
    currentMember: { userId: USER_ID, roleId, isOwner: true, isAdmin: true, accessVersion: '1', delegators: [] },
    roles: [
      { id: BUILDER_ROLE_ID, workspaceId: WORKSPACE_ID, name: 'Builder', isAdmin: true },
      { id: PARTICIPANT_ROLE_ID, workspaceId: WORKSPACE_ID, name: 'Participant', isAdmin: false },
      { id: VIEWER_ROLE_ID, workspaceId: WORKSPACE_ID, name: 'Viewer', isAdmin: false },
    ],
    members: [buildMember({ userId: USER_ID, roleId, displayName: 'Maya Okafor' }), buildMember()],
    processes,
    accessByProcessId: Object.fromEntries(processes.map((process) => [process.id, ADMIN_ACCESS])),
    actorRoleIdsByProcessId: Object.fromEntries(processes.map((process) => [process.id, [BUILDER_ROLE_ID]])),
    formVersions: [buildFormVersion()],
    workflowVersions: [buildWorkflowVersion()],
    ...overrides,
  };
}

/** The same workspace, as a Participant with only `access` to the process sees it. */
export function buildParticipantSnapshot(
  access: Partial<ProcessAccess>,
  overrides: Partial<WorkspaceSnapshot> = {},
): WorkspaceSnapshot {
  return buildSnapshot({
    workspace: { ...buildSnapshot().workspace, ownerId: OTHER_USER_ID },
    currentMember: {
      userId: USER_ID,
      roleId: PARTICIPANT_ROLE_ID,
      isOwner: false,
      isAdmin: false,
      accessVersion: '2',
      delegators: [],
    },
    accessByProcessId: { [PROCESS_ID]: { ...NO_ACCESS, ...access } },
    ...overrides,
  });
}

export function buildHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: randomUUID(),
    recordId: randomUUID(),
    userId: OTHER_USER_ID,
    action: 'create',
    fromStepId: null,
    toStepId: 'review',
    comment: null,
    at: TIMESTAMP,
    valueChanges: [],
    onBehalfOfId: null,
    assigneeId: null,
    automaticStepIds: [],
    changeId: null,
    ...overrides,
  };
}

/** An open record that Tom Weber submitted, waiting at Review. */
export function buildRecord(overrides: Partial<ProcessRecord> = {}): ProcessRecord {
  const { id = randomUUID(), submitterId = OTHER_USER_ID } = overrides;
  return {
    id,
    workspaceId: WORKSPACE_ID,
    processId: PROCESS_ID,
    formVersionId: FORM_VERSION_ID,
    workflowVersionId: WORKFLOW_VERSION_ID,
    recordNumber: 'EXP-142',
    sourceRecordId: null,
    submitterId,
    values: { title: 'Flights to Lisbon', amount: 800 },
    status: 'open',
    currentStepId: 'review',
    stepEntryNumber: 1,
    stepEnteredAt: TIMESTAMP,
    dueAt: null,
    assigneeRoleId: BUILDER_ROLE_ID,
    assigneeIds: [BUILDER_ROLE_ID],
    allAssigneeIds: [BUILDER_ROLE_ID],
    pendingRoleIds: [],
    preventSelfApproval: false,
    isReturned: false,
    hasApproval: false,
    lockedFieldKeys: [],
    changedAfterApprovalKeys: [],
    revision: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deleted: false,
    history: [buildHistoryEntry({ recordId: id, userId: submitterId })],
    ...overrides,
  };
}
