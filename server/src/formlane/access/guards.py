"""Each route starts with one of these functions. A missing object and a forbidden one raise the same error."""

from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select

from formlane.access.callers import find_caller
from formlane.access.members import find_member
from formlane.access.reader import set_reader
from formlane.access.rules import Member, can_read_record
from formlane.accounts.authentication import (
    TokenClaims,
    check_session,
    find_session_expiry,
    get_current_claims,
    get_current_user_id,
)
from formlane.accounts.models import AuthSession
from formlane.attachments.models import Attachment
from formlane.core.compiled_statements import execute_compiled_statement
from formlane.core.database import db
from formlane.core.errors import ForbiddenError
from formlane.core.models import CURRENT_TIME, get_table
from formlane.members.models import Membership, MembershipStatus
from formlane.notifications.models import Notification
from formlane.processes.models import Process
from formlane.records.definitions import RecordData
from formlane.records.models import Record
from formlane.records.queries.loading import load_records_by_id
from formlane.workspaces.change_counter import COUNTERS, LOCK_COUNTER_STATEMENT, LockedCounter

MEMBERSHIPS, SESSIONS = get_table(Membership), get_table(AuthSession)
# Because of the conditions, a caller without a membership or a session cannot block the workspace's writers.
# PostgreSQL checks each locked row again after a wait, so it also notices a session that was revoked meanwhile.
MEMBER_COUNTER_LOCK_STATEMENT = (
    LOCK_COUNTER_STATEMENT.join(MEMBERSHIPS, MEMBERSHIPS.c.workspace_id == COUNTERS.c.workspace_id)
    .join(SESSIONS, SESSIONS.c.user_id == MEMBERSHIPS.c.user_id)
    .where(
        MEMBERSHIPS.c.status == MembershipStatus.ACTIVE,
        SESSIONS.c.id == bindparam("session_id"),
        SESSIONS.c.expires_at > CURRENT_TIME,
    )
    # This lock delays only the session's deletion, not its renewal or its writes in other workspaces.
    .suffix_with("FOR KEY SHARE OF auth_sessions")
)


class WorkspaceEntity(Protocol):
    @property
    def workspace_id(self) -> UUID: ...


Entity = TypeVar("Entity", bound=WorkspaceEntity)


def build_unavailable_error(entity_name: str, entity_id: UUID) -> ForbiddenError:
    return ForbiddenError(f"{entity_name} id={entity_id} does not exist or is not accessible")


def load_caller(workspace_id: UUID, claims: TokenClaims) -> Member:
    caller = find_caller(workspace_id, claims)
    if caller is None:
        raise build_unavailable_error("Workspace", workspace_id)
    return caller.member


def require_member(workspace_id: UUID) -> Member:
    member = load_caller(workspace_id, get_current_claims())
    set_reader(member)
    return member


def require_memberships() -> list[Member]:
    """Load the caller as a member of each of their workspaces."""
    user_id = get_current_user_id()
    workspace_ids = db.session.scalars(select(Membership.workspace_id).where(Membership.user_id == user_id)).all()
    return [member for workspace_id in workspace_ids if (member := find_member(workspace_id, user_id))]


def require_locked_counter(workspace_id: UUID) -> LockedCounter:
    """Lock the change counter and the session, if the caller is signed in and a member of the workspace."""
    claims = get_current_claims()
    parameters = {"counter_workspace_id": workspace_id, "session_id": claims.session_id}
    rows = execute_compiled_statement(MEMBER_COUNTER_LOCK_STATEMENT, parameters)
    if not rows:
        check_session(claims.session_id, find_session_expiry(claims.session_id))
        raise build_unavailable_error("Workspace", workspace_id)
    return LockedCounter(*rows[0])


def check_workspace_admin(member: Member) -> None:
    if not member.is_admin:
        raise ForbiddenError(f"role_id={member.role_id} is not an admin role of workspace_id={member.workspace_id}")


def require_workspace_admin(workspace_id: UUID) -> Member:
    member = require_member(workspace_id)
    check_workspace_admin(member)
    return member


def check_workspace_owner(member: Member) -> None:
    if not member.is_owner:
        raise ForbiddenError(f"user_id={member.user_id} is not the owner of workspace_id={member.workspace_id}")


def require_workspace_owner(workspace_id: UUID) -> Member:
    member = require_member(workspace_id)
    check_workspace_owner(member)
    return member


def require_entity(model: type[Entity], entity_id: UUID) -> tuple[Member, Entity]:
    """Load a row of `model` and the caller's membership of the workspace that the row belongs to."""
    entity = db.session.get(model, entity_id)
    member = find_member(entity.workspace_id, get_current_user_id()) if entity else None
    if entity is None or member is None:
        raise build_unavailable_error(model.__name__, entity_id)
    set_reader(member)
    return member, entity


def require_process(process_id: UUID) -> tuple[Member, Process]:
    member, process = require_entity(Process, process_id)
    if process_id not in member.visible_process_ids:
        raise build_unavailable_error("Process", process_id)
    return member, process


def require_process_admin(process_id: UUID) -> tuple[Member, Process]:
    member, process = require_process(process_id)
    if not member.get_access(process_id).admin:
        raise ForbiddenError(f"role_id={member.role_id} lacks permission 'admin' on process_id={process_id}")
    return member, process


def require_record(record_id: UUID) -> RecordData:
    records = load_records_by_id([record_id])
    member = find_member(records[0].workspace_id, get_current_user_id()) if records else None
    if member is None or not can_read_record(member, records[0]):
        raise build_unavailable_error("Record", record_id)
    set_reader(member)
    return records[0]


def require_notification(notification_id: UUID) -> Notification:
    member, notification = require_entity(Notification, notification_id)
    if notification.user_id != member.user_id:
        raise build_unavailable_error("Notification", notification_id)
    return notification


def require_attachment(attachment_id: UUID) -> Attachment:
    """A linked attachment is readable exactly when its field is. An unlinked one is private to its uploader."""
    member, attachment = require_entity(Attachment, attachment_id)
    if attachment.record_id is None:
        is_readable = attachment.uploader_id == member.user_id
    else:
        record = db.session.get_one(Record, attachment.record_id)
        is_hidden = attachment.field_key in member.get_access(record.process_id).hidden_field_keys
        is_readable = can_read_record(member, record) and not is_hidden
    if not is_readable:
        raise build_unavailable_error("Attachment", attachment_id)
    return attachment
