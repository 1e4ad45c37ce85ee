import { zodResolver } from '@hookform/resolvers/zod';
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
import type { Step } from '@/lib/api/generated';
import { createId } from '@/lib/platform/ids';
import { buildSelectOption } from '@/lib/ui/select-options';
import { removeStep } from '@/lib/workflows/edit-steps';
import {
  applyStepForm,
  getStepFormValues,
  hasStepOptions,
  MAX_STEP_NAME_LENGTH,
  stepFormSchema,
  type StepFormValues,
} from '@/lib/workflows/step-form';

export function StepSheet({ step }: { step: Step | undefined }) {
  const { t } = useTranslation('workflows', { keyPrefix: 'steps' });
  const { process, fields, workflow, definition, closeSheet } = useEditorContext();
  const conditionEditor = useConditionEditor(process.id, fields);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(stepFormSchema),
    defaultValues: getStepFormValues(definition, step),
  });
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
      isDirty={formState.isDirty || conditionEditor.isDirty}
      isSubmitting={formState.isSubmitting}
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
                  isDisabled={formState.defaultValues?.isStart}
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
