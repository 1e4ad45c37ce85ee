"""Loads members with their permissions. Each call reads the database. `callers.py` has the cache."""

from dataclasses import dataclass, replace
from datetime import datetime
from functools import lru_cache
from hashlib import sha256
from typing import Any
from uuid import UUID

import msgspec
from sqlalchemy import ColumnElement, Select, Text, bindparam, cast, func, select
from sqlalchemy.orm import aliased

from formlane.access.rules import ADMIN_ACCESS, Delegator, Member, ProcessAccess, ProcessSummary, Scope, can_see_process
from formlane.core.bulk_statements import select_attributes
from formlane.core.database import fetch_rows
from formlane.core.models import CURRENT_TIME
from formlane.members.models import DelegationPeriod, Membership, MembershipStatus
from formlane.processes.models import Process
from formlane.security.models import Permission, Role
from formlane.workspaces.models import ChangeCounter, Workspace


@dataclass(frozen=True)
class PermissionRow:
    process_id: UUID
    create: bool
    read: Scope
    edit: Scope
    act: bool
    admin: bool
    hidden_field_keys: list[str]
    derived_hidden_keys: list[str]
    updated_at: datetime


@dataclass(frozen=True)
class MemberRow:
    user_id: UUID
    workspace_id: UUID
    role_id: UUID
    is_admin: bool
    owner_id: UUID
    delegators: list[Delegator]
    permissions: list[PermissionRow]


def build_json_array(statement: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    """The rows of a correlated `statement` as JSON objects, ordered by their first column."""
    rows = statement.correlate(Membership).subquery()
    return func.to_json(func.array(select(rows.table_valued()).order_by(rows.c[0]).scalar_subquery()))


DELEGATOR = aliased(Membership)
DELEGATORS = select(DELEGATOR.user_id, DELEGATOR.role_id).where(
    DelegationPeriod.workspace_id == Membership.workspace_id,
    DelegationPeriod.delegate_id == Membership.user_id,
    DelegationPeriod.starts_at <= CURRENT_TIME,
    DelegationPeriod.ends_at > CURRENT_TIME,
    DELEGATOR.workspace_id == DelegationPeriod.workspace_id,
    DELEGATOR.user_id == DelegationPeriod.user_id,
    DELEGATOR.status == MembershipStatus.ACTIVE,
)
PERMISSIONS = select_attributes(Permission, PermissionRow).where(Permission.role_id == Membership.role_id)
PROCESSES = select_attributes(Process, ProcessSummary).where(Process.workspace_id == bindparam("workspace_id"))

# Every input to a member's access. The columns that MemberRow lacks are only part of the access version.
MEMBER_ROWS = (
    select(
        Membership.user_id,
        Membership.workspace_id,
        Membership.role_id,
        Membership.updated_at,
        Role.is_admin,
        Role.updated_at.label("role_updated_at"),
        Workspace.owner_id,
        ChangeCounter.epoch,
        build_json_array(DELEGATORS).label("delegators"),
        build_json_array(PERMISSIONS).label("permissions"),
    )
    .join(Role, Role.id == Membership.role_id)
    .join(Workspace, Workspace.id == Membership.workspace_id)
    .join(ChangeCounter, ChangeCounter.workspace_id == Membership.workspace_id)
    .where(
        Membership.workspace_id == bindparam("workspace_id"),
        Membership.status == MembershipStatus.ACTIVE,
        ~Workspace.archived,
    )
    .subquery()
)
MEMBERS_STATEMENT = select(
    cast(func.to_json(MEMBER_ROWS.table_valued()), Text).label("member_json"),
    cast(build_json_array(PROCESSES), Text).label("processes_json"),
)
MEMBER_STATEMENT = MEMBERS_STATEMENT.where(MEMBER_ROWS.c.user_id == bindparam("user_id"))


def build_process_access(permission: Permission | PermissionRow) -> ProcessAccess:
    if permission.admin:
        return ADMIN_ACCESS
    return ProcessAccess(
        create=permission.create,
        read=permission.read,
        edit=permission.edit,
        act=permission.act,
        hidden_field_keys=frozenset(permission.hidden_field_keys + permission.derived_hidden_keys),
    )


@lru_cache(maxsize=512)
def parse_member(member_json: str, processes_json: str) -> Member:
    """The cache key is the text that the database has just returned, so an entry cannot be outdated."""
    row = msgspec.json.decode(member_json, type=MemberRow)
    is_owner = row.owner_id == row.user_id
    member = Member(
        user_id=row.user_id,
        workspace_id=row.workspace_id,
        role_id=row.role_id,
        is_owner=is_owner,
        is_admin=is_owner or row.is_admin,
        access_by_process_id={item.process_id: build_process_access(item) for item in row.permissions},
        # As a digest, it needs no writer to remember to replace it.
        access_version=sha256(member_json.encode()).hexdigest()[:16],
        delegators=row.delegators,
    )
    visible_processes = [
        process
        for process in msgspec.json.decode(processes_json, type=list[ProcessSummary])
        if can_see_process(member.get_access(process.id), is_published=bool(process.current_workflow_version_id))
    ]
    return replace(member, visible_processes=visible_processes)


def find_member(workspace_id: UUID, user_id: UUID) -> Member | None:
    rows = fetch_rows(MEMBER_STATEMENT, {"workspace_id": workspace_id, "user_id": user_id})
    return parse_member(*rows[0]) if rows else None


def reload_member(member: Member) -> Member:
    """Return `member` with the processes and forms that the current transaction has written."""
    (row,) = fetch_rows(MEMBER_STATEMENT, {"workspace_id": member.workspace_id, "user_id": member.user_id})
    return parse_member(*row)


def list_members(workspace_id: UUID) -> list[Member]:
    return [parse_member(*row) for row in fetch_rows(MEMBERS_STATEMENT, {"workspace_id": workspace_id})]
