"""The access rules as SQL predicates, for queries over many rows."""

from collections.abc import Callable

from sqlalchemy import ColumnElement, and_, false, or_, true

from formlane.access.rules import ADMIN_ACCESS, Member, ProcessAccess, Scope
from formlane.processes.models import Process
from formlane.records.models import Record
from formlane.workflows.definitions import RecordStatus

Predicate = ColumnElement[bool]


def build_process_predicate(member: Member, is_included: Callable[[ProcessAccess], bool]) -> Predicate:
    """Select the records of each process for which `is_included` accepts the member's access."""
    if member.is_admin:
        return true() if is_included(ADMIN_ACCESS) else false()
    process_ids = [process_id for process_id, access in member.access_by_process_id.items() if is_included(access)]
    return Record.process_id.in_(process_ids) if process_ids else false()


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
            Record.all_assignee_ids.overlap(member.assignee_ids),
        ),
    )


def build_readable_predicate(member: Member) -> Predicate:
    """Select the records that `member` may read, without deleted ones."""
    return and_(Record.workspace_id == member.workspace_id, ~Record.deleted, build_read_scope_predicate(member))


def build_deleted_predicate(member: Member) -> Predicate:
    """Select the deleted records that `member` may read."""
    return and_(
        Record.workspace_id == member.workspace_id,
        Record.deleted,
        build_process_predicate(member, lambda access: access.admin),
    )


def build_task_predicate(member: Member) -> Predicate:
    """Select, among readable records, those that wait for an action by `member`."""
    return and_(
        Record.status == RecordStatus.OPEN,
        Record.assignee_ids.overlap(member.assignee_ids),
        build_process_predicate(member, lambda access: access.act),
    )


def build_visible_process_predicate(member: Member) -> Predicate:
    """Select the processes that `member` administers, and the granted ones that have been published."""
    in_workspace = Process.workspace_id == member.workspace_id
    if member.is_admin:
        return in_workspace
    accesses = member.access_by_process_id.items()
    is_administered = Process.id.in_([process_id for process_id, access in accesses if access.admin])
    is_granted = Process.id.in_([process_id for process_id, access in accesses if access.is_granted])
    return and_(in_workspace, or_(is_administered, and_(is_granted, Process.current_workflow_version_id.is_not(None))))
