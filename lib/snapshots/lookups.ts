import type {
  FieldDef,
  FormVersion,
  MemberProfile,
  Process,
  Role,
  Step,
  WorkflowVersion,
  WorkspaceSnapshot,
} from '@/lib/api/generated';

export type OptionalId = string | null | undefined;

export function findProcess(snapshot: WorkspaceSnapshot, processId: OptionalId): Process | undefined {
  return snapshot.processes.find((process) => process.id === processId);
}

export function findFormVersion(snapshot: WorkspaceSnapshot, formVersionId: OptionalId): FormVersion | undefined {
  return snapshot.formVersions.find((formVersion) => formVersion.id === formVersionId);
}

/** Returns the fields that the member can see, and none for an unknown `formVersionId`. */
export function getFormFields(snapshot: WorkspaceSnapshot, formVersionId: OptionalId): FieldDef[] {
  return findFormVersion(snapshot, formVersionId)?.fields ?? [];
}

/** `snapshot` is null for a user who is no longer a member, and who sees no field. */
export function listVisibleKeys(snapshot: WorkspaceSnapshot | null, formVersionId: OptionalId): string[] {
  return snapshot ? getFormFields(snapshot, formVersionId).map((field) => field.key) : [];
}

/** Returns the field with `key` from the latest form version of the process that has one. */
export function findLatestField(
  snapshot: WorkspaceSnapshot,
  processId: OptionalId,
  key: OptionalId,
): FieldDef | undefined {
  return snapshot.formVersions
    .filter((version) => version.processId === processId)
    .flatMap((version) => version.fields.filter((field) => field.key === key))
    .at(-1);
}

export function findWorkflowVersion(
  snapshot: WorkspaceSnapshot,
  workflowVersionId: OptionalId,
): WorkflowVersion | undefined {
  return snapshot.workflowVersions.find((workflowVersion) => workflowVersion.id === workflowVersionId);
}

export function findStep(
  snapshot: WorkspaceSnapshot,
  workflowVersionId: OptionalId,
  stepId: OptionalId,
): Step | undefined {
  return findWorkflowVersion(snapshot, workflowVersionId)?.steps.find((step) => step.id === stepId);
}

/** Returns the keys that the workflow version omits from the submission form. */
export function getStepOnlyKeys(snapshot: WorkspaceSnapshot, workflowVersionId: OptionalId): string[] {
  const steps = findWorkflowVersion(snapshot, workflowVersionId)?.steps ?? [];
  return steps.flatMap(({ stepFields = [] }) => stepFields.filter((field) => field.isStepOnly).map(({ key }) => key));
}

/** Returns the fields with which a new record of `process` is submitted. */
export function getSubmissionFields(snapshot: WorkspaceSnapshot, process: Process | undefined): FieldDef[] {
  const stepOnlyKeys = getStepOnlyKeys(snapshot, process?.currentWorkflowVersionId);
  return getFormFields(snapshot, process?.currentFormVersionId).filter(({ key }) => !stepOnlyKeys.includes(key));
}

export function findRole(snapshot: WorkspaceSnapshot, roleId: OptionalId): Role | undefined {
  return snapshot.roles.find((role) => role.id === roleId);
}

export function findMember(
  snapshot: Pick<WorkspaceSnapshot, 'members'>,
  userId: OptionalId,
): MemberProfile | undefined {
  return snapshot.members.find((member) => member.userId === userId);
}
