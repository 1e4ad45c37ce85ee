from marshmallow import fields

from formlane.core.schemas import ResponseSchema


class RoleSchema(ResponseSchema):
    id = fields.UUID()
    workspace_id = fields.UUID()
    name = fields.String()
    is_admin = fields.Boolean()
