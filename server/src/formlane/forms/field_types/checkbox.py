from collections.abc import Set
from typing import Any

from formlane.expressions.definitions import EQUALITY_OPERATORS, LiteralValue, Operator
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import ValueIssue, ValueIssueCode


class CheckboxHandler(FieldHandler):
    is_public = True
    has_stored_counts = True

    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None:
        return None if isinstance(value, bool) else ValueIssue(field.key, ValueIssueCode.INVALID_TYPE)

    def satisfies_required(self, value: Any) -> bool:
        return value is True

    def are_equal(self, left: Any, right: Any) -> bool:
        """A blank checkbox and `false` both appear unchecked."""
        return (left is True) == (right is True)

    def format_value(self, field: FieldDef, value: bool, context: FormatContext) -> str:
        return context.format_boolean(value)

    def get_operators(self, field: FieldDef) -> Set[Operator]:
        return EQUALITY_OPERATORS

    def is_literal_of_type(self, literal: LiteralValue) -> bool:
        return isinstance(literal, bool)

    def list_representative_values(self, field: FieldDef, literals: Set[LiteralValue]) -> list[Any]:
        return [True, False]
