"""The change feed: the records of a member's sync scope, in commit order."""

from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto
from typing import Annotated, Any, NamedTuple

import msgspec
from sqlalchemy import Executable, Select, and_, bindparam, func, or_, select, type_coerce
from sqlalchemy.types import NullType

from formlane.access.predicates import (
    Predicate,
    build_deleted_predicate,
    build_process_predicate,
    build_read_scope_predicate,
    build_readable_predicate,
    build_temporary_access_predicate,
    cache_sql,
)
from formlane.access.read_guards import fetch_verified_rows
from formlane.access.rules import Member, Scope
from formlane.core.clock import get_current_time
from formlane.core.compiled_statements import fetch_compiled_rows
from formlane.core.database import fetch_rows
from formlane.core.http.cursors import decode_cursor, encode_cursor
from formlane.core.models import build_in_predicate
from formlane.core.query_plans import hide_from_planner
from formlane.records.definitions import SerializedRecord
from formlane.records.models import Record
from formlane.records.queries.loading import SERIALIZED_ROWS_STATEMENT, select_serialized_records
from formlane.workflows.definitions import RecordStatus
from formlane.workspaces.models import ChangeCounter

FIRST_SYNC_PERIOD = timedelta(days=30)
MAX_SHORT_CHANGE_COUNT = 10_000
SAMPLE_SIZE = 1000
MAX_SPARSE_SHARE = 0.02

IS_UNSEEN = Record.sequence_number.between(bindparam("first_number"), bindparam("last_number"))
IS_AFTER_FIRST_SYNC = Record.sequence_number > bindparam("first_sync_number")
IS_CURRENT = or_(
    IS_AFTER_FIRST_SYNC, Record.status == RecordStatus.OPEN, Record.updated_at > bindparam("first_sync_period_start")
)
# In index order, a sparse feed would read every record. The expression has no index, so the scope's are used.
SPARSE_ORDER = Record.sequence_number + 0
LATEST_NUMBER_STATEMENT = select(ChangeCounter.sequence_number).where(
    ChangeCounter.workspace_id == bindparam("workspace_id")
)

SequenceNumber = Annotated[int, msgspec.Meta(ge=0, le=2**63 - 1)]


class FeedPlan(Enum):
    # Few changes are unseen.
    SHORT = auto()
    # Many are, and many or few of the next ones concern the member.
    DENSE = auto()
    SPARSE = auto()


class FeedCursor(NamedTuple):
    access_version: str
    # The device has every change up to this number.
    sequence_number: SequenceNumber
    # The workspace's latest number when the device's first sync began.
    first_sync_number: SequenceNumber


@dataclass(frozen=True)
class FeedPage:
    records: list[SerializedRecord]
    removed_record_ids: list[str]
    cursor: str
    has_more: bool
    requires_cache_reset: bool = False


def build_sync_scope_predicate(member: Member) -> Predicate:
    return or_(Record.submitter_id == member.user_id, Record.all_assignee_ids.overlap(member.assignee_ids))


def build_feed_predicate(member: Member) -> Predicate:
    # The page lists those of these records that are no longer readable as removed.
    is_temporary = build_temporary_access_predicate(member)
    offline_process_ids = [process.id for process in member.visible_processes if process.is_available_offline]
    return and_(
        Record.workspace_id == member.workspace_id,
        or_(build_read_scope_predicate(member), and_(is_temporary, IS_AFTER_FIRST_SYNC)),
        or_(
            and_(~Record.deleted, or_(build_sync_scope_predicate(member), is_temporary), IS_CURRENT),
            and_(~Record.deleted, build_in_predicate(Record.process_id, offline_process_ids)),
            # A device also caches the readable records that it has listed, so deletions are not limited to the scope.
            and_(Record.deleted, IS_AFTER_FIRST_SYNC),
        ),
    )


@cache_sql
def build_sample_statement(member: Member) -> Executable:
    return select(func.count().label("match_count")).where(IS_UNSEEN, build_feed_predicate(member))


def choose_feed_plan(member: Member, parameters: dict[str, Any]) -> FeedPlan:
    if parameters["last_number"] - parameters["first_number"] < MAX_SHORT_CHANGE_COUNT:
        return FeedPlan.SHORT
    sample_parameters = parameters | {"last_number": parameters["first_number"] + SAMPLE_SIZE}
    match_count: int = fetch_rows(build_sample_statement(member), sample_parameters)[0].match_count
    return FeedPlan.SPARSE if match_count < MAX_SPARSE_SHARE * SAMPLE_SIZE else FeedPlan.DENSE


@cache_sql
def build_page_end_statement(member: Member, limit: int) -> Executable:
    """Select the number that follows the first `limit` unseen records that `member` submitted, from an index alone."""
    statement = select(Record.sequence_number).where(
        IS_UNSEEN,
        IS_CURRENT,
        Record.workspace_id == member.workspace_id,
        Record.submitter_id == member.user_id,
        ~Record.deleted,
        build_process_predicate(member, lambda access: access.read != Scope.NONE),
    )
    return statement.order_by(SPARSE_ORDER).offset(limit).limit(1).execution_options(prepare=False)


@cache_sql
def build_feed_statement(member: Member, limit: int, plan: FeedPlan) -> Select[*tuple[Any, ...]]:
    is_readable = or_(build_readable_predicate(member), build_deleted_predicate(member))
    is_in_feed = build_feed_predicate(member)
    if plan == FeedPlan.SHORT:
        # That leaves PostgreSQL only the index of sequence numbers, so it may keep one plan.
        is_in_feed = and_(Record.workspace_id == member.workspace_id, hide_from_planner(is_in_feed))
    page = (
        SERIALIZED_ROWS_STATEMENT.add_columns(Record.sequence_number, is_readable.label("is_readable"))
        .where(IS_UNSEEN, is_in_feed)
        .order_by(SPARSE_ORDER if plan == FeedPlan.SPARSE else Record.sequence_number)
        .limit(limit)
        .subquery()
    )
    # The driver already returns a bool. With its type, each row would be converted in Python.
    statement = select_serialized_records(page, page.c.sequence_number, type_coerce(page.c.is_readable, NullType()))
    return statement.order_by(page.c.sequence_number).execution_options(prepare=plan == FeedPlan.SHORT)


def load_unseen_page(member: Member, cursor: FeedCursor, latest_number: int, limit: int) -> FeedPage:
    parameters = {
        "first_number": cursor.sequence_number + 1,
        "last_number": latest_number,
        "first_sync_number": cursor.first_sync_number,
        "first_sync_period_start": get_current_time() - FIRST_SYNC_PERIOD,
    }
    last_number, plan = latest_number, choose_feed_plan(member, parameters)
    # A sparse feed reads all of the member's records up to `last_number` before it sorts them.
    if plan == FeedPlan.SPARSE and (page_ends := fetch_rows(build_page_end_statement(member, limit), parameters)):
        last_number = page_ends[0].sequence_number
    run_statement = fetch_compiled_rows if plan == FeedPlan.SHORT else fetch_rows
    rows = run_statement(build_feed_statement(member, limit + 1, plan), parameters | {"last_number": last_number})
    next_number = rows[limit - 1][0] if len(rows) > limit else last_number
    has_more = next_number < latest_number
    page = FeedPage([], [], encode_cursor(cursor._replace(sequence_number=next_number)), has_more)
    for _, is_readable, *columns in rows[:limit]:
        record = SerializedRecord(*columns)
        if is_readable:
            page.records.append(record)
        else:
            page.removed_record_ids.append(record.id)
    return page


def load_feed_page(member: Member, since: str | None, limit: int) -> FeedPage:
    # The counter commits together with the records, so every change up to this number is visible from here on.
    ((latest_number,),) = fetch_verified_rows(
        LATEST_NUMBER_STATEMENT, {"workspace_id": member.workspace_id}, is_shared=True
    )
    first_cursor = FeedCursor(member.access_version, sequence_number=0, first_sync_number=latest_number)
    cursor = decode_cursor(since, FeedCursor, "since") if since else first_cursor
    if cursor.access_version != member.access_version or cursor.sequence_number > latest_number:
        return FeedPage([], [], encode_cursor(first_cursor), has_more=True, requires_cache_reset=True)
    if cursor.sequence_number == latest_number:
        return FeedPage([], [], encode_cursor(cursor), has_more=False)
    return load_unseen_page(member, cursor, latest_number, limit)
