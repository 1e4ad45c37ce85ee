"""Finds the table in a sheet, between the titles above it and the totals and notes below it."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from formlane.imports.definitions import Cell, Sheet, SheetRow

HEADER_CANDIDATE_COUNT = 30
MIN_HEADER_COVERAGE = 0.75
TOTAL_LABEL_PATTERN = re.compile(r"((grand |sub)?total(e?s)?|sum|suma|(gesamt|zwischen)?summe|gesamt):?", re.IGNORECASE)
NOTE_PREFIX_PATTERN = re.compile(r"\*+ |(notes?|source|hinweis|anmerkung|quelle|notas?|fuente):", re.IGNORECASE)


@dataclass(frozen=True)
class Table:
    # Has one cell for each column.
    header: SheetRow
    rows: list[SheetRow]
    footer_rows: list[SheetRow]

    def count_cells(self, column_index: int) -> Counter[Cell]:
        """Count the occurrences of each value in the column, without blanks and repetitions of the header."""
        counts = Counter(row.get_cell(column_index) for row in self.rows if row.cells != self.header.cells)
        del counts[""]
        return counts


def get_filled_cells(row: SheetRow) -> list[Cell]:
    return [cell for cell in row.cells if cell != ""]


def get_header_candidates(sheet: Sheet) -> list[SheetRow]:
    return sheet.rows[: min(HEADER_CANDIDATE_COUNT, len(sheet.rows) - 1)]


def suggest_header(sheet: Sheet) -> SheetRow:
    """Return the first row that has a distinct value in most of the columns that several rows use."""
    candidates = get_header_candidates(sheet)
    leading_rows = sheet.rows[: len(candidates) + 1]
    row_count_by_column = Counter(index for row in leading_rows for index, cell in enumerate(row.cells) if cell != "")
    distinct_counts = [len(set(get_filled_cells(row))) for row in candidates]
    width = min(max(distinct_counts), sum(row_count > 1 for row_count in row_count_by_column.values()))
    return next(
        row for row, count in zip(candidates, distinct_counts, strict=True) if count > MIN_HEADER_COVERAGE * width
    )


def find_footer_index(header: SheetRow, rows: Sequence[SheetRow]) -> int:
    """A footer has only totals and single-cell notes. It starts with a total, a marked note or after an empty row."""
    has_several_columns = len(get_filled_cells(header)) > 1
    footer_index = len(rows)
    for index in range(len(rows) - 1, 0, -1):
        cells = get_filled_cells(rows[index])
        is_total = TOTAL_LABEL_PATTERN.fullmatch(str(cells[0])) is not None
        if not is_total and not (has_several_columns and len(cells) == 1):
            break
        is_marked_note = NOTE_PREFIX_PATTERN.match(str(cells[0])) is not None
        if is_total or is_marked_note or rows[index].number > rows[index - 1].number + 1:
            footer_index = index
    return footer_index


def extract_table(sheet: Sheet, header: SheetRow) -> Table:
    rows = [row for row in sheet.rows if row.number > header.number]
    footer_index = find_footer_index(header, rows)
    # A CSV row that is longer than the header has a stray delimiter. In a workbook, it has a column without a name.
    column_count = len(header.cells) if sheet.name is None else max(len(row.cells) for row in [header, *rows])
    padded_header = SheetRow(header.number, [header.get_cell(index) for index in range(column_count)])
    return Table(padded_header, rows[:footer_index], rows[footer_index:])
