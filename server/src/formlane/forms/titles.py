"""Selects a record's title. lib/records/record-title.ts follows the same order."""

from collections.abc import Sequence

from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import HANDLERS_BY_TYPE, format_value
from formlane.forms.format_context import FormatContext


def list_title_keys(fields: Sequence[FieldDef], title_field_key: str | None) -> list[str]:
    """Return the keys that can supply the record's title, in order of preference."""
    default_keys = [field.key for field in fields if HANDLERS_BY_TYPE[field.type].is_default_title]
    default_keys += [field.key for field in fields if HANDLERS_BY_TYPE[field.type].is_reference]
    return [title_field_key, *default_keys] if title_field_key else default_keys


def find_title(
    visible_fields: Sequence[FieldDef], title_field_key: str | None, values: FieldValues, context: FormatContext
) -> str | None:
    field_by_key = {field.key: field for field in visible_fields}
    for key in list_title_keys(visible_fields, title_field_key):
        if key in field_by_key and (text := format_value(field_by_key[key], values.get(key), context).strip()):
            return text.splitlines()[0]
    return None
