"""Loads members with their permissions. Every request loads them, so a revoked permission ends with the next one."""

from collections import defaultdict
from collections.abc import Sequence
from hashlib import sha256
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select, type_coerce
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from formlane.access.rules import ADMIN_ACCESS, Delegator, Member, ProcessAccess
from formlane.core.clock import get_current_time
from formlane.core.database import db, fetch_rows
from formlane.core.models import TypedJson
from formlane.members.models import DelegationPeriod, Membership, MembershipStatus
from formlane.security.models import Permission, Role
from formlane.workspaces.models import ChangeCounter, Workspace

DELEGATOR = aliased(Membership)
DELEGATOR_JSON = func.json_build_object("user_id", DELEGATOR.user_id, "role_id", DELEGATOR.role_id)
DELEGATORS_SUBQUERY = (
    select(func.json_agg(aggregate_order_by(DELEGATOR_JSON, DELEGATOR.user_id)))
    .where(
        DelegationPeriod.workspace_id == Membership.workspace_id,
        DelegationPeriod.delegate_id == Membership.user_id,
        DelegationPeriod.starts_at <= bindparam("current_time"),
        DelegationPeriod.ends_at > bindparam("current_time"),
        DELEGATOR.workspace_id == DelegationPeriod.workspace_id,
        DELEGATOR.user_id == DelegationPeriod.user_id,
        DELEGATOR.status == MembershipStatus.ACTIVE,
    )
    .correlate(Membership)
    .scalar_subquery()
)

# One row for each member and permission. The statements are built once because every request runs one.
MEMBERS_STATEMENT = (
    select(
        Membership.user_id,
        Membership.workspace_id,
        Membership.role_id,
        Membership.updated_at,
        Role.is_admin,
        Role.updated_at,
        Workspace.owner_id,
        ChangeCounter.epoch,
        type_coerce(DELEGATORS_SUBQUERY, TypedJson(list[Delegator])).label("delegators"),
        Permission.process_id,
        Permission.create,
        Permission.read,
        Permission.edit,
        Permission.act,
        Permission.admin,
        Permission.hidden_field_keys,
        Permission.derived_hidden_keys,
        Permission.updated_at,
    )
    .join(Role, Role.id == Membership.role_id)
    .join(Workspace, Workspace.id == Membership.workspace_id)
    .join(ChangeCounter, ChangeCounter.workspace_id == Membership.workspace_id)
    .outerjoin(Permission, Permission.role_id == Membership.role_id)
    .where(
        Membership.workspace_id == bindparam("workspace_id"),
        Membership.status == MembershipStatus.ACTIVE,
        ~Workspace.archived,
    )
    .order_by(Permission.process_id)
)
MEMBER_STATEMENT = MEMBERS_STATEMENT.where(Membership.user_id == bindparam("user_id"))


def build_process_access(permission: Permission | Row[*tuple[Any, ...]]) -> ProcessAccess:
    if permission.admin:
        return ADMIN_ACCESS
    return ProcessAccess(
        create=permission.create,
        read=permission.read,
        edit=permission.edit,
        act=permission.act,
        hidden_field_keys=frozenset(permission.hidden_field_keys + permission.derived_hidden_keys),
    )


def build_member(rows: Sequence[Row[*tuple[Any, ...]]]) -> Member:
    membership = rows[0]
    is_owner = membership.owner_id == membership.user_id
    return Member(
        user_id=membership.user_id,
        workspace_id=membership.workspace_id,
        role_id=membership.role_id,
        is_owner=is_owner,
        is_admin=is_owner or membership.is_admin,
        access_by_process_id={row.process_id: build_process_access(row) for row in rows if row.process_id},
        # A digest of every input to the member's access, so no writer has to remember to replace it.
        access_version=sha256(repr(rows).encode()).hexdigest()[:16],
        delegators=membership.delegators or (),
    )


def find_member(workspace_id: UUID, user_id: UUID) -> Member | None:
    parameters = {"workspace_id": workspace_id, "user_id": user_id, "current_time": get_current_time()}
    rows = fetch_rows(MEMBER_STATEMENT, parameters)
    return build_member(rows) if rows else None


def list_members(workspace_id: UUID) -> list[Member]:
    rows_by_user_id = defaultdict(list)
    for row in db.session.execute(
        MEMBERS_STATEMENT, {"workspace_id": workspace_id, "current_time": get_current_time()}
    ):
        rows_by_user_id[row.user_id].append(row)
    return [build_member(rows) for rows in rows_by_user_id.values()]
