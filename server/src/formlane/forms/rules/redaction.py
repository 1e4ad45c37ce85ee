from collections.abc import Sequence, Set
from dataclasses import replace

from formlane.forms.definitions import FieldDef
from formlane.forms.rules.dependencies import add_calculated_keys, get_visibility_keys


def redact_field(field: FieldDef, hidden_keys: Set[str]) -> FieldDef:
    """Remove the rules that read `hidden_keys`. Their text would reveal a hidden key, and their outcome its value."""
    if field.visibility_condition and get_visibility_keys(field) & hidden_keys:
        field = replace(field, visibility_condition=None, required=False)
    if field.checks:
        field = replace(field, checks=[check for check in field.checks if check.field_key not in hidden_keys] or None)
    return field


def redact_form(fields: Sequence[FieldDef], hidden_keys: Set[str]) -> list[FieldDef]:
    """Return the form that a member with `hidden_keys` receives and is validated against."""
    # A version that was replaced before the first Publish does not contribute to a permission's derived keys.
    hidden_keys = add_calculated_keys(fields, hidden_keys)
    return [redact_field(field, hidden_keys) for field in fields if field.key not in hidden_keys]
