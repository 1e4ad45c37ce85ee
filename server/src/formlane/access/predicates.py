"""The access rules as SQL predicates, for queries over many rows."""

from collections.abc import Callable
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_, true

from formlane.access.rules import ADMIN_ACCESS, Member, ProcessAccess, Scope
from formlane.core.models import build_in_predicate
from formlane.processes.models import Process
from formlane.records.models import Record, RecordCount
from formlane.workflows.definitions import RecordStatus

Predicate = ColumnElement[bool]

# For a function that builds SQL from its arguments alone, which takes longer than running that SQL.
# Members are equal only if all of their permissions are, so no entry serves a revoked permission.
# An argument that is itself SQL is compared by identity.
cache_sql = lru_cache(maxsize=1024)


def build_process_predicate(member: Member, is_included: Callable[[ProcessAccess], bool]) -> Predicate:
    """Select the records of each process for which `is_included` accepts the member's access."""
    if member.is_admin:
        return true() if is_included(ADMIN_ACCESS) else false()
    process_ids = [process_id for process_id, access in member.access_by_process_id.items() if is_included(access)]
    return build_in_predicate(Record.process_id, process_ids)


def build_exclusion_predicate(user_id: UUID) -> Predicate:
    return and_(Record.prevent_self_approval, Record.submitter_id == user_id)


def build_delegated_predicate(member: Member) -> Predicate:
    """Select the records that wait for `member` as a delegate."""
    delegator_predicates = [
        and_(
            Record.assignee_ids.overlap([delegator.user_id, delegator.role_id]),
            ~build_exclusion_predicate(delegator.user_id),
        )
        for delegator in member.delegators
    ]
    if not delegator_predicates:
        return false()
    return and_(or_(*delegator_predicates), ~Record.is_returned, ~build_exclusion_predicate(member.user_id))


def is_create_only(access: ProcessAccess) -> bool:
    return access.create and access.read == Scope.NONE


def build_read_scope_predicate(member: Member) -> Predicate:
    """Select, among the workspace's records, those that the member's `read` permissions cover, deleted or not."""
    return or_(
        build_process_predicate(member, lambda access: access.read == Scope.ALL),
        and_(
            build_process_predicate(member, lambda access: access.read == Scope.OWN),
            Record.submitter_id == member.user_id,
        ),
        and_(
            build_process_predicate(member, lambda access: access.read == Scope.OWN and access.act),
            or_(Record.all_assignee_ids.overlap(member.assignee_ids), build_delegated_predicate(member)),
        ),
        and_(
            build_process_predicate(member, is_create_only), Record.is_returned, Record.submitter_id == member.user_id
        ),
    )


def build_temporary_access_predicate(member: Member) -> Predicate:
    """Select the records that `member` reads, or may have read, only for as long as they wait for the member."""
    were_delegated = [
        Record.all_assignee_ids.overlap([delegator.user_id, delegator.role_id]) for delegator in member.delegators
    ]
    return or_(
        and_(build_process_predicate(member, lambda access: access.act), or_(false(), *were_delegated)),
        and_(build_process_predicate(member, is_create_only), Record.all_assignee_ids.contains([member.user_id])),
    )


@cache_sql
def build_readable_predicate(member: Member) -> Predicate:
    """Select the records that `member` may read, without deleted ones."""
    return and_(Record.workspace_id == member.workspace_id, ~Record.deleted, build_read_scope_predicate(member))


@cache_sql
def build_readable_counts_predicate(member: Member) -> Predicate:
    """Select the stored counts of the processes in which `member` reads every record."""
    in_workspace = RecordCount.workspace_id == member.workspace_id
    if member.is_admin:
        return in_workspace
    process_ids = [process_id for process_id, access in member.access_by_process_id.items() if access.read == Scope.ALL]
    return and_(in_workspace, build_in_predicate(RecordCount.process_id, process_ids))


def build_deleted_predicate(member: Member) -> Predicate:
    """Select the deleted records that `member` may read."""
    return and_(
        Record.workspace_id == member.workspace_id,
        Record.deleted,
        build_process_predicate(member, lambda access: access.admin),
    )


@cache_sql
def build_task_predicate(member: Member) -> Predicate:
    """Select, among readable records, those that wait for an action by `member`."""
    is_assigned = and_(Record.assignee_ids.overlap(member.assignee_ids), ~build_exclusion_predicate(member.user_id))
    return and_(
        Record.status == RecordStatus.OPEN,
        or_(is_assigned, build_delegated_predicate(member)),
        or_(build_process_predicate(member, lambda access: access.act), Record.is_returned),
    )


def build_visible_process_predicate(member: Member) -> Predicate:
    return Process.id.in_(member.visible_process_ids)
