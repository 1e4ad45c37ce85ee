"""The shape of a form. Form versions store these dataclasses as JSON, so a new attribute needs a default."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from formlane.expressions.definitions import Expression, Operator
from formlane.expressions.parser import parse_expression

FieldValues = dict[str, Any]

MAX_FIELD_COUNT = 100
MAX_OPTION_COUNT = 50


class FieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    CHOICE = "choice"
    CHECKBOX = "checkbox"
    PHOTO = "photo"
    QR_VALUE = "qrValue"
    SIGNATURE = "signature"
    USER = "user"
    REFERENCE = "reference"
    TABLE = "table"


class CalculationOperator(StrEnum):
    ADD = "add"
    SUBTRACT = "subtract"
    MULTIPLY = "multiply"
    DIVIDE = "divide"
    SUM = "sum"
    DAYS_BETWEEN = "daysBetween"
    # These two count both the first and the last date. Working days are Monday to Friday.
    CALENDAR_DAYS = "calendarDays"
    WORKING_DAYS = "workingDays"


@dataclass(frozen=True)
class Calculation:
    operator: CalculationOperator
    # A string is a field key, and a number is a constant.
    operands: list[str | float]
    # For SUM, the column of the table that is the only operand.
    column_key: str | None = None


@dataclass(frozen=True)
class FieldCheck:
    """Requires that `<the field's value> <operator> <the value of field_key>` is true."""

    operator: Operator
    field_key: str
    message: str


@dataclass(frozen=True)
class FieldDef:
    key: str
    label: str
    type: FieldType
    order: int = 0
    required: bool = False
    help_text: str | None = None
    # Bounds of a number's value or a text's length.
    min: float | None = None
    max: float | None = None
    # A value of the field's type. A date also takes "today", and a user "me".
    default_value: Any = None
    # Consecutive fields with the same `section` appear under it as a heading.
    section: str | None = None
    # While this condition is false, the field is inactive: it is not shown, required or stored.
    visibility_condition: str | None = None
    checks: list[FieldCheck] | None = None
    # Table
    columns: "list[FieldDef] | None" = None
    # Text
    multiline: bool = False
    # Number
    decimal_count: int | None = None
    unit: str | None = None
    currency: str | None = None
    calculation: Calculation | None = None
    # Choice
    options: list[str] | None = None
    multiple: bool = False
    # Reference
    lookup_table_id: UUID | None = None

    @property
    def visibility_expression(self) -> Expression | None:
        return parse_expression(self.visibility_condition) if self.visibility_condition else None
