from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from uuid import UUID

from formlane.forms.definitions import FieldDef
from formlane.workflows.definitions import Step, WorkflowGraph
from formlane.workflows.reachability import find_reachable_ids
from formlane.workflows.validation.conditions import find_condition_advisories, validate_conditions
from formlane.workflows.validation.issues import IssueCode, ValidationIssue
from formlane.workflows.validation.steps import validate_field_references, validate_step_options

MAX_STEP_COUNT = 50


def validate_workflow(
    workflow: WorkflowGraph, fields: Sequence[FieldDef], member_count_by_role_id: Mapping[UUID, int]
) -> list[ValidationIssue]:
    """Return blocking and advisory issues. `member_count_by_role_id` has every role of the workspace."""
    issues = [] if fields else [ValidationIssue(IssueCode.EMPTY_FORM)]
    issues += validate_step_list(workflow)
    issues += validate_reachability(workflow)
    for step in workflow.steps:
        issues += validate_step(workflow, step, member_count_by_role_id)
        issues += validate_field_references(step, fields)
    issues += validate_transition_references(workflow)
    issues += validate_conditions(workflow, fields)
    issues += find_condition_advisories(workflow, fields)
    return issues


def validate_step_list(workflow: WorkflowGraph) -> Iterator[ValidationIssue]:
    if len(workflow.steps) > MAX_STEP_COUNT:
        yield ValidationIssue(IssueCode.TOO_MANY_STEPS, parameters={"limit": MAX_STEP_COUNT})
    for step_id, count in Counter(step.id for step in workflow.steps).items():
        if count > 1:
            yield ValidationIssue(IssueCode.DUPLICATE_STEP_ID, step_id)
    start_step = next((step for step in workflow.steps if step.id == workflow.start_step_id), None)
    if start_step is None:
        yield ValidationIssue(IssueCode.MISSING_START_STEP)
    elif start_step.terminal:
        yield ValidationIssue(IssueCode.TERMINAL_START_STEP, start_step.id)


def validate_step(
    workflow: WorkflowGraph, step: Step, member_count_by_role_id: Mapping[UUID, int]
) -> Iterator[ValidationIssue]:
    if step.terminal:
        if step.assignee_role_id or step.actions:
            yield ValidationIssue(IssueCode.ASSIGNED_TERMINAL_STEP, step.id)
        return
    if step.automatic:
        yield from validate_automatic_step(workflow, step)
        return
    if step.assignee_role_id is None or step.assignee_role_id not in member_count_by_role_id:
        yield ValidationIssue(IssueCode.MISSING_ASSIGNEE, step.id)
    # An escalation role that handles a step of its own is reported at that step.
    has_own_step = any(step.escalation_role_id in other.required_role_ids for other in workflow.steps)
    for role_id in step.required_role_ids if has_own_step else step.role_ids:
        if member_count_by_role_id.get(role_id) == 0:
            yield ValidationIssue(IssueCode.ROLE_WITHOUT_MEMBERS, step.id, parameters={"role_id": role_id})
    yield from validate_step_options(step)
    if not step.actions:
        yield ValidationIssue(IssueCode.MISSING_ACTIONS, step.id)
    routed_actions = {transition.action for transition in workflow.transitions if transition.from_step_id == step.id}
    for action in step.actions:
        if action not in routed_actions:
            yield ValidationIssue(IssueCode.MISSING_TRANSITION, step.id, parameters={"action": action})


def validate_automatic_step(workflow: WorkflowGraph, step: Step) -> Iterator[ValidationIssue]:
    transitions = [transition for transition in workflow.transitions if transition.from_step_id == step.id]
    if all(transition.condition for transition in transitions):
        yield ValidationIssue(IssueCode.AUTOMATIC_STEP_WITHOUT_DEFAULT, step.id)
    automatic_ids = {other.id for other in workflow.steps if other.automatic}
    edges = [
        (other.from_step_id, other.to_step_id) for other in workflow.transitions if other.from_step_id in automatic_ids
    ]
    if step.id in find_reachable_ids({transition.to_step_id for transition in transitions}, edges):
        yield ValidationIssue(IssueCode.AUTOMATIC_STEP_CYCLE, step.id)
    # Only an assignee's action creates a linked record, not a submission.
    is_initial = step.id in find_reachable_ids({workflow.start_step_id or ""}, edges)
    if is_initial and any(transition.linked_record for transition in transitions):
        yield ValidationIssue(IssueCode.LINK_BEFORE_FIRST_TASK, step.id)


def validate_transition_references(workflow: WorkflowGraph) -> Iterator[ValidationIssue]:
    steps_by_id = {step.id: step for step in workflow.steps}
    for index, transition in enumerate(workflow.transitions):
        step = steps_by_id.get(transition.from_step_id)
        if step is None:
            yield ValidationIssue(IssueCode.UNKNOWN_STEP, transition_index=index)
        elif transition.to_step_id not in steps_by_id:
            yield ValidationIssue(IssueCode.UNKNOWN_STEP, step.id, index)
        elif transition.action not in step.actions:
            yield ValidationIssue(IssueCode.DISALLOWED_ACTION, step.id, index, {"action": transition.action})


def validate_reachability(workflow: WorkflowGraph) -> Iterator[ValidationIssue]:
    edges = [(transition.from_step_id, transition.to_step_id) for transition in workflow.transitions]
    start_ids = {step.id for step in workflow.steps if step.id == workflow.start_step_id}
    terminal_ids = {step.id for step in workflow.steps if step.terminal}
    reachable_ids = find_reachable_ids(start_ids, edges)
    terminating_ids = find_reachable_ids(terminal_ids, [(to_id, from_id) for from_id, to_id in edges])
    source_ids = {from_id for from_id, _ in edges}
    # A missing start step and a step without transitions have their own issues, which these would only repeat.
    for step in workflow.steps:
        if start_ids and step.id not in reachable_ids:
            yield ValidationIssue(IssueCode.UNREACHABLE_STEP, step.id)
        if step.id in source_ids and step.id not in terminating_ids:
            yield ValidationIssue(IssueCode.NO_PATH_TO_TERMINAL_STEP, step.id)
