"""Roles. Callers that write hold the workspace's change counter lock, which keeps names unique."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from formlane.access.guards import build_unavailable_error
from formlane.access.rules import Member
from formlane.core.database import db
from formlane.core.errors import ConflictError, ErrorCode
from formlane.security.log import log_security_event
from formlane.security.models import Role, SecurityEventType


def list_roles(workspace_id: UUID) -> Sequence[Role]:
    return db.session.scalars(select(Role).where(Role.workspace_id == workspace_id).order_by(Role.created_at)).all()


def get_role(workspace_id: UUID, role_id: UUID) -> Role:
    """Raise ForbiddenError if the role does not exist or belongs to another workspace."""
    role = db.session.get(Role, role_id, populate_existing=True)
    if role is None or role.workspace_id != workspace_id:
        raise build_unavailable_error("Role", role_id)
    return role


def find_role_by_name(workspace_id: UUID, name: str) -> Role | None:
    return next((role for role in list_roles(workspace_id) if role.name.casefold() == name.casefold()), None)


def check_name_available(role: Role, name: str) -> None:
    existing_role = find_role_by_name(role.workspace_id, name)
    if existing_role and existing_role.id != role.id:
        raise ConflictError(f"name={name!r} is used by role_id={existing_role.id}", ErrorCode.ROLE_NAME_TAKEN)


def create_role(member: Member, name: str, role_id: UUID | None = None) -> Role:
    role = Role(id=role_id or uuid4(), workspace_id=member.workspace_id, name=name)
    check_name_available(role, name)
    db.session.add(role)
    log_security_event(member, SecurityEventType.ROLE_CREATED, role_name=name)
    return role


def rename_role(member: Member, role: Role, name: str) -> None:
    check_name_available(role, name)
    previous_name, role.name = role.name, name
    log_security_event(member, SecurityEventType.ROLE_RENAMED, role_name=name, previous_role_name=previous_name)


def save_role(member: Member, role_id: UUID, name: str, is_admin: bool | None) -> Role:
    """Create or update the role. `is_admin=None` leaves the admin switch as it is."""
    is_new = db.session.get(Role, role_id) is None
    role = create_role(member, name, role_id) if is_new else get_role(member.workspace_id, role_id)
    if name != role.name:
        rename_role(member, role, name)
    if is_admin is not None and is_admin != role.is_admin:
        role.is_admin = is_admin
        event_type = SecurityEventType.ROLE_ADMIN_GRANTED if is_admin else SecurityEventType.ROLE_ADMIN_REVOKED
        log_security_event(member, event_type, role_name=name)
    return role
