"""Chooses how a page of search results is found.

PostgreSQL estimates how many records hold a text, but not how many hold its trigrams, which is what the trigram index
takes time for. Its plan suits a single word. For other texts, a lookup can replace it: a predicate that is quicker to
evaluate, and that every record of the page meets. The choice never changes the result.
"""

import re
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, and_, any_, func, literal, or_, select, text

from formlane.access.predicates import Predicate, cache_sql
from formlane.access.rules import Member
from formlane.core.database import fetch_rows
from formlane.records.models import HAS_NON_ASCII_TEXT, Record
from formlane.search.documents import ID_FRAGMENT_PATTERN
from formlane.search.normalization import normalize_text
from formlane.search.predicates import (
    build_search_predicate,
    build_substring_pattern,
    build_text_predicate,
    get_representative_text,
    hide_from_planner,
)

PATTERN_NAME = "search_pattern"
NEWEST_FIRST = (Record.updated_at.desc(), Record.id.desc())
# Beyond this number of candidates, a trigram lookup takes far longer than PostgreSQL assumes.
MAX_LOOKUP_RECORD_COUNT = 10_000
# Half the share of one of the 100 texts in PostgreSQL's statistics.
MIN_COMMON_SHARE = 0.005
# A candidate of the trigram index costs as much as five scanned records, so a scan that fails adds about 40%.
SCANNED_RECORDS_PER_CANDIDATE = 2

ASCII_PAIR_PATTERN = re.compile(r"[a-z0-9]{2}")
LONG_NUMBER_PATTERN = re.compile(r"\w+(?P<suffix>-\d{4,})")
ESTIMATE_STATEMENT = text("EXPLAIN (FORMAT JSON) SELECT FROM records WHERE search_text LIKE ALL (:patterns)")


def estimate_record_count(*texts: str) -> int:
    """Return PostgreSQL's estimate of the records of all workspaces that hold each of the normalized `texts`."""
    ((plans,),) = fetch_rows(ESTIMATE_STATEMENT, {"patterns": list(map(build_substring_pattern, texts))})
    return int(plans[0]["Plan"]["Plan Rows"])


def is_common_text(search_text: str) -> bool:
    return estimate_record_count(search_text) >= estimate_record_count() * MIN_COMMON_SHARE


def find_pair_lookup(pair: str) -> Predicate | None:
    """Look up the trigrams that start with two characters. Only a record's id can end its text without a third one."""
    if ID_FRAGMENT_PATTERN.fullmatch(pair) or estimate_record_count(pair) > MAX_LOOKUP_RECORD_COUNT:
        return None
    # pg_trgm expands a character class into one trigram for each of its characters, but only a small class.
    precedes_ascii = Record.search_text.regexp_match(literal(f"{pair}[[:ascii:]]", literal_execute=True))
    return or_(precedes_ascii, and_(build_text_predicate(pair), HAS_NON_ASCII_TEXT))


def find_number_lookup(suffix: str) -> Predicate | None:
    """Look up a record number without its prefix, whose index entries list every record of the process."""
    return None if estimate_record_count(suffix) > MAX_LOOKUP_RECORD_COUNT else build_text_predicate(suffix)


def select_scanned_ids(
    is_match: Predicate, newest_ids: Select[UUID], match_limit: int | None, scan_limit: int
) -> ScalarSelect[Any]:
    """Select an array of the first `match_limit` matches of `newest_ids`, or NULL if that takes `scan_limit` rows."""
    row_number = func.row_number().over(order_by=NEWEST_FIRST).label("row_number")
    scanned = (
        newest_ids.add_columns(Record.updated_at, is_match.label("is_match"), row_number)
        .limit(literal(scan_limit, literal_execute=True))
        .subquery()
    )
    found = (
        select(scanned.c.id, scanned.c.row_number)
        .where(or_(scanned.c.is_match, scanned.c.row_number == scan_limit))
        .order_by(scanned.c.updated_at.desc(), scanned.c.id.desc())
        .limit(match_limit)
        .subquery()
    )
    is_complete = func.count().filter(found.c.row_number == scan_limit) == 0
    return select(func.coalesce(func.array_agg(found.c.id), text("'{}'"))).having(is_complete).scalar_subquery()


def find_phrase_lookup(
    phrase: str, is_match: Predicate, scope: Sequence[Predicate], match_limit: int | None
) -> Predicate | None:
    """Scan the newest records first. No trigram spans two words, so the index returns each record that has them all."""
    # Each word keeps its adjacent spaces, because trigrams do tell where a word starts and ends.
    words = set(phrase.replace(" ", " \n ").split("\n"))
    candidate_count = estimate_record_count(*words)
    if candidate_count <= MAX_LOOKUP_RECORD_COUNT or is_common_text(phrase):
        return None
    newest_ids = select(Record.id).where(*scope).order_by(*NEWEST_FIRST).correlate(None)
    scanned_ids = select_scanned_ids(is_match, newest_ids, match_limit, candidate_count * SCANNED_RECORDS_PER_CANDIDATE)
    indexed_ids = func.array(newest_ids.where(is_match).limit(match_limit).scalar_subquery())
    # PostgreSQL runs the second subquery only if the first is NULL.
    return Record.id == any_(func.coalesce(scanned_ids, indexed_ids))


@cache_sql
def build_shared_predicate(member: Member, representative_text: str, excluded_keys: frozenset[str]) -> Predicate:
    return build_search_predicate(member, representative_text, PATTERN_NAME, excluded_keys)


def plan_search(
    member: Member,
    search_text: str,
    scope: Sequence[Predicate],
    match_limit: int | None,
    excluded_keys: frozenset[str] = frozenset(),
) -> Predicate:
    """Like `build_search_predicate`, for the newest `match_limit` matches within `scope`, or for all if it is None.

    The statement's execution must pass the `build_like_pattern` of `search_text` as PATTERN_NAME.
    """
    is_match = build_shared_predicate(member, get_representative_text(search_text), excluded_keys)
    normalized_text, lookup = normalize_text(search_text), None
    if ASCII_PAIR_PATTERN.fullmatch(normalized_text):
        lookup = find_pair_lookup(normalized_text)
    elif number := LONG_NUMBER_PATTERN.fullmatch(normalized_text):
        lookup = find_number_lookup(number["suffix"])
    elif " " in normalized_text:
        lookup = find_phrase_lookup(normalized_text, is_match, scope, match_limit)
    return is_match if lookup is None else and_(hide_from_planner(is_match), lookup)
