"""One parser for each field type that a file can fill."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from formlane.forms.definitions import FieldDef, FieldType
from formlane.forms.issues import ValueIssueCode
from formlane.imports.cells.dates import parse_date, parse_serial_date
from formlane.imports.cells.numbers import is_same_unit, parse_quantity, split_quantity
from formlane.imports.definitions import Cell, ImportColumn, RowIssueCode
from formlane.search.normalization import normalize_text

# Where a number or a date is expected, these mean that there is none.
BLANK_MARKERS = {"-", "–", "—", "n/a", "n.a.", "na", "nan", "null", "none", "k.a.", "n/d"}
CHECKBOX_VALUE_BY_TEXT = {
    **dict.fromkeys(["yes", "y", "true", "x", "✓", "1", "ja", "wahr", "si", "verdadero"], True),
    **dict.fromkeys(["no", "n", "false", "-", "0", "nein", "falsch", "falso"], False),
}
# CSV exports put an apostrophe before text that a spreadsheet would evaluate.
FORMULA_ESCAPE_PATTERN = re.compile(r"^'(?=[=+\-@])")
OPTION_SEPARATOR_PATTERN = re.compile(r"[,;\n]")

# The ids that each normalized name can stand for.
NameIndex = Mapping[str, set[str]]


class InvalidCellError(Exception):
    def __init__(self, code: RowIssueCode | ValueIssueCode) -> None:
        super().__init__(code)
        self.code = code


@dataclass(frozen=True)
class CellContext:
    """What a parser needs to know about one imported column."""

    column: ImportColumn
    field: FieldDef
    name_index: NameIndex

    @cached_property
    def option_by_text(self) -> dict[str, str]:
        """Has the exact spelling too, which distinguishes options that differ only in an accent."""
        options = self.field.options or []
        return {normalize_text(option): option for option in options} | {option: option for option in options}

    def find_option(self, text: str) -> str | None:
        return self.option_by_text.get(text.strip()) or self.option_by_text.get(normalize_text(text))


def is_blank_marker(cell: Cell) -> bool:
    return isinstance(cell, str) and cell.lower() in BLANK_MARKERS


def parse_text_cell(cell: Cell, _context: CellContext) -> str:
    return FORMULA_ESCAPE_PATTERN.sub("", str(cell))


def parse_number_cell(cell: Cell, context: CellContext) -> float | None:
    if not isinstance(cell, str):
        return cell
    if is_blank_marker(cell) or context.column.notation is None:
        return None
    quantity = split_quantity(cell)
    if quantity is None or (number := parse_quantity(quantity, context.column.notation)) is None:
        raise InvalidCellError(ValueIssueCode.INVALID_NUMBER)
    if quantity.unit and not is_same_unit(quantity.unit, context.column.unit):
        raise InvalidCellError(RowIssueCode.UNEXPECTED_UNIT)
    return number


def parse_date_cell(cell: Cell, context: CellContext) -> str | None:
    if is_blank_marker(cell) or context.column.notation is None:
        return None
    iso_date = parse_date(cell, context.column.notation) or parse_serial_date(cell)
    if iso_date is None:
        raise InvalidCellError(ValueIssueCode.INVALID_DATE)
    return iso_date


def parse_choice_cell(cell: Cell, context: CellContext) -> str | list[str]:
    text = parse_text_cell(cell, context)
    is_single_option = not context.field.multiple or context.find_option(text)
    parts = [text] if is_single_option else [part for part in OPTION_SEPARATOR_PATTERN.split(text) if part.strip()]
    options = [option for part in parts if (option := context.find_option(part))]
    if len(options) < len(parts):
        raise InvalidCellError(ValueIssueCode.UNKNOWN_OPTION)
    return list(dict.fromkeys(options)) if context.field.multiple else options[0]


def parse_checkbox_cell(cell: Cell, _context: CellContext) -> bool:
    value = CHECKBOX_VALUE_BY_TEXT.get(normalize_text(str(cell)))
    if value is None:
        raise InvalidCellError(RowIssueCode.INVALID_CHECKBOX)
    return value


def parse_name_cell(cell: Cell, context: CellContext) -> str:
    ids = context.name_index.get(normalize_text(parse_text_cell(cell, context)), set())
    if len(ids) != 1:
        raise InvalidCellError(RowIssueCode.AMBIGUOUS_NAME if ids else RowIssueCode.UNKNOWN_NAME)
    return next(iter(ids))


# A parser receives a cell that is not empty, and returns None for a blank value.
CELL_PARSER_BY_FIELD_TYPE: dict[FieldType, Callable[[Cell, CellContext], Any]] = {
    FieldType.TEXT: parse_text_cell,
    FieldType.NUMBER: parse_number_cell,
    FieldType.DATE: parse_date_cell,
    FieldType.CHOICE: parse_choice_cell,
    FieldType.CHECKBOX: parse_checkbox_cell,
    FieldType.QR_VALUE: parse_text_cell,
    FieldType.USER: parse_name_cell,
    FieldType.REFERENCE: parse_name_cell,
}


def is_importable(field: FieldDef) -> bool:
    return field.type in CELL_PARSER_BY_FIELD_TYPE and not field.calculation
