"""Chooses how a page of search results is found.

PostgreSQL estimates how many records hold a text, but not how many hold its trigrams, which is what the trigram index
takes time for. Its plan suits a single word. For other texts, a lookup can replace it: a predicate that is quicker to
evaluate, and that every record of the page meets. The choice never changes the result.
"""

import re
from collections.abc import Sequence

from sqlalchemy import and_, any_, func, literal, or_, select

from formlane.access.predicates import Predicate, cache_sql
from formlane.access.rules import Member
from formlane.core.query_plans import hide_from_planner
from formlane.records.models import HAS_NON_ASCII_TEXT, Record
from formlane.search.documents import ID_FRAGMENT_PATTERN
from formlane.search.estimates import estimate_record_count
from formlane.search.normalization import normalize_text
from formlane.search.predicates import (
    UNINDEXED_TEXT,
    bind_like_pattern,
    build_search_predicate,
    build_text_predicate,
    get_representative_text,
)

PATTERN_NAME = "search_pattern"
NEWEST_FIRST = (Record.updated_at.desc(), Record.id.desc())
# Beyond this number of candidates, a trigram lookup takes far longer than PostgreSQL assumes.
MAX_CANDIDATE_COUNT = 10_000
# PostgreSQL scans by itself for a phrase that one of the 100 texts in its statistics holds.
MIN_COMMON_SHARE = 0.005
# A scan of a smaller scope may skip many other records for each of its own.
MIN_SCANNED_SCOPE_SHARE = 0.25
# A candidate of the trigram index costs as much as five scanned records, so a scan that fails adds about 40%.
SCANNED_RECORDS_PER_CANDIDATE = 2

WORD_PATTERN = re.compile(r"\w{3,}")
ASCII_PAIR_PATTERN = re.compile(r"[a-z0-9]{2}")
LONG_NUMBER_PATTERN = re.compile(r"\w+(?P<suffix>-\d{4,})")


def is_single_word(search_text: str) -> bool:
    """For such a text, `plan_search` adds no lookup and returns a cached predicate."""
    return WORD_PATTERN.fullmatch(normalize_text(search_text)) is not None


def find_pair_lookup(pair: str) -> Predicate | None:
    """Look up the trigrams that start with two characters. Only a record's id can end its text without a third one."""
    has_pair = build_text_predicate(pair)
    if ID_FRAGMENT_PATTERN.fullmatch(pair) or estimate_record_count(has_pair) > MAX_CANDIDATE_COUNT:
        return None
    # pg_trgm expands a character class into one trigram for each of its characters, but only a small class.
    precedes_ascii = Record.search_text.regexp_match(literal(f"{pair}[[:ascii:]]", literal_execute=True))
    return or_(precedes_ascii, and_(has_pair, HAS_NON_ASCII_TEXT))


def find_number_lookup(suffix: str) -> Predicate | None:
    """Look up a record number without its prefix, whose index entries list every record of the process."""
    has_suffix = build_text_predicate(suffix)
    return None if estimate_record_count(has_suffix) > MAX_CANDIDATE_COUNT else has_suffix


def build_scan_lookup(is_match: Predicate, scope: Sequence[Predicate], match_limit: int, scan_limit: int) -> Predicate:
    """Take `match_limit` matches from the newest `scan_limit` records. If those have fewer, search all of `scope`."""
    newest_ids = select(Record.id).where(*scope).order_by(*NEWEST_FIRST).correlate(None)
    scanned = newest_ids.add_columns(Record.updated_at, is_match.label("is_match")).limit(scan_limit).subquery().c
    matches = select(scanned.id).where(scanned.is_match).order_by(scanned.updated_at.desc(), scanned.id.desc())
    scanned_ids = select(func.array_agg(matches.limit(match_limit).subquery().c.id)).having(func.count() == match_limit)
    searched_ids = func.array(newest_ids.where(is_match).limit(match_limit).scalar_subquery())
    # Subqueries share the page's snapshot, so a concurrent write cannot shorten it. The second one runs only if needed.
    return Record.id == any_(func.coalesce(scanned_ids.scalar_subquery(), searched_ids))


def find_phrase_lookup(
    phrase: str, is_match: Predicate, scope: Sequence[Predicate], match_limit: int | None
) -> Predicate | None:
    """No trigram spans two words, so the index's candidates are the records that have the words in any order."""
    # Each word keeps its adjacent spaces, because trigrams do tell where a word starts and ends.
    words = set(phrase.replace(" ", " \n ").split("\n"))
    candidate_count = estimate_record_count(*(Record.search_text.contains(word, autoescape=True) for word in words))
    if candidate_count <= MAX_CANDIDATE_COUNT:
        return None
    total_count, has_phrase = estimate_record_count(), UNINDEXED_TEXT.like(bind_like_pattern(phrase))
    if estimate_record_count(has_phrase) >= total_count * MIN_COMMON_SHARE:
        return None
    scope_count = estimate_record_count(*scope)
    # Either estimate can be wrong by a factor of two.
    if scope_count * 2 <= candidate_count:
        return has_phrase
    if match_limit and scope_count >= total_count * MIN_SCANNED_SCOPE_SHARE:
        return build_scan_lookup(is_match, scope, match_limit, candidate_count * SCANNED_RECORDS_PER_CANDIDATE)
    return None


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
