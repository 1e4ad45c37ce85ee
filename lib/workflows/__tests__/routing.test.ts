import type { PublishedTransition } from '@/lib/api/generated';
import { getExpectedSteps } from '@/lib/workflows/expected-steps';
import { selectTransition } from '@/lib/workflows/select-transition';
import { buildWorkflowVersion } from '@/tests/factories';

const HIDDEN_CONDITION = { condition: null, expression: null, hasHiddenCondition: true };

/** Adds Director after Review, for amounts above 500. */
function buildVersion(overrides: Partial<PublishedTransition> = {}) {
  const { steps, transitions } = buildWorkflowVersion();
  const approval = transitions[0]!;
  const expression = { operator: 'greater', fieldKey: 'amount', value: 500 } as const;
  return buildWorkflowVersion({
    steps: [...steps, { id: 'director', name: 'Director', actions: ['approve'] }],
    transitions: [
      { ...approval, toStepId: 'director', condition: 'amount > 500', expression, ...overrides },
      ...transitions,
      { ...approval, fromStepId: 'director' },
    ],
  });
}

function getExpectedIds(...parameters: Parameters<typeof getExpectedSteps>) {
  const { steps, ...result } = getExpectedSteps(...parameters);
  return { ids: steps.map(({ id }) => id), ...result };
}

describe('selectTransition', () => {
  it('selects the first transition whose condition is true', () => {
    const selection = selectTransition(buildVersion(), 'review', 'approve', { amount: 800 });

    expect(selection).toMatchObject({ transition: { toStepId: 'director' } });
  });

  it('reports the keys of a false condition as read', () => {
    const selection = selectTransition(buildVersion(), 'review', 'approve', { amount: 400 });

    expect(selection).toMatchObject({ transition: { toStepId: 'approved' }, readFieldKeys: ['amount'] });
  });

  it('finds none for an action without a transition', () => {
    expect(selectTransition(buildVersion(), 'director', 'reject', {})).toEqual({ status: 'none' });
  });

  it('leaves a hidden condition to the server', () => {
    expect(selectTransition(buildVersion(HIDDEN_CONDITION), 'review', 'approve', {}).status).toBe('decidedByServer');
  });
});

describe('getExpectedSteps', () => {
  it('omits a step that the values skip', () => {
    const result = getExpectedIds(buildVersion(), 'review', { amount: 400 });

    expect(result).toEqual({ ids: ['review', 'approved'], currentIndex: 0, isComplete: true });
  });

  it('includes the current step even if the values no longer lead to it', () => {
    const result = getExpectedIds(buildVersion(), 'director', { amount: 400 });

    expect(result).toEqual({ ids: ['review', 'director', 'approved'], currentIndex: 1, isComplete: true });
  });

  it.each([
    ['a hidden condition', HIDDEN_CONDITION],
    ['a loop', { toStepId: 'review' }],
  ])('is incomplete after %s', (_name, overrides) => {
    const result = getExpectedIds(buildVersion(overrides), 'review', { amount: 800 });

    expect(result).toEqual({ ids: ['review'], currentIndex: 0, isComplete: false });
  });
});
