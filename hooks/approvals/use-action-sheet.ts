import { useState } from 'react';

import { useCommentDraft } from '@/hooks/records/use-comment-draft';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorCodeMessage } from '@/lib/api/errors';
import { listSelectableRoleIds } from '@/lib/approvals/assignment';
import { getActionDefaults, getActionFields } from '@/lib/approvals/available-actions';
import { createId } from '@/lib/platform/ids';
import type { LocalRecord } from '@/lib/records/local-record';
import { describeActionOutcome } from '@/lib/records/presentation/action-outcome';
import { startEdit } from '@/lib/records/start-edit';
import type { ValueEdit } from '@/lib/sync/queue/entry-content';
import type { RecordAction } from '@/lib/workflows/actions';
import { loadRecoveredDraft } from '@/stores/camera-request-store';
import { showToast } from '@/stores/toast-store';

export type ActionRequest = {
  id: string;
  action: RecordAction;
  /** The record as it was on screen at the press. If it changes behind the sheet, the action conflicts. */
  record: LocalRecord;
  /** The step's fields have their own draft for each step entry. */
  draftId: string;
  edit: ValueEdit;
};

export type ActionSheetState = ReturnType<typeof useActionSheet>;

/** The state of an ActionSheet. Its input survives closing the sheet, choosing another action and a restart. */
export function useActionSheet(record: LocalRecord) {
  const snapshot = useSnapshot();
  const [request, setRequest] = useState<ActionRequest>();
  const [isOpen, setIsOpen] = useState(false);
  // The draft belongs to the record, so another member's action does not take the comment away.
  const { text: comment, setText: setComment, needsGuard } = useCommentDraft(`${record.id}:action`);

  async function startAction(action: RecordAction) {
    const fieldKeys = getActionFields(snapshot, record, action).map(({ key }) => key);
    const assigneeId = listSelectableRoleIds(snapshot, record).at(0);
    if (fieldKeys.length === 0 && !describeActionOutcome(snapshot, record, { action, assigneeId })) {
      return showToast({ tone: 'danger', message: getErrorCodeMessage('no_matching_transition') });
    }
    const draftId = `${record.id}:${record.stepEntryNumber}`;
    const draft = fieldKeys.length > 0 ? await loadRecoveredDraft(draftId).catch(() => null) : null;
    const edit = startEdit(record.values, fieldKeys, draft ?? undefined);
    const values = { ...getActionDefaults(snapshot, record, action), ...edit.values };
    setRequest({
      id: createId(),
      action,
      record,
      draftId,
      edit: { ...edit, values },
    });
    setIsOpen(true);
  }

  function finishAction() {
    setIsOpen(false);
    setComment('');
  }

  return {
    request,
    isOpen,
    comment,
    setComment,
    needsGuard,
    startAction,
    finishAction,
    closeSheet: () => setIsOpen(false),
  };
}
