import { isEqual, pick } from 'es-toolkit';
import { z } from 'zod';

import type { Step } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { ACTIONS } from '@/lib/workflows/actions';
import type { Condition, WorkflowDefinition } from '@/lib/workflows/definition';
import { addStartStep, addStep, updateStep } from '@/lib/workflows/edit-steps';
import { rebaseValues, type WorkflowSheetDraft } from '@/lib/workflows/sheet-draft';

export const MAX_STEP_NAME_LENGTH = 60;
const MAX_DUE_HOURS = 24 * 365;

/** The settings behind "More options", with the values of a step that uses none of them. */
const DEFAULT_STEP_OPTIONS: StepOptions = {
  automatic: false,
  assigneeType: 'role',
  assigneeFieldKey: null,
  parallelRoleIds: [],
  preventSelfApproval: false,
  escalationRoleId: null,
  actionOptions: [],
  stepFields: [],
};

export type StepOptions = Required<Omit<Step, 'id' | 'name' | 'terminal' | 'assigneeRoleId' | 'actions' | 'dueHours'>>;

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
    options: z.custom<StepOptions>(),
    /** Only for a new step. */
    predecessorId: z.string().nullable(),
  })
  .refine((values) => !isTask(values) || values.assigneeRoleId !== null, {
    path: ['assigneeRoleId'],
    error: () => t('assignee'),
  })
  .refine((values) => !isTask(values) || values.actions.length > 0, { path: ['actions'], error: () => t('actions') })
  .refine((values) => !isTask(values) || isValidDueHoursText(values.dueHoursText), {
    path: ['dueHoursText'],
    error: () => t('dueHours', { limit: MAX_DUE_HOURS }),
  })
  .refine((values) => !isTask(values) || !values.options.escalationRoleId || values.dueHoursText !== '', {
    path: ['dueHoursText'],
    error: () => t('escalation'),
  });

export type StepFormValues = z.infer<typeof stepFormSchema>;

function isTask({ terminal, options }: { terminal: boolean; options: StepOptions }): boolean {
  return !terminal && !options.automatic;
}

function getStepOptions(step: Step | undefined): StepOptions {
  const names = Object.keys(DEFAULT_STEP_OPTIONS) as (keyof StepOptions)[];
  return pick({ ...DEFAULT_STEP_OPTIONS, ...step }, names);
}

export function hasStepOptions(step: Step | undefined): boolean {
  return !isEqual(getStepOptions(step), DEFAULT_STEP_OPTIONS);
}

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
    options: getStepOptions(step),
    predecessorId: definition.steps.findLast(({ terminal }) => !terminal)?.id ?? null,
  };
}

/** Resets a predecessor that was deleted after the draft was stored. */
export function restoreStepFormValues(
  definition: WorkflowDefinition,
  savedValues: StepFormValues,
  { baseValues, values }: WorkflowSheetDraft<StepFormValues>,
): StepFormValues {
  const options = rebaseValues(savedValues.options, baseValues.options, values.options);
  const restoredValues = { ...rebaseValues(savedValues, baseValues, values), options };
  const { predecessorId } = restoredValues;
  const isPredecessorDeleted = predecessorId !== null && !definition.steps.some(({ id }) => id === predecessorId);
  return isPredecessorDeleted ? { ...restoredValues, predecessorId: savedValues.predecessorId } : restoredValues;
}

function buildStep(
  id: string,
  { name, terminal, assigneeRoleId, actions, dueHoursText, options }: StepFormValues,
): Step {
  if (terminal) return { id, name, terminal, assigneeRoleId: null, actions: [], dueHours: null };
  if (options.automatic) return { id, name, automatic: true, actions: ['complete'] };
  return {
    ...options,
    id,
    name,
    terminal,
    assigneeRoleId,
    actions,
    dueHours: Number(dueHoursText) || null,
    parallelRoleIds: options.parallelRoleIds.filter((roleId) => roleId !== assigneeRoleId),
    actionOptions: options.actionOptions
      .map((entry) => ({ ...entry, label: entry.label?.trim() || null }))
      .filter(({ action, label, requiresComment }) => actions.includes(action) && (label ?? requiresComment)),
  };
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
