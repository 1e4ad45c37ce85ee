"""The table of field types, and the functions that dispatch through it. Each accepts a valid or a blank value."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from formlane.forms.definitions import FieldDef, FieldType
from formlane.forms.field_types.base import FieldHandler, MergeResult
from formlane.forms.field_types.checkbox import CheckboxHandler
from formlane.forms.field_types.choice import ChoiceHandler
from formlane.forms.field_types.date import DateHandler
from formlane.forms.field_types.number import NumberHandler
from formlane.forms.field_types.photo import PhotoHandler
from formlane.forms.field_types.qr_value import QrValueHandler
from formlane.forms.field_types.reference import ReferenceHandler
from formlane.forms.field_types.signature import SignatureHandler
from formlane.forms.field_types.table import TableHandler
from formlane.forms.field_types.text import TextHandler
from formlane.forms.field_types.user import UserHandler
from formlane.forms.format_context import FormatContext

# The types that a column of a table field can have.
COLUMN_HANDLERS_BY_TYPE: Mapping[FieldType, FieldHandler] = {
    FieldType.TEXT: TextHandler(),
    FieldType.NUMBER: NumberHandler(),
    FieldType.DATE: DateHandler(),
    FieldType.CHOICE: ChoiceHandler(),
    FieldType.CHECKBOX: CheckboxHandler(),
    FieldType.PHOTO: PhotoHandler(),
    FieldType.QR_VALUE: QrValueHandler(),
}
HANDLERS_BY_TYPE: Mapping[FieldType, FieldHandler] = {
    **COLUMN_HANDLERS_BY_TYPE,
    FieldType.TABLE: TableHandler(COLUMN_HANDLERS_BY_TYPE),
    FieldType.SIGNATURE: SignatureHandler(),
    FieldType.USER: UserHandler(),
    FieldType.REFERENCE: ReferenceHandler(),
}


def list_input_handlers(field: FieldDef) -> list[FieldHandler]:
    """Return the handler of `field` and those of its columns."""
    return [HANDLERS_BY_TYPE[definition.type] for definition in [field, *(field.columns or [])]]


def is_blank(field: FieldDef, value: Any) -> bool:
    """None, whitespace and an empty list are blank. Zero and `false` are not."""
    return HANDLERS_BY_TYPE[field.type].is_blank(value)


def are_values_equal(field: FieldDef, left: Any, right: Any) -> bool:
    return HANDLERS_BY_TYPE[field.type].are_equal(left, right)


def merge_value(field: FieldDef, base: Any, local: Any, remote: Any) -> MergeResult:
    """Merge a device's edit from `base` to `local` into the server's value `remote`."""
    return HANDLERS_BY_TYPE[field.type].merge_value(field, base, local, remote)


def format_value(field: FieldDef, value: Any, context: FormatContext) -> str:
    return "" if is_blank(field, value) else HANDLERS_BY_TYPE[field.type].format_value(field, value, context)


def get_search_text(field: FieldDef, value: Any) -> str | None:
    """Return the text before normalization, or None if search does not cover the value."""
    return None if is_blank(field, value) else HANDLERS_BY_TYPE[field.type].get_search_text(field, value)


def get_attachment_ids(field: FieldDef, value: Any) -> list[UUID]:
    return [] if is_blank(field, value) else HANDLERS_BY_TYPE[field.type].get_attachment_ids(field, value)


def get_user_ids(field: FieldDef, value: Any) -> list[UUID]:
    return [] if is_blank(field, value) else HANDLERS_BY_TYPE[field.type].get_user_ids(value)


def get_record_ids(field: FieldDef, value: Any) -> list[UUID]:
    return [] if is_blank(field, value) else HANDLERS_BY_TYPE[field.type].get_record_ids(value)


def get_fixed_default(field: FieldDef) -> Any:
    """Return None for a default that only a device resolves, and for a user, who may have left the workspace."""
    is_dynamic = field.default_value == HANDLERS_BY_TYPE[field.type].dynamic_default
    return None if is_dynamic or get_user_ids(field, field.default_value) else field.default_value
