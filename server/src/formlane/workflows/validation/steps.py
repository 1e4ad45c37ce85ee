"""Validates the optional settings of steps."""

from collections.abc import Collection, Iterator, Mapping, Sequence
from uuid import UUID

from formlane.forms.definitions import FieldDef
from formlane.forms.field_types import HANDLERS_BY_TYPE
from formlane.workflows.definitions import Action, AssigneeType, Step
from formlane.workflows.validation.issues import IssueCode, ValidationIssue


def validate_field_references(step: Step, fields: Sequence[FieldDef]) -> Iterator[ValidationIssue]:
    user_keys = {field.key for field in fields if HANDLERS_BY_TYPE[field.type].is_assignable}
    if step.assignee_type == AssigneeType.USER_FIELD and step.assignee_field_key not in user_keys:
        field_key = step.assignee_field_key or ""
        yield ValidationIssue(IssueCode.INVALID_ASSIGNEE_FIELD, step.id, parameters={"field_key": field_key})
    entered_keys = {field.key for field in fields if not field.calculation}
    for step_field in step.step_fields:
        if step_field.key not in entered_keys:
            yield ValidationIssue(IssueCode.INVALID_STEP_FIELD, step.id, parameters={"field_key": step_field.key})


def validate_step_options(step: Step) -> Iterator[ValidationIssue]:
    if step.assignee_type == AssigneeType.SUBMITTER and step.prevent_self_approval:
        yield ValidationIssue(IssueCode.EXCLUDED_ASSIGNEE, step.id)
    if step.parallel_role_ids and step.assignee_type != AssigneeType.ROLE:
        yield ValidationIssue(IssueCode.PARALLEL_USER_ASSIGNEE, step.id)
    # The transition would depend on which role acts last.
    if step.parallel_role_ids and {Action.APPROVE, Action.COMPLETE} <= set(step.actions):
        yield ValidationIssue(IssueCode.AMBIGUOUS_PARALLEL_ACTION, step.id)
    if step.escalation_role_id and not step.due_hours:
        yield ValidationIssue(IssueCode.ESCALATION_WITHOUT_DUE_HOURS, step.id)


def find_hidden_field_advisories(
    steps: Sequence[Step], hidden_role_ids_by_key: Mapping[str, Collection[UUID]]
) -> Iterator[ValidationIssue]:
    for step in steps:
        key = step.assignee_field_key
        if step.assignee_type == AssigneeType.USER_FIELD and key and key in hidden_role_ids_by_key:
            yield ValidationIssue(IssueCode.HIDDEN_ASSIGNEE_FIELD, step.id, parameters={"field_key": key})
        for field in step.step_fields:
            for role_id in step.role_ids:
                if field.required and role_id in hidden_role_ids_by_key.get(field.key, ()):
                    yield ValidationIssue(
                        IssueCode.HIDDEN_STEP_FIELD, step.id, parameters={"field_key": field.key, "role_id": role_id}
                    )
