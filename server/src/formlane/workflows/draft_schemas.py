"""Request and response bodies of the editor's routes."""

from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from formlane.core.schemas import BaseSchema, CounterField, NameField, OptionalBodySchema, ResponseSchema
from formlane.expressions.schemas import ExpressionSchema
from formlane.security.schemas import PermissionGrantSchema
from formlane.workflows.definitions import WorkflowDefinition, WorkflowOptions
from formlane.workflows.schemas import StepSchema, TransitionSchema, WorkflowIssueSchema, WorkflowOptionsSchema

# These only bound the cost of a request. A draft may exceed the step limit of Publish, which validation reports.
MAX_DRAFT_STEP_COUNT = 200
MAX_DRAFT_TRANSITION_COUNT = 400

DEFINITION_KEYS = ("start_step_id", "steps", "transitions")


class WorkflowDraftSchema(ResponseSchema):
    id = fields.UUID(attribute="draft.id")
    process_id = fields.UUID(attribute="draft.process_id")
    revision = fields.Integer(attribute="draft.revision")
    start_step_id = fields.String(attribute="draft.start_step_id", allow_none=True)
    steps = fields.List(fields.Nested(StepSchema), attribute="draft.steps")
    transitions = fields.List(fields.Nested(TransitionSchema), attribute="draft.transitions")
    options = fields.Nested(WorkflowOptionsSchema, attribute="draft.options")
    published_at = fields.DateTime(attribute="draft.published_at", allow_none=True)
    issues = fields.List(fields.Nested(WorkflowIssueSchema))
    expressions_by_condition = fields.Dict(keys=fields.String(), values=fields.Nested(ExpressionSchema))
    has_unpublished_changes = fields.Boolean()


class SaveWorkflowSchema(BaseSchema):
    base_revision = CounterField(required=True)
    start_step_id = NameField(required=True, allow_none=True)
    steps = fields.List(fields.Nested(StepSchema), required=True, validate=validate.Length(max=MAX_DRAFT_STEP_COUNT))
    transitions = fields.List(
        fields.Nested(TransitionSchema), required=True, validate=validate.Length(max=MAX_DRAFT_TRANSITION_COUNT)
    )
    options = fields.Nested(WorkflowOptionsSchema)

    @post_load
    def build_definition(self, data: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        if not any(key in data for key in ("options", *DEFINITION_KEYS)):
            return data
        if not all(key in data for key in ("base_revision", *DEFINITION_KEYS)):
            raise ValidationError("A workflow needs all of baseRevision, startStepId, steps and transitions.")
        options = data.pop("options", WorkflowOptions())
        definition = WorkflowDefinition(**{key: data.pop(key) for key in DEFINITION_KEYS}, options=options)
        return data | {"definition": definition}


class PublishWorkflowSchema(OptionalBodySchema, SaveWorkflowSchema):
    """A body with a workflow saves it first."""

    form_version_id = fields.UUID(metadata={"description": "The form that the caller saw. A newer one is a conflict."})
    permissions = fields.List(fields.Nested(PermissionGrantSchema))
