"""Writes everything that a RecordBatch has changed, in one statement."""

from collections.abc import Sequence
from dataclasses import dataclass, field, fields
from functools import cache
from operator import attrgetter
from typing import Any

from sqlalchemy import ReturnsRows, UpdateBase, true

from formlane.core.bulk_statements import build_bulk_insert, build_bulk_replace
from formlane.core.compiled_statements import execute_compiled_statement
from formlane.core.models import get_table
from formlane.forms.definitions import FieldDef
from formlane.outbox.models import OutboxEvent
from formlane.outbox.service import EventData
from formlane.records.definitions import RecordData
from formlane.records.models import Record, RecordCount
from formlane.records.schemas import encode_record_state
from formlane.records.stripping import encode_json
from formlane.search.documents import LINE_SEPARATOR, build_search_document
from formlane.sync.models import AppliedChange
from formlane.workspaces.change_counter import SAVE_COUNTER_STATEMENT, LockedCounter, build_counter_parameters

TableRow = dict[str, Any]

RECORD_ATTRIBUTE_NAMES = [attribute.name for attribute in fields(RecordData)]
get_record_attributes = attrgetter(*RECORD_ATTRIBUTE_NAMES)

INSERT_COUNTS_STATEMENT = build_bulk_insert(RecordCount, "count_changes")
ADD_COUNTS_STATEMENT = INSERT_COUNTS_STATEMENT.on_conflict_do_update(
    constraint=get_table(RecordCount).primary_key,
    set_={"record_count": RecordCount.record_count + INSERT_COUNTS_STATEMENT.excluded.record_count},
)
STATEMENT_BY_PARAMETER_NAME: dict[str, UpdateBase] = {
    "new_records": build_bulk_insert(Record, "new_records"),
    "changed_records": build_bulk_replace(Record, "changed_records"),
    "count_changes": ADD_COUNTS_STATEMENT,
    "outbox_events": build_bulk_insert(OutboxEvent, "outbox_events"),
    "applied_changes": build_bulk_insert(AppliedChange, "applied_changes"),
}


@dataclass
class BatchRows:
    """The attributes are the keys of STATEMENT_BY_PARAMETER_NAME."""

    new_records: list[TableRow] = field(default_factory=list)
    changed_records: list[TableRow] = field(default_factory=list)
    count_changes: list[TableRow] = field(default_factory=list)
    outbox_events: list[EventData] = field(default_factory=list)
    applied_changes: list[TableRow] = field(default_factory=list)


def build_record_row(record: RecordData, form_fields: Sequence[FieldDef]) -> TableRow:
    document = build_search_document(record, form_fields)
    return dict(
        zip(RECORD_ATTRIBUTE_NAMES, get_record_attributes(record), strict=True),
        state_json=encode_record_state(record),
        values_json=encode_json(record.values),
        search_keys=list(document),
        search_text=LINE_SEPARATOR.join(document.values()),
    )


@cache
def build_save_statement(parameter_names: tuple[str, ...]) -> ReturnsRows:
    writes = [STATEMENT_BY_PARAMETER_NAME[name].cte() for name in parameter_names]
    return SAVE_COUNTER_STATEMENT.add_cte(*writes).returning(true())


def save_rows(counter: LockedCounter, rows: BatchRows) -> None:
    parameters = {name: table_rows for name, table_rows in vars(rows).items() if table_rows}
    execute_compiled_statement(build_save_statement(tuple(parameters)), parameters | build_counter_parameters(counter))
