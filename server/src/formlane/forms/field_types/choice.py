from collections.abc import Iterator, Set
from typing import Any

from formlane.expressions.definitions import EQUALITY_OPERATORS, LiteralValue, Operator
from formlane.expressions.evaluation import fold_text
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler, is_unique_string_list
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import DefinitionIssue, ValueIssue, ValueIssueCode


class ChoiceHandler(FieldHandler):
    """One of `options`, or with `multiple` a list of them in any order."""

    is_public = True
    has_stored_counts = True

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

    def get_operators(self, field: FieldDef) -> Set[Operator]:
        return {Operator.CONTAINS} if field.multiple else EQUALITY_OPERATORS

    def is_unknown_option(self, field: FieldDef, literal: LiteralValue) -> bool:
        return fold_text(str(literal)) not in map(fold_text, field.options or [])

    def list_representative_values(self, field: FieldDef, literals: Set[LiteralValue]) -> list[Any]:
        return [] if field.multiple else list(field.options or [])
