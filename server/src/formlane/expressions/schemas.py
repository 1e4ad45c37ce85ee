from marshmallow import fields

from formlane.core.schemas import BaseSchema, ResponseSchema
from formlane.expressions.definitions import Operator
from formlane.expressions.parser import SyntaxErrorReason
from formlane.expressions.type_checking import ExpressionIssueCode


class ExpressionSchema(BaseSchema):
    """A syntax tree. `and`, `or` and `not` have `operands`; the other operators have `fieldKey`."""

    operator = fields.Enum(Operator, by_value=fields.String, required=True)
    operands = fields.List(fields.Nested(lambda: ExpressionSchema()))
    field_key = fields.String()
    value = fields.Raw(metadata={"type": ["string", "number", "boolean", "null"]})


class ExpressionIssueSchema(BaseSchema):
    code = fields.Enum(ExpressionIssueCode, by_value=fields.String, required=True)
    field_key = fields.String(allow_none=True)
    option = fields.String(allow_none=True)
    reason = fields.Enum(SyntaxErrorReason, by_value=fields.String, allow_none=True)
    position = fields.Integer(allow_none=True, metadata={"description": "A zero-based index in code points."})
    limit = fields.Integer(allow_none=True)


class CheckConditionSchema(BaseSchema):
    condition = fields.String(required=True)


class ConditionCheckSchema(ResponseSchema):
    expression = fields.Nested(ExpressionSchema, allow_none=True)
    issues = fields.List(fields.Nested(ExpressionIssueSchema))
