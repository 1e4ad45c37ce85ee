from collections.abc import Iterator, Mapping
from typing import Any
from uuid import UUID

from formlane.forms.definitions import FieldDef, FieldType, FieldValues
from formlane.forms.field_types.base import FieldHandler, MergeResult, is_canonical_uuid
from formlane.forms.format_context import FormatContext
from formlane.forms.issues import DefinitionIssue, ValueIssue, ValueIssueCode

MAX_ROW_COUNT = 200


def is_row(value: Any) -> bool:
    has_row_keys = isinstance(value, dict) and value.keys() == {"id", "values"}
    return has_row_keys and is_canonical_uuid(value["id"]) and isinstance(value["values"], dict)


def get_cells_by_row_id(value: Any) -> dict[str, FieldValues]:
    """Accept any JSON value, and skip what is not a row."""
    return {row["id"]: row["values"] for row in value if is_row(row)} if isinstance(value, list) else {}


def build_rows(cells_by_row_id: Mapping[str, FieldValues]) -> list[dict[str, Any]]:
    return [{"id": row_id, "values": cells} for row_id, cells in cells_by_row_id.items()]


class TableHandler(FieldHandler):
    """A list of rows `{id, values}`. A cell follows the rules of its column's type."""

    supports_default = False
    # A row can hold attachments.
    is_copyable = False
    is_public = True

    def __init__(self, column_handlers: Mapping[FieldType, FieldHandler]) -> None:
        self.column_handlers = column_handlers

    def list_filled_cells(self, field: FieldDef, cells: FieldValues) -> list[tuple[FieldHandler, FieldDef, Any]]:
        entries = ((self.column_handlers[column.type], column, cells.get(column.key)) for column in field.columns or [])
        return [(handler, column, cell) for handler, column, cell in entries if not handler.is_blank(cell)]

    def validate_cells(self, field: FieldDef, cells: FieldValues) -> Iterator[ValueIssue]:
        columns = field.columns or []
        for column in columns:
            handler = self.column_handlers[column.type]
            if issue := handler.validate_input(column, cells.get(column.key)):
                yield issue
        for key in cells.keys() - {column.key for column in columns}:
            yield ValueIssue(key, ValueIssueCode.UNKNOWN_FIELD)

    def validate_value(self, field: FieldDef, value: Any) -> ValueIssue | None:
        if isinstance(value, list) and len(value) > MAX_ROW_COUNT:
            return ValueIssue(field.key, ValueIssueCode.TOO_MANY_ROWS, MAX_ROW_COUNT)
        if not isinstance(value, list) or len(get_cells_by_row_id(value)) < len(value):
            return ValueIssue(field.key, ValueIssueCode.INVALID_TYPE)
        issues = (
            ValueIssue(field.key, issue.code, issue.limit, cell_path=f"{index}.values.{issue.key}")
            for index, row in enumerate(value)
            for issue in self.validate_cells(field, row["values"])
        )
        return next(issues, None)

    def validate_definition(self, field: FieldDef) -> Iterator[DefinitionIssue]:
        if not field.columns:
            yield DefinitionIssue(field.key, "columns", "Must have at least one column.")
        for index, column in enumerate(field.columns or []):
            if column.type not in self.column_handlers:
                message = f"Must be one of: {', '.join(self.column_handlers)}."
                yield DefinitionIssue(field.key, f"columns.{index}.type", message)

    def merge_row(
        self, field: FieldDef, base: FieldValues | None, local: FieldValues | None, remote: FieldValues | None
    ) -> MergeResult:
        """None is an absent row. Removing a row conflicts with an edit of it."""
        columns = [
            (self.column_handlers[column.type], column) for column in field.columns or [] if not column.calculation
        ]
        if local is None or remote is None:
            remaining_cells = (remote if local is None else local) or {}
            if base is None:
                return MergeResult(remaining_cells)
            is_unchanged = all(
                handler.are_equal(base.get(column.key), remaining_cells.get(column.key)) for handler, column in columns
            )
            return MergeResult(None) if is_unchanged else MergeResult(remote, has_conflict=True)
        results = {
            column.key: handler.merge_value(column, *(cells.get(column.key) for cells in (base or {}, local, remote)))
            for handler, column in columns
        }
        merged_cells = {key: result.value for key, result in results.items()}
        filled_cells = {column.key: cell for _, column, cell in self.list_filled_cells(field, merged_cells)}
        return MergeResult(filled_cells, any(result.has_conflict for result in results.values()))

    def merge_value(self, field: FieldDef, base: Any, local: Any, remote: Any) -> MergeResult:
        """Merge by row id, then by cell. New local rows follow the remote ones."""
        base_rows, local_rows, remote_rows = map(get_cells_by_row_id, (base, local, remote))
        results = {
            row_id: self.merge_row(field, base_rows.get(row_id), local_rows.get(row_id), remote_rows.get(row_id))
            for row_id in remote_rows | local_rows
        }
        rows = build_rows({row_id: result.value for row_id, result in results.items() if result.value is not None})
        if len(rows) > MAX_ROW_COUNT:
            return MergeResult(remote, has_conflict=True)
        return MergeResult(rows, any(result.has_conflict for result in results.values()))

    def format_row(self, field: FieldDef, cells: FieldValues, context: FormatContext) -> str:
        return ", ".join(
            f"{column.label}: {handler.format_value(column, cell, context)}"
            for handler, column, cell in self.list_filled_cells(field, cells)
        )

    def format_value(self, field: FieldDef, value: list[dict[str, Any]], context: FormatContext) -> str:
        return "\n".join(self.format_row(field, row["values"], context) for row in value)

    def get_search_text(self, field: FieldDef, value: Any) -> str:
        texts = (
            handler.get_search_text(column, cell)
            for cells in get_cells_by_row_id(value).values()
            for handler, column, cell in self.list_filled_cells(field, cells)
        )
        return " · ".join(filter(None, texts))

    def get_attachment_ids(self, field: FieldDef, value: list[dict[str, Any]]) -> list[UUID]:
        return [
            attachment_id
            for row in value
            for handler, column, cell in self.list_filled_cells(field, row["values"])
            for attachment_id in handler.get_attachment_ids(column, cell)
        ]
