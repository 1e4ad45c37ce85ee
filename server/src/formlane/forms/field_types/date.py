from collections.abc import Set
from datetime import date
from typing import Any

from babel.dates import format_skeleton

from formlane.expressions.definitions import EQUALITY_OPERATORS, ORDER_OPERATORS, LiteralValue, Operator
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler, OperandKind
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import ValueIssue, ValueIssueCode


def is_calendar_date(value: Any) -> bool:
    try:
        # The comparison excludes the other ISO 8601 forms that `fromisoformat` accepts, such as "20270106".
        return isinstance(value, str) and date.fromisoformat(value).isoformat() == value
    except ValueError:
        return False


class DateHandler(FieldHandler):
    """A calendar date as YYYY-MM-DD. It has no time zone."""

    dynamic_default = "today"
    is_public = True
    operand_kind = OperandKind.DATE

    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None:
        return None if is_calendar_date(value) else ValueIssue(field.key, ValueIssueCode.INVALID_DATE)

    def format_value(self, field: FieldDef, value: str, context: FormatContext) -> str:
        return format_skeleton("yMMMd", date.fromisoformat(value), locale=context.locale)

    def export_value(self, field: FieldDef, value: str, context: FormatContext) -> date:
        return date.fromisoformat(value)

    def get_operators(self, field: FieldDef) -> Set[Operator]:
        return EQUALITY_OPERATORS | ORDER_OPERATORS

    def is_literal_of_type(self, literal: LiteralValue) -> bool:
        return is_calendar_date(literal)
