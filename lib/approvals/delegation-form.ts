import { z } from 'zod';

import type { MemberProfile, Process, WorkspaceSnapshot } from '@/lib/api/generated';
import { canActInProcess } from '@/lib/approvals/assignment';
import { getCurrentCalendarDate } from '@/lib/formatting/calendar-dates';
import { i18n } from '@/lib/i18n/i18n';

const t = i18n.getFixedT(null, 'approvals', 'delegation.errors');

export const delegationFormSchema = z
  .object({
    delegateId: z.string().min(1, { error: () => t('delegate') }),
    firstDay: z.string(),
    lastDay: z.string().min(1, { error: () => t('lastDay') }),
  })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay && getCurrentCalendarDate() <= lastDay, {
    path: ['lastDay'],
    error: () => t('order'),
  });

export function getDelegationFormValues(period: MemberProfile['delegationPeriod'] | undefined) {
  return period ?? { delegateId: '', firstDay: getCurrentCalendarDate(), lastDay: '' };
}

/** Lists the processes in which `userId` may act and `delegateId` may not. */
export function listUncoveredProcesses(snapshot: WorkspaceSnapshot, userId: string, delegateId: string): Process[] {
  return snapshot.processes
    .filter(({ status, isLookupTable }) => status === 'published' && !isLookupTable)
    .filter(({ id }) => canActInProcess(snapshot, userId, id) && !canActInProcess(snapshot, delegateId, id));
}
