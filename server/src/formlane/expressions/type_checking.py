from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from formlane.expressions.definitions import Comparison, LiteralValue, Operator, list_comparisons
from formlane.expressions.evaluation import fold_text, is_empty
from formlane.expressions.parser import ExpressionSyntaxError, SyntaxErrorReason, parse_expression
from formlane.forms.definitions import FieldDef, FieldType

EQUALITY_OPERATORS = {Operator.EQUAL, Operator.NOT_EQUAL}
ORDER_OPERATORS = {Operator.GREATER, Operator.GREATER_OR_EQUAL, Operator.LESS, Operator.LESS_OR_EQUAL}

# Every field type, listed or not, also supports IS EMPTY and IS NOT EMPTY.
OPERATORS_BY_FIELD_TYPE = {
    FieldType.TEXT: EQUALITY_OPERATORS | {Operator.CONTAINS},
    FieldType.QR_VALUE: EQUALITY_OPERATORS | {Operator.CONTAINS},
    FieldType.NUMBER: EQUALITY_OPERATORS | ORDER_OPERATORS,
    FieldType.DATE: EQUALITY_OPERATORS | ORDER_OPERATORS,
    FieldType.CHOICE: EQUALITY_OPERATORS,
    FieldType.CHECKBOX: EQUALITY_OPERATORS,
    FieldType.USER: EQUALITY_OPERATORS,
}


class ExpressionIssueCode(StrEnum):
    SYNTAX_ERROR = "syntaxError"
    UNKNOWN_KEY = "unknownKey"
    UNKNOWN_OPTION = "unknownOption"
    OPERATOR_MISMATCH = "operatorMismatch"
    TYPE_MISMATCH = "typeMismatch"


@dataclass(frozen=True)
class ExpressionIssue:
    code: ExpressionIssueCode
    field_key: str | None = None
    option: str | None = None
    reason: SyntaxErrorReason | None = None
    position: int | None = None
    limit: int | None = None


def validate_expression(text: str, fields: Sequence[FieldDef]) -> list[ExpressionIssue]:
    """Return the syntax error of `text`, or else each distinct type error against `fields`."""
    try:
        expression = parse_expression(text)
    except ExpressionSyntaxError as error:
        code = ExpressionIssueCode.SYNTAX_ERROR
        return [ExpressionIssue(code, reason=error.reason, position=error.position, limit=error.limit)]
    fields_by_key = {field.key: field for field in fields}
    issues = (
        validate_comparison(comparison, fields_by_key.get(comparison.field_key))
        for comparison in list_comparisons(expression)
    )
    return list(dict.fromkeys(issue for issue in issues if issue))


def validate_comparison(comparison: Comparison, field: FieldDef | None) -> ExpressionIssue | None:
    if field is None:
        return ExpressionIssue(ExpressionIssueCode.UNKNOWN_KEY, comparison.field_key)
    literal = comparison.value
    if literal is None:
        return None
    if comparison.operator not in get_supported_operators(field):
        return ExpressionIssue(ExpressionIssueCode.OPERATOR_MISMATCH, field.key)
    if not is_literal_of_type(literal, field.type):
        return ExpressionIssue(ExpressionIssueCode.TYPE_MISMATCH, field.key)
    if field.type == FieldType.CHOICE and fold_text(str(literal)) not in map(fold_text, field.options or []):
        return ExpressionIssue(ExpressionIssueCode.UNKNOWN_OPTION, field.key, option=str(literal))
    return None


def get_supported_operators(field: FieldDef) -> set[Operator]:
    if field.type == FieldType.CHOICE and field.multiple:
        return {Operator.CONTAINS}
    return OPERATORS_BY_FIELD_TYPE.get(field.type, set())


def is_literal_of_type(literal: LiteralValue, field_type: FieldType) -> bool:
    if field_type == FieldType.NUMBER:
        return isinstance(literal, float)
    if field_type == FieldType.CHECKBOX:
        return isinstance(literal, bool)
    if not isinstance(literal, str) or is_empty(literal):
        return False
    # Dates and user ids are compared as text, so only their canonical spelling can match.
    try:
        if field_type == FieldType.DATE:
            return date.fromisoformat(literal).isoformat() == literal
        if field_type == FieldType.USER:
            return str(UUID(literal)) == literal.lower()
    except ValueError:
        return False
    return True
