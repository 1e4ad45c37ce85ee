"""Single-use invite codes."""

import re
import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from formlane.access.guards import require_member
from formlane.access.rules import Member
from formlane.accounts.models import User
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.core.errors import ConflictError, ErrorCode, ValidationError
from formlane.core.languages import Language
from formlane.core.settings import get_settings
from formlane.mail.service import enqueue_email
from formlane.members.emails import InviteDetails, build_invite_email
from formlane.members.models import Membership, MembershipStatus
from formlane.members.service import get_membership
from formlane.security.log import log_security_event
from formlane.security.models import SecurityEventType
from formlane.security.roles import get_role
from formlane.workspaces.change_counter import lock_change_counter
from formlane.workspaces.models import Workspace

INVITE_LIFETIME = timedelta(days=14)
# Without 0, O, 1, I and L, which are easily confused. Ten characters hold 49 bits.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 10


def list_invites(workspace_id: UUID) -> Sequence[Membership]:
    statement = select(Membership).filter_by(workspace_id=workspace_id, status=MembershipStatus.INVITED)
    return db.session.scalars(statement.order_by(Membership.created_at.desc())).all()


def create_invite(member: Member, role_id: UUID, email: str | None, language: Language) -> Membership:
    role = get_role(member.workspace_id, role_id)
    invite_code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    invite = Membership(
        workspace_id=member.workspace_id,
        role_id=role.id,
        status=MembershipStatus.INVITED,
        invite_code=invite_code,
        invite_email=email,
        invite_expires_at=get_current_time() + INVITE_LIFETIME,
        invited_by=member.user_id,
    )
    db.session.add(invite)
    log_security_event(member, SecurityEventType.INVITE_CREATED, role_name=role.name)
    if email:
        details = InviteDetails(
            inviter_name=db.session.get_one(User, member.user_id).display_name,
            workspace_name=db.session.get_one(Workspace, member.workspace_id).name,
            role_name=role.name,
            invite_code=invite_code,
            lifetime_days=INVITE_LIFETIME.days,
            public_url=get_settings().public_url,
        )
        enqueue_email(build_invite_email(email, details, language))
    return invite


def revoke_invite(member: Member, invite_id: UUID) -> None:
    invite = get_membership(invite_id, MembershipStatus.INVITED)
    role = get_role(member.workspace_id, invite.role_id)
    db.session.delete(invite)
    log_security_event(member, SecurityEventType.INVITE_REVOKED, role_name=role.name)


def get_valid_invite(invite_code: str) -> Membership:
    normalized_code = re.sub(r"[\s-]", "", invite_code).upper()
    statement = select(Membership).join(Workspace).where(Membership.invite_code == normalized_code, ~Workspace.archived)
    invite = db.session.scalar(statement.execution_options(populate_existing=True))
    if invite is None:
        raise ValidationError("inviteCode is unknown, used or revoked", ErrorCode.INVITE_INVALID)
    if invite.invite_expires_at is None or invite.invite_expires_at <= get_current_time():
        raise ValidationError(f"inviteCode expired at {invite.invite_expires_at}", ErrorCode.INVITE_EXPIRED)
    return invite


def accept_invite(user_id: UUID, invite_code: str) -> Workspace:
    workspace_id = get_valid_invite(invite_code).workspace_id
    lock_change_counter(workspace_id)
    # Read again under the lock: of two concurrent requests with one code, only the first still finds it.
    invite = get_valid_invite(invite_code)
    role = get_role(workspace_id, invite.role_id)
    membership = db.session.scalar(select(Membership).filter_by(workspace_id=workspace_id, user_id=user_id))
    if membership and membership.status == MembershipStatus.ACTIVE:
        message = f"user_id={user_id} is already a member of workspace_id={workspace_id}"
        raise ConflictError(message, ErrorCode.ALREADY_MEMBER)

    membership = membership or Membership(workspace_id=workspace_id, user_id=user_id)
    membership.role_id = role.id
    membership.status = MembershipStatus.ACTIVE
    db.session.add(membership)
    db.session.delete(invite)
    db.session.flush()
    log_security_event(require_member(workspace_id), SecurityEventType.MEMBER_JOINED, role_name=role.name)
    return db.session.get_one(Workspace, workspace_id)
