import { uniq, uniqBy } from 'es-toolkit';

import { NO_ACCESS } from '@/lib/access/process-access';
import type { FieldDef, Permission, ProcessAccess, RolePermission, WorkspaceSnapshot } from '@/lib/api/generated';

export type Scope = ProcessAccess['read'];

/** Without `hiddenFieldKeys`, the hidden fields stay as they are. */
export type PermissionChange = ProcessAccess & { hiddenFieldKeys?: string[] };

/** In ascending order. */
export const SCOPES: readonly Scope[] = ['none', 'own', 'all'];

const ADMIN_ACCESS: ProcessAccess = { create: true, read: 'all', edit: 'all', act: true, admin: true };

export function hasAccess(access: ProcessAccess): boolean {
  return access.admin || access.create || access.read !== 'none';
}

/** `admin` overrides the other rights. They stay stored, and apply again when it is switched off. */
export function getEffectiveAccess(access: ProcessAccess): ProcessAccess {
  return access.admin ? ADMIN_ACCESS : access;
}

/** Applies `change`, and adjusts the other rights so that `edit` never exceeds `read` and `act` has `read`. */
export function changeAccess(access: ProcessAccess, change: Partial<ProcessAccess>): ProcessAccess {
  const { create, read, edit, act, admin } = { ...access, ...change };
  const editExceedsRead = SCOPES.indexOf(edit) > SCOPES.indexOf(read);

  if (change.read) return { create, read, edit: editExceedsRead ? read : edit, act: act && read !== 'none', admin };
  if (editExceedsRead) return { create, read: edit, edit, act, admin };
  return { create, read: act && read === 'none' ? 'own' : read, edit, act, admin };
}

/** A role without access has the hidden fields that it would start with: those hidden from any role. */
export function getRolePermission(
  permissions: readonly Permission[],
  roleId: string,
  processId: string,
): RolePermission {
  const processPermissions = permissions.filter((candidate) => candidate.processId === processId);
  const permission = processPermissions.find((candidate) => candidate.roleId === roleId);
  if (permission && hasAccess(permission)) return permission;
  return { ...NO_ACCESS, roleId, hiddenFieldKeys: uniq(processPermissions.flatMap((other) => other.hiddenFieldKeys)) };
}

export type ProcessField = FieldDef & { isRemoved: boolean };

/** Lists the current form's fields, then those of earlier versions, whose values old records still hold. */
export function listProcessFields(snapshot: WorkspaceSnapshot, processId: string): ProcessField[] {
  const fields = snapshot.formVersions
    .filter((formVersion) => formVersion.processId === processId)
    .sort((left, right) => right.version - left.version)
    .flatMap((formVersion, index) => formVersion.fields.map((field) => ({ ...field, isRemoved: index > 0 })));
  return uniqBy(fields, (field) => field.key);
}

export function getHiddenFieldLabels(fields: readonly FieldDef[], permission: RolePermission): string[] {
  return fields.filter((field) => permission.hiddenFieldKeys.includes(field.key)).map((field) => field.label);
}
