import shutil
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.orm import aliased

from formlane.access.guards import build_unavailable_error
from formlane.access.members import find_member
from formlane.access.rules import Member
from formlane.attachments.storage import get_workspace_directory
from formlane.core.database import db, run_after_commit
from formlane.core.errors import ErrorCode, ValidationError
from formlane.core.languages import Language
from formlane.live.events import LiveEvent, publish_workspace_event
from formlane.members.models import Membership, MembershipStatus
from formlane.security.log import log_security_event
from formlane.security.models import Role, SecurityEventType
from formlane.workspaces.models import ChangeCounter, Workspace

DEFAULT_ROLE_NAMES = {
    Language.ENGLISH: ("Builder", "Participant", "Viewer"),
    Language.GERMAN: ("Gestalter", "Teilnehmer", "Betrachter"),
    Language.SPANISH: ("Creador", "Participante", "Lector"),
}


def list_workspace_summaries(user_id: UUID) -> Sequence[Row[*tuple[Any, ...]]]:
    counted_membership = aliased(Membership)
    member_count = select(func.count(counted_membership.id)).where(
        counted_membership.workspace_id == Workspace.id, counted_membership.status == MembershipStatus.ACTIVE
    )
    statement = (
        select(*Workspace.__table__.columns, Role.name.label("role_name"), member_count.label("member_count"))
        .join_from(Workspace, Membership, Membership.workspace_id == Workspace.id)
        .join(Role, Role.id == Membership.role_id)
        .where(Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE, ~Workspace.archived)
        .order_by(func.lower(Workspace.name), Workspace.id)
    )
    return db.session.execute(statement).all()


def create_workspace(owner_id: UUID, name: str, language: Language) -> Workspace:
    workspace = Workspace(name=name, owner_id=owner_id)
    db.session.add(workspace)
    db.session.flush()

    builder_name, participant_name, viewer_name = DEFAULT_ROLE_NAMES[language]
    builder_role = Role(workspace_id=workspace.id, name=builder_name, is_admin=True)
    participant_role = Role(workspace_id=workspace.id, name=participant_name, is_default_submitter=True)
    viewer_role = Role(workspace_id=workspace.id, name=viewer_name)
    db.session.add_all([ChangeCounter(workspace_id=workspace.id), builder_role, participant_role, viewer_role])
    db.session.flush()

    db.session.add(
        Membership(workspace_id=workspace.id, user_id=owner_id, role_id=builder_role.id, status=MembershipStatus.ACTIVE)
    )
    db.session.flush()
    return workspace


def rename_workspace(workspace_id: UUID, name: str) -> Workspace:
    workspace = db.session.get_one(Workspace, workspace_id)
    workspace.name = name
    publish_workspace_event(workspace_id, LiveEvent.WORKSPACE_CHANGED)
    return workspace


def transfer_ownership(owner: Member, new_owner_id: UUID) -> Workspace:
    """Both members keep their roles. Ownership itself grants admin rights."""
    if find_member(owner.workspace_id, new_owner_id) is None:
        raise build_unavailable_error("Member", new_owner_id)
    workspace = db.session.get_one(Workspace, owner.workspace_id)
    if new_owner_id != workspace.owner_id:
        workspace.owner_id = new_owner_id
        log_security_event(owner, SecurityEventType.OWNERSHIP_TRANSFERRED, subject_user_id=new_owner_id)
    return workspace


def delete_attachment_files(workspace_id: UUID) -> None:
    shutil.rmtree(get_workspace_directory(workspace_id), ignore_errors=True)


def delete_workspace(workspace_id: UUID, confirmed_name: str) -> None:
    """Cascading foreign keys delete every other row of the workspace."""
    workspace = db.session.get_one(Workspace, workspace_id)
    if confirmed_name != workspace.name:
        message = f"name does not match the name of workspace_id={workspace_id}"
        raise ValidationError(message, ErrorCode.WORKSPACE_NAME_MISMATCH)
    db.session.delete(workspace)
    db.session.flush()
    publish_workspace_event(workspace_id, LiveEvent.WORKSPACE_CHANGED)
    run_after_commit(delete_attachment_files, workspace_id)
