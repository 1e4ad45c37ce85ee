"""Finds the open records that wait for an assignee for whom no available member may act."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, and_, case, false, or_, select

from formlane.access.members import list_members
from formlane.access.predicates import Predicate, build_process_predicate
from formlane.access.rules import Member, has_task, list_available_members
from formlane.core.database import db
from formlane.records.models import Record
from formlane.workflows.definitions import RecordStatus


@dataclass(frozen=True)
class Assignment:
    """What decides whose task an open record is. Many records share one, so the access rules run once for each."""

    workspace_id: UUID
    process_id: UUID
    submitter_id: UUID
    assignee_ids: list[UUID]
    pending_role_ids: list[UUID]
    prevent_self_approval: bool
    is_returned: bool
    status: RecordStatus = RecordStatus.OPEN
    all_assignee_ids: Sequence[UUID] = ()
    locked_field_keys: Sequence[str] = ()
    has_approval: bool = False
    deleted: bool = False


# In the order of Assignment's attributes.
ASSIGNMENT_COLUMNS: list[SQLColumnExpression[Any]] = [
    Record.workspace_id,
    Record.process_id,
    case((or_(Record.prevent_self_approval, Record.is_returned), Record.submitter_id), else_=UUID(int=0)),
    Record.assignee_ids,
    Record.pending_role_ids,
    Record.prevent_self_approval,
    Record.is_returned,
]


def has_actors(assignment: Assignment, members: Sequence[Member]) -> bool:
    """Each pending role of a parallel step needs an actor of its own, or one of the escalation role."""
    other_ids = [other_id for other_id in assignment.assignee_ids if other_id not in assignment.pending_role_ids]
    tasks = [replace(assignment, assignee_ids=[role_id, *other_ids]) for role_id in assignment.pending_role_ids]
    return all(any(has_task(member, task) for member in members) for task in tasks or [assignment])


def build_unassigned_predicate(member: Member) -> Predicate:
    """Select only records of the processes that `member` administers."""
    is_candidate = and_(
        Record.workspace_id == member.workspace_id,
        Record.status == RecordStatus.OPEN,
        build_process_predicate(member, lambda access: access.admin),
    )
    members = list_available_members(list_members(member.workspace_id))
    matches = [
        and_(*(column == value for column, value in zip(ASSIGNMENT_COLUMNS, row, strict=True)))
        for row in db.session.execute(select(*ASSIGNMENT_COLUMNS).where(is_candidate).distinct())
        if not has_actors(Assignment(*row), members)
    ]
    return and_(is_candidate, or_(false(), *matches))
