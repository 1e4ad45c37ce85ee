"""Writes rows to a file one at a time. Text stays text: no spreadsheet program evaluates it."""

import csv
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from io import TextIOWrapper
from typing import IO

import xlsxwriter

ExportCell = str | float | date | datetime | None
ExportRows = Iterable[Sequence[ExportCell]]

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
COLUMN_WIDTH = 20
# Built-in formats, which a spreadsheet program shows in the reader's locale.
SHORT_DATE_FORMAT_INDEX = 14
SHORT_DATE_TIME_FORMAT_INDEX = 22


class FileFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


def format_csv_cell(cell: ExportCell, decimal_separator: str) -> str:
    match cell:
        case None:
            return ""
        case str():
            return f"'{cell}" if cell.lstrip(" ").startswith(FORMULA_PREFIXES) else cell
        case datetime():
            return f"{cell:%Y-%m-%d %H:%M:%S}"
        case date():
            return cell.isoformat()
    return f"{Decimal(str(cell)):f}".replace(".", decimal_separator)


def write_csv(file: IO[bytes], headers: Sequence[str], rows: ExportRows, decimal_separator: str) -> None:
    """Excel needs the byte order mark to read UTF-8, and a semicolon where the comma is the decimal separator."""
    text_file = TextIOWrapper(file, encoding="utf-8-sig", newline="")
    writer = csv.writer(text_file, delimiter=";" if decimal_separator == "," else ",")
    writer.writerow(format_csv_cell(header, decimal_separator) for header in headers)
    writer.writerows([format_csv_cell(cell, decimal_separator) for cell in row] for row in rows)
    text_file.detach()


def write_xlsx(file: IO[bytes], headers: Sequence[str], rows: ExportRows) -> None:
    with xlsxwriter.Workbook(file, {"constant_memory": True, "remove_timezone": True, "use_zip64": True}) as workbook:
        sheet = workbook.add_worksheet()
        header_format = workbook.add_format({"bold": True, "bottom": 1})
        date_format = workbook.add_format({"num_format": SHORT_DATE_FORMAT_INDEX})
        date_time_format = workbook.add_format({"num_format": SHORT_DATE_TIME_FORMAT_INDEX})
        sheet.set_column(0, len(headers) - 1, COLUMN_WIDTH)
        sheet.freeze_panes(1, 0)
        for column_index, header in enumerate(headers):
            sheet.write_string(0, column_index, header, header_format)
        for row_index, row in enumerate(rows, start=1):
            for column_index, cell in enumerate(row):
                match cell:
                    case str() if cell:
                        sheet.write_string(row_index, column_index, cell)
                    case datetime():
                        sheet.write_datetime(row_index, column_index, cell, date_time_format)
                    # Excel's calendar starts in 1900.
                    case date() if cell.year < 1900:
                        sheet.write_string(row_index, column_index, cell.isoformat())
                    case date():
                        sheet.write_datetime(row_index, column_index, cell, date_format)
                    case int() | float():
                        sheet.write_number(row_index, column_index, cell)
