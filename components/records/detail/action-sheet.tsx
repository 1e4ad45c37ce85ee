import { pick } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldForm } from '@/components/fields/field-form';
import { ActionButton } from '@/components/records/detail/action-buttons';
import { CommentField } from '@/components/records/detail/comment-field';
import { Banner } from '@/components/ui/feedback/banner';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import type { ActionRequest, ActionSheetState } from '@/hooks/approvals/use-action-sheet';
import { CameraRecoveryContext, useCameraRecovery } from '@/hooks/attachments/use-camera-recovery';
import { useFieldForm } from '@/hooks/fields/use-field-form';
import { useRecordCommand } from '@/hooks/records/use-record-command';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorCodeMessage } from '@/lib/api/errors';
import { listSelectableRoleIds } from '@/lib/approvals/assignment';
import { getActionFields, requiresComment } from '@/lib/approvals/available-actions';
import { editValues } from '@/lib/records/apply-change';
import { describeActionOutcome } from '@/lib/records/presentation/action-outcome';
import { findStep } from '@/lib/snapshots/lookups';
import { getRoleName } from '@/lib/snapshots/names';
import { pickChangedValues } from '@/lib/sync/queue/entry-content';
import { findActionOptions, isTransitionAction } from '@/lib/workflows/actions';
import { deleteSubmittedDraft, saveDraft } from '@/stores/draft-store';
import { actOnRecord } from '@/stores/pending-change-store';
import { showToast } from '@/stores/toast-store';

/** Confirms an action. Without it, a double press would also act on the next step if the member holds that too. */
export function ActionSheet({ request, state }: { request: ActionRequest; state: ActionSheetState }) {
  const { action, record, draftId, edit } = request;
  const { t } = useTranslation(['records', 'approvals']);
  const snapshot = useSnapshot();
  const step = findStep(snapshot, record.workflowVersionId, record.currentStepId);
  const fields = useMemo(() => getActionFields(snapshot, record, action), [snapshot, record, action]);
  const fieldKeys = fields.map(({ key }) => key);
  const baseValues = pick(edit.baseValues, fieldKeys);
  const roleIds = isTransitionAction(action) ? listSelectableRoleIds(snapshot, record) : [];
  const [assigneeId, setAssigneeId] = useState(roleIds.at(0));
  const [values, setValues] = useState(() => pick(edit.values, fieldKeys));
  const [showsErrors, setShowsErrors] = useState(false);

  const draftBase = { recordId: record.id, formVersionId: record.formVersionId, baseValues };
  const form = useFieldForm({
    fields,
    initialValues: edit.values,
    onValuesChange(newValues) {
      setValues(newValues);
      saveDraft(draftId, { ...draftBase, values: newValues }).catch(() =>
        showToast({ tone: 'danger', message: t('notStored') }),
      );
    },
  });
  const prepareRecovery = useCameraRecovery(draftId, () => ({ ...draftBase, values: form.getValues() }));
  const command = useRecordCommand(async () => {
    const stepEdit = fields.length > 0 ? { values: form.getValues(), baseValues } : undefined;
    await actOnRecord(record, action, state.comment, { assigneeId, edit: stepEdit });
    if (stepEdit) deleteSubmittedDraft(draftId);
  }, state.finishAction);

  const { updatedRecord } = editValues(snapshot, record, pickChangedValues({ values, baseValues }).values);
  const outcome = describeActionOutcome(snapshot, updatedRecord, { action, assigneeId });
  const isCommentRequired = requiresComment(step, action);
  const isCommentMissing = isCommentRequired && state.isOpen && !state.comment.trim();

  function submitAction() {
    const isComplete = Boolean(outcome) && !isCommentMissing;
    setShowsErrors(!isComplete);
    void form.submit(() => {
      if (isComplete) command.mutate();
    });
  }

  return (
    <Sheet
      isOpen={state.isOpen}
      onClose={state.closeSheet}
      title={findActionOptions(step, action)?.label ?? t(`actions.titles.${action}`)}
      subtitle={outcome}
      footer={
        <>
          {showsErrors && !outcome && <Banner tone="danger" message={getErrorCodeMessage('no_matching_transition')} />}
          <ActionButton
            step={step}
            action={action}
            isOnlyAction
            isLoading={command.isPending}
            isDisabled={!state.isOpen}
            onPress={submitAction}
          />
        </>
      }
    >
      {roleIds.length > 1 && (
        <SelectField
          label={t('approvals:parallel.role')}
          options={roleIds.map((roleId) => ({ value: roleId, label: getRoleName(snapshot, roleId) }))}
          value={assigneeId}
          onChange={setAssigneeId}
        />
      )}
      {fields.length > 0 && (
        <CameraRecoveryContext value={prepareRecovery}>
          <FieldForm form={form} fields={fields} />
        </CameraRecoveryContext>
      )}
      <CommentField
        label={t(isCommentRequired ? 'comments.label' : 'comments.optionalLabel')}
        isRequired={isCommentRequired}
        error={showsErrors && isCommentMissing ? getErrorCodeMessage('comment_required') : undefined}
        value={state.comment}
        onChangeText={state.setComment}
      />
    </Sheet>
  );
}
