import math
import re
from enum import StrEnum
from functools import lru_cache
from typing import Any

from lark import Lark, Token, Tree, UnexpectedCharacters, UnexpectedToken

from formlane.expressions.definitions import Comparison, Expression, LiteralValue, LogicalExpression, Operator

MAX_EXPRESSION_LENGTH = 1000
MAX_EXPRESSION_DEPTH = 10

QUOTE_CHARACTERS = "\"“”„'‘’‚"
ESCAPE_PATTERN = re.compile(rf"\\([\\{QUOTE_CHARACTERS}])")

PARSER = Lark.open("grammar.lark", rel_to=__file__, start="disjunction", parser="lalr")


class SyntaxErrorReason(StrEnum):
    EXPECTED_KEY = "expectedKey"
    EXPECTED_OPERATOR = "expectedOperator"
    EXPECTED_VALUE = "expectedValue"
    EXPECTED_LOGICAL_OPERATOR = "expectedLogicalOperator"
    UNCLOSED_STRING = "unclosedString"
    UNBALANCED_PARENTHESIS = "unbalancedParenthesis"
    TOO_LONG = "tooLong"
    TOO_DEEP = "tooDeep"


class ExpressionSyntaxError(ValueError):
    """`position` is a zero-based index in code points. It is the length of the text if the text ends too early."""

    def __init__(self, reason: SyntaxErrorReason, position: int, limit: int | None = None) -> None:
        super().__init__(f"Syntax error at position={position}: reason={reason}")
        self.reason = reason
        self.position = position
        self.limit = limit


@lru_cache(maxsize=4096)
def parse_expression(text: str) -> Expression:
    """Return the syntax tree of `text`, or raise ExpressionSyntaxError."""
    if len(text) > MAX_EXPRESSION_LENGTH:
        raise ExpressionSyntaxError(SyntaxErrorReason.TOO_LONG, MAX_EXPRESSION_LENGTH, MAX_EXPRESSION_LENGTH)
    try:
        tree = PARSER.parse(text)
    except UnexpectedCharacters as error:
        raise build_syntax_error(text, error.pos_in_stream or 0, error.allowed) from None
    except UnexpectedToken as error:
        position = len(text) if error.token.type == "$END" else error.token.start_pos
        raise build_syntax_error(text, position or 0, error.expected) from None
    return build_expression(tree, depth=0)


def try_parse_expression(text: str) -> Expression | None:
    try:
        return parse_expression(text)
    except ExpressionSyntaxError:
        return None


def build_syntax_error(text: str, position: int, expected_terminals: set[str]) -> ExpressionSyntaxError:
    character = text[position : position + 1]
    if "KEY" in expected_terminals:
        reason = SyntaxErrorReason.EXPECTED_KEY
    elif "EQUAL" in expected_terminals:
        reason = SyntaxErrorReason.EXPECTED_OPERATOR
    elif "STRING" in expected_terminals:
        is_quote = character != "" and character in QUOTE_CHARACTERS
        reason = SyntaxErrorReason.UNCLOSED_STRING if is_quote else SyntaxErrorReason.EXPECTED_VALUE
    elif character in {"", ")"}:
        reason = SyntaxErrorReason.UNBALANCED_PARENTHESIS
    else:
        reason = SyntaxErrorReason.EXPECTED_LOGICAL_OPERATOR
    return ExpressionSyntaxError(reason, position)


def build_expression(tree: Tree[Token], depth: int) -> Expression:
    """`depth` is the number of parentheses and NOT operators that enclose `tree`."""
    children: list[Any] = tree.children
    if tree.data == "comparison":
        return build_comparison(*children)
    if tree.data in {"conjunction", "disjunction"}:
        operator = Operator.AND if tree.data == "conjunction" else Operator.OR
        return LogicalExpression(operator, tuple(build_expression(child, depth) for child in children))
    first_token, child = children
    if depth == MAX_EXPRESSION_DEPTH:
        raise ExpressionSyntaxError(SyntaxErrorReason.TOO_DEEP, first_token.start_pos, MAX_EXPRESSION_DEPTH)
    operand = build_expression(child, depth + 1)
    return LogicalExpression(Operator.NOT, (operand,)) if tree.data == "negation" else operand


def build_comparison(key: Token, operator: Token, literal: Token | None = None) -> Comparison:
    # Keys are lowercase, but a phone's keyboard capitalizes the first word.
    return Comparison(key.lower(), Operator[operator.type], None if literal is None else parse_literal(literal))


def parse_literal(token: Token) -> LiteralValue:
    if token.type == "STRING":
        return ESCAPE_PATTERN.sub(r"\1", token[1:-1])
    if token.type != "NUMBER":
        return token.type == "TRUE"
    number = float(token)
    if not math.isfinite(number):
        raise ExpressionSyntaxError(SyntaxErrorReason.EXPECTED_VALUE, token.start_pos or 0)
    return number
