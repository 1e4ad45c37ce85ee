import type { FieldDef, WorkflowDraft, WorkflowIssue, WorkspaceSnapshot } from '@/lib/api/generated';
import { describeExpressionIssue, getFieldLabel } from '@/lib/expressions/describe-expression';
import { i18n } from '@/lib/i18n/i18n';
import { getRoleName } from '@/lib/snapshots/names';
import { getStepName } from '@/lib/workflows/definition';

export type DescribedIssue = WorkflowIssue & { message: string };

export function isBlocking(issue: WorkflowIssue): boolean {
  return issue.severity === 'blocking';
}

/** Returns the issues of `draft`, each with a message in the user's words. */
export function describeIssues(
  draft: WorkflowDraft,
  fields: readonly FieldDef[],
  snapshot: WorkspaceSnapshot,
): DescribedIssue[] {
  return draft.issues.map((issue) => {
    const { action, fieldKey, limit, roleId, expressionIssue } = issue.parameters;
    const transition = issue.transitionIndex === null ? undefined : draft.transitions[issue.transitionIndex];
    const message = i18n.t(`workflows:issues.${issue.code}`, {
      limit,
      action: action && i18n.t(`records:actions.${action}`),
      field: getFieldLabel(fields, fieldKey),
      role: getRoleName(snapshot, roleId),
      target: getStepName(draft.steps, transition?.toStepId),
      detail: expressionIssue && describeExpressionIssue(expressionIssue, fields),
    });
    return { ...issue, message };
  });
}
