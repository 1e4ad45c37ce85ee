import { compact } from 'es-toolkit';

import type { ProcessAccess, SecurityEvent, WorkspaceSnapshot } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { hasAccess } from '@/lib/security/permissions';
import { getMemberName } from '@/lib/snapshots/names';

function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return i18n.t('security:list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}

/** With `act`, `read: own` also covers assigned records. */
function getReadLevel({ read, act }: ProcessAccess) {
  return read === 'own' && act ? 'assigned' : read;
}

/** Returns a label of two or three words, for a row. */
export function summarizeAccess(access: ProcessAccess): string {
  if (access.admin) return i18n.t('security:summary.admin');
  if (access.create && access.read === 'none') return i18n.t('security:summary.createOnly');
  return i18n.t(`security:summary.${getReadLevel(access)}`);
}

export function describeAccess(access: ProcessAccess, hiddenFieldLabels: readonly string[] = []): string {
  if (access.admin) return i18n.t('security:sentence.admin');
  const hasHiddenFields = hasAccess(access) && hiddenFieldLabels.length > 0;

  return compact([
    i18n.t(`security:sentence.${access.create ? 'withCreate' : 'withoutCreate'}.${getReadLevel(access)}`),
    access.act && i18n.t('security:sentence.act'),
    access.edit !== 'none' && i18n.t(`security:sentence.edit.${access.edit}`),
    hasHiddenFields && i18n.t('security:sentence.hidden', { fields: formatList(hiddenFieldLabels) }),
  ]).join(' ');
}

export function describeSecurityEvent(snapshot: WorkspaceSnapshot, event: SecurityEvent): string {
  return i18n.t(`security:log.events.${event.type}`, {
    actor: getMemberName(snapshot, event.actorId),
    subject: event.subjectUserId && getMemberName(snapshot, event.subjectUserId),
    role: event.roleName,
    previousRole: event.previousRoleName,
    process: event.processName,
    fields: formatList(event.fieldLabels),
  });
}

export function describeMemberCount(count: number): string {
  return count === 0 ? i18n.t('security:roles.noMembers') : i18n.t('security:roles.memberCount', { count });
}
