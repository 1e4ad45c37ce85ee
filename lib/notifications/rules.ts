import { xor } from 'es-toolkit';

import type { NotificationRule, Step, WorkspaceSnapshot } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { getRoleName } from '@/lib/snapshots/names';

export const TRIGGERS = ['recordCreated', 'stepEntered', 'actionTaken', 'dueDatePassed'] as const;

/** The recipients that depend on the record. */
export const RECORD_RECIPIENTS = ['assignee', 'submitter'] as const;

export function createRuleDraft(id: string, processId: string): NotificationRule {
  return {
    id,
    processId,
    trigger: 'stepEntered',
    stepId: null,
    action: null,
    recipients: [],
    recipientRoleIds: [],
    template: '',
    enabled: true,
  };
}

export function toggleRecipientRole(rule: NotificationRule, roleId: string): NotificationRule {
  const recipientRoleIds = xor(rule.recipientRoleIds, [roleId]);
  const recipients = rule.recipients.filter((recipient) => recipient !== 'role');
  return { ...rule, recipientRoleIds, recipients: recipientRoleIds.length > 0 ? [...recipients, 'role'] : recipients };
}

export function validateRule(rule: NotificationRule): { recipients?: string; template?: string } {
  return {
    ...(rule.recipients.length === 0 && { recipients: i18n.t('notifications:rules.recipientRequired') }),
    ...(rule.template.trim() === '' && { template: i18n.t('field.required') }),
  };
}

export function describeTrigger(rule: NotificationRule, steps: Step[]): string {
  const eventName = rule.action
    ? i18n.t(`notifications:actionEvents.${rule.action}`)
    : i18n.t(`notifications:triggers.${rule.trigger}`);
  const step = steps.find(({ id }) => id === rule.stepId);
  return step ? `${eventName}: ${step.name}` : eventName;
}

export function describeRecipients(rule: NotificationRule, snapshot: WorkspaceSnapshot): string {
  const names = rule.recipients.flatMap((recipient) =>
    recipient === 'role'
      ? rule.recipientRoleIds.map((roleId) => getRoleName(snapshot, roleId))
      : i18n.t(`notifications:recipients.${recipient}`),
  );
  return i18n.t('notifications:rules.recipientList', { names: names.join(', ') });
}
