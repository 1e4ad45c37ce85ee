"""Splits the records of a filter into bars, longest first. Each function runs one aggregate."""

from dataclasses import replace
from datetime import timedelta
from typing import Any

from sqlalchemy import Result, SQLColumnExpression, func, literal, select, text, union_all
from sqlalchemy.dialects.postgresql import JSONB

from formlane.access.rules import Member
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.dashboard.definitions import RecordGroup
from formlane.records.models import HistoryEntry, Record
from formlane.records.queries.definitions import FieldValueFilter, RecordFilter
from formlane.records.queries.filters import build_filter_predicate

MAX_GROUP_COUNT = 8
# One more row than is shown tells whether groups were left out.
ROW_LIMIT = MAX_GROUP_COUNT + 1
STEP_TIME_PERIOD = timedelta(days=30)


def count_groups(
    member: Member, record_filter: RecordFilter, *columns: SQLColumnExpression[Any]
) -> Result[*tuple[Any, ...]]:
    """Each row has the values of `columns`, followed by their number of records."""
    rows = select(*columns).where(build_filter_predicate(member, record_filter)).subquery()
    statement = select(*rows.columns, func.count()).group_by(*rows.columns)
    return db.session.execute(statement.order_by(func.count().desc(), *rows.columns).limit(ROW_LIMIT))


def group_by_status(member: Member, record_filter: RecordFilter) -> list[RecordGroup]:
    return [
        RecordGroup(status, count, replace(record_filter, statuses=[status]))
        for status, count in count_groups(member, record_filter, Record.status)
    ]


def group_by_process(member: Member, record_filter: RecordFilter) -> list[RecordGroup]:
    return [
        RecordGroup(process_id, count, replace(record_filter, process_ids=[process_id]))
        for process_id, count in count_groups(member, record_filter, Record.process_id)
    ]


def group_by_step(member: Member, record_filter: RecordFilter) -> list[RecordGroup]:
    return [
        RecordGroup(step_id, count, replace(record_filter, process_ids=[process_id], step_ids=[step_id]))
        for process_id, step_id, count in count_groups(member, record_filter, Record.process_id, Record.current_step_id)
    ]


def group_by_field(member: Member, record_filter: RecordFilter, key: str) -> list[RecordGroup]:
    """The caller has checked that `member` sees `key`. A record with several values counts once for each."""
    stored_value = func.coalesce(Record.values[key], text("'null'"))
    # The path yields each item of an array, and any other value as it is.
    item = func.jsonb_path_query(stored_value, text("'lax $[*]'"), type_=JSONB).label("item")
    return [
        RecordGroup(value, count, replace(record_filter, field_value=FieldValueFilter(key, value)))
        for value, count in count_groups(member, record_filter, item)
    ]


def measure_step_times(member: Member, open_filter: RecordFilter) -> list[RecordGroup]:
    """Average the step entries that are still open or ended within STEP_TIME_PERIOD. `count` has the open ones."""
    now = get_current_time()
    period_start = now - STEP_TIME_PERIOD
    open_entries = select(
        Record.process_id,
        Record.current_step_id.label("step_id"),
        (literal(now) - Record.step_entered_at).label("duration"),
        literal(1).label("open_count"),
    ).where(build_filter_predicate(member, open_filter))
    ended_entries = (
        select(
            Record.process_id,
            HistoryEntry.from_step_id,
            HistoryEntry.at - HistoryEntry.from_step_entered_at,
            literal(0),
        )
        .join(HistoryEntry, HistoryEntry.record_id == Record.id)
        .where(
            build_filter_predicate(member, replace(open_filter, statuses=[], step_ids=[])),
            # Implied by the next condition, but indexed.
            Record.updated_at >= period_start,
            HistoryEntry.at >= period_start,
            HistoryEntry.from_step_entered_at.is_not(None),
        )
    )
    if open_filter.step_ids:
        ended_entries = ended_entries.where(HistoryEntry.from_step_id.in_(open_filter.step_ids))
    entries = union_all(open_entries, ended_entries).subquery().c
    average_duration = func.avg(entries.duration)
    statement = (
        select(entries.process_id, entries.step_id, func.sum(entries.open_count), average_duration)
        .group_by(entries.process_id, entries.step_id)
        .order_by(average_duration.desc(), entries.step_id)
        .limit(ROW_LIMIT)
    )
    return [
        RecordGroup(
            step_id,
            open_count,
            replace(open_filter, process_ids=[process_id], step_ids=[step_id]),
            round(duration.total_seconds()),
        )
        for process_id, step_id, open_count, duration in db.session.execute(statement)
    ]
