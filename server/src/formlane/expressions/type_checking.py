from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from formlane.expressions.definitions import Comparison, list_comparisons
from formlane.expressions.parser import ExpressionSyntaxError, SyntaxErrorReason, parse_expression
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types import HANDLERS_BY_TYPE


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
    handler = HANDLERS_BY_TYPE[field.type]
    if comparison.operator not in handler.get_operators(field):
        return ExpressionIssue(ExpressionIssueCode.OPERATOR_MISMATCH, field.key)
    if not handler.is_literal_of_type(literal):
        return ExpressionIssue(ExpressionIssueCode.TYPE_MISMATCH, field.key)
    if handler.is_unknown_option(field, literal):
        return ExpressionIssue(ExpressionIssueCode.UNKNOWN_OPTION, field.key, option=str(literal))
    return None
