"""Chooses how a page of tasks is found.

PostgreSQL assumes that every member has some share of the open records, and reads them in sort order until the page
is full. For a member with less than a page of tasks, it would read all of them.
"""

from sqlalchemy import Executable, any_, func, select, true

from formlane.access.predicates import Predicate, build_task_predicate, cache_sql
from formlane.access.rules import Member
from formlane.core.database import fetch_rows
from formlane.records.models import Record
from formlane.workflows.definitions import RecordStatus

SAMPLE_SIZE = 500


@cache_sql
def build_sample_statement(member: Member) -> Executable:
    """Count the tasks of `member` among the workspace's newest SAMPLE_SIZE open records."""
    sample = (
        select(build_task_predicate(member).label("is_task"))
        .where(Record.workspace_id == member.workspace_id, Record.status == RecordStatus.OPEN)
        .order_by(Record.updated_at.desc())
        .limit(SAMPLE_SIZE)
        .subquery()
    )
    return select(func.count().label("task_count")).where(sample.c.is_task)


@cache_sql
def build_indexed_lookup(member: Member) -> Predicate:
    task_ids = select(Record.id).where(build_task_predicate(member)).correlate(None)
    return Record.id == any_(func.array(task_ids.scalar_subquery()))


def build_task_lookup(member: Member, page_size: int) -> Predicate:
    """Return a predicate that every task meets. If tasks are few, it makes the query start from the assignee index."""
    has_many_tasks = fetch_rows(build_sample_statement(member))[0].task_count > page_size
    return true() if has_many_tasks else build_indexed_lookup(member)
