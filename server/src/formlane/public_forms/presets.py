from collections.abc import Sequence
from typing import Any

from formlane.access.rules import Member
from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import get_attachment_ids, get_record_ids, get_user_ids, is_blank
from formlane.forms.validation import validate_value
from formlane.lookup_tables.references import is_valid_reference
from formlane.records.writes.storage.loading import load_active_user_ids


def is_valid_preset(member: Member, field: FieldDef, value: Any) -> bool:
    """An attachment belongs to one record, so it cannot be a preset."""
    if field.calculation or is_blank(field, value) or validate_value(field, value) or get_attachment_ids(field, value):
        return False
    if get_record_ids(field, value):
        return is_valid_reference(member, field, value)
    user_ids = get_user_ids(field, value)
    return not user_ids or load_active_user_ids(member.workspace_id).issuperset(user_ids)


def select_valid_presets(member: Member, fields: Sequence[FieldDef], preset_values: FieldValues) -> FieldValues:
    """A poster outlives changes to the form. A preset that no longer fits is dropped, and the form still works."""
    return {
        field.key: preset_values[field.key]
        for field in fields
        if is_valid_preset(member, field, preset_values.get(field.key))
    }
