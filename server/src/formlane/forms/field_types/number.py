from decimal import Decimal
from typing import Any

from formlane.forms.definitions import FieldDef
from formlane.forms.field_types.base import FieldHandler
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import ValueIssue, ValueIssueCode

# A double, and therefore the app, represents every integer up to this magnitude exactly.
MAX_MAGNITUDE = 10**15


class NumberHandler(FieldHandler):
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
        precision = "" if field.decimal_count is None else f".{field.decimal_count}"
        separators = str.maketrans(".,", context.conventions.decimal_separator + context.conventions.group_separator)
        digits = f"{Decimal(str(value)).normalize():,{precision}f}".translate(separators)
        suffix = field.currency or field.unit
        return f"{digits} {suffix}" if suffix else digits
