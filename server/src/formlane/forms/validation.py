"""Validates values and field definitions. lib/fields/ repeats the value rules, checked by the same test vectors."""

from collections import Counter
from collections.abc import Iterator, Sequence
from typing import Any

from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import HANDLERS_BY_TYPE
from formlane.forms.issues import DefinitionIssue, ValueIssue, ValueIssueCode


def validate_value(field: FieldDef, value: Any) -> ValueIssue | None:
    handler = HANDLERS_BY_TYPE[field.type]
    if field.required and not handler.satisfies_required(value):
        return ValueIssue(field.key, ValueIssueCode.REQUIRED)
    return None if handler.is_blank(value) else handler.validate_value(field, value)


def validate_values(fields: Sequence[FieldDef], values: FieldValues) -> list[ValueIssue]:
    """Return at most one issue for each key.

    Pass only the fields that the writer can see: a hidden field is then not required, and a write to it is
    indistinguishable from a write to a key that does not exist.
    """
    field_keys = {field.key for field in fields}
    issues = [issue for field in fields if (issue := validate_value(field, values.get(field.key)))]
    return issues + [ValueIssue(key, ValueIssueCode.UNKNOWN_FIELD) for key in values if key not in field_keys]


def validate_default_value(field: FieldDef) -> Iterator[DefinitionIssue]:
    handler = HANDLERS_BY_TYPE[field.type]
    if handler.is_blank(field.default_value) or field.default_value == handler.dynamic_default:
        return
    if not handler.supports_default:
        yield DefinitionIssue(field.key, "defaultValue", f"Must be null for type={field.type}.")
    elif issue := handler.validate_value(field, field.default_value):
        yield DefinitionIssue(field.key, "defaultValue", f"Must be a valid value of the field: {issue.message}.")


def validate_definition(field: FieldDef) -> Iterator[DefinitionIssue]:
    if field.min is not None and field.max is not None and field.min > field.max:
        yield DefinitionIssue(field.key, "max", f"Must not be less than min={field.min:g}.")
    yield from HANDLERS_BY_TYPE[field.type].validate_definition(field)
    yield from validate_default_value(field)


def validate_definitions(fields: Sequence[FieldDef]) -> list[DefinitionIssue]:
    """Check the rules that span attributes or fields. The request schema checks each attribute on its own."""
    key_counts = Counter(field.key for field in fields)
    issues = [DefinitionIssue(key, "key", "Must be unique.") for key, count in key_counts.items() if count > 1]
    return issues + [issue for field in fields for issue in validate_definition(field)]
