"""The shape of a form. Form versions store these dataclasses as JSON, so a new attribute needs a default."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any

FieldValues = dict[str, Any]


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
    # Text
    multiline: bool = False
    # Number
    decimal_count: int | None = None
    unit: str | None = None
    currency: str | None = None
    # Choice
    options: list[str] | None = None
    multiple: bool = False
