import { compact } from 'es-toolkit';

import type { HistoryEntry, ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { getAssigneeName } from '@/lib/records/presentation/assignees';
import { findStep } from '@/lib/snapshots/lookups';
import { getMemberName } from '@/lib/snapshots/names';
import { findActionOptions, isTransitionAction } from '@/lib/workflows/actions';

function listPathStepIds({ action, fromStepId, automaticStepIds, toStepId }: HistoryEntry): (string | null)[] {
  if (isTransitionAction(action) || action === 'move') return [fromStepId, ...automaticStepIds, toStepId];
  if (action !== 'create' && action !== 'resubmit') return [fromStepId];
  return automaticStepIds.length > 0 ? [...automaticStepIds, toStepId] : [];
}

/** Returns a sentence such as "Tom Weber" "approved", and the facts that go with it. */
export function describeHistoryEntry(snapshot: WorkspaceSnapshot, record: ProcessRecord, entry: HistoryEntry) {
  const { action, assigneeId, onBehalfOfId } = entry;
  const getStep = (stepId: string | null) => findStep(snapshot, record.workflowVersionId, stepId);
  const stepNames = compact(listPathStepIds(entry)).map((stepId) => getStep(stepId)?.name);
  const assigneeName = assigneeId ? getAssigneeName(snapshot, assigneeId) : '';
  const label = findActionOptions(getStep(entry.fromStepId), action)?.label;
  const namesParallelRole = isTransitionAction(action) && assigneeId && assigneeId !== onBehalfOfId;

  return {
    subject: action === 'escalate' ? assigneeName : getMemberName(snapshot, entry.userId),
    predicate: label
      ? i18n.t('records:history.labelledAction', { label })
      : i18n.t(`records:history.actions.${action}`, { name: assigneeName }),
    details: compact([
      stepNames.every(Boolean) && stepNames.join(' → '),
      namesParallelRole && i18n.t('records:history.forRole', { name: assigneeName }),
      onBehalfOfId && i18n.t('records:history.onBehalfOf', { name: getAssigneeName(snapshot, onBehalfOfId) }),
    ]),
  };
}
