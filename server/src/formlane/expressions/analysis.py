"""Conservative proofs about well-typed expressions: a result of False means "not proven"."""

from collections.abc import Sequence
from typing import Any

from formlane.expressions.definitions import Comparison, Expression, LogicalExpression, Operator, list_comparisons
from formlane.expressions.evaluation import evaluate_comparison, evaluate_expression
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types import HANDLERS_BY_TYPE

# The proofs take quadratic time, so they are not attempted above these sizes.
MAX_IMPLICATION_COMPARISON_COUNT = 8
MAX_COVERAGE_COMPARISON_COUNT = 100

LOWER_BOUND_OPERATORS = {Operator.GREATER, Operator.GREATER_OR_EQUAL}
UPPER_BOUND_OPERATORS = {Operator.LESS, Operator.LESS_OR_EQUAL}


def is_implied(conclusion: Expression, premise: Expression) -> bool:
    """Whether `conclusion` is true for all values that make `premise` true."""
    if conclusion == premise:
        return True
    if len(list_comparisons(conclusion)) + len(list_comparisons(premise)) > MAX_IMPLICATION_COMPARISON_COUNT:
        return False
    match conclusion, premise:
        case LogicalExpression(Operator.AND, operands), _:
            return all(is_implied(operand, premise) for operand in operands)
        case _, LogicalExpression(Operator.OR, operands):
            return all(is_implied(conclusion, operand) for operand in operands)
        case LogicalExpression(Operator.OR, operands), _:
            return any(is_implied(operand, premise) for operand in operands)
        case _, LogicalExpression(Operator.AND, operands):
            return any(is_implied(conclusion, operand) for operand in operands)
    return (
        isinstance(conclusion, Comparison)
        and isinstance(premise, Comparison)
        and is_comparison_implied(conclusion, premise)
    )


def is_comparison_implied(conclusion: Comparison, premise: Comparison) -> bool:
    if conclusion.field_key != premise.field_key or premise.value is None:
        return False
    if conclusion.operator == Operator.IS_NOT_EMPTY:
        return True
    if premise.operator == Operator.EQUAL:
        return evaluate_comparison(conclusion, premise.value)
    operators = {conclusion.operator, premise.operator}
    has_same_direction = operators <= LOWER_BOUND_OPERATORS or operators <= UPPER_BOUND_OPERATORS
    return has_same_direction and evaluate_comparison(conclusion, premise.value)


def is_exhaustive(expressions: Sequence[Expression], fields: Sequence[FieldDef]) -> bool:
    """Whether `expressions` read a single field and one of them is true for each of its values."""
    comparisons = [comparison for expression in expressions for comparison in list_comparisons(expression)]
    keys = {comparison.field_key for comparison in comparisons}
    if len(keys) != 1 or len(comparisons) > MAX_COVERAGE_COMPARISON_COUNT:
        return False
    field = next(field for field in fields if field.key in keys)
    values = list_representative_values(field, comparisons)
    if not values:
        return False
    return all(
        any(evaluate_expression(expression, {field.key: value}) for expression in expressions)
        for value in (values if field.required else [*values, None])
    )


def list_representative_values(field: FieldDef, comparisons: Sequence[Comparison]) -> list[Any]:
    """Return a non-empty value from each class that `comparisons` can distinguish, or [] if they are unknown."""
    literals = {comparison.value for comparison in comparisons if comparison.value is not None}
    # Tests for emptiness treat every non-empty value alike.
    return HANDLERS_BY_TYPE[field.type].list_representative_values(field, literals) if literals else [True]
