from collections.abc import Iterator
from typing import Any

from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler, is_unique_string_list
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import DefinitionIssue, ValueIssue, ValueIssueCode


class ChoiceHandler(FieldHandler):
    """One of `options`, or with `multiple` a list of them in any order."""

    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None:
        selected_options = value if field.multiple else [value]
        if not is_unique_string_list(selected_options):
            return ValueIssue(field.key, ValueIssueCode.INVALID_TYPE)
        if not set(selected_options).issubset(field.options or []):
            return ValueIssue(field.key, ValueIssueCode.UNKNOWN_OPTION)
        return None

    def validate_definition(self, field: FieldDef) -> Iterator[DefinitionIssue]:
        if not field.options:
            yield DefinitionIssue(field.key, "options", "Must have at least one option.")
        # Conditions ignore case, so they could not distinguish options that differ only in case.
        elif len({option.lower() for option in field.options}) < len(field.options):
            yield DefinitionIssue(field.key, "options", "Must be unique, ignoring case.")

    def are_equal(self, left: Any, right: Any) -> bool:
        if is_unique_string_list(left) and is_unique_string_list(right):
            return set(left) == set(right)
        return super().are_equal(left, right)

    def format_value(self, field: FieldDef, value: str | list[str], context: FormatContext) -> str:
        return value if isinstance(value, str) else ", ".join(value)
