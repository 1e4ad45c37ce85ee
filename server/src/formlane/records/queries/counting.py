"""Counts the records of a filter: from RecordCount where it has the answer, and otherwise one by one."""

from collections.abc import Sequence
from typing import Any

import msgspec
from sqlalchemy import ColumnElement, Select, and_, func, select

from formlane.access.predicates import Predicate, build_readable_counts_predicate, cache_sql
from formlane.access.read_guards import fetch_verified_rows
from formlane.access.rules import Member
from formlane.core.models import build_in_predicate
from formlane.core.query_plans import inline_constants
from formlane.records.models import TOTAL_KEY, Record, RecordCount
from formlane.records.queries.definitions import RecordFilter
from formlane.records.queries.filters import build_filter_predicate, build_state_predicates, is_state_query

STORED_COUNT = func.coalesce(func.sum(RecordCount.record_count), 0)
ROW_COUNT = func.count()


class CountSource(msgspec.Struct, frozen=True):
    """`aggregate` over the rows of `model` that match `predicate` is the number of records."""

    model: type[Record | RecordCount]
    predicate: Predicate
    aggregate: ColumnElement[int]

    @property
    def is_stored(self) -> bool:
        return self.model is RecordCount


@cache_sql
def build_stored_source(member: Member, record_filter: RecordFilter, field_key: str = TOTAL_KEY) -> CountSource:
    has_key = build_in_predicate(RecordCount.field_key, {TOTAL_KEY, field_key})
    state_predicates = build_state_predicates(RecordCount, record_filter)
    predicate = and_(build_readable_counts_predicate(member), has_key, *state_predicates)
    return CountSource(RecordCount, predicate, STORED_COUNT)


def build_record_source(member: Member, record_filter: RecordFilter) -> CountSource:
    return CountSource(Record, build_filter_predicate(member, record_filter), ROW_COUNT)


def build_count_source(member: Member, record_filter: RecordFilter) -> CountSource:
    if is_state_query(member, record_filter):
        return build_stored_source(member, record_filter)
    return build_record_source(member, record_filter)


@cache_sql
def build_counts_statement(*sources: CountSource) -> Select[*tuple[Any, ...]]:
    counts = [select(source.aggregate).select_from(source.model).where(source.predicate) for source in sources]
    statement = select(*(count.scalar_subquery() for count in counts))
    return inline_constants(statement) if all(source.is_stored for source in sources) else statement


def count_records(member: Member, record_filters: Sequence[RecordFilter]) -> Sequence[int]:
    """Runs one statement for any number of filters."""
    sources = [build_count_source(member, record_filter) for record_filter in record_filters]
    is_shared = all(source.is_stored for source in sources)
    return fetch_verified_rows(build_counts_statement(*sources), {}, is_shared=is_shared)[0] if sources else ()
