import { z } from 'zod';

import type { Step } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { ACTIONS } from '@/lib/workflows/actions';
import type { Condition, WorkflowDefinition } from '@/lib/workflows/definition';
import { addStartStep, addStep, updateStep } from '@/lib/workflows/edit-steps';

export const MAX_STEP_NAME_LENGTH = 60;
const MAX_DUE_HOURS = 24 * 365;

const t = i18n.getFixedT(null, 'workflows', 'steps.errors');

export const stepFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, { error: () => t('name') }),
    terminal: z.boolean(),
    assigneeRoleId: z.string().nullable(),
    actions: z.array(z.enum(ACTIONS)),
    dueHoursText: z.string().trim(),
    isStart: z.boolean(),
    /** Only for a new step. */
    predecessorId: z.string().nullable(),
  })
  .refine(({ terminal, assigneeRoleId }) => terminal || assigneeRoleId !== null, {
    path: ['assigneeRoleId'],
    error: () => t('assignee'),
  })
  .refine(({ terminal, actions }) => terminal || actions.length > 0, { path: ['actions'], error: () => t('actions') })
  .refine(({ terminal, dueHoursText }) => terminal || isValidDueHoursText(dueHoursText), {
    path: ['dueHoursText'],
    error: () => t('dueHours', { limit: MAX_DUE_HOURS }),
  });

export type StepFormValues = z.infer<typeof stepFormSchema>;

function isValidDueHoursText(text: string): boolean {
  return text === '' || (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_DUE_HOURS);
}

/** Without `step`, the values describe an approval after the last non-terminal step. */
export function getStepFormValues(definition: WorkflowDefinition, step: Step | undefined): StepFormValues {
  return {
    name: step?.name ?? '',
    terminal: step?.terminal ?? false,
    assigneeRoleId: step?.assigneeRoleId ?? null,
    actions: step?.actions?.length ? step.actions : ['approve', 'reject'],
    dueHoursText: String(step?.dueHours ?? ''),
    isStart: definition.startStepId === (step?.id ?? null),
    predecessorId: definition.steps.findLast(({ terminal }) => !terminal)?.id ?? null,
  };
}

function buildStep(id: string, { name, terminal, assigneeRoleId, actions, dueHoursText }: StepFormValues): Step {
  if (terminal) return { id, name, terminal, assigneeRoleId: null, actions: [], dueHours: null };
  return { id, name, terminal, assigneeRoleId, actions, dueHours: Number(dueHoursText) || null };
}

/** Updates the step `stepId`, or adds it. `condition` limits which records reach a new step. */
export function applyStepForm(
  definition: WorkflowDefinition,
  stepId: string,
  values: StepFormValues,
  condition: Condition,
): WorkflowDefinition {
  const step = buildStep(stepId, values);
  const isStart = values.isStart && !step.terminal;
  if (definition.steps.some(({ id }) => id === stepId)) {
    return { ...updateStep(definition, step), startStepId: isStart ? stepId : definition.startStepId };
  }
  return isStart ? addStartStep(definition, step) : addStep(definition, step, values.predecessorId, condition);
}
