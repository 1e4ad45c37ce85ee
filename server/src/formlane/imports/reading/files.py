"""Reads a CSV or XLSX file into sheets of clean cells."""

import csv
import re
import unicodedata
from datetime import datetime, time
from io import BytesIO, StringIO
from typing import Any
from zipfile import ZipFile, is_zipfile

import clevercsv
import openpyxl

from formlane.core.errors import ApiError, ErrorCode, ValidationError
from formlane.imports.definitions import Cell, Sheet
from formlane.imports.reading.encodings import LegacyEncoding, decode_text
from formlane.imports.reading.limits import RowCollector, check_expanded_size

DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 16_000
# Deletes control characters other than tab and line feed, and turns no-break spaces into spaces.
CHARACTER_REPLACEMENTS = {**dict.fromkeys([*range(9), *range(11, 32)]), 0xA0: " ", 0x202F: " "}
PERCENT_FORMAT_PATTERN = re.compile(r"0(\\? )?%")


def clean_text(text: str) -> str:
    return unicodedata.normalize("NFC", text).translate(CHARACTER_REPLACEMENTS).strip()


def read_csv(content: bytes, encoding: LegacyEncoding | None) -> list[Sheet]:
    text = StringIO(decode_text(content, encoding), newline=None)
    dialect = clevercsv.Sniffer().sniff(text.read(DIALECT_SAMPLE_LENGTH), delimiters=DELIMITERS)
    text.seek(0)
    # A file with one column has no delimiter. Without `strict`, an unclosed quote would swallow the remaining rows.
    reader = csv.reader(text, delimiter=(dialect and dialect.delimiter) or "\t", skipinitialspace=True, strict=True)
    try:
        return [Sheet(None, RowCollector().collect_rows([clean_text(cell) for cell in row] for row in reader))]
    except csv.Error as error:
        message = f"The CSV file is malformed at or before line {reader.line_num}: {error}"
        raise ValidationError(message, ErrorCode.IMPORT_QUOTES_UNBALANCED, {"lineNumber": reader.line_num}) from error


def convert_number(value: float, number_format: str) -> Cell:
    """Return what the cell shows where its format changes the meaning: 7 as "007", and 0.15 as 15 percent."""
    if set(number_format) == {"0"} and len(number_format) > 1 and value % 1 == 0:
        return f"{value:0{len(number_format)}.0f}"
    if PERCENT_FORMAT_PATTERN.search(number_format):
        value *= 100
    # A spreadsheet shows 15 significant digits, which hides the binary error of 0.1 + 0.2.
    return int(value) if value % 1 == 0 else float(f"{value:.15g}")


def convert_cell(cell: Any) -> Cell:
    match cell.value:
        case None:
            return ""
        case str() as text:
            return clean_text(text)
        case bool() as flag:
            return str(flag).upper()
        case int() | float() as number:
            return convert_number(number, cell.number_format)
        case datetime() as moment if moment.time() == time():
            return moment.date().isoformat()
        case other:
            return str(other)


def read_workbook(content: bytes) -> list[Sheet]:
    check_expanded_size(ZipFile(BytesIO(content)), len(content))
    workbook = openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    collector = RowCollector()
    sheets = []
    for worksheet in workbook.worksheets:
        if worksheet.sheet_state == "visible":
            # Some programs declare wrong dimensions, which would cut the sheet short.
            worksheet.reset_dimensions()
            rows = collector.collect_rows([convert_cell(cell) for cell in row] for row in worksheet.iter_rows())
            sheets.append(Sheet(worksheet.title, rows))
    return sheets


def read_sheets(content: bytes, encoding: LegacyEncoding | None = None) -> list[Sheet]:
    """Return the visible sheets that have at least a header and a data row."""
    try:
        sheets = read_workbook(content) if is_zipfile(BytesIO(content)) else read_csv(content, encoding)
    except ApiError:
        raise
    # The libraries report a damaged file with many unrelated exception classes.
    except Exception as error:
        message = f"The file is not a readable CSV or XLSX file: {type(error).__name__}"
        raise ValidationError(message, ErrorCode.IMPORT_FILE_UNREADABLE) from error
    filled_sheets = [sheet for sheet in sheets if len(sheet.rows) > 1]
    if not filled_sheets:
        raise ValidationError("The file has no data row below a header", ErrorCode.IMPORT_FILE_EMPTY)
    return filled_sheets
