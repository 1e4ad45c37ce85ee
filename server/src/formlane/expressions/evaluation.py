"""lib/expressions/ repeats this module for offline use. test-vectors/expressions.json checks both."""

import operator
import unicodedata
from collections.abc import Callable, Mapping
from typing import Any

from formlane.expressions.definitions import Comparison, Expression, Operator

PREDICATE_BY_OPERATOR: dict[Operator, Callable[[Any, Any], bool]] = {
    Operator.EQUAL: operator.eq,
    Operator.NOT_EQUAL: operator.ne,
    Operator.GREATER: operator.gt,
    Operator.GREATER_OR_EQUAL: operator.ge,
    Operator.LESS: operator.lt,
    Operator.LESS_OR_EQUAL: operator.le,
    Operator.CONTAINS: operator.contains,
}


def evaluate_expression(expression: Expression, values: Mapping[str, Any]) -> bool:
    if isinstance(expression, Comparison):
        return evaluate_comparison(expression, values.get(expression.field_key))
    results = (evaluate_expression(operand, values) for operand in expression.operands)
    if expression.operator == Operator.NOT:
        return not next(results)
    return all(results) if expression.operator == Operator.AND else any(results)


def evaluate_comparison(comparison: Comparison, value: Any) -> bool:
    """A comparison with an empty `value`, or with a value of another type than the literal, is false."""
    literal = comparison.value
    if literal is None:
        return is_empty(value) == (comparison.operator == Operator.IS_EMPTY)
    if is_empty(value):
        return False
    predicate = PREDICATE_BY_OPERATOR[comparison.operator]
    if isinstance(literal, str):
        if isinstance(value, list) and comparison.operator == Operator.CONTAINS:
            return fold_text(literal) in [fold_text(str(item)) for item in value]
        return isinstance(value, str) and predicate(fold_text(value), fold_text(literal))
    # bool is a subclass of int.
    has_same_type = isinstance(value, int | float) and isinstance(value, bool) == isinstance(literal, bool)
    return has_same_type and predicate(value, literal)


def is_empty(value: Any) -> bool:
    return value is None or value == [] or (isinstance(value, str) and not value.strip())


def fold_text(text: str) -> str:
    """JavaScript has no `casefold`. Both languages agree on `lower` followed by `upper`, which also folds ß and ς."""
    return unicodedata.normalize("NFC", text.strip().lower().upper())
