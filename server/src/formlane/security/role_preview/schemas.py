from marshmallow import fields

from formlane.core.schemas import BaseSchema, ResponseSchema
from formlane.forms.schemas import FormVersionSchema
from formlane.records.schemas import ProcessRecordSchema
from formlane.security.schemas import ProcessAccessSchema


class RolePreviewQuerySchema(BaseSchema):
    role_id = fields.UUID(required=True)


class RecordPreviewSchema(ResponseSchema):
    record = fields.Nested(ProcessRecordSchema)
    form_version = fields.Nested(FormVersionSchema)
    can_act = fields.Boolean()
    can_edit = fields.Boolean()
    can_delete = fields.Boolean()


class RolePreviewSchema(ResponseSchema):
    access = fields.Nested(ProcessAccessSchema)
    form_version = fields.Nested(FormVersionSchema, allow_none=True)
    record_preview = fields.Nested(RecordPreviewSchema, allow_none=True)
