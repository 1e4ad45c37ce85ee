from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.orm import aliased

from formlane.core.database import db
from formlane.members.models import Membership, MembershipStatus
from formlane.security.models import Role
from formlane.workspaces.models import ChangeCounter, Workspace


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


def create_workspace(owner_id: UUID, name: str) -> Workspace:
    workspace = Workspace(name=name, owner_id=owner_id)
    db.session.add(workspace)
    db.session.flush()

    builder_role = Role(workspace_id=workspace.id, name="Builder", is_admin=True)
    other_roles = [Role(workspace_id=workspace.id, name=role_name) for role_name in ("Participant", "Viewer")]
    db.session.add_all([ChangeCounter(workspace_id=workspace.id), builder_role, *other_roles])
    db.session.flush()

    db.session.add(
        Membership(workspace_id=workspace.id, user_id=owner_id, role_id=builder_role.id, status=MembershipStatus.ACTIVE)
    )
    db.session.flush()
    return workspace
