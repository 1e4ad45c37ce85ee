"""Calculated values in decimal arithmetic. The inputs may be any JSON values; an invalid one counts as blank."""

import operator
from collections.abc import Callable, Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal, localcontext
from functools import reduce
from typing import Any

from formlane.forms.definitions import Calculation, CalculationOperator, FieldDef, FieldValues
from formlane.forms.field_types.date import is_calendar_date
from formlane.forms.field_types.number import MAX_MAGNITUDE
from formlane.forms.field_types.table import get_cells_by_row_id

SIGNIFICANT_DIGIT_COUNT = 40
DEFAULT_DECIMAL_COUNT = 6
# A larger result is clamped to this. It stays finite, exceeds every valid number, and fails validation.
OVERFLOW_MAGNITUDE = Decimal(MAX_MAGNITUDE * 10)
WORKING_DAYS_PER_WEEK = 5

DATE_OPERATORS = {CalculationOperator.DAYS_BETWEEN, CalculationOperator.CALENDAR_DAYS, CalculationOperator.WORKING_DAYS}
FUNCTION_BY_OPERATOR: dict[CalculationOperator, Callable[[Decimal, Decimal], Decimal]] = {
    CalculationOperator.ADD: operator.add,
    CalculationOperator.SUBTRACT: operator.sub,
    CalculationOperator.MULTIPLY: operator.mul,
    CalculationOperator.DIVIDE: operator.truediv,
    CalculationOperator.SUM: operator.add,
}


def get_operand_values(calculation: Calculation, values: FieldValues) -> list[Any]:
    operand_values = [values.get(operand) if isinstance(operand, str) else operand for operand in calculation.operands]
    if calculation.column_key is None:
        return operand_values
    return [cells.get(calculation.column_key) for cells in get_cells_by_row_id(operand_values[0]).values()]


def count_days(date_operator: CalculationOperator, start_value: Any, end_value: Any) -> int | None:
    if not (is_calendar_date(start_value) and is_calendar_date(end_value)):
        return None
    start = date.fromisoformat(start_value)
    difference = (date.fromisoformat(end_value) - start).days
    if date_operator == CalculationOperator.DAYS_BETWEEN:
        return difference
    if difference < 0:
        return None
    if date_operator == CalculationOperator.CALENDAR_DAYS:
        return difference + 1
    week_count, remaining_day_count = divmod(difference + 1, 7)
    weekdays = [(start.weekday() + offset) % 7 for offset in range(remaining_day_count)]
    return week_count * WORKING_DAYS_PER_WEEK + sum(weekday < WORKING_DAYS_PER_WEEK for weekday in weekdays)


def combine_numbers(number_operator: CalculationOperator, operand_values: Sequence[Any]) -> Decimal | None:
    """A blank is left out of a sum or a difference, and makes a product or a quotient blank."""
    numbers = [Decimal(str(value)) if type(value) in (int, float) else None for value in operand_values]
    if all(number is None for number in numbers):
        return None
    if number_operator in (CalculationOperator.MULTIPLY, CalculationOperator.DIVIDE) and None in numbers:
        return None
    if number_operator == CalculationOperator.DIVIDE and not all(numbers[1:]):
        return None
    return reduce(FUNCTION_BY_OPERATOR[number_operator], (number or Decimal(0) for number in numbers))


def calculate_value(field: FieldDef, calculation: Calculation, values: FieldValues) -> float | None:
    """Round half away from zero to the field's decimal count."""
    operand_values = get_operand_values(calculation, values)
    if calculation.operator in DATE_OPERATORS:
        return count_days(calculation.operator, *operand_values)
    decimal_count = DEFAULT_DECIMAL_COUNT if field.decimal_count is None else field.decimal_count
    with localcontext(prec=SIGNIFICANT_DIGIT_COUNT, rounding=ROUND_HALF_UP):
        result = combine_numbers(calculation.operator, operand_values)
        if result is None:
            return None
        clamped_result = max(-OVERFLOW_MAGNITUDE, min(result, OVERFLOW_MAGNITUDE))
        # Adding zero turns -0.0 into 0.0.
        return float(round(clamped_result, decimal_count)) + 0
