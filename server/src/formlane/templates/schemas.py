from marshmallow import fields, validate

from formlane.core.schemas import BaseSchema, ResponseSchema
from formlane.forms.schemas import FieldDefSchema
from formlane.processes.models import ProcessColor
from formlane.security.schemas import ProcessAccessSchema
from formlane.templates.catalog import TEMPLATE_PATHS_BY_ID


class TemplateStepSchema(ResponseSchema):
    id = fields.String()
    name = fields.String()
    role_key = fields.String(allow_none=True)
    parallel_role_keys = fields.List(fields.String())
    due_hours = fields.Integer(allow_none=True)
    terminal = fields.Boolean()


class TemplatePermissionSchema(ProcessAccessSchema):
    role_key = fields.String()
    hidden_field_keys = fields.List(fields.String())


class TemplateWidgetSchema(ResponseSchema):
    title = fields.String()


class TemplateSchema(ResponseSchema):
    id = fields.String()
    name = fields.String()
    description = fields.String()
    icon = fields.String()
    color = fields.Enum(ProcessColor, by_value=fields.String)
    field_definitions = fields.List(fields.Nested(FieldDefSchema), attribute="fields", data_key="fields")
    steps = fields.List(fields.Nested(TemplateStepSchema))
    permissions = fields.List(fields.Nested(TemplatePermissionSchema))
    widgets = fields.List(fields.Nested(TemplateWidgetSchema))


class TemplateRoleSchema(ResponseSchema):
    id = fields.UUID(allow_none=True, metadata={"description": "Null if using the template would create the role."})
    name = fields.String()


class TemplateGallerySchema(ResponseSchema):
    templates = fields.List(fields.Nested(TemplateSchema))
    roles_by_key = fields.Dict(keys=fields.String(), values=fields.Nested(TemplateRoleSchema))


def check_template_id(template_id: str) -> None:
    """Keeps the ids out of the OpenAPI file, so that an installed app can use a template that is added later."""
    validate.OneOf(list(TEMPLATE_PATHS_BY_ID))(template_id)


class TemplateInputSchema(BaseSchema):
    workspace_id = fields.UUID(required=True)
    template_id = fields.String(required=True, validate=check_template_id, metadata={"example": "expense_claim"})
    add_widgets = fields.Boolean(load_default=False, metadata={"description": "Also add the template's widgets."})
