"""Selects a record's title. lib/records/record-title.ts follows the same order."""

from collections.abc import Mapping, Sequence

from formlane.forms.definitions import FieldDef, FieldType

DEFAULT_TITLE_TYPES = (FieldType.TEXT, FieldType.REFERENCE)


def list_title_keys(fields: Sequence[FieldDef], title_field_key: str | None) -> list[str]:
    """Return the keys that can supply the record's title, in order of preference."""
    default_keys = [field.key for field_type in DEFAULT_TITLE_TYPES for field in fields if field.type == field_type]
    return [title_field_key, *default_keys] if title_field_key else default_keys


def find_title(fields: Sequence[FieldDef], title_field_key: str | None, text_by_key: Mapping[str, str]) -> str | None:
    """`text_by_key` has the formatted values that the reader may see."""
    for key in list_title_keys(fields, title_field_key):
        if text := text_by_key.get(key, "").strip():
            return text.splitlines()[0]
    return None
