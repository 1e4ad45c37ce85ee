"""Splits the records of a filter into bars, longest first."""

from datetime import timedelta
from typing import Any

from msgspec.structs import replace
from sqlalchemy import (
    DateTime,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    column,
    func,
    literal,
    select,
    text,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSONB

from formlane.access.predicates import cache_sql
from formlane.access.rules import Member
from formlane.core.clock import get_current_time
from formlane.core.compiled_statements import Rows, fetch_compiled_rows
from formlane.core.database import fetch_rows
from formlane.core.query_plans import inline_constants
from formlane.dashboard.definitions import RecordGroup
from formlane.records.models import Record, RecordCount
from formlane.records.queries.counting import (
    CountSource,
    build_count_source,
    build_record_source,
    build_stored_source,
)
from formlane.records.queries.definitions import FieldValueFilter, RecordFilter
from formlane.records.queries.filters import build_filter_predicate, is_state_query
from formlane.workflows.definitions import RecordStatus

MAX_GROUP_COUNT = 8
# One more row than is shown tells whether groups were left out.
ROW_LIMIT = MAX_GROUP_COUNT + 1
STEP_TIME_PERIOD = timedelta(days=30)

COUNTED_VALUE = cast(RecordCount.value_json, JSONB).label("item")
HISTORY_ENTRIES = (
    func.json_to_recordset(Record.history)
    .table_valued(
        column("at", DateTime(timezone=True)),
        column("fromStepId", Text),
        column("fromStepEnteredAt", DateTime(timezone=True)),
    )
    .render_derived(with_types=True)
)


@cache_sql
def build_groups_statement(source: CountSource, *columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    statement = select(*columns, source.aggregate).where(source.predicate).group_by(*columns)
    statement = statement.having(source.aggregate > 0).order_by(source.aggregate.desc(), *columns).limit(ROW_LIMIT)
    return inline_constants(statement) if source.is_stored else statement


def count_groups(source: CountSource, *columns: SQLColumnExpression[Any]) -> Rows:
    """Each row has the values of `columns`, followed by their number of records."""
    run_statement = fetch_compiled_rows if source.is_stored else fetch_rows
    return run_statement(build_groups_statement(source, *columns), {})


def group_by_status(member: Member, record_filter: RecordFilter) -> list[RecordGroup]:
    source = build_count_source(member, record_filter)
    return [
        RecordGroup(status, count, replace(record_filter, statuses=(status,)))
        for status, count in count_groups(source, source.model.status)
    ]


def group_by_process(member: Member, record_filter: RecordFilter) -> list[RecordGroup]:
    source = build_count_source(member, record_filter)
    return [
        RecordGroup(process_id, count, replace(record_filter, process_ids=(process_id,)))
        for process_id, count in count_groups(source, source.model.process_id)
    ]


@cache_sql
def exclude_withdrawn_records(source: CountSource) -> CountSource:
    return replace(source, predicate=source.predicate & (source.model.status != RecordStatus.WITHDRAWN))


def group_by_step(member: Member, record_filter: RecordFilter) -> list[RecordGroup]:
    # A withdrawn record keeps its last step id, but a filter by step omits it.
    source = exclude_withdrawn_records(build_count_source(member, record_filter))
    return [
        RecordGroup(step_id, count, replace(record_filter, process_ids=(process_id,), step_ids=(step_id,)))
        for process_id, step_id, count in count_groups(source, source.model.process_id, source.model.current_step_id)
    ]


def count_field_values(member: Member, record_filter: RecordFilter, key: str) -> Rows:
    if is_state_query(member, record_filter):
        rows = count_groups(build_stored_source(member, record_filter, key), COUNTED_VALUE)
        # A field whose type is not counted appears blank in every record.
        if any(value is not None for value, _ in rows):
            return rows
    stored_value = func.coalesce(Record.values[key], text("'null'"))
    # The path yields each item of an array, and any other value as it is.
    item = func.jsonb_path_query(stored_value, text("'lax $[*]'"), type_=JSONB).label("item")
    return count_groups(build_record_source(member, record_filter), item)


def group_by_field(member: Member, record_filter: RecordFilter, key: str) -> list[RecordGroup]:
    """`record_filter` names one process, in which `member` sees `key`. A record counts once for each of its values."""
    return [
        RecordGroup(value, count, replace(record_filter, field_value=FieldValueFilter(key, value)))
        for value, count in count_field_values(member, record_filter, key)
    ]


def measure_step_times(member: Member, open_filter: RecordFilter) -> list[RecordGroup]:
    """Average the step entries that are still open or ended within STEP_TIME_PERIOD. `count` has the open ones."""
    now = get_current_time()
    period_start = now - STEP_TIME_PERIOD
    # Grouped in advance, because PostgreSQL would sort all rows of the union.
    open_entries = (
        select(
            Record.process_id,
            Record.current_step_id.label("step_id"),
            func.sum(literal(now) - Record.step_entered_at).label("duration"),
            func.count().label("entry_count"),
            func.count().label("open_count"),
        )
        .where(build_filter_predicate(member, open_filter))
        .group_by(Record.process_id, Record.current_step_id)
    )
    ended_entries = (
        select(
            Record.process_id,
            HISTORY_ENTRIES.c.fromStepId,
            HISTORY_ENTRIES.c.at - HISTORY_ENTRIES.c.fromStepEnteredAt,
            literal(1),
            literal(0),
        )
        .join_from(Record, HISTORY_ENTRIES, true())
        .where(
            build_filter_predicate(member, replace(open_filter, statuses=(), step_ids=())),
            # Implied by the next condition, but indexed.
            Record.updated_at >= period_start,
            HISTORY_ENTRIES.c.at >= period_start,
            HISTORY_ENTRIES.c.fromStepEnteredAt.is_not(None),
        )
    )
    if open_filter.step_ids:
        ended_entries = ended_entries.where(HISTORY_ENTRIES.c.fromStepId.in_(open_filter.step_ids))
    entries = union_all(open_entries, ended_entries).subquery().c
    average_duration = func.sum(entries.duration).op("/")(func.sum(entries.entry_count))
    statement = (
        select(entries.process_id, entries.step_id, func.sum(entries.open_count), average_duration)
        .group_by(entries.process_id, entries.step_id)
        .order_by(average_duration.desc(), entries.step_id)
        .limit(ROW_LIMIT)
    )
    return [
        RecordGroup(
            step_id,
            int(open_count),
            replace(open_filter, process_ids=(process_id,), step_ids=(step_id,)),
            round(duration.total_seconds()),
        )
        for process_id, step_id, open_count, duration in fetch_rows(statement)
    ]
