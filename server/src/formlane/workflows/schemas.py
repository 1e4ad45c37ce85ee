from typing import Any

from marshmallow import fields, post_load, validate

from formlane.core.schemas import BaseSchema, NameField, ResponseSchema
from formlane.workflows.definitions import Action, Step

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
        return Step(**data)


class WorkflowVersionSchema(ResponseSchema):
    id = fields.UUID()
    process_id = fields.UUID()
    version = fields.Integer()
    start_step_id = fields.String()
    steps = fields.List(fields.Nested(StepSchema))
    published_at = fields.DateTime()
