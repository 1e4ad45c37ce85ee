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

type OptionalId = string | null | undefined;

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

export function findRole(snapshot: WorkspaceSnapshot, roleId: OptionalId): Role | undefined {
  return snapshot.roles.find((role) => role.id === roleId);
}

export function findMember(
  snapshot: Pick<WorkspaceSnapshot, 'members'>,
  userId: OptionalId,
): MemberProfile | undefined {
  return snapshot.members.find((member) => member.userId === userId);
}
