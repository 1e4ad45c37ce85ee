from typing import Any
from uuid import UUID

from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler, is_canonical_uuid
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import ValueIssue, ValueIssueCode


class SignatureHandler(FieldHandler):
    """The attachment id of the drawn image."""

    supports_default = False
    # An attachment belongs to one record.
    is_copyable = False
    is_public = True
    accepts_uploads = True

    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None:
        return None if is_canonical_uuid(value) else ValueIssue(field.key, ValueIssueCode.INVALID_TYPE)

    def format_value(self, field: FieldDef, value: str, context: FormatContext) -> str:
        return context.format_boolean(True)

    def get_attachment_ids(self, field: FieldDef, value: str) -> list[UUID]:
        return [UUID(value)]
