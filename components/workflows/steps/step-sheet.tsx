import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConditionEditor } from '@/components/conditions/condition-editor';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { SegmentedControl } from '@/components/ui/inputs/segmented-control';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import { MoreOptions } from '@/components/ui/more-options';
import { useEditorContext } from '@/components/workflows/editor-context';
import { FormSheet } from '@/components/workflows/form-sheet';
import { StepOptionInputs } from '@/components/workflows/options/step-options';
import { StepIndexRow } from '@/components/workflows/steps/step-index-row';
import { TaskFields } from '@/components/workflows/steps/task-fields';
import { useConditionEditor } from '@/hooks/conditions/use-condition-editor';
import { useStoredDraft, type StoredDraft } from '@/hooks/designer/use-stored-draft';
import type { Step } from '@/lib/api/generated';
import { stepDraftStorage } from '@/lib/designer/draft-storage';
import { createId } from '@/lib/platform/ids';
import { buildSelectOption } from '@/lib/ui/select-options';
import { removeStep } from '@/lib/workflows/edit-steps';
import type { WorkflowSheetDraft } from '@/lib/workflows/sheet-draft';
import {
  applyStepForm,
  getStepFormValues,
  hasStepOptions,
  MAX_STEP_NAME_LENGTH,
  restoreStepFormValues,
  stepFormSchema,
  type StepFormValues,
} from '@/lib/workflows/step-form';

type StepSheetProps = { step: Step | undefined };
type StepFormProps = StepSheetProps & { storedDraft: StoredDraft<WorkflowSheetDraft<StepFormValues>> };

export function StepSheet({ step }: StepSheetProps) {
  const { process } = useEditorContext();
  const storedDraft = useStoredDraft(stepDraftStorage, `${process.id}/steps/${step?.id ?? ''}`);
  return storedDraft && <StepForm step={step} storedDraft={storedDraft} />;
}

function StepForm({ step, storedDraft }: StepFormProps) {
  const { initialDraft } = storedDraft;
  const { t } = useTranslation('workflows', { keyPrefix: 'steps' });
  const { process, fields, workflow, definition, closeSheet } = useEditorContext();
  const conditionEditor = useConditionEditor(process.id, fields, {}, initialDraft?.condition);
  const [savedValues] = useState(() => getStepFormValues(definition, step));
  const form = useForm({
    resolver: zodResolver(stepFormSchema),
    defaultValues: initialDraft ? restoreStepFormValues(definition, savedValues, initialDraft) : savedValues,
  });
  const { control, handleSubmit } = form;
  const [terminal, isStart, predecessorId] = useWatch({ control, name: ['terminal', 'isStart', 'predecessorId'] });
  const { automatic } = useWatch({ control, name: 'options' });
  const canHavePredecessor = !step && !terminal && !isStart;
  const canHaveCondition = canHavePredecessor && predecessorId !== null;

  async function saveStep(values: StepFormValues) {
    const condition = canHaveCondition ? await conditionEditor.submitCondition() : {};
    if (!condition) return;
    const result = applyStepForm(definition, step?.id ?? createId(), values, condition);
    const removesTransitions = step && definition.transitions.some((other) => !result.transitions.includes(other));
    workflow.editDefinition(result, removesTransitions ? t('transitionsRemoved') : undefined);
    closeSheet();
  }

  function deleteStep({ id, name }: Step) {
    workflow.editDefinition(removeStep(definition, id), t('deleted', { name }));
    closeSheet();
  }

  return (
    <FormSheet
      title={t(step ? 'editTitle' : 'newTitle')}
      submitLabel={t(step ? 'save' : 'create')}
      form={form}
      savedValues={savedValues}
      conditionEditor={conditionEditor}
      storedDraft={storedDraft}
      onSubmit={handleSubmit(saveStep)}
      onDelete={step && (() => deleteStep(step))}
    >
      <Controller
        control={control}
        name="terminal"
        render={({ field }) => (
          <SegmentedControl
            label={t('type')}
            options={[
              { value: 'task', label: t('task') },
              { value: 'terminal', label: t('terminal') },
            ]}
            value={field.value ? 'terminal' : 'task'}
            onChange={(type) => field.onChange(type === 'terminal')}
            className="-my-1"
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t(terminal ? 'terminalPlaceholder' : 'taskPlaceholder')}
        help={terminal ? t('terminalHelp') : undefined}
        maxLength={MAX_STEP_NAME_LENGTH}
        enterKeyHint="done"
      />
      {!terminal && !automatic && <TaskFields control={control} />}
      {canHavePredecessor && (
        <Controller
          control={control}
          name="predecessorId"
          render={({ field }) => (
            <SelectField
              label={t('predecessor')}
              placeholder={t('noPredecessor')}
              options={definition.steps.filter((other) => !other.terminal).map(buildSelectOption)}
              value={field.value}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      )}
      {canHaveCondition && <ConditionEditor editor={conditionEditor} label={t('condition')} />}
      {(step || !terminal) && (
        <ListGroup>
          {!terminal && (
            <Controller
              control={control}
              name="isStart"
              render={({ field }) => (
                <SwitchRow
                  title={t('isStart')}
                  value={field.value}
                  // The start moves by being switched on at another step, so that there is always exactly one.
                  isDisabled={savedValues.isStart}
                  onChange={field.onChange}
                />
              )}
            />
          )}
          {step && <StepIndexRow stepId={step.id} />}
        </ListGroup>
      )}
      {!terminal && (
        <MoreOptions isInUse={hasStepOptions(step)}>
          <StepOptionInputs control={control} />
        </MoreOptions>
      )}
    </FormSheet>
  );
}
