"""Changes to active memberships. Callers that write hold the workspace's change counter lock."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, delete, or_, select

from formlane.access.guards import build_unavailable_error
from formlane.access.rules import Member
from formlane.accounts.models import User
from formlane.core.database import db
from formlane.core.errors import ConflictError, ErrorCode
from formlane.core.http.request_parsing import build_field_error
from formlane.members.models import DelegationPeriod, Membership, MembershipStatus
from formlane.security.log import log_security_event
from formlane.security.models import SecurityEventType
from formlane.security.roles import get_role
from formlane.workspaces.models import Workspace

MembershipRow = Row[*tuple[Any, ...]]


def list_memberships(workspace_id: UUID) -> Sequence[MembershipRow]:
    statement = (
        select(*Membership.__table__.columns, User.display_name, User.avatar_url, User.email)
        .join(User, User.id == Membership.user_id)
        .where(Membership.workspace_id == workspace_id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(User.display_name, User.id)
    )
    return db.session.execute(statement).all()


def get_membership(membership_id: UUID, status: MembershipStatus) -> Membership:
    """Read the row again, because it may have changed between the guard and the lock."""
    membership = db.session.get(Membership, membership_id, populate_existing=True)
    if membership is None or membership.status != status:
        raise build_unavailable_error("Membership", membership_id)
    return membership


def check_active_member(workspace_id: UUID, user_id: UUID) -> None:
    statement = select(Membership.id).filter_by(
        workspace_id=workspace_id, user_id=user_id, status=MembershipStatus.ACTIVE
    )
    if db.session.scalar(statement) is None:
        raise build_unavailable_error("Member", user_id)


def check_not_owner(membership: Membership) -> None:
    owner_id = db.session.scalar(select(Workspace.owner_id).where(Workspace.id == membership.workspace_id))
    if membership.user_id == owner_id:
        message = f"user_id={owner_id} is the owner of workspace_id={membership.workspace_id}"
        raise ConflictError(message, ErrorCode.OWNER_PROTECTED)


def change_member_role(member: Member, membership_id: UUID, role_id: UUID) -> None:
    """Only the owner changes the owner's role, and keeps admin rights in any role."""
    membership = get_membership(membership_id, MembershipStatus.ACTIVE)
    if membership.user_id != member.user_id:
        check_not_owner(membership)
    role = get_role(member.workspace_id, role_id)
    previous_role = get_role(member.workspace_id, membership.role_id)
    if role.id == previous_role.id:
        return
    membership.role_id = role.id
    log_security_event(
        member,
        SecurityEventType.MEMBER_ROLE_CHANGED,
        subject_user_id=membership.user_id,
        role_name=role.name,
        previous_role_name=previous_role.name,
    )


def change_member_manager(member: Member, membership_id: UUID, manager_id: UUID | None) -> None:
    membership = get_membership(membership_id, MembershipStatus.ACTIVE)
    if manager_id == membership.manager_id:
        return
    if manager_id == membership.user_id:
        raise build_field_error({"managerId": ["Must differ from the member's own user id."]})
    if manager_id:
        check_active_member(member.workspace_id, manager_id)
    membership.manager_id = manager_id
    log_security_event(member, SecurityEventType.MANAGER_CHANGED, subject_user_id=membership.user_id)


def remove_member(member: Member, membership_id: UUID) -> None:
    membership = get_membership(membership_id, MembershipStatus.ACTIVE)
    check_not_owner(membership)
    membership.status = MembershipStatus.REMOVED
    # A former owner knows the codes of their invites and could otherwise rejoin with one.
    db.session.execute(
        delete(Membership).where(
            Membership.workspace_id == membership.workspace_id,
            Membership.status == MembershipStatus.INVITED,
            Membership.invited_by == membership.user_id,
        )
    )
    db.session.execute(
        delete(DelegationPeriod).where(
            DelegationPeriod.workspace_id == membership.workspace_id,
            or_(DelegationPeriod.user_id == membership.user_id, DelegationPeriod.delegate_id == membership.user_id),
        )
    )
    is_leaving = membership.user_id == member.user_id
    event_type = SecurityEventType.MEMBER_LEFT if is_leaving else SecurityEventType.MEMBER_REMOVED
    log_security_event(member, event_type, subject_user_id=membership.user_id)


def leave_workspace(member: Member) -> None:
    statement = select(Membership.id).filter_by(workspace_id=member.workspace_id, user_id=member.user_id)
    remove_member(member, db.session.scalars(statement).one())
