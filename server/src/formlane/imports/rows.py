"""Turns one row into field values, or into the reasons for rejecting it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.validation import validate_values
from formlane.imports.cells.values import CELL_PARSER_BY_FIELD_TYPE, CellContext, InvalidCellError, NameIndex
from formlane.imports.definitions import Cell, ImportColumn, RowIssue, RowIssueCode, SheetRow

MAX_EXCERPT_LENGTH = 80


@dataclass(frozen=True)
class ParsedRow:
    number: int
    values: FieldValues
    issues: list[RowIssue]


def build_excerpt(cells: Sequence[Cell]) -> str:
    text = " · ".join(str(cell) for cell in cells if cell != "")
    return text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[: MAX_EXCERPT_LENGTH - 1]}…"


def build_row_issue(row: SheetRow, code: RowIssueCode) -> RowIssue:
    return RowIssue(code, cell_text=build_excerpt(row.cells))


class RowParser:
    def __init__(
        self,
        header: SheetRow,
        columns: Sequence[ImportColumn],
        form_fields: Sequence[FieldDef],
        name_index_by_field_key: Mapping[str, NameIndex],
    ) -> None:
        self.header = header
        self.form_fields = form_fields
        self.context_by_field_key = {
            column.field.key: CellContext(column, column.field, name_index_by_field_key.get(column.field.key, {}))
            for column in columns
            if column.field
        }

    def parse_row(self, row: SheetRow) -> ParsedRow:
        """Parse the cells without applying the form's rules, which the record service checks."""
        if row.cells == self.header.cells:
            return ParsedRow(row.number, {}, [build_row_issue(row, RowIssueCode.REPEATED_HEADER)])
        if any(row.cells[len(self.header.cells) :]):
            return ParsedRow(row.number, {}, [build_row_issue(row, RowIssueCode.EXTRA_CELLS)])
        values, issues = {}, []
        for key, context in self.context_by_field_key.items():
            cell = row.get_cell(context.column.index)
            try:
                value = None if cell == "" else CELL_PARSER_BY_FIELD_TYPE[context.field.type](cell, context)
            except InvalidCellError as error:
                issues.append(RowIssue(error.code, context.field.label, build_excerpt([cell])))
            else:
                if value is not None:
                    values[key] = value
        if not values and not issues:
            issues.append(build_row_issue(row, RowIssueCode.EMPTY_ROW))
        return ParsedRow(row.number, values, issues)

    def validate_row(self, row: SheetRow, values: FieldValues) -> list[RowIssue]:
        """Describe the form's objections to `values` in terms of the row's cells."""
        label_by_key = {field.key: field.label for field in self.form_fields}
        issues = []
        for issue in validate_values(self.form_fields, values):
            context = self.context_by_field_key.get(issue.key)
            cell_text = build_excerpt([row.get_cell(context.column.index)]) if context else ""
            issues.append(RowIssue(issue.code, label_by_key.get(issue.key), cell_text or None, issue.limit))
        return issues
