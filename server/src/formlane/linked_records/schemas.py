from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from formlane.core.schemas import BaseSchema
from formlane.forms.definitions import MAX_FIELD_COUNT
from formlane.forms.schemas import FieldKeyField
from formlane.workflows.definitions import FieldCopy, LinkRule


class FieldCopySchema(BaseSchema):
    source_key = FieldKeyField(required=True)
    target_key = FieldKeyField(required=True)


class LinkRuleSchema(BaseSchema):
    process_id = fields.UUID(required=True)
    field_copies = fields.List(
        fields.Nested(FieldCopySchema), required=True, validate=validate.Length(max=MAX_FIELD_COUNT)
    )

    @post_load
    def build_rule(self, data: dict[str, Any], **_kwargs: Any) -> LinkRule:
        field_copies = tuple(FieldCopy(**item) for item in data["field_copies"])
        if len({field_copy.target_key for field_copy in field_copies}) < len(field_copies):
            raise ValidationError("Must not repeat a `targetKey`.", "fieldCopies")
        return LinkRule(data["process_id"], field_copies)
