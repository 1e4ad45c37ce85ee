"""The results of validating values and field definitions. An issue never contains a value."""

from dataclasses import dataclass
from enum import StrEnum


class ValueIssueCode(StrEnum):
    REQUIRED = "required"
    INVALID_TYPE = "invalidType"
    INVALID_NUMBER = "invalidNumber"
    INVALID_DATE = "invalidDate"
    TOO_SHORT = "tooShort"
    TOO_LONG = "tooLong"
    TOO_SMALL = "tooSmall"
    TOO_LARGE = "tooLarge"
    TOO_MANY_DECIMALS = "tooManyDecimals"
    TOO_MANY_PHOTOS = "tooManyPhotos"
    TOO_MANY_ROWS = "tooManyRows"
    CHECK_FAILED = "checkFailed"
    UNKNOWN_OPTION = "unknownOption"
    UNKNOWN_FIELD = "unknownField"


@dataclass(frozen=True)
class ValueIssue:
    key: str
    code: ValueIssueCode
    limit: float | None = None
    # In a table, the invalid cell, such as "2.values.amount".
    cell_path: str | None = None

    @property
    def message(self) -> str:
        message = self.code if self.limit is None else f"{self.code} (limit={self.limit:g})"
        return f"{message} at {self.cell_path}" if self.cell_path else message


@dataclass(frozen=True)
class DefinitionIssue:
    key: str
    # The JSON name of the invalid FieldDef attribute, such as "defaultValue".
    attribute: str
    message: str
