import type { FieldDef, FormDesign, Role } from '@/lib/api/generated';

/** `constructor` is a valid field key, so a plain lookup could return an inherited property. */
function findOwnValue<Value>(valuesByKey: Record<string, Value>, key: string | null): Value | undefined {
  return key !== null && Object.hasOwn(valuesByKey, key) ? valuesByKey[key] : undefined;
}

export function getSavedHiddenRoleIds(design: FormDesign, key: string | null): string[] {
  return findOwnValue(design.hiddenRoleIdsByFieldKey, key) ?? [];
}

export function isPublishedWithOtherType(design: FormDesign, { key, type }: Pick<FieldDef, 'key' | 'type'>): boolean {
  return (findOwnValue(design.publishedTypeByFieldKey, key) ?? type) !== type;
}

/** Returns the roles that a field can be hidden from. Admins of the workspace or the process see every field. */
export function listRestrictableRoles(roles: readonly Role[], design: FormDesign): Role[] {
  return roles.filter((role) => !role.isAdmin && !design.processAdminRoleIds.includes(role.id));
}
