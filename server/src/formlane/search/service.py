import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from sqlalchemy import Row, select

from formlane.access.predicates import Predicate, build_readable_predicate, build_visible_process_predicate
from formlane.access.rules import Member
from formlane.core.database import db, fetch_rows
from formlane.members.models import MembershipStatus
from formlane.processes.models import Process
from formlane.records.definitions import RecordData
from formlane.records.models import Record
from formlane.records.queries.loading import RECORDS_STATEMENT
from formlane.search.documents import LINE_SEPARATOR, RECORD_ID_KEY, RECORD_NUMBER_KEY
from formlane.search.normalization import normalize_text
from formlane.search.predicates import build_search_predicate
from formlane.snapshots.service import list_member_profiles

RECORD_NUMBER_PATTERN = re.compile(r"\w+-\d+")
ID_FRAGMENT_PATTERN = re.compile(r"[0-9a-f-]+")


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
    records: list[RecordData]
    match_by_record_id: dict[str, SearchMatch]
    has_more_records: bool
    processes: list[Process]
    members: list[Row[*tuple[Any, ...]]]


def build_ranked_predicates(member: Member, query: str) -> list[Predicate]:
    """Return the best kind of match first. Without ranks, the ids that contain "142" would displace EXP-142."""
    search_text = normalize_text(query)
    predicates = []
    if RECORD_NUMBER_PATTERN.fullmatch(search_text):
        predicates.append(Record.record_number == query.strip().upper())
    if ID_FRAGMENT_PATTERN.fullmatch(search_text):
        predicates.append(build_search_predicate(member, search_text, excluded_keys={RECORD_ID_KEY}))
    return [*predicates, build_search_predicate(member, search_text)]


def find_record_rows(member: Member, query: str, limit: int) -> Sequence[Row[*tuple[Any, ...]]]:
    """Each row has the columns of RecordData, then `search_keys` and `search_text`."""
    statement = (
        RECORDS_STATEMENT.add_columns(Record.search_keys, Record.search_text)
        .where(build_readable_predicate(member))
        .order_by(Record.updated_at.desc(), Record.id.desc())
        .limit(limit)
    )
    row_by_id = {}
    for predicate in build_ranked_predicates(member, query):
        row_by_id.update({row.id: row for row in fetch_rows(statement.where(predicate))})
        if len(row_by_id) >= limit:
            break
    return list(row_by_id.values())[:limit]


def get_first_match(member: Member, row: Row[*tuple[Any, ...]], search_text: str) -> SearchMatch:
    hidden_keys = member.get_access(row.process_id).hidden_field_keys
    lines = zip(row.search_keys, row.search_text.split(LINE_SEPARATOR), strict=True)
    key = next(key for key, line in lines if key not in hidden_keys and search_text in line)
    source = MATCH_SOURCE_BY_KEY.get(key, MatchSource.FIELD)
    return SearchMatch(source, key if source == MatchSource.FIELD else None)


def search_workspace(member: Member, query: str, limit: int) -> SearchResults:
    search_text = normalize_text(query)
    if not search_text:
        return SearchResults(records=[], match_by_record_id={}, has_more_records=False, processes=[], members=[])
    rows = find_record_rows(member, query, limit + 1)
    processes = db.session.scalars(
        select(Process).where(build_visible_process_predicate(member)).order_by(Process.name)
    )
    return SearchResults(
        records=[RecordData(*row[:-2]) for row in rows[:limit]],
        match_by_record_id={str(row.id): get_first_match(member, row, search_text) for row in rows[:limit]},
        has_more_records=len(rows) > limit,
        processes=[process for process in processes if search_text in normalize_text(process.name)][:limit],
        members=[
            profile
            for profile in list_member_profiles(member.workspace_id)
            if profile.status == MembershipStatus.ACTIVE and search_text in normalize_text(profile.display_name)
        ][:limit],
    )
