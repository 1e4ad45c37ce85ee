"""SQL over the search columns of a record."""

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    all_,
    and_,
    bindparam,
    case,
    func,
    literal,
    select,
)

from formlane.access.predicates import Predicate, cache_sql
from formlane.access.rules import Member
from formlane.core.query_plans import hide_from_planner
from formlane.records.models import Record
from formlane.search.documents import LINE_SEPARATOR
from formlane.search.normalization import normalize_text

LIKE_ESCAPES = str.maketrans({"\\": r"\\", "%": r"\%", "_": r"\_"})
# Another collation rules the trigram index out.
UNINDEXED_TEXT = Record.search_text.collate("C")
LINES = (
    func.unnest(Record.search_keys, func.string_to_array(Record.search_text, LINE_SEPARATOR))
    .table_valued("search_key", "line")
    .render_derived()
)


def build_remaining_text(excluded_keys: frozenset[str]) -> SQLColumnExpression[str]:
    """The search text without the lines of `excluded_keys`."""
    if not excluded_keys:
        return Record.search_text
    keys = literal(sorted(excluded_keys), Record.search_keys.type)
    other_lines = select(func.string_agg(LINES.c.line, LINE_SEPARATOR)).where(LINES.c.search_key != all_(keys))
    return case((Record.search_keys.overlap(keys), other_lines.scalar_subquery()), else_=Record.search_text)


@cache_sql
def build_visible_text(member: Member, excluded_keys: frozenset[str]) -> SQLColumnExpression[str]:
    restricted_texts = [
        (Record.process_id == process_id, build_remaining_text(hidden_keys | excluded_keys))
        for process_id in member.access_by_process_id
        if (hidden_keys := member.get_access(process_id).hidden_field_keys)
    ]
    default_text = build_remaining_text(excluded_keys)
    return case(*restricted_texts, else_=default_text) if restricted_texts else default_text


def build_like_pattern(search_text: str) -> str:
    return f"%{normalize_text(search_text).translate(LIKE_ESCAPES)}%"


def has_trigram(search_text: str) -> bool:
    return len(normalize_text(search_text)) >= 3


def get_representative_text(search_text: str) -> str:
    """Return a text whose predicate has the same SQL, so that searches share cached statements."""
    return "xxx" if has_trigram(search_text) else "x"


def bind_like_pattern(search_text: str, parameter_name: str | None = None) -> ColumnElement[str]:
    # A rare term needs the trigram index and a common one the sort index. The pattern is sent as an escaped literal,
    # because PostgreSQL would reuse one plan for every value of a prepared statement's parameter.
    return bindparam(parameter_name, build_like_pattern(search_text), Text, literal_execute=True)


def build_text_predicate(search_text: str, parameter_name: str | None = None) -> Predicate:
    """Select the records that hold `search_text` under any key, hidden or not."""
    pattern = bind_like_pattern(search_text, parameter_name)
    # For a pattern without a trigram, PostgreSQL might read the whole index.
    return (Record.search_text if has_trigram(search_text) else UNINDEXED_TEXT).like(pattern)


def build_search_predicate(
    member: Member, search_text: str, parameter_name: str | None = None, excluded_keys: frozenset[str] = frozenset()
) -> Predicate:
    """Select the records that hold `search_text` under a key that `member` can see.

    An execution can search for another text by passing its `build_like_pattern` as `parameter_name`.
    """
    has_text = build_text_predicate(search_text, parameter_name)
    visible_text = build_visible_text(member, excluded_keys)
    if visible_text is Record.search_text:
        return has_text
    # PostgreSQL would multiply the selectivity of both conditions and take every term for rare.
    return and_(has_text, hide_from_planner(visible_text.like(bind_like_pattern(search_text, parameter_name))))


def build_normalized_value(field_key: str) -> ColumnElement[str]:
    """The field's line of the search text, or NULL if the field is blank or not searchable."""
    return func.split_part(Record.search_text, LINE_SEPARATOR, func.array_position(Record.search_keys, field_key))
