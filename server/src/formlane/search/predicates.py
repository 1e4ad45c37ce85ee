"""SQL over the search columns of a record."""

from collections.abc import Set

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, exists, func, literal, true

from formlane.access.predicates import Predicate
from formlane.access.rules import Member
from formlane.records.models import Record
from formlane.search.documents import LINE_SEPARATOR

LIKE_ESCAPES = str.maketrans({"\\": r"\\", "%": r"\%", "_": r"\_"})


def build_substring_predicate(column: SQLColumnExpression[str], search_text: str) -> Predicate:
    # A rare term needs the trigram index and a common one the sort index. The pattern is sent as an escaped literal,
    # because PostgreSQL would reuse one plan for every value of a prepared statement's parameter.
    return column.like(literal(f"%{search_text.translate(LIKE_ESCAPES)}%", literal_execute=True))


def build_line_predicate(search_text: str, excluded_keys: Set[str]) -> Predicate:
    """Select, among records that contain `search_text`, those that contain it outside of `excluded_keys`."""
    if not excluded_keys:
        return true()
    lines = (
        func.unnest(Record.search_keys, func.string_to_array(Record.search_text, LINE_SEPARATOR))
        .table_valued("search_key", "line")
        .render_derived()
    )
    return exists().where(
        lines.c.search_key.not_in(sorted(excluded_keys)), build_substring_predicate(lines.c.line, search_text)
    )


def build_search_predicate(member: Member, search_text: str, excluded_keys: Set[str] = frozenset()) -> Predicate:
    """Select the records that hold the normalized `search_text` under a key that `member` can see."""
    restricted_matches = [
        (Record.process_id == process_id, build_line_predicate(search_text, hidden_keys | excluded_keys))
        for process_id in member.access_by_process_id
        if (hidden_keys := member.get_access(process_id).hidden_field_keys)
    ]
    default_match = build_line_predicate(search_text, excluded_keys)
    return and_(
        build_substring_predicate(Record.search_text, search_text),
        case(*restricted_matches, else_=default_match) if restricted_matches else default_match,
    )


def build_normalized_value(field_key: str) -> ColumnElement[str]:
    """The field's line of the search text, or NULL if the field is blank or not searchable."""
    return func.split_part(Record.search_text, LINE_SEPARATOR, func.array_position(Record.search_keys, field_key))
