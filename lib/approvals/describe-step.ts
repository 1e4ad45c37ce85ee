import { compact } from 'es-toolkit';

import type { FieldDef, Step, WorkspaceSnapshot } from '@/lib/api/generated';
import { getRequiredRoleIds } from '@/lib/approvals/assignment';
import { getFieldLabel } from '@/lib/expressions/describe-expression';
import { i18n } from '@/lib/i18n/i18n';
import { getRoleName } from '@/lib/snapshots/names';

/** Says who handles `step`. Returns an empty string for a terminal step. */
export function describeAssignee(snapshot: WorkspaceSnapshot, step: Step, fields: readonly FieldDef[]): string {
  if (step.automatic) return i18n.t('approvals:step.automatic');
  const roles = getRequiredRoleIds(step)
    .map((roleId) => getRoleName(snapshot, roleId))
    .join(' + ');
  if (!step.assigneeType || step.assigneeType === 'role') return roles;
  const field = getFieldLabel(fields, step.assigneeFieldKey ?? undefined);
  const person = i18n.t(`approvals:step.assigneeTypes.${step.assigneeType}`, { field });
  return i18n.t('approvals:step.withFallback', { person, roles });
}

/** Lists the rules of `step` that go beyond its assignee and its actions. */
export function describeStepRules(snapshot: WorkspaceSnapshot, step: Step, fields: readonly FieldDef[]): string[] {
  const fieldLabels = step.stepFields?.map(({ key }) => getFieldLabel(fields, key)).join(', ');
  return compact([
    step.preventSelfApproval && i18n.t('approvals:step.summary.preventSelfApproval'),
    step.escalationRoleId &&
      i18n.t('approvals:step.summary.escalation', { role: getRoleName(snapshot, step.escalationRoleId) }),
    fieldLabels && i18n.t('approvals:step.summary.fields', { fields: fieldLabels }),
  ]);
}
