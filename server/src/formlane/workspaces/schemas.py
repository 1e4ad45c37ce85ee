from marshmallow import fields

from formlane.core.schemas import BaseSchema, NameField, ResponseSchema


class WorkspaceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    owner_id = fields.UUID()
    created_at = fields.DateTime()
    archived = fields.Boolean()


class WorkspaceSummarySchema(WorkspaceSchema):
    """A workspace with the caller's role in it."""

    role_name = fields.String()
    member_count = fields.Integer()


class WorkspaceInputSchema(BaseSchema):
    name = NameField(required=True)


class OwnershipTransferSchema(BaseSchema):
    user_id = fields.UUID(required=True)
