"""Validates values and field definitions. lib/fields/ repeats the value rules, checked by the same test vectors."""

from collections import Counter
from collections.abc import Iterator, Sequence, Set
from typing import Any

from formlane.forms.definitions import FieldDef, FieldType, FieldValues
from formlane.forms.field_types import HANDLERS_BY_TYPE, is_blank
from formlane.forms.issues import DefinitionIssue, ValueIssue, ValueIssueCode
from formlane.forms.rules.evaluation import FormState, evaluate_form, passes_check
from formlane.forms.rules.type_checking import validate_rules


def validate_value(field: FieldDef, value: Any) -> ValueIssue | None:
    return HANDLERS_BY_TYPE[field.type].validate_input(field, value)


def validate_entered_values(fields: Sequence[FieldDef], values: FieldValues) -> list[ValueIssue]:
    """Check each of `values` on its own. Blanks are skipped, as are calculated values, which are recomputed."""
    field_keys = {field.key for field in fields}
    filled_fields = [field for field in fields if not (field.calculation or is_blank(field, values.get(field.key)))]
    issues = [
        issue
        for field in filled_fields
        if (issue := HANDLERS_BY_TYPE[field.type].validate_value(field, values[field.key]))
    ]
    return issues + [ValueIssue(key, ValueIssueCode.UNKNOWN_FIELD) for key in values if key not in field_keys]


def validate_state(fields: Sequence[FieldDef], state: FormState, keys: Set[str]) -> Iterator[ValueIssue]:
    """Check the active fields among `keys`, and each check that reads one of `keys`."""
    for field in fields:
        if field.key in state.inactive_keys:
            continue
        checks = [check for check in field.checks or [] if field.key in keys or check.field_key in keys]
        if field.key in keys and (issue := validate_value(field, state.values.get(field.key))):
            yield issue
        elif not all(passes_check(field, check, state.values) for check in checks):
            yield ValueIssue(field.key, ValueIssueCode.CHECK_FAILED)


def validate_values(fields: Sequence[FieldDef], values: FieldValues) -> list[ValueIssue]:
    """Validate a whole form, and return at most one issue for each key.

    Pass the writer's form from `redact_form`: a hidden field is then not required, and a write to it is
    indistinguishable from a write to a key that does not exist.
    """
    issues = validate_entered_values(fields, values)
    valid_keys = {field.key for field in fields} - {issue.key for issue in issues}
    state = evaluate_form(fields, {key: values.get(key) for key in valid_keys})
    # Any other field has the value that was validated above, or none.
    rule_fields = [field for field in fields if field.required or field.checks or field.calculation or field.columns]
    return [*validate_state(rule_fields, state, valid_keys), *issues]


def validate_default_value(field: FieldDef) -> Iterator[DefinitionIssue]:
    handler = HANDLERS_BY_TYPE[field.type]
    if handler.is_blank(field.default_value) or field.default_value == handler.dynamic_default:
        return
    if not handler.supports_default:
        yield DefinitionIssue(field.key, "defaultValue", f"Must be null for type={field.type}.")
    elif issue := handler.validate_value(field, field.default_value):
        yield DefinitionIssue(field.key, "defaultValue", f"Must be a valid value of the field: {issue.message}.")


def validate_columns(field: FieldDef) -> Iterator[DefinitionIssue]:
    if not field.columns:
        return
    if field.type != FieldType.TABLE:
        yield DefinitionIssue(field.key, "columns", f"Must be null for type={field.type}.")
    index_by_key = {column.key: index for index, column in enumerate(field.columns)}
    for issue in validate_definitions(field.columns):
        yield DefinitionIssue(field.key, f"columns.{index_by_key[issue.key]}.{issue.attribute}", issue.message)


def validate_definition(field: FieldDef) -> Iterator[DefinitionIssue]:
    if field.min is not None and field.max is not None and field.min > field.max:
        yield DefinitionIssue(field.key, "max", f"Must not be less than min={field.min:g}.")
    yield from HANDLERS_BY_TYPE[field.type].validate_definition(field)
    yield from validate_default_value(field)
    yield from validate_columns(field)


def validate_definitions(fields: Sequence[FieldDef]) -> list[DefinitionIssue]:
    """Check the rules that span attributes or fields. The request schema checks each attribute on its own."""
    key_counts = Counter(field.key for field in fields)
    issues = [DefinitionIssue(key, "key", "Must be unique.") for key, count in key_counts.items() if count > 1]
    return issues + [issue for field in fields for issue in validate_definition(field)] + validate_rules(fields)
