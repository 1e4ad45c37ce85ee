"""Merges the pending lists of the records' GIN indexes in the background.

PostgreSQL leaves that work to the statement that fills a list, which would do it under its workspace's lock.
"""

from sqlalchemy import func, select

from formlane.core.database import db
from formlane.core.models import get_table
from formlane.core.throttling import run_throttled_after_commit
from formlane.records.models import Record

# A merge has a large fixed cost, and each search reads the whole pending list.
CHANGE_COUNT_PER_MERGE = 500
MERGE_INTERVAL_SECONDS = 0.2
MERGE_LOCK_STATEMENT = select(func.pg_try_advisory_xact_lock(func.hashtext(__name__)))
GIN_INDEX_NAMES = [index.name for index in get_table(Record).indexes if index.kwargs.get("postgresql_using") == "gin"]


def merge_pending_lists() -> None:
    with db.engine.begin() as connection:
        # A merge continues until its list is empty, so a second process has nothing to add.
        if connection.scalar(MERGE_LOCK_STATEMENT):
            for index_name in GIN_INDEX_NAMES:
                connection.execute(select(func.gin_clean_pending_list(func.to_regclass(index_name))))


def schedule_index_merge(sequence_number: int) -> None:
    """Call this with the `sequence_number` of each change."""
    if sequence_number % CHANGE_COUNT_PER_MERGE == 0:
        run_throttled_after_commit(merge_pending_lists, interval_seconds=MERGE_INTERVAL_SECONDS)
