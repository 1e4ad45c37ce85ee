import type { Process, ProcessAccess, WorkspaceSnapshot } from '@/lib/api/generated';

export const NO_ACCESS: ProcessAccess = { create: false, read: 'none', edit: 'none', act: false, admin: false };

export function getProcessAccess(
  snapshot: Pick<WorkspaceSnapshot, 'accessByProcessId'>,
  processId: string,
): ProcessAccess {
  return snapshot.accessByProcessId[processId] ?? NO_ACCESS;
}

export function listAdministeredProcesses(snapshot: WorkspaceSnapshot): Process[] {
  return snapshot.processes.filter((process) => getProcessAccess(snapshot, process.id).admin);
}

/** Workspace admins manage all of Security. A process admin manages the permissions of their processes. */
export function canManageSecurity(snapshot: WorkspaceSnapshot): boolean {
  return snapshot.currentMember.isAdmin || listAdministeredProcesses(snapshot).length > 0;
}

export function canStartProcess(snapshot: WorkspaceSnapshot, process: Process): boolean {
  return process.status === 'published' && getProcessAccess(snapshot, process.id).create;
}

/** Returns the processes, other than lookup tables, in which the member can submit a record. */
export function listStartableProcesses(snapshot: WorkspaceSnapshot): Process[] {
  return snapshot.processes.filter((process) => !process.isLookupTable && canStartProcess(snapshot, process));
}
