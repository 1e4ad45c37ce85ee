import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, select

from formlane.access.predicates import Predicate, build_readable_predicate, build_visible_process_predicate, cache_sql
from formlane.access.read_guards import fetch_verified_rows
from formlane.access.rules import Member
from formlane.core.database import db
from formlane.members.models import MembershipStatus
from formlane.members.profiles import list_member_profiles
from formlane.processes.models import Process
from formlane.records.definitions import SerializedRecord
from formlane.records.models import Record
from formlane.records.queries.loading import SERIALIZED_ROWS_STATEMENT, select_serialized_records
from formlane.search.documents import ID_FRAGMENT_PATTERN, LINE_SEPARATOR, RECORD_ID_KEY, RECORD_NUMBER_KEY
from formlane.search.normalization import normalize_text
from formlane.search.plans import NEWEST_FIRST, PATTERN_NAME, plan_search
from formlane.search.predicates import build_like_pattern

RECORD_NUMBER_PATTERN = re.compile(r"\w+-\d+")
HAS_RECORD_NUMBER = Record.record_number == bindparam("record_number")


class MatchSource(StrEnum):
    FIELD = "field"
    RECORD_NUMBER = "recordNumber"
    ID = "id"


MATCH_SOURCE_BY_KEY = {RECORD_NUMBER_KEY: MatchSource.RECORD_NUMBER, RECORD_ID_KEY: MatchSource.ID}


@dataclass(frozen=True)
class SearchMatch:
    source: MatchSource
    field_key: str | None


@dataclass(frozen=True)
class SearchResults:
    records: list[SerializedRecord]
    match_by_record_id: dict[str, SearchMatch]
    has_more_records: bool
    processes: list[Process]
    members: list[Row[*tuple[Any, ...]]]


@cache_sql
def build_matches_statement(member: Member, predicate: Predicate, limit: int) -> Select[*tuple[Any, ...]]:
    matches = (
        SERIALIZED_ROWS_STATEMENT.add_columns(Record.updated_at, Record.search_keys, Record.search_text)
        .where(build_readable_predicate(member), predicate)
        .order_by(*NEWEST_FIRST)
        .limit(limit)
        .subquery()
    )
    statement = select_serialized_records(matches, matches.c.search_keys, matches.c.search_text)
    return statement.order_by(matches.c.updated_at.desc(), matches.c.id.desc())


def build_ranked_predicates(member: Member, query: str, limit: int) -> Iterator[Predicate]:
    """Yield the best kind of match first. Without ranks, the ids that contain "142" would displace EXP-142."""
    search_text, scope = normalize_text(query), [build_readable_predicate(member)]
    if RECORD_NUMBER_PATTERN.fullmatch(search_text):
        yield HAS_RECORD_NUMBER
    if ID_FRAGMENT_PATTERN.fullmatch(search_text):
        yield plan_search(member, query, scope, limit, excluded_keys=frozenset([RECORD_ID_KEY]))
    yield plan_search(member, query, scope, limit)


def get_first_match(line_by_key: dict[str, str], hidden_keys: frozenset[str], search_text: str) -> SearchMatch:
    key = next(key for key, line in line_by_key.items() if key not in hidden_keys and search_text in line)
    source = MATCH_SOURCE_BY_KEY.get(key, MatchSource.FIELD)
    return SearchMatch(source, key if source == MatchSource.FIELD else None)


def find_records(member: Member, query: str, limit: int) -> list[tuple[SerializedRecord, SearchMatch]]:
    search_text = normalize_text(query)
    parameters = {PATTERN_NAME: build_like_pattern(query), "record_number": query.strip().upper()}
    result_by_id = {}
    for predicate in build_ranked_predicates(member, query, limit):
        statement = build_matches_statement(member, predicate, limit)
        for keys, text, *columns in fetch_verified_rows(statement, parameters):
            record = SerializedRecord(*columns)
            line_by_key = dict(zip(keys, text.split(LINE_SEPARATOR), strict=True))
            hidden_keys = member.get_access(UUID(record.process_id)).hidden_field_keys
            result_by_id[record.id] = (record, get_first_match(line_by_key, hidden_keys, search_text))
        if len(result_by_id) >= limit:
            break
    return list(result_by_id.values())[:limit]


def search_workspace(member: Member, query: str, limit: int) -> SearchResults:
    search_text = normalize_text(query)
    if not search_text:
        return SearchResults(records=[], match_by_record_id={}, has_more_records=False, processes=[], members=[])
    results = find_records(member, query, limit + 1)
    processes = db.session.scalars(
        select(Process).where(build_visible_process_predicate(member)).order_by(Process.name)
    )
    return SearchResults(
        records=[record for record, _ in results[:limit]],
        match_by_record_id={record.id: match for record, match in results[:limit]},
        has_more_records=len(results) > limit,
        processes=[process for process in processes if search_text in normalize_text(process.name)][:limit],
        members=[
            profile
            for profile in list_member_profiles(member.workspace_id)
            if profile.status == MembershipStatus.ACTIVE and search_text in normalize_text(profile.display_name)
        ][:limit],
    )
