import { z } from 'zod';

import type { LinkRule, Step } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { ACTIONS } from '@/lib/workflows/actions';
import type { EditableTransition, WorkflowDefinition } from '@/lib/workflows/definition';
import { rebaseValues, type WorkflowSheetDraft } from '@/lib/workflows/sheet-draft';
import { findSuccessorId, findTargetId } from '@/lib/workflows/suggest-target';

export const transitionFormSchema = z.object({
  action: z.enum(ACTIONS),
  toStepId: z.string().min(1, { error: () => i18n.t('workflows:transitions.targetError') }),
  /** The target of a default transition to add: null for the suggested one, and an empty string for none. */
  defaultStepId: z.string().nullable(),
  linkedRecord: z.custom<LinkRule>().nullable(),
});

export type TransitionFormValues = z.infer<typeof transitionFormSchema>;

export function getTransitionFormValues(
  definition: WorkflowDefinition,
  { id: stepId, actions = [] }: Step,
  transition: EditableTransition | undefined,
): TransitionFormValues {
  const unroutedAction = actions.find((action) => !findTargetId(definition, stepId, action));
  return {
    action: transition?.action ?? unroutedAction ?? actions[0] ?? 'approve',
    toStepId: definition.steps.find(({ id }) => id === transition?.toStepId)?.id ?? '',
    defaultStepId: null,
    linkedRecord: transition?.linkedRecord ?? null,
  };
}

/** Clears a target whose step was deleted after `draft` was stored. */
export function restoreTransitionFormValues(
  definition: WorkflowDefinition,
  savedValues: TransitionFormValues,
  draft: WorkflowSheetDraft<TransitionFormValues>,
): TransitionFormValues {
  const values = rebaseValues(savedValues, draft.baseValues, draft.values);
  const hasStep = (stepId: string) => definition.steps.some(({ id }) => id === stepId);
  if (!hasStep(values.toStepId)) values.toStepId = '';
  if (values.defaultStepId && !hasStep(values.defaultStepId)) values.defaultStepId = null;
  return values;
}

/** Records that fail a new condition keep their previous target or, if that is `toStepId` itself, skip it. */
export function suggestDefaultStepId(
  definition: WorkflowDefinition,
  previous: EditableTransition | undefined,
  toStepId: string,
): string | undefined {
  if (!previous || previous.condition) return undefined;
  return previous.toStepId === toStepId ? findSuccessorId(definition, toStepId) : previous.toStepId;
}
