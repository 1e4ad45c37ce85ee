"""Applies the user's options to an uploaded file. The preview and the start share this plan, so they agree."""

from collections.abc import Sequence
from dataclasses import dataclass

import msgspec

from formlane.core.errors import ConflictError
from formlane.core.http.request_parsing import build_field_error
from formlane.forms.definitions import FieldDef
from formlane.forms.models import FormVersion
from formlane.imports.cells.values import is_importable
from formlane.imports.definitions import ColumnOverride, ImportColumn, ImportOptions, Sheet, SheetRow
from formlane.imports.models import ImportJob, ImportStatus
from formlane.imports.planning.mapping import map_columns
from formlane.imports.reading.tables import Table, extract_table, get_header_candidates, suggest_header
from formlane.processes.publication import list_submission_fields


@dataclass(frozen=True)
class ImportPlan:
    sheets: list[Sheet]
    sheet: Sheet
    table: Table
    columns: list[ImportColumn]
    # Every field of the target's form, imported or not.
    form_fields: list[FieldDef]

    @property
    def unresolved_columns(self) -> list[ImportColumn]:
        return [column for column in self.columns if column.ambiguity and column.notation is None]

    @property
    def missing_field_keys(self) -> list[str]:
        """The required fields without a column, because of which every row would be rejected."""
        mapped_keys = {column.field.key for column in self.columns if column.field}
        entered_fields = [field for field in self.form_fields if not (field.calculation or field.visibility_condition)]
        return [field.key for field in entered_fields if field.required and field.key not in mapped_keys]


def select_sheet(sheets: Sequence[Sheet], name: str | None) -> Sheet:
    """The default is the longest sheet, since the first one is often a cover."""
    if name is None:
        return max(sheets, key=lambda sheet: len(sheet.rows))
    for sheet in sheets:
        if sheet.name == name:
            return sheet
    raise build_field_error({"sheetName": ["Must be a visible sheet of the file that has data."]})


def select_header(sheet: Sheet, row_number: int | None) -> SheetRow:
    if row_number is None:
        return suggest_header(sheet)
    for row in get_header_candidates(sheet):
        if row.number == row_number:
            return row
    raise build_field_error({"headerRowNumber": ["Must be one of the preview's headerCandidates."]})


def check_field_keys(overrides: Sequence[ColumnOverride], fields: Sequence[FieldDef]) -> None:
    available_keys = {field.key for field in fields}
    for index, override in enumerate(overrides):
        if override.field_key is None:
            continue
        if override.field_key not in available_keys:
            message = "Must be an importable field of the process that no other column uses."
            raise build_field_error({f"columnOverrides.{index}.fieldKey": [message]})
        available_keys.remove(override.field_key)


def build_plan(job: ImportJob, options: ImportOptions, form_version: FormVersion | None) -> ImportPlan:
    """`form_version` is None if the job creates its process."""
    if job.status != ImportStatus.UPLOADED:
        raise ConflictError(f"import_id={job.id} has already been started")
    target_fields = list_submission_fields(form_version) if form_version else []
    importable_fields = list(filter(is_importable, target_fields)) if form_version else None
    check_field_keys(options.column_overrides, importable_fields or [])
    sheets = msgspec.msgpack.decode(job.encoded_sheets, type=list[Sheet])
    sheet = select_sheet(sheets, options.sheet_name)
    table = extract_table(sheet, select_header(sheet, options.header_row_number))
    columns = map_columns(table, options.column_overrides, importable_fields)
    form_fields = target_fields if form_version else [column.field for column in columns if column.field]
    return ImportPlan(sheets, sheet, table, columns, form_fields)
