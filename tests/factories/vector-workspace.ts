// The workspace of test-vectors/records/. server/tests/support/scenarios/vector_workspace.py builds the same one.
import { uniq } from 'es-toolkit';

import { NO_ACCESS } from '@/lib/access/process-access';
import type {
  FieldDef,
  PendingChange,
  ProcessAccess,
  ProcessRecord,
  PublishedTransition,
  Step,
  WorkspaceSnapshot,
} from '@/lib/api/generated';
import { createId } from '@/lib/platform/ids';
import { applyChange } from '@/lib/records/apply-change';
import workspace from '@/test-vectors/records/workspace.json';
import {
  buildFormVersion,
  buildMember,
  buildProcess,
  buildSnapshot,
  buildWorkflowVersion,
  TIMESTAMP,
} from '@/tests/factories';

/** `steps` change or extend the first process's steps, and `transitions` precede its transitions. */
type VectorSetup = {
  steps?: { id: string }[];
  transitions?: object[];
  delegateIdByUserId?: Partial<Record<string, string>>;
};
type VectorProcess = (typeof workspace.processes)[number];
/** Without `action`, the change is an edit. */
type VectorChange = { userId: string; action?: string };

const ACCESS_BY_ROLE_ID = workspace.accessByRoleId as Record<string, Partial<ProcessAccess>>;

function buildVersion({ id, steps, transitions }: VectorProcess, setup: VectorSetup) {
  const allSteps = [...steps, ...(setup.steps ?? [])];
  const mergeStep = (stepId: string): Step => Object.assign({}, ...allSteps.filter((step) => step.id === stepId));
  return buildWorkflowVersion({
    id,
    processId: id,
    startStepId: steps[0].id,
    steps: uniq(allSteps.map((step) => step.id)).map(mergeStep),
    transitions: [...(setup.transitions ?? []), ...transitions] as PublishedTransition[],
    options: { allowsReturn: true, allowsWithdrawal: true },
  });
}

export function buildVectorSnapshot(userId: string, setup: VectorSetup = {}): WorkspaceSnapshot {
  const { processes, ownerId } = workspace;
  const members = workspace.members.map((member) => {
    const delegateId = setup.delegateIdByUserId?.[member.userId];
    const delegationPeriod = delegateId ? { delegateId, firstDay: '2000-01-01', lastDay: '2999-01-01' } : null;
    return buildMember({ ...member, delegationPeriod });
  });
  const { roleId } = members.find((member) => member.userId === userId)!;
  const isOwner = userId === ownerId;
  const actorRoleIds = Object.keys(ACCESS_BY_ROLE_ID).filter((id) => ACCESS_BY_ROLE_ID[id].act);

  return buildSnapshot({
    workspace: { ...buildSnapshot().workspace, ownerId },
    currentMember: {
      userId,
      roleId,
      isOwner,
      isAdmin: isOwner,
      accessVersion: '1',
      delegators: members.filter(({ delegationPeriod }) => delegationPeriod?.delegateId === userId),
    },
    members,
    processes: processes.map(({ id, isLookupTable }) =>
      buildProcess({ id, isLookupTable, currentFormVersionId: id, currentWorkflowVersionId: id }),
    ),
    accessByProcessId: Object.fromEntries(
      processes.map(({ id }) => [id, { ...NO_ACCESS, ...ACCESS_BY_ROLE_ID[roleId] }]),
    ),
    actorRoleIdsByProcessId: Object.fromEntries(processes.map(({ id }) => [id, actorRoleIds])),
    formVersions: processes.map(({ id, fields }) =>
      buildFormVersion({ id, processId: id, fields: fields as FieldDef[] }),
    ),
    workflowVersions: processes.map((process, index) => buildVersion(process, index === 0 ? setup : {})),
  });
}

/** Creates the record and applies each of its changes, as the device of that change's member predicts it. */
export function predictVectorRecord(vector: { changes?: VectorChange[] }, setup?: VectorSetup): ProcessRecord {
  const { id, processId, submitterId, values, changes } = { ...workspace.defaultRecord, ...vector };

  function predictChange(record: ProcessRecord | undefined, userId: string, op: string, payload: object) {
    const change = { id: createId(), entity: 'record', entityId: id, baseRevision: 0, op, payload } as PendingChange;
    return applyChange(buildVectorSnapshot(userId, setup), record, change, TIMESTAMP)!;
  }

  let record = predictChange(undefined, submitterId, 'create', { processId, formVersionId: processId, values });
  for (const { userId, ...payload } of changes) {
    const stepEntry = { fromStepId: record.currentStepId, stepEntryNumber: record.stepEntryNumber };
    record = predictChange(record, userId, payload.action ? 'action' : 'update', { ...payload, ...stepEntry });
  }
  return record;
}
