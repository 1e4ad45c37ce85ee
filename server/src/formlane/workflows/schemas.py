from typing import Any

from marshmallow import fields, post_load, pre_dump, validate

from formlane.access.reader import get_hidden_field_keys
from formlane.core.schemas import BaseSchema, NameField, ResponseSchema
from formlane.expressions.parser import MAX_EXPRESSION_LENGTH
from formlane.expressions.schemas import ExpressionIssueSchema, ExpressionSchema
from formlane.forms.definitions import MAX_FIELD_COUNT
from formlane.forms.schemas import FieldKeyField
from formlane.linked_records.schemas import LinkRuleSchema
from formlane.workflows.definitions import (
    Action,
    ActionOptions,
    AssigneeType,
    Step,
    StepField,
    TaskAction,
    Transition,
    WorkflowOptions,
)
from formlane.workflows.models import WorkflowVersion
from formlane.workflows.redaction import redact_step, redact_transition
from formlane.workflows.validation.issues import IssueCode, Severity

MAX_DUE_HOURS = 24 * 365
MAX_ACTION_LABEL_LENGTH = 30
MAX_PARALLEL_ROLE_COUNT = 50
ACTION_BY_VALUE: dict[str, Action | TaskAction] = {action.value: action for action in [*Action, *TaskAction]}


class RecordActionField(fields.Field[Action | TaskAction]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string", "enum": list(ACTION_BY_VALUE)}, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Action | TaskAction:
        return ACTION_BY_VALUE[validate.OneOf(list(ACTION_BY_VALUE))(value)]


class WorkflowOptionsSchema(BaseSchema):
    allows_return = fields.Boolean()
    allows_withdrawal = fields.Boolean()

    @post_load
    def build_options(self, data: dict[str, Any], **_kwargs: Any) -> WorkflowOptions:
        return WorkflowOptions(**data)


class ActionOptionsSchema(BaseSchema):
    action = fields.Enum(Action, by_value=fields.String, required=True)
    label = NameField(max_length=MAX_ACTION_LABEL_LENGTH, allow_none=True)
    requires_comment = fields.Boolean()

    @post_load
    def build_options(self, data: dict[str, Any], **_kwargs: Any) -> ActionOptions:
        return ActionOptions(**data)


class StepFieldSchema(BaseSchema):
    key = FieldKeyField(required=True)
    required = fields.Boolean()
    is_step_only = fields.Boolean(metadata={"description": "The submission form omits the field."})

    @post_load
    def build_step_field(self, data: dict[str, Any], **_kwargs: Any) -> StepField:
        return StepField(**data)


class StepSchema(BaseSchema):
    id = NameField(required=True)
    name = NameField(required=True)
    assignee_role_id = fields.UUID(allow_none=True)
    actions = fields.List(fields.Enum(Action, by_value=fields.String), validate=validate.Length(max=len(Action)))
    due_hours = fields.Integer(allow_none=True, strict=True, validate=validate.Range(min=1, max=MAX_DUE_HOURS))
    terminal = fields.Boolean()
    automatic = fields.Boolean()
    assignee_type = fields.Enum(AssigneeType, by_value=fields.String)
    assignee_field_key = FieldKeyField(allow_none=True)
    parallel_role_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_PARALLEL_ROLE_COUNT))
    prevent_self_approval = fields.Boolean()
    escalation_role_id = fields.UUID(allow_none=True)
    action_options = fields.List(fields.Nested(ActionOptionsSchema), validate=validate.Length(max=len(Action)))
    step_fields = fields.List(fields.Nested(StepFieldSchema), validate=validate.Length(max=MAX_FIELD_COUNT))

    @post_load
    def build_step(self, data: dict[str, Any], **_kwargs: Any) -> Step:
        if data.get("automatic") and not data.get("terminal"):
            return Step(data["id"], data["name"], actions=[Action.COMPLETE], automatic=True)
        data["automatic"] = False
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


class WorkflowVersionSchema(ResponseSchema):
    id = fields.UUID()
    process_id = fields.UUID()
    version = fields.Integer()
    start_step_id = fields.String()
    steps = fields.List(fields.Nested(StepSchema))
    transitions = fields.List(fields.Nested(PublishedTransitionSchema))
    options = fields.Nested(WorkflowOptionsSchema)
    published_at = fields.DateTime()

    @pre_dump
    def strip_hidden_fields(self, version: WorkflowVersion, **_kwargs: Any) -> dict[str, Any]:
        hidden_keys = get_hidden_field_keys(version.process_id)
        transitions = [redact_transition(transition, hidden_keys) for transition in version.transitions]
        steps = [redact_step(step, hidden_keys) for step in version.steps]
        return {name: getattr(version, name) for name in self.fields} | {"steps": steps, "transitions": transitions}


class WorkflowIssueParametersSchema(BaseSchema):
    action = fields.Enum(Action, by_value=fields.String)
    field_key = fields.String()
    limit = fields.Integer()
    role_id = fields.UUID()
    expression_issue = fields.Nested(ExpressionIssueSchema)


class WorkflowIssueSchema(ResponseSchema):
    code = fields.Enum(IssueCode, by_value=fields.String)
    severity = fields.Enum(Severity, by_value=fields.String)
    step_id = fields.String(allow_none=True)
    transition_index = fields.Integer(allow_none=True)
    parameters = fields.Nested(WorkflowIssueParametersSchema)
