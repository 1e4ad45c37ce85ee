from marshmallow import fields

from formlane.core.schemas import ResponseSchema
from formlane.processes.models import ProcessColor, ProcessStatus


class ProcessSchema(ResponseSchema):
    id = fields.UUID()
    workspace_id = fields.UUID()
    name = fields.String()
    icon = fields.String()
    color = fields.Enum(ProcessColor, by_value=fields.String)
    status = fields.Enum(ProcessStatus, by_value=fields.String)
    current_form_version_id = fields.UUID(allow_none=True)
    current_workflow_version_id = fields.UUID(allow_none=True)
    edited_at = fields.DateTime()
