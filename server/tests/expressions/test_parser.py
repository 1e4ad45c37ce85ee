import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from formlane.expressions.definitions import Comparison, LogicalExpression, Operator
from formlane.expressions.evaluation import evaluate_expression
from formlane.expressions.parser import ExpressionSyntaxError, parse_expression

DETERMINISTIC = settings(derandomize=True, database=None, deadline=None, max_examples=300)

KEYWORDS = ["and", "or", "not", "is", "empty", "contains", "true", "false"]
SYMBOL_BY_OPERATOR = {
    Operator.EQUAL: "=",
    Operator.NOT_EQUAL: "!=",
    Operator.GREATER: ">",
    Operator.GREATER_OR_EQUAL: ">=",
    Operator.LESS: "<",
    Operator.LESS_OR_EQUAL: "<=",
}
KEYWORD_BY_OPERATOR = {
    Operator.CONTAINS: "contains",
    Operator.IS_EMPTY: "is empty",
    Operator.IS_NOT_EMPTY: "IS NOT EMPTY",
}

keys = st.sampled_from(KEYWORDS) | st.text("abenot019_", min_size=1, max_size=8)
texts = st.text(max_size=8) | st.text("\"“”„'’\\ a", max_size=8)
literals = texts | st.booleans() | st.floats(allow_nan=False, allow_infinity=False)
comparisons = st.one_of(
    st.builds(Comparison, keys, st.sampled_from(list(SYMBOL_BY_OPERATOR)), literals),
    st.builds(Comparison, keys, st.just(Operator.CONTAINS), texts),
    st.builds(Comparison, keys, st.sampled_from([Operator.IS_EMPTY, Operator.IS_NOT_EMPTY]), st.none()),
)
token_sequences = st.lists(st.sampled_from([*KEYWORDS, "a", "1", "=", ">", "(", ")", '"', '"a"', "-"])).map(" ".join)


def build_expression_strategy(depth):
    if depth == 0:
        return comparisons
    operands = build_expression_strategy(depth - 1)
    operand_tuples = st.lists(operands, min_size=2, max_size=3).map(tuple)
    return st.one_of(
        comparisons,
        st.builds(LogicalExpression, st.just(Operator.NOT), st.tuples(operands)),
        st.builds(LogicalExpression, st.sampled_from([Operator.AND, Operator.OR]), operand_tuples),
    )


def serialize_literal(value):
    if isinstance(value, str):
        return '"' + re.sub(r'(["“”„\\])', r"\\\1", value) + '"'
    return "" if value is None else repr(value)


def serialize_expression(expression):
    if isinstance(expression, Comparison):
        operator = (SYMBOL_BY_OPERATOR | KEYWORD_BY_OPERATOR)[expression.operator]
        return f"{expression.field_key} {operator} {serialize_literal(expression.value)}"
    operands = [serialize_expression(operand) for operand in expression.operands]
    if expression.operator == Operator.NOT:
        return f"not {operands[0]}"
    return "(" + f" {expression.operator} ".join(operands) + ")"


def find_syntax_error(text):
    try:
        parse_expression(text)
    except ExpressionSyntaxError as error:
        return error
    return None


@DETERMINISTIC
@given(build_expression_strategy(depth=3))
def test_serialized_tree_parses_to_the_same_tree(expression):
    assert parse_expression(serialize_expression(expression)) == expression


@DETERMINISTIC
@given(st.text() | token_sequences)
def test_any_text_parses_or_has_an_error_position_within_it(text):
    error = find_syntax_error(text)

    assert error is None or 0 <= error.position <= len(text)


@DETERMINISTIC
@given(comparisons, st.none() | literals | st.integers() | st.lists(literals) | st.dictionaries(texts, literals))
def test_comparison_with_any_json_value_is_a_boolean(comparison, value):
    assert isinstance(evaluate_expression(comparison, {comparison.field_key: value}), bool)


@pytest.mark.parametrize(
    ("text", "expected_reason", "expected_position"),
    [
        ("", "expectedKey", 0),
        ("> 500", "expectedKey", 0),
        ("amount > 500 AND", "expectedKey", 16),
        ("amount", "expectedOperator", 6),
        ("amount 500", "expectedOperator", 7),
        ("note IS", "expectedOperator", 5),
        ("amount >", "expectedValue", 8),
        ("amount >> 5", "expectedValue", 8),
        ("type = travel", "expectedValue", 7),
        ("amount > 1e999", "expectedValue", 9),
        ("amount > 12,50", "expectedLogicalOperator", 11),
        ('a = "😀" b = 1', "expectedLogicalOperator", 8),
        ('type = "travel', "unclosedString", 7),
        ("(amount > 5", "unbalancedParenthesis", 11),
        ("amount > 5)", "unbalancedParenthesis", 10),
    ],
)
def test_syntax_error_has_a_reason_and_a_position(text, expected_reason, expected_position):
    error = find_syntax_error(text)

    assert (error.reason, error.position) == (expected_reason, expected_position)


def test_length_limit_is_1000_characters():
    assert find_syntax_error("a = 1".ljust(1000)) is None
    assert find_syntax_error("a = 1".ljust(1001)).limit == 1000


@pytest.mark.parametrize(("prefix", "suffix"), [("(", ")"), ("NOT ", "")])
def test_depth_limit_is_10(prefix, suffix):
    assert find_syntax_error(f"{prefix * 10}a = 1{suffix * 10}") is None
    assert find_syntax_error(f"{prefix * 11}a = 1{suffix * 11}").limit == 10


def test_deepest_text_within_the_length_limit_does_not_overflow_the_stack():
    assert find_syntax_error(f"{'(' * 498}a=1{')' * 498}").reason == "tooDeep"
