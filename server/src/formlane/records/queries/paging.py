"""Sorts the record list and pages through it by keyset."""

import operator
from datetime import datetime
from typing import Any
from uuid import UUID

from msgspec.structs import replace
from sqlalchemy import ColumnElement, Select, and_, case, func, literal, or_, tuple_
from sqlalchemy.dialects.postgresql import JSONB

from formlane.access.predicates import Predicate, cache_sql
from formlane.access.read_guards import fetch_verified_rows
from formlane.access.rules import Member
from formlane.core.http.cursors import decode_cursor, encode_cursor
from formlane.core.query_plans import inline_constants
from formlane.records.definitions import SerializedRecord
from formlane.records.models import Record
from formlane.records.queries.definitions import RecordFilter, RecordPage, RecordSort, SortDirection, SortKey
from formlane.records.queries.filters import build_search_scope, is_state_query
from formlane.records.queries.loading import RECORD_TABLE, SERIALIZED_ROWS_STATEMENT, select_serialized_records
from formlane.records.queries.task_plans import build_task_lookup
from formlane.records.queries.visible_fields import require_visible_field
from formlane.search.plans import PATTERN_NAME, is_single_word, plan_search
from formlane.search.predicates import build_like_pattern, build_normalized_value, get_representative_text

COLUMN_BY_SORT_KEY = {
    SortKey.UPDATED_AT: RECORD_TABLE.c.updated_at,
    SortKey.CREATED_AT: RECORD_TABLE.c.created_at,
    SortKey.DUE_AT: RECORD_TABLE.c.due_at,
}
NEWEST_FIRST_SORT = RecordSort(SortKey.UPDATED_AT, SortDirection.DESCENDING)
NULLABLE_SORT_KEYS = {SortKey.DUE_AT, SortKey.FIELD}
# The cursor holds the sort value, so a long text sorts by its prefix.
SORT_PREFIX_LENGTH = 100


@cache_sql
def build_sort_value(member: Member, process_ids: tuple[UUID, ...], sort: RecordSort) -> ColumnElement[Any]:
    if sort.by != SortKey.FIELD:
        return COLUMN_BY_SORT_KEY[sort.by]
    has_field = Record.process_id.in_(require_visible_field(member, process_ids, sort.field_key, "sort.fieldKey"))
    # Text sorts by its normalized form. Other values sort as jsonb, which compares numbers numerically.
    text_prefix = func.to_jsonb(func.left(build_normalized_value(sort.field_key), SORT_PREFIX_LENGTH))
    return case((has_field, func.coalesce(text_prefix, Record.values[sort.field_key], type_=JSONB)))


def build_order(
    sort_value: ColumnElement[Any], sort: RecordSort, record_id: ColumnElement[UUID] = RECORD_TABLE.c.id
) -> list[ColumnElement[Any]]:
    is_ascending = sort.direction == SortDirection.ASCENDING
    value_order = sort_value.asc() if is_ascending else sort_value.desc()
    id_order = record_id.asc() if is_ascending else record_id.desc()
    # NULLS LAST prevents a backward index scan, even on a NOT NULL column.
    return [value_order.nulls_last() if sort.by in NULLABLE_SORT_KEYS else value_order, id_order]


def build_cursor_predicate(sort_value: ColumnElement[Any], sort: RecordSort, cursor: str) -> Predicate:
    position_type = tuple[Any, UUID] if sort.by == SortKey.FIELD else tuple[datetime | None, UUID]
    last_value, last_id = decode_cursor(cursor, position_type, "cursor")
    is_after = operator.gt if sort.direction == SortDirection.ASCENDING else operator.lt
    if last_value is None:
        return and_(sort_value.is_(None), is_after(Record.id, last_id))
    last_position = tuple_(literal(last_value, sort_value.type), literal(last_id))
    is_later: Predicate = is_after(tuple_(sort_value, Record.id), last_position)
    return or_(is_later, sort_value.is_(None)) if sort.by in NULLABLE_SORT_KEYS else is_later


def build_page_statement(
    sort_value: ColumnElement[Any], sort: RecordSort, limit: int, *predicates: Predicate
) -> Select[*tuple[Any, ...]]:
    page = (
        SERIALIZED_ROWS_STATEMENT.add_columns(sort_value.label("sort_value"))
        .where(*predicates)
        .order_by(*build_order(sort_value, sort))
        .limit(limit)
        .subquery()
    )
    order = build_order(page.c.sort_value, sort, page.c.id)
    return select_serialized_records(page, page.c.sort_value).order_by(*order)


# A cursor is used once and has no size limit, so later pages stay out of the cache.
build_first_page_statement = cache_sql(build_page_statement)
build_literal_statement = cache_sql(inline_constants)


def is_frequent_query(member: Member, record_filter: RecordFilter, sort: RecordSort) -> bool:
    """Whether the SQL depends only on a role, processes and statuses, apart from a searched word."""
    if record_filter.step_ids or sort.by == SortKey.FIELD:
        return False
    if record_filter.search_text and not is_single_word(record_filter.search_text):
        return False
    return is_state_query(member, replace(record_filter, search_text=None))


def load_record_page(
    member: Member, record_filter: RecordFilter, sort: RecordSort, limit: int, cursor: str | None = None
) -> RecordPage:
    is_frequent = not cursor and is_frequent_query(member, record_filter, sort)
    parameters = {}
    if search_text := record_filter.search_text:
        parameters[PATTERN_NAME] = build_like_pattern(search_text)
        record_filter = replace(record_filter, search_text=get_representative_text(search_text))
    sort_value = build_sort_value(member, record_filter.process_ids, sort)
    predicates = [build_search_scope(member, record_filter)]
    if record_filter.my_tasks:
        predicates.append(build_task_lookup(member, limit))
    if cursor:
        predicates.append(build_cursor_predicate(sort_value, sort, cursor))
    if search_text:
        match_limit = limit + 1 if sort == NEWEST_FIRST_SORT else None
        predicates = [*predicates, plan_search(member, search_text, predicates, match_limit)]
    build_statement = build_page_statement if cursor else build_first_page_statement
    statement = build_statement(sort_value, sort, limit + 1, *predicates)
    if record_filter.field_value:
        statement = statement.execution_options(prepare=False)
    elif is_frequent:
        statement = build_literal_statement(statement)
    rows = fetch_verified_rows(statement, parameters, is_shared=is_frequent)
    records = [SerializedRecord(*row[1:]) for row in rows[:limit]]
    if len(rows) <= limit:
        return RecordPage(records, next_cursor=None)
    return RecordPage(records, encode_cursor((rows[limit - 1][0], records[-1].id)))
