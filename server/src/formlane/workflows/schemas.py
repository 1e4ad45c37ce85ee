from dataclasses import asdict
from typing import Any

from marshmallow import fields, post_load, pre_dump, validate

from formlane.access.reader import get_hidden_field_keys
from formlane.core.schemas import BaseSchema, NameField, ResponseSchema
from formlane.expressions.definitions import get_referenced_keys
from formlane.expressions.parser import MAX_EXPRESSION_LENGTH, parse_expression
from formlane.expressions.schemas import ExpressionIssueSchema, ExpressionSchema
from formlane.linked_records.schemas import LinkRuleSchema
from formlane.workflows.definitions import Action, Step, Transition
from formlane.workflows.issues import IssueCode, Severity
from formlane.workflows.models import WorkflowVersion

MAX_DUE_HOURS = 24 * 365


class StepSchema(BaseSchema):
    id = NameField(required=True)
    name = NameField(required=True)
    assignee_role_id = fields.UUID(allow_none=True)
    actions = fields.List(fields.Enum(Action, by_value=fields.String), validate=validate.Length(max=len(Action)))
    due_hours = fields.Integer(allow_none=True, strict=True, validate=validate.Range(min=1, max=MAX_DUE_HOURS))
    terminal = fields.Boolean()

    @post_load
    def build_step(self, data: dict[str, Any], **_kwargs: Any) -> Step:
        data["actions"] = list(dict.fromkeys(data.get("actions", [])))
        return Step(**data)


class TransitionSchema(BaseSchema):
    from_step_id = NameField(required=True)
    action = fields.Enum(Action, by_value=fields.String, required=True)
    to_step_id = NameField(required=True)
    condition = fields.String(allow_none=True, validate=validate.Length(max=MAX_EXPRESSION_LENGTH))
    linked_record = fields.Nested(LinkRuleSchema, allow_none=True)

    @post_load
    def build_transition(self, data: dict[str, Any], **_kwargs: Any) -> Transition:
        condition = data.pop("condition", None) or ""
        return Transition(**data, condition=condition.strip() or None)


class PublishedTransitionSchema(ResponseSchema):
    """`condition` and `expression` are null for a default transition, and if `hasHiddenCondition` is true."""

    from_step_id = fields.String()
    action = fields.Enum(Action, by_value=fields.String)
    to_step_id = fields.String()
    condition = fields.String(allow_none=True)
    expression = fields.Nested(ExpressionSchema, allow_none=True)
    has_hidden_condition = fields.Boolean()


def build_published_transition(transition: Transition, hidden_keys: frozenset[str]) -> dict[str, Any]:
    expression = parse_expression(transition.condition) if transition.condition else None
    # The condition would name the hidden field and, with a record's history, bound its value.
    if expression and get_referenced_keys(expression) & hidden_keys:
        return asdict(transition) | {"condition": None, "expression": None, "has_hidden_condition": True}
    return asdict(transition) | {"expression": expression, "has_hidden_condition": False}


class WorkflowVersionSchema(ResponseSchema):
    id = fields.UUID()
    process_id = fields.UUID()
    version = fields.Integer()
    start_step_id = fields.String()
    steps = fields.List(fields.Nested(StepSchema))
    transitions = fields.List(fields.Nested(PublishedTransitionSchema))
    published_at = fields.DateTime()

    @pre_dump
    def strip_hidden_conditions(self, version: WorkflowVersion, **_kwargs: Any) -> dict[str, Any]:
        hidden_keys = get_hidden_field_keys(version.process_id)
        transitions = [build_published_transition(transition, hidden_keys) for transition in version.transitions]
        return {name: getattr(version, name) for name in self.fields} | {"transitions": transitions}


class WorkflowIssueParametersSchema(BaseSchema):
    action = fields.Enum(Action, by_value=fields.String)
    field_key = fields.String()
    limit = fields.Integer()
    expression_issue = fields.Nested(ExpressionIssueSchema)


class WorkflowIssueSchema(ResponseSchema):
    code = fields.Enum(IssueCode, by_value=fields.String)
    severity = fields.Enum(Severity, by_value=fields.String)
    step_id = fields.String(allow_none=True)
    transition_index = fields.Integer(allow_none=True)
    parameters = fields.Nested(WorkflowIssueParametersSchema)
