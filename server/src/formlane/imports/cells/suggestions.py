"""Suggests the field for a column when a new process is created from a file."""

import re
from collections import Counter
from collections.abc import Callable, Container
from dataclasses import replace

from formlane.forms.definitions import MAX_OPTION_COUNT, FieldDef, FieldType
from formlane.imports.cells.dates import parse_serial_date
from formlane.imports.cells.notations import NOTATION_PAIR_BY_FIELD_TYPE
from formlane.imports.cells.numbers import get_currency_code, get_unit
from formlane.imports.cells.values import CHECKBOX_VALUE_BY_TEXT, is_blank_marker
from formlane.imports.definitions import Cell
from formlane.search.normalization import normalize_text

CellCounts = Counter[Cell]

# The types that need no further settings, such as a target list.
NEW_FIELD_TYPES = [
    FieldType.TEXT,
    FieldType.NUMBER,
    FieldType.DATE,
    FieldType.CHOICE,
    FieldType.CHECKBOX,
    FieldType.QR_VALUE,
    FieldType.USER,
]
MAX_KEY_STEM_LENGTH = 36
MAX_LABEL_LENGTH = 200
MAX_SINGLE_LINE_LENGTH = 100
# A column of dates or amounts keeps its type despite this share of typing errors.
MAX_INVALID_RATIO = 0.2
MAX_SUGGESTED_OPTION_COUNT = 12
MIN_ROW_COUNT_PER_OPTION = 5
UNIT_SAMPLE_SIZE = 1000
# Leading zeros, a phone number, more digits than a double holds, or a code such as "12E4".
IDENTIFIER_PATTERN = re.compile(r"0\d.*|\+[\d ]{7,}|\d{16,}|\d+[eE]\d+")
# What a failed formula leaves, such as "#DIV/0!", "#N/A", "#NV", "#WERT!" or "#¡VALOR!".
FORMULA_ERROR_PATTERN = re.compile(r"#(N/?[ADV]|[¡¿]?[A-Z/0]+[!?])")
FRACTION_PATTERN = re.compile(r"\d[.,]\d")
# "Due date", "Kaufdatum" or "Fecha de compra", but not "Sales to date" or "Salary at hire date".
DATE_LABEL_PATTERN = re.compile(r"((?!to )\w+ )?date|date of \w+|\w*datum|fecha( de \w+)?")
MIN_SERIAL_DATE = "2000-01-01"
MAX_SERIAL_DATE = "2049-12-31"


def is_mostly_valid(cell_counts: CellCounts, is_valid: Callable[[Cell], bool], max_invalid_ratio: float) -> bool:
    remaining_count = max_invalid_ratio * cell_counts.total()
    for cell, count in cell_counts.items():
        if not is_valid(cell):
            remaining_count -= count
            if remaining_count < 0:
                return False
    return bool(cell_counts)


def detect_unit(cell_counts: CellCounts) -> str | None:
    """Return the column's currency code, or a unit that most cells have: the "a" of house number "12a" is none."""
    units = [get_unit(cell) for cell in list(cell_counts)[:UNIT_SAMPLE_SIZE]]
    for unit, count in Counter(get_currency_code(unit) or unit for unit in units if unit).most_common(1):
        if get_currency_code(unit) or count > len(units) * (1 - MAX_INVALID_RATIO):
            return unit
    return None


def is_number_column(cell_counts: CellCounts) -> bool:
    """Plain integers among other text are identifiers, so only a column of amounts may have invalid cells."""
    can_parse = NOTATION_PAIR_BY_FIELD_TYPE[FieldType.NUMBER].can_parse
    has_amounts = detect_unit(cell_counts) or any(FRACTION_PATTERN.search(str(cell)) for cell in cell_counts)
    if has_amounts:
        is_numeric = is_mostly_valid(cell_counts, can_parse, MAX_INVALID_RATIO)
    else:
        is_numeric = is_mostly_valid(cell_counts, lambda cell: can_parse(cell) and not get_unit(cell), 0)
    return is_numeric and not any(IDENTIFIER_PATTERN.fullmatch(str(cell)) for cell in cell_counts)


def is_value(cell: Cell) -> bool:
    return not is_blank_marker(cell) and not FORMULA_ERROR_PATTERN.fullmatch(str(cell))


def is_plausible_serial_date(cell: Cell) -> bool:
    iso_date = parse_serial_date(cell)
    return iso_date is not None and MIN_SERIAL_DATE <= iso_date <= MAX_SERIAL_DATE


def suggest_field_type(label: str, cell_counts: CellCounts) -> FieldType:
    value_counts = Counter({cell: count for cell, count in cell_counts.items() if is_value(cell)})
    if is_mostly_valid(value_counts, NOTATION_PAIR_BY_FIELD_TYPE[FieldType.DATE].can_parse, MAX_INVALID_RATIO):
        return FieldType.DATE
    has_date_label = DATE_LABEL_PATTERN.fullmatch(normalize_text(label)) is not None
    if has_date_label and is_mostly_valid(value_counts, is_plausible_serial_date, 0):
        return FieldType.DATE
    if is_number_column(value_counts):
        return FieldType.NUMBER
    if is_mostly_valid(cell_counts, lambda cell: normalize_text(str(cell)) in CHECKBOX_VALUE_BY_TEXT, 0):
        return FieldType.CHECKBOX
    max_option_count = min(MAX_SUGGESTED_OPTION_COUNT, cell_counts.total() / MIN_ROW_COUNT_PER_OPTION)
    if 1 < len(cell_counts) <= max_option_count and not has_long_text(cell_counts):
        return FieldType.CHOICE
    return FieldType.TEXT


def has_long_text(cell_counts: CellCounts) -> bool:
    return any(len(text) > MAX_SINGLE_LINE_LENGTH or "\n" in text for text in map(str, cell_counts))


def suggest_options(cell_counts: CellCounts) -> list[str]:
    """Spellings that differ only in case or accents become one option, in the most frequent spelling."""
    option_by_text: dict[str, str] = {}
    for cell, _ in cell_counts.most_common():
        option = str(cell)[:MAX_LABEL_LENGTH].strip()
        option_by_text.setdefault(normalize_text(option), option)
        if len(option_by_text) == MAX_OPTION_COUNT:
            break
    return [option for _, option in sorted(option_by_text.items())]


def suggest_field_key(label: str, used_keys: Container[str]) -> str:
    stem = "_".join(re.findall(r"[a-z0-9]+", normalize_text(label)))
    # In a condition, a key that starts with a digit is valid but looks like a number.
    stem = (stem if stem[:1].isalpha() else f"column_{stem}")[:MAX_KEY_STEM_LENGTH].rstrip("_")
    key, suffix = stem, 1
    while key in used_keys:
        suffix += 1
        key = f"{stem}_{suffix}"
    return key


def suggest_field(
    header: str, cell_counts: CellCounts, used_keys: Container[str], field_type: FieldType | None
) -> FieldDef:
    label = header.replace("_", " ")[:MAX_LABEL_LENGTH].strip() or header[:MAX_LABEL_LENGTH]
    field = FieldDef(suggest_field_key(label, used_keys), label, field_type or suggest_field_type(label, cell_counts))
    match field.type:
        case FieldType.NUMBER:
            unit = detect_unit(cell_counts)
            return replace(field, currency=unit) if get_currency_code(unit) else replace(field, unit=unit)
        case FieldType.CHOICE:
            # A choice field needs at least one option, even if its column is empty.
            return replace(field, options=suggest_options(cell_counts) or [label])
        case FieldType.TEXT:
            return replace(field, multiline=has_long_text(cell_counts))
    return field
