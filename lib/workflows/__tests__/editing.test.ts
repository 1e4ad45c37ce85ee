import type { Step } from '@/lib/api/generated';
import { listTransitions, type WorkflowDefinition } from '@/lib/workflows/definition';
import { addStartStep, addStep, removeStep, updateStep } from '@/lib/workflows/edit-steps';
import { addTransition, replaceTransition } from '@/lib/workflows/edit-transitions';
import { getStepFormValues, stepFormSchema } from '@/lib/workflows/step-form';
import { buildWorkflowVersion } from '@/tests/factories';

const INITIAL: WorkflowDefinition = buildWorkflowVersion();
const REVIEW = INITIAL.steps[0]!;
const DIRECTOR: Step = { id: 'director', name: 'Director', actions: ['approve', 'reject'] };
const CONDITION = { condition: 'amount > 500' };

function formatTransitions(definition: WorkflowDefinition, stepId: string) {
  return listTransitions(definition, stepId).map(
    ({ action, condition, toStepId }) => `${action}${condition ? ` if ${condition}` : ''}: ${toStepId}`,
  );
}

describe('addStep', () => {
  it('takes over the default transition of its predecessor', () => {
    const result = addStep(INITIAL, DIRECTOR, 'review');

    expect(formatTransitions(result, 'review')).toEqual(['approve: director', 'reject: rejected']);
    expect(formatTransitions(result, 'director')).toEqual(['approve: approved', 'reject: rejected']);
  });

  it('keeps the default transition behind a condition', () => {
    const result = addStep(INITIAL, DIRECTOR, 'review', CONDITION);

    expect(formatTransitions(result, 'review')).toEqual([
      'approve if amount > 500: director',
      'approve: approved',
      'reject: rejected',
    ]);
  });

  it('lists a step without a predecessor before the terminal steps', () => {
    const { steps } = addStep(INITIAL, DIRECTOR, null);

    expect(steps.map(({ id }) => id)).toEqual(['review', 'director', 'approved', 'rejected']);
  });

  it('connects a new start step to the previous one', () => {
    const result = addStartStep(INITIAL, DIRECTOR);

    expect(formatTransitions(result, result.startStepId!)).toEqual(['approve: review', 'reject: rejected']);
  });
});

describe('updateStep', () => {
  it('keeps one transition for each action', () => {
    const result = updateStep(INITIAL, { ...REVIEW, actions: ['reject', 'complete'] });

    expect(formatTransitions(result, 'review')).toEqual(['reject: rejected', 'complete: approved']);
  });

  it('gives a replaced forward action the same successor', () => {
    const result = updateStep(addStep(INITIAL, DIRECTOR, 'review'), { ...REVIEW, actions: ['complete'] });

    expect(formatTransitions(result, 'review')).toEqual(['complete: director']);
  });
});

describe('removeStep', () => {
  it.each([{}, CONDITION])('reverses addStep with the condition %j', (condition) => {
    const result = removeStep(addStep(INITIAL, DIRECTOR, 'review', condition), 'director');

    expect(formatTransitions(result, 'review')).toEqual(formatTransitions(INITIAL, 'review'));
  });

  it('makes the successor of a removed start step the start', () => {
    expect(removeStep(addStep(INITIAL, DIRECTOR, 'review'), 'review').startStepId).toBe('director');
  });
});

describe('transitions', () => {
  it('allow their action at their step', () => {
    const result = addTransition(INITIAL, { fromStepId: 'review', action: 'complete', toStepId: 'approved' });

    expect(result.steps[0]?.actions).toEqual(['approve', 'reject', 'complete']);
  });

  it('are not added twice', () => {
    expect(addTransition(INITIAL, INITIAL.transitions[0]!).transitions).toEqual(INITIAL.transitions);
  });

  it('keep their priority when their condition changes', () => {
    const first = { fromStepId: 'review', action: 'approve', toStepId: 'rejected', condition: 'a > 9' } as const;
    const definition = addTransition(addTransition(INITIAL, first), { ...first, condition: 'a > 5' });

    const result = replaceTransition(definition, first, { ...first, condition: 'a > 8' });

    expect(result.transitions.map(({ condition }) => condition)).toEqual(['a > 8', 'a > 5', null, null]);
  });
});

describe('stepFormSchema', () => {
  it.each(['0', '1.5', '8761', 'abc'])('rejects the due hours %s', (dueHoursText) => {
    const { error } = stepFormSchema.safeParse({ ...getStepFormValues(INITIAL, REVIEW), dueHoursText });

    expect(error?.issues).toMatchObject([{ path: ['dueHoursText'], message: 'Whole hours, 1 to 8760.' }]);
  });
});
