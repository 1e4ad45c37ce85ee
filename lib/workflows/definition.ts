import type { Expression, Step, Transition, WorkflowDraft, WorkflowOptions } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';

export const MAX_STEP_COUNT = 50;

/** `expression` is the syntax tree of `condition`, if that parses. A default transition has neither. */
export type Condition = { condition?: string | null; expression?: Expression | null };

export type EditableTransition = Transition & Condition;

/** The part of a workflow that the editor changes. */
export type WorkflowDefinition = {
  startStepId: string | null;
  steps: Step[];
  transitions: EditableTransition[];
  options?: WorkflowOptions;
};

export type UnsavedWorkflow = {
  /** The server's draft, on which `unsavedDefinition` is based. */
  draft: WorkflowDraft;
  unsavedDefinition: WorkflowDefinition;
  /** The server may have stored this. It is sent again before a later edit, which would otherwise conflict with it. */
  unacknowledgedDefinition: WorkflowDefinition | null;
};

export function attachExpression(draft: WorkflowDraft, transition: Transition): EditableTransition {
  const { condition } = transition;
  const isParsed = condition && Object.hasOwn(draft.expressionsByCondition, condition);
  return { ...transition, expression: isParsed ? draft.expressionsByCondition[condition] : null };
}

export function getDefinition(draft: WorkflowDraft): WorkflowDefinition {
  const transitions = draft.transitions.map((transition) => attachExpression(draft, transition));
  return { startStepId: draft.startStepId, steps: draft.steps, transitions, options: draft.options };
}

export function getStepName(steps: readonly Step[], stepId: string | null | undefined): string {
  return steps.find(({ id }) => id === stepId)?.name ?? i18n.t('workflows:steps.deletedName');
}

export function listTransitions(definition: WorkflowDefinition, stepId: string): EditableTransition[] {
  return definition.transitions.filter(({ fromStepId }) => fromStepId === stepId);
}

/** Tells whether both transitions are candidates for the same action at the same step. */
export function haveSameTrigger(left: Pick<Transition, 'fromStepId' | 'action'>, right: Transition): boolean {
  return left.fromStepId === right.fromStepId && left.action === right.action;
}

/** Transitions have no id. Two with the same key are interchangeable. */
export function getTransitionKey({ fromStepId, action, toStepId, condition }: Transition): string {
  return JSON.stringify([fromStepId, action, toStepId, condition ?? null]);
}
