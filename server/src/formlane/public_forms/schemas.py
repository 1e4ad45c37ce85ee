from marshmallow import fields

from formlane.core.schemas import BaseSchema, NameField, ResponseSchema
from formlane.core.settings import get_settings
from formlane.forms.schemas import FieldKeyField, FormVersionSchema
from formlane.processes.models import ProcessColor
from formlane.public_forms.models import PublicLink


def build_link_url(link: PublicLink) -> str:
    return f"{get_settings().public_url}/f/{link.token}"


class PublicLinkInputSchema(BaseSchema):
    label = NameField(load_default=None, metadata={"description": "Shown to visitors and on the poster."})
    preset_values = fields.Dict(keys=FieldKeyField(), load_default=dict)


class PublicLinkSchema(ResponseSchema):
    id = fields.UUID()
    url = fields.Function(build_link_url, metadata={"type": "string"})
    label = fields.String(allow_none=True)
    preset_values = fields.Dict(keys=fields.String())
    created_at = fields.DateTime()


class PublicAccessSchema(ResponseSchema):
    links = fields.List(fields.Nested(PublicLinkSchema))
    private_field_keys = fields.List(fields.String(), metadata={"description": "Fields that visitors do not see."})


class PublicFormVersionSchema(FormVersionSchema):
    """A form without its private fields and without its author."""

    class Meta:
        fields = ("id", "field_definitions", "title_field_key")


class PublicFormSchema(ResponseSchema):
    """Everything that a visitor learns about the workspace."""

    workspace_name = fields.String(attribute="workspace.name")
    name = fields.String(attribute="process.name")
    icon = fields.String(attribute="process.icon")
    color = fields.Enum(ProcessColor, by_value=fields.String, attribute="process.color")
    label = fields.String(attribute="link.label", allow_none=True)
    form_version = fields.Nested(PublicFormVersionSchema)
    visible_preset_values = fields.Dict(keys=fields.String(), data_key="presetValues")


class PublicSubmissionSchema(BaseSchema):
    form_version_id = fields.UUID(required=True)
    values = fields.Dict(keys=fields.String(), required=True)
