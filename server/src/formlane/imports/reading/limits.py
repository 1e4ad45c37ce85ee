"""Bounds the time and the memory that reading one file can take."""

from collections.abc import Iterable
from zipfile import ZipFile

from formlane.core.errors import ErrorCode, PayloadTooLargeError
from formlane.imports.definitions import Cell, SheetRow

MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024
MAX_EXPANDED_BYTE_COUNT = 250 * 1024 * 1024
# Real workbooks expand by a factor of 5 to 20.
MAX_EXPANSION_RATIO = 100
MAX_ROW_COUNT = 100_000
# Titles, the header and footers, which do not count as data rows.
MAX_NON_DATA_ROW_COUNT = 100
MAX_COLUMN_COUNT = 200
MAX_CELL_COUNT = 5_000_000


def check_expanded_size(archive: ZipFile, compressed_byte_count: int) -> None:
    """zipfile never reads more than an entry's declared size, so the declaration is a reliable bound."""
    limit = min(MAX_EXPANDED_BYTE_COUNT, compressed_byte_count * MAX_EXPANSION_RATIO)
    if sum(entry.file_size for entry in archive.infolist()) > limit:
        message = f"The workbook expands beyond the limit of {limit} bytes"
        raise PayloadTooLargeError(message, ErrorCode.IMPORT_CONTENT_TOO_LARGE, {"maxByteCount": limit})


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        message = f"The sheet exceeds the limit of {MAX_ROW_COUNT} data rows"
        raise PayloadTooLargeError(message, ErrorCode.IMPORT_TOO_MANY_ROWS, {"maxRowCount": MAX_ROW_COUNT})


class RowCollector:
    """Keeps the rows of one file that are not empty, and stops reading at the first exceeded limit."""

    def __init__(self) -> None:
        self.cell_count = 0

    def collect_rows(self, cell_rows: Iterable[list[Cell]]) -> list[SheetRow]:
        rows: list[SheetRow] = []
        for number, cells in enumerate(cell_rows, start=1):
            self.check_cells(number, cells)
            if cells.count("") < len(cells):
                rows.append(SheetRow(number, cells[:MAX_COLUMN_COUNT]))
                check_row_count(len(rows) - MAX_NON_DATA_ROW_COUNT)
        return rows

    def check_cells(self, row_number: int, cells: list[Cell]) -> None:
        self.cell_count += len(cells) or 1
        if self.cell_count > MAX_CELL_COUNT:
            message = f"The file exceeds the limit of {MAX_CELL_COUNT} cells, empty ones included"
            raise PayloadTooLargeError(message, ErrorCode.IMPORT_CONTENT_TOO_LARGE, {"maxCellCount": MAX_CELL_COUNT})
        if any(cell != "" for cell in cells[MAX_COLUMN_COUNT:]):
            message = f"Row {row_number} exceeds the limit of {MAX_COLUMN_COUNT} columns"
            raise PayloadTooLargeError(message, ErrorCode.IMPORT_TOO_MANY_COLUMNS, {"maxColumnCount": MAX_COLUMN_COUNT})
