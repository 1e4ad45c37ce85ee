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
    UNKNOWN_OPTION = "unknownOption"
    UNKNOWN_FIELD = "unknownField"


@dataclass(frozen=True)
class ValueIssue:
    key: str
    code: ValueIssueCode
    limit: float | None = None

    @property
    def message(self) -> str:
        return self.code if self.limit is None else f"{self.code} (limit={self.limit:g})"


@dataclass(frozen=True)
class DefinitionIssue:
    key: str
    # The JSON name of the invalid FieldDef attribute, such as "defaultValue".
    attribute: str
    message: str
