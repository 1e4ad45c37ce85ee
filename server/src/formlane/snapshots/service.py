from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from formlane.access.predicates import build_visible_process_predicate
from formlane.access.rules import Member, ProcessAccess
from formlane.accounts.models import User
from formlane.core.database import db
from formlane.forms.models import FormVersion
from formlane.members.models import Membership
from formlane.processes.models import Process
from formlane.security.models import Role
from formlane.workflows.models import WorkflowVersion
from formlane.workspaces.models import Workspace


@dataclass(frozen=True)
class WorkspaceSnapshot:
    workspace: Workspace
    current_member: Member
    roles: Sequence[Role]
    members: Sequence[Row[*tuple[Any, ...]]]
    processes: Sequence[Process]
    access_by_process_id: dict[UUID, ProcessAccess]
    form_versions: Sequence[FormVersion]
    workflow_versions: Sequence[WorkflowVersion]


def list_member_profiles(workspace_id: UUID) -> Sequence[Row[*tuple[Any, ...]]]:
    statement = (
        select(
            Membership.user_id,
            Membership.role_id,
            Membership.status,
            User.display_name,
            User.avatar_url,
            User.deleted_at.is_not(None).label("is_deleted"),
        )
        .join(User, User.id == Membership.user_id)
        .where(Membership.workspace_id == workspace_id)
        .order_by(User.display_name, User.id)
    )
    return db.session.execute(statement).all()


def build_snapshot(member: Member) -> WorkspaceSnapshot:
    processes = db.session.scalars(
        select(Process).where(build_visible_process_predicate(member)).order_by(Process.name, Process.id)
    ).all()
    process_ids = [process.id for process in processes]
    roles = select(Role).where(Role.workspace_id == member.workspace_id).order_by(Role.created_at)
    form_versions = select(FormVersion).where(FormVersion.process_id.in_(process_ids))
    workflow_versions = select(WorkflowVersion).where(WorkflowVersion.process_id.in_(process_ids))
    return WorkspaceSnapshot(
        workspace=db.session.get_one(Workspace, member.workspace_id),
        current_member=member,
        roles=db.session.scalars(roles).all(),
        members=list_member_profiles(member.workspace_id),
        processes=processes,
        access_by_process_id={process_id: member.get_access(process_id) for process_id in process_ids},
        form_versions=db.session.scalars(form_versions.order_by(FormVersion.created_at)).all(),
        workflow_versions=db.session.scalars(workflow_versions.order_by(WorkflowVersion.published_at)).all(),
    )
