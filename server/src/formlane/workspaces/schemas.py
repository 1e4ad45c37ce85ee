from marshmallow import fields

from formlane.core.schemas import ResponseSchema


class WorkspaceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    owner_id = fields.UUID()
    created_at = fields.DateTime()
    archived = fields.Boolean()
