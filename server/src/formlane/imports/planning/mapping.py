"""Assigns a field, a notation and a unit to each column of a table."""

import re
from collections.abc import Collection, Sequence
from dataclasses import replace

from openpyxl.utils import get_column_letter

from formlane.forms.definitions import MAX_FIELD_COUNT, FieldDef, FieldType
from formlane.forms.field_types import HANDLERS_BY_TYPE
from formlane.imports.cells.notations import NOTATION_PAIR_BY_FIELD_TYPE, detect_notation
from formlane.imports.cells.suggestions import CellCounts, detect_unit, suggest_field
from formlane.imports.definitions import Ambiguity, ColumnOverride, ImportColumn
from formlane.imports.reading.tables import Table
from formlane.search.normalization import normalize_text

UNIT_SUFFIX_PATTERN = re.compile(r"[(\[].*")
MIN_DISTINCT_TITLE_RATIO = 0.5


def normalize_header(header: str) -> str:
    return "".join(filter(str.isalnum, normalize_text(header))) or header


def find_matching_field(header: str, fields: Sequence[FieldDef]) -> FieldDef | None:
    """Match a label or a key, ignoring case, accents and punctuation, and then a unit, as in "Amount (EUR)"."""
    for name in (normalize_header(header), normalize_header(UNIT_SUFFIX_PATTERN.sub("", header))):
        matches = [field for field in fields if normalize_header(field.label) == name]
        matches += [field for field in fields if normalize_header(field.key) == name]
        if matches:
            return matches[0]
    return None


def choose_existing_field(
    header: str, override: ColumnOverride, fields: Sequence[FieldDef], used_keys: Collection[str]
) -> FieldDef | None:
    if override.field_key:
        return next(field for field in fields if field.key == override.field_key)
    return find_matching_field(header, [field for field in fields if field.key not in used_keys])


def assign_field(
    column: ImportColumn, field: FieldDef, cell_counts: CellCounts, override: ColumnOverride
) -> ImportColumn:
    column = replace(column, field=field)
    if field.type == FieldType.NUMBER:
        column = replace(column, unit=field.currency or field.unit or detect_unit(cell_counts))
    pair = NOTATION_PAIR_BY_FIELD_TYPE.get(field.type)
    if pair is None:
        return column
    chosen_notation = override.notation if override.notation in pair.notations else None
    detection = detect_notation(pair, cell_counts)
    if isinstance(detection, Ambiguity):
        return replace(column, notation=chosen_notation, ambiguity=detection)
    return replace(column, notation=chosen_notation or detection)


def suggest_title_key(table: Table, columns: Sequence[ImportColumn]) -> str | None:
    """Return the key of the first single-line text column that distinguishes the rows."""
    for column in columns:
        field = column.field
        if field and HANDLERS_BY_TYPE[field.type].is_default_title and not field.multiline:
            distinct_count = len(table.count_cells(column.index))
            if distinct_count > len(table.rows) * MIN_DISTINCT_TITLE_RATIO:
                return field.key
    return None


def map_columns(
    table: Table, overrides: Sequence[ColumnOverride], fields: Sequence[FieldDef] | None
) -> list[ImportColumn]:
    """`fields` are the importable fields of the target, or None for a new process. Empty columns are omitted."""
    override_by_index = {override.index: override for override in overrides}
    used_keys = {override.field_key for override in overrides if override.field_key}
    columns = []
    for index, header_cell in enumerate(table.header.cells):
        cell_counts = table.count_cells(index)
        if header_cell == "" and not cell_counts:
            continue
        column = ImportColumn(index, " ".join(str(header_cell).split()) or get_column_letter(index + 1))
        override = override_by_index.get(index, ColumnOverride(index))
        if override.is_skipped or (fields is None and len(used_keys) == MAX_FIELD_COUNT):
            field = None
        elif fields is None:
            field = suggest_field(column.header, cell_counts, used_keys, override.field_type)
        else:
            field = choose_existing_field(column.header, override, fields, used_keys)
        if field:
            used_keys.add(field.key)
            column = assign_field(column, field, cell_counts, override)
        columns.append(column)
    return columns
