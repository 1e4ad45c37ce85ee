"""Describes a plan to the user, with the outcome of its first rows."""

from dataclasses import dataclass

from formlane.access.rules import Member
from formlane.imports.cells.values import is_importable
from formlane.imports.definitions import ImportColumn, RowIssueCode
from formlane.imports.names import load_name_indexes
from formlane.imports.planning.plan import ImportPlan
from formlane.imports.reading.tables import get_header_candidates
from formlane.imports.rows import ParsedRow, RowParser, build_excerpt, build_row_issue

SAMPLE_ROW_COUNT = 5
VALIDATED_ROW_COUNT = 2000


@dataclass(frozen=True)
class HeaderCandidate:
    number: int
    text: str


@dataclass(frozen=True)
class ImportPreview:
    sheet_names: list[str]
    sheet_name: str | None
    header_row_number: int
    header_candidates: list[HeaderCandidate]
    columns: list[ImportColumn]
    importable_field_keys: list[str]
    missing_field_keys: list[str]
    row_count: int
    sample_rows: list[ParsedRow]
    rejected_count: int
    rejected_rows: list[ParsedRow]


def validate_leading_rows(member: Member, plan: ImportPlan) -> list[ParsedRow]:
    parser = RowParser(plan.table.header, plan.columns, plan.form_fields, load_name_indexes(member, plan.columns))
    # Until these are settled, every row would be reported for the same blank value.
    is_complete = not plan.unresolved_columns and not plan.missing_field_keys
    parsed_rows = []
    for row in plan.table.rows[:VALIDATED_ROW_COUNT]:
        parsed_row = parser.parse_row(row)
        if is_complete and not parsed_row.issues:
            parsed_row.issues.extend(parser.validate_row(row, parsed_row.values))
        parsed_rows.append(parsed_row)
    return parsed_rows


def build_preview(member: Member, plan: ImportPlan) -> ImportPreview:
    parsed_rows = validate_leading_rows(member, plan)
    rejected_rows = [row for row in parsed_rows if row.issues] + [
        ParsedRow(row.number, {}, [build_row_issue(row, RowIssueCode.FOOTER_ROW)]) for row in plan.table.footer_rows
    ]
    return ImportPreview(
        sheet_names=[sheet.name for sheet in plan.sheets if sheet.name],
        sheet_name=plan.sheet.name,
        header_row_number=plan.table.header.number,
        header_candidates=[
            HeaderCandidate(row.number, build_excerpt(row.cells)) for row in get_header_candidates(plan.sheet)
        ],
        columns=plan.columns,
        importable_field_keys=[field.key for field in plan.form_fields if is_importable(field)],
        missing_field_keys=plan.missing_field_keys,
        row_count=len(plan.table.rows) + len(plan.table.footer_rows),
        sample_rows=[row for row in parsed_rows if not row.issues][:SAMPLE_ROW_COUNT],
        rejected_count=len(rejected_rows),
        rejected_rows=rejected_rows[:SAMPLE_ROW_COUNT],
    )
