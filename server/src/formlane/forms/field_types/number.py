from collections.abc import Set
from copy import copy
from itertools import pairwise
from typing import Any

from babel import Locale

from formlane.expressions.definitions import EQUALITY_OPERATORS, ORDER_OPERATORS, LiteralValue, Operator
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler, OperandKind
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import ValueIssue, ValueIssueCode

# A double, and therefore the app, represents every integer up to this magnitude exactly.
MAX_MAGNITUDE = 10**15


def format_number(value: float, locale: Locale, currency: str | None, decimal_count: int | None) -> str:
    """Without `decimal_count`, the text has every decimal of `value`, and at least those of `currency`."""
    pattern = copy(locale.currency_formats["standard"] if currency else locale.decimal_formats[None])
    if decimal_count is not None:
        pattern.frac_prec = (decimal_count, decimal_count)
    return str(
        pattern.apply(value, locale, currency, currency_digits=decimal_count is None, decimal_quantization=False)
    )


class NumberHandler(FieldHandler):
    is_public = True
    operand_kind = OperandKind.NUMBER

    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None:
        if isinstance(value, bool) or not isinstance(value, int | float):
            return ValueIssue(field.key, ValueIssueCode.INVALID_NUMBER)
        minimum = -MAX_MAGNITUDE if field.min is None else max(field.min, -MAX_MAGNITUDE)
        maximum = MAX_MAGNITUDE if field.max is None else min(field.max, MAX_MAGNITUDE)
        if value < minimum:
            return ValueIssue(field.key, ValueIssueCode.TOO_SMALL, minimum)
        if value > maximum:
            return ValueIssue(field.key, ValueIssueCode.TOO_LARGE, maximum)
        if field.decimal_count is not None and round(value, field.decimal_count) != value:
            return ValueIssue(field.key, ValueIssueCode.TOO_MANY_DECIMALS, field.decimal_count)
        return None

    def format_value(self, field: FieldDef, value: float, context: FormatContext) -> str:
        text = format_number(value, context.locale, field.currency, field.decimal_count)
        return f"{text} {field.unit}" if field.unit and not field.currency else text

    def export_value(self, field: FieldDef, value: float, context: FormatContext) -> float:
        return value

    def get_operators(self, field: FieldDef) -> Set[Operator]:
        return EQUALITY_OPERATORS | ORDER_OPERATORS

    def is_literal_of_type(self, literal: LiteralValue) -> bool:
        return isinstance(literal, float)

    def list_representative_values(self, field: FieldDef, literals: Set[LiteralValue]) -> list[Any]:
        bounds = sorted(map(float, literals))
        return [bounds[0] - 1, *bounds, *((lower + upper) / 2 for lower, upper in pairwise(bounds)), bounds[-1] + 1]
