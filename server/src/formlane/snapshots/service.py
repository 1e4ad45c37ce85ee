from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, or_, select

from formlane.access.predicates import build_visible_process_predicate
from formlane.access.rules import Member, ProcessAccess
from formlane.core.database import db
from formlane.forms.models import FormVersion
from formlane.members.profiles import list_member_profiles
from formlane.processes.models import Process
from formlane.security.models import Permission, Role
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
    actor_role_ids_by_process_id: dict[UUID, list[UUID]]
    form_versions: Sequence[FormVersion]
    workflow_versions: Sequence[WorkflowVersion]


def list_roles_with_act_permissions(workspace_id: UUID) -> list[tuple[Role, Sequence[UUID]]]:
    """Pair each role with the ids of the processes in which a permission lets it act."""
    process_ids = select(func.array_agg(Permission.process_id)).where(
        Permission.role_id == Role.id, or_(Permission.act, Permission.admin)
    )
    statement = select(Role, process_ids.scalar_subquery()).where(Role.workspace_id == workspace_id)
    return [(role, ids or []) for role, ids in db.session.execute(statement.order_by(Role.created_at))]


def build_snapshot(member: Member) -> WorkspaceSnapshot:
    processes = db.session.scalars(
        select(Process).where(build_visible_process_predicate(member)).order_by(Process.name, Process.id)
    ).all()
    process_ids = [process.id for process in processes]
    role_rows = list_roles_with_act_permissions(member.workspace_id)
    form_versions = select(FormVersion).where(FormVersion.process_id.in_(process_ids))
    workflow_versions = select(WorkflowVersion).where(WorkflowVersion.process_id.in_(process_ids))
    return WorkspaceSnapshot(
        workspace=db.session.get_one(Workspace, member.workspace_id),
        current_member=member,
        roles=[role for role, _ in role_rows],
        members=list_member_profiles(member.workspace_id),
        processes=processes,
        access_by_process_id={process_id: member.get_access(process_id) for process_id in process_ids},
        actor_role_ids_by_process_id={
            process_id: [role.id for role, act_ids in role_rows if role.is_admin or process_id in act_ids]
            for process_id in process_ids
        },
        form_versions=db.session.scalars(form_versions.order_by(FormVersion.created_at)).all(),
        workflow_versions=db.session.scalars(workflow_versions.order_by(WorkflowVersion.published_at)).all(),
    )
