import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConditionEditor } from '@/components/conditions/condition-editor';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { MoreOptions } from '@/components/ui/more-options';
import { ActionChips } from '@/components/workflows/action-chips';
import { useEditorContext } from '@/components/workflows/editor-context';
import { FormSheet } from '@/components/workflows/form-sheet';
import { LinkRuleEditor } from '@/components/workflows/transitions/link-rule-editor';
import { useConditionEditor } from '@/hooks/conditions/use-condition-editor';
import { useStoredDraft, type StoredDraft } from '@/hooks/designer/use-stored-draft';
import type { Step } from '@/lib/api/generated';
import { transitionDraftStorage } from '@/lib/designer/draft-storage';
import { buildSelectOption } from '@/lib/ui/select-options';
import { getTransitionKey, haveSameTrigger, type EditableTransition } from '@/lib/workflows/definition';
import { addTransition, removeTransition, replaceTransition } from '@/lib/workflows/edit-transitions';
import type { WorkflowSheetDraft } from '@/lib/workflows/sheet-draft';
import {
  getTransitionFormValues,
  restoreTransitionFormValues,
  suggestDefaultStepId,
  transitionFormSchema,
  type TransitionFormValues,
} from '@/lib/workflows/transition-form';

type TransitionSheetProps = { step: Step; transition: EditableTransition | undefined };
type TransitionFormProps = TransitionSheetProps & {
  storedDraft: StoredDraft<WorkflowSheetDraft<TransitionFormValues>>;
};

export function TransitionSheet({ step, transition }: TransitionSheetProps) {
  const { process } = useEditorContext();
  const draftId = `${process.id}/transitions/${transition ? getTransitionKey(transition) : step.id}`;
  const storedDraft = useStoredDraft(transitionDraftStorage, draftId);
  return storedDraft && <TransitionForm step={step} transition={transition} storedDraft={storedDraft} />;
}

function TransitionForm({ step, transition, storedDraft }: TransitionFormProps) {
  const { initialDraft } = storedDraft;
  const { t } = useTranslation('workflows', { keyPrefix: 'transitions' });
  const { process, fields, workflow, definition, closeSheet } = useEditorContext();
  const conditionEditor = useConditionEditor(process.id, fields, transition, initialDraft?.condition);
  const [savedValues] = useState(() => getTransitionFormValues(definition, step, transition));
  const form = useForm({
    resolver: zodResolver(transitionFormSchema),
    defaultValues: initialDraft ? restoreTransitionFormValues(definition, savedValues, initialDraft) : savedValues,
  });
  const { control, handleSubmit, formState } = form;
  const action = useController({ control, name: 'action' }).field;
  const target = useController({ control, name: 'toStepId' }).field;
  const defaultTarget = useController({ control, name: 'defaultStepId' }).field;
  const linkRule = useController({ control, name: 'linkedRecord' }).field;

  const trigger = { fromStepId: step.id, action: action.value };
  const otherTransitions = (transition ? removeTransition(definition, transition) : definition).transitions;
  const hasOtherDefault = otherTransitions.some((other) => haveSameTrigger(trigger, other) && !other.condition);
  const needsDefault = conditionEditor.hasCondition && !hasOtherDefault;
  const defaultStepId = defaultTarget.value ?? suggestDefaultStepId(definition, transition, target.value);
  const stepOptions = definition.steps.filter(({ id }) => id !== step.id || id === target.value).map(buildSelectOption);

  async function saveTransition() {
    const condition = await conditionEditor.submitCondition();
    if (!condition) return;
    const next = { ...trigger, ...condition, toStepId: target.value, linkedRecord: linkRule.value ?? undefined };
    let result = transition ? replaceTransition(definition, transition, next) : addTransition(definition, next);
    if (needsDefault && defaultStepId) result = addTransition(result, { ...trigger, toStepId: defaultStepId });
    workflow.editDefinition(result);
    closeSheet();
  }

  function deleteTransition(deletedTransition: EditableTransition) {
    workflow.editDefinition(removeTransition(definition, deletedTransition), t('deleted'));
    closeSheet();
  }

  return (
    <FormSheet
      title={t('title', { name: step.name })}
      submitLabel={t('save')}
      form={form}
      savedValues={savedValues}
      conditionEditor={conditionEditor}
      storedDraft={storedDraft}
      onSubmit={handleSubmit(saveTransition)}
      onDelete={transition && (() => deleteTransition(transition))}
    >
      {!step.automatic && (
        <ActionChips role="radio" label={t('action')} selectedActions={[action.value]} onPress={action.onChange} />
      )}
      <ConditionEditor editor={conditionEditor} label={t('condition')} />
      <SelectField
        label={t('target')}
        options={stepOptions}
        value={target.value}
        error={formState.errors.toStepId?.message}
        onChange={target.onChange}
      />
      {needsDefault && (
        <SelectField
          label={t('defaultTarget')}
          placeholder={t('noDefaultTarget')}
          options={stepOptions}
          value={defaultStepId}
          onChange={defaultTarget.onChange}
          onClear={() => defaultTarget.onChange('')}
        />
      )}
      <MoreOptions isInitiallyExpanded={linkRule.value !== null}>
        <LinkRuleEditor value={linkRule.value} onChange={linkRule.onChange} />
      </MoreOptions>
    </FormSheet>
  );
}
