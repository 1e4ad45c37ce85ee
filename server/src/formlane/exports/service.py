"""Streams the records of a filter as table rows."""

from collections.abc import Iterator
from functools import cache, partial
from zoneinfo import ZoneInfo

from babel import Locale
from sqlalchemy import Executable, func, select

from formlane.access.rules import Member
from formlane.core.database import db
from formlane.core.errors import ErrorCode, ValidationError
from formlane.core.languages import Language
from formlane.exports.approvers import list_approver_ids
from formlane.exports.columns import FieldColumn, list_field_columns
from formlane.exports.labels import LABELS_BY_LANGUAGE
from formlane.exports.writers import ExportCell
from formlane.forms.field_types import HANDLERS_BY_TYPE
from formlane.forms.format_context import FormatContext
from formlane.forms.models import FormVersion
from formlane.lookup_tables.titles import load_reference_titles
from formlane.members.names import load_user_names
from formlane.processes.models import Process
from formlane.records.definitions import RecordData
from formlane.records.models import Record
from formlane.records.queries.definitions import RecordFilter, RecordSort
from formlane.records.queries.filters import build_filter_predicate
from formlane.records.queries.loading import RECORDS_STATEMENT
from formlane.records.queries.paging import build_order, build_sort_value
from formlane.workflows.definitions import get_step
from formlane.workflows.models import WorkflowVersion

# A worksheet holds 1,048,576 rows.
MAX_RECORD_COUNT = 1_000_000
FETCH_SIZE = 500


def load_columns(member: Member, record_filter: RecordFilter) -> list[FieldColumn]:
    statement = (
        select(Record.process_id, Record.form_version_id, func.count().label("record_count"))
        .where(build_filter_predicate(member, record_filter))
        .group_by(Record.process_id, Record.form_version_id)
    )
    groups = db.session.execute(statement).all()
    if sum(group.record_count for group in groups) > MAX_RECORD_COUNT:
        message = f"The filter matches more than the limit of {MAX_RECORD_COUNT} records"
        raise ValidationError(message, ErrorCode.EXPORT_TOO_LARGE, {"maxRecordCount": MAX_RECORD_COUNT})
    process_ids = {group.process_id for group in groups}.union(record_filter.process_ids)
    return list_field_columns(member, process_ids, [group.form_version_id for group in groups])


def build_field_cell(column: FieldColumn, record: RecordData, context: FormatContext) -> ExportCell:
    field = column.field_by_form_version_id.get(record.form_version_id)
    if field is None or field.key not in record.values:
        return None
    return HANDLERS_BY_TYPE[field.type].export_value(field, record.values[field.key], context)


class RecordTable:
    """Holds the definitions and names that rows need. Its memory does not depend on the number of records."""

    def __init__(self, member: Member, record_filter: RecordFilter, locale: Locale, time_zone: ZoneInfo) -> None:
        self.member = member
        self.record_filter = record_filter
        self.locale = locale
        self.time_zone = time_zone
        self.labels = LABELS_BY_LANGUAGE[Language(locale.language)]
        self.columns = load_columns(member, record_filter)
        self.names_by_user_id = load_user_names([member.workspace_id], locale.language)
        self.get_process = cache(partial(db.session.get_one, Process))
        self.get_form_version = cache(partial(db.session.get_one, FormVersion))
        self.get_workflow_version = cache(partial(db.session.get_one, WorkflowVersion))

    def build_headers(self) -> list[str]:
        return [self.labels.record_number, *(column.header for column in self.columns), *self.labels.summary_headers]

    def stream_rows(self, sort: RecordSort) -> Iterator[list[ExportCell]]:
        sort_value = build_sort_value(self.member, self.record_filter.process_ids, sort)
        statement: Executable = (
            RECORDS_STATEMENT.where(build_filter_predicate(self.member, self.record_filter))
            .order_by(*build_order(sort_value, sort))
            .execution_options(yield_per=FETCH_SIZE)
        )
        for rows in db.session.execute(statement).partitions():
            records = [RecordData(*row) for row in rows]
            forms = [(self.get_form_version(record.form_version_id).fields, record.values) for record in records]
            names_by_id = self.names_by_user_id | load_reference_titles(self.member, forms, self.locale)
            context = FormatContext(self.locale, names_by_id)
            for record in records:
                field_cells = [build_field_cell(column, record, context) for column in self.columns]
                yield [record.record_number, *field_cells, *self.build_summary_cells(record)]

    def build_summary_cells(self, record: RecordData) -> list[ExportCell]:
        workflow = self.get_workflow_version(record.workflow_version_id)
        return [
            self.get_process(record.process_id).name,
            self.labels.text_by_status[record.status],
            get_step(workflow, record.current_step_id).name,
            ", ".join(self.names_by_user_id.get(str(user_id), "") for user_id in list_approver_ids(record, workflow)),
            self.names_by_user_id.get(str(record.submitter_id)),
            record.created_at.astimezone(self.time_zone),
            record.updated_at.astimezone(self.time_zone),
        ]
