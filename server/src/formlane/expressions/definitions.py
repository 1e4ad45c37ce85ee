"""The syntax tree of a condition."""

from dataclasses import dataclass
from enum import StrEnum

LiteralValue = str | float | bool


class Operator(StrEnum):
    AND = "and"
    OR = "or"
    NOT = "not"
    EQUAL = "equal"
    NOT_EQUAL = "notEqual"
    GREATER = "greater"
    GREATER_OR_EQUAL = "greaterOrEqual"
    LESS = "less"
    LESS_OR_EQUAL = "lessOrEqual"
    CONTAINS = "contains"
    IS_EMPTY = "isEmpty"
    IS_NOT_EMPTY = "isNotEmpty"


EQUALITY_OPERATORS = frozenset({Operator.EQUAL, Operator.NOT_EQUAL})
ORDER_OPERATORS = frozenset({Operator.GREATER, Operator.GREATER_OR_EQUAL, Operator.LESS, Operator.LESS_OR_EQUAL})


@dataclass(frozen=True)
class Comparison:
    """`value` is None exactly if `operator` is IS_EMPTY or IS_NOT_EMPTY."""

    field_key: str
    operator: Operator
    value: LiteralValue | None = None


@dataclass(frozen=True)
class LogicalExpression:
    """NOT has one operand; AND and OR have two or more."""

    operator: Operator
    operands: tuple["Expression", ...]


Expression = Comparison | LogicalExpression


def list_comparisons(expression: Expression) -> list[Comparison]:
    if isinstance(expression, Comparison):
        return [expression]
    return [comparison for operand in expression.operands for comparison in list_comparisons(operand)]


def get_referenced_keys(expression: Expression) -> set[str]:
    return {comparison.field_key for comparison in list_comparisons(expression)}
