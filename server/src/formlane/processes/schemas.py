from marshmallow import fields, validate

from formlane.core.schemas import BaseSchema, NameField, ResponseSchema
from formlane.processes.models import ProcessColor, ProcessStatus

# Names in the Material Icons font, in the order of the app's icon picker.
PROCESS_ICONS = [
    "description",
    "receipt-long",
    "payments",
    "shopping-cart",
    "inventory-2",
    "local-shipping",
    "build",
    "handyman",
    "fact-check",
    "health-and-safety",
    "warning",
    "cleaning-services",
    "badge",
    "groups",
    "beach-access",
    "event",
    "school",
    "support-agent",
    "apartment",
    "directions-car",
    "flight",
    "laptop",
    "vpn-key",
    "restaurant",
]


class ProcessSchema(ResponseSchema):
    id = fields.UUID()
    workspace_id = fields.UUID()
    name = fields.String()
    # Not an enum, so that an installed app still accepts the response after PROCESS_ICONS has grown.
    icon = fields.String()
    color = fields.Enum(ProcessColor, by_value=fields.String)
    status = fields.Enum(ProcessStatus, by_value=fields.String)
    is_lookup_table = fields.Boolean()
    is_available_offline = fields.Boolean()
    current_form_version_id = fields.UUID(allow_none=True)
    workflow_id = fields.UUID()
    current_workflow_version_id = fields.UUID(allow_none=True)
    edited_at = fields.DateTime()


class ProcessInputSchema(BaseSchema):
    """An absent attribute keeps its current value."""

    workspace_id = fields.UUID(required=True)
    name = NameField(required=True)
    icon = fields.String(validate=validate.OneOf(PROCESS_ICONS))
    color = fields.Enum(ProcessColor, by_value=fields.String)
    is_lookup_table = fields.Boolean(metadata={"description": "Read only when the process is created."})
    is_available_offline = fields.Boolean()


class ProcessCopyInputSchema(BaseSchema):
    name = NameField(required=True)


class OpenRecordCountsSchema(ResponseSchema):
    """A process without readable open records has no entry."""

    count_by_process_id = fields.Dict(keys=fields.UUID(), values=fields.Integer())
