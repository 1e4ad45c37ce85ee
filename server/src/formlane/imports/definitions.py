"""The data of an import. Jobs store these dataclasses, so a new attribute needs a default."""

import dataclasses
from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from formlane.forms.definitions import FieldDef, FieldType

# Only a workbook has numeric cells. Its dates are ISO text, and an empty cell is "".
Cell = str | int | float


@dataclass(slots=True)
class SheetRow:
    # One-based, as a spreadsheet program shows it.
    number: int
    cells: list[Cell]

    def get_cell(self, column_index: int) -> Cell:
        return self.cells[column_index] if column_index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    # None for a CSV file.
    name: str | None
    # Empty rows are omitted.
    rows: list[SheetRow]


class Notation(StrEnum):
    DAY_FIRST = "dayFirst"
    MONTH_FIRST = "monthFirst"
    DECIMAL_POINT = "decimalPoint"
    DECIMAL_COMMA = "decimalComma"


@dataclass(frozen=True)
class Interpretation:
    notation: Notation
    # None if the cell is invalid in this notation.
    value: Any


@dataclass(frozen=True)
class Ambiguity:
    """A cell whose value depends on a notation that the rest of its column does not determine."""

    cell_text: str
    interpretations: list[Interpretation]


@dataclass(frozen=True)
class ColumnOverride:
    """The user's choices for one column. None keeps the suggestion."""

    index: int
    is_skipped: bool = False
    # For an existing process.
    field_key: str | None = None
    # For a new process.
    field_type: FieldType | None = None
    notation: Notation | None = None


@dataclass(frozen=True)
class ImportOptions:
    sheet_name: str | None = None
    header_row_number: int | None = None
    column_overrides: list[ColumnOverride] = dataclasses.field(default_factory=list)


@dataclass(frozen=True)
class ImportColumn:
    index: int
    header: str
    # None if the column is not imported.
    field: FieldDef | None = None
    # None for a field type without notations, and while `ambiguity` is unresolved.
    notation: Notation | None = None
    ambiguity: Ambiguity | None = None
    # The currency code or unit that may accompany a number.
    unit: str | None = None


class RowIssueCode(StrEnum):
    """The reasons for rejecting a row, in addition to those of ValueIssueCode."""

    EMPTY_ROW = "emptyRow"
    EXTRA_CELLS = "extraCells"
    FOOTER_ROW = "footerRow"
    INVALID_CHECKBOX = "invalidCheckbox"
    REPEATED_HEADER = "repeatedHeader"
    UNEXPECTED_UNIT = "unexpectedUnit"
    UNKNOWN_NAME = "unknownName"
    AMBIGUOUS_NAME = "ambiguousName"
    WRITE_REFUSED = "writeRefused"


@dataclass(frozen=True)
class RowIssue:
    # A RowIssueCode or a ValueIssueCode.
    code: str
    field_label: str | None = None
    cell_text: str | None = None
    limit: float | None = None
