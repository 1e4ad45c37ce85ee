import type { Step, WorkflowVersion } from '@/lib/api/generated';
import type { FieldValues } from '@/lib/fields/values';
import { getForwardAction } from '@/lib/workflows/actions';
import { selectTransition } from '@/lib/workflows/select-transition';

export type ExpectedSteps = {
  steps: Step[];
  currentIndex: number;
  /** False if `steps` does not end at a terminal step: a condition is hidden, none matches, or the path loops. */
  isComplete: boolean;
};

/** Returns the path of a record with `values` through `currentStepId`, assuming that nobody rejects it from there. */
export function getExpectedSteps(version: WorkflowVersion, currentStepId: string, values: FieldValues): ExpectedSteps {
  let stepIds = followForwardActions(version, version.startStepId, values);
  if (!stepIds.includes(currentStepId)) {
    const remainingIds = followForwardActions(version, currentStepId, values);
    const previousIds = findShortestPath(version, currentStepId).filter((id) => !remainingIds.includes(id));
    stepIds = [...previousIds, ...remainingIds];
  }
  const steps = stepIds.flatMap((id) => version.steps.filter((step) => step.id === id && !step.automatic));
  const currentIndex = Math.max(
    steps.findIndex(({ id }) => id === currentStepId),
    0,
  );
  return { steps, currentIndex, isComplete: Boolean(steps.at(-1)?.terminal) };
}

function followForwardActions(version: WorkflowVersion, firstStepId: string, values: FieldValues): string[] {
  const stepIds: string[] = [];
  let stepId: string | undefined = firstStepId;
  while (stepId !== undefined && !stepIds.includes(stepId)) {
    stepIds.push(stepId);
    stepId = findNextStepId(version, stepId, values);
  }
  return stepIds;
}

function findNextStepId(version: WorkflowVersion, stepId: string, values: FieldValues): string | undefined {
  const step = version.steps.find(({ id }) => id === stepId);
  const action = step && getForwardAction(step);
  const selection = action && selectTransition(version, stepId, action, values);
  return selection?.status === 'matched' ? selection.transition.toStepId : undefined;
}

function findShortestPath(version: WorkflowVersion, lastStepId: string): string[] {
  const pathsByStepId = new Map([[version.startStepId, [version.startStepId]]]);
  // A breadth-first search: Map.forEach also visits the entries that are added while it runs.
  pathsByStepId.forEach((path, stepId) => {
    for (const { fromStepId, toStepId } of version.transitions) {
      if (fromStepId === stepId && !pathsByStepId.has(toStepId)) pathsByStepId.set(toStepId, [...path, toStepId]);
    }
  });
  return pathsByStepId.get(lastStepId) ?? [];
}
