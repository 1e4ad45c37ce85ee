"""What every member may know about the others."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, bindparam, select

from formlane.accounts.models import User
from formlane.core.database import db
from formlane.core.models import CURRENT_TIME
from formlane.members.models import DelegationPeriod, Membership

PROFILES_STATEMENT = (
    select(
        Membership.user_id,
        Membership.role_id,
        Membership.status,
        Membership.manager_id,
        DelegationPeriod,
        User.display_name,
        User.avatar_url,
        User.deleted_at.is_not(None).label("is_deleted"),
    )
    .select_from(Membership)
    .join(User, User.id == Membership.user_id)
    .outerjoin(
        DelegationPeriod,
        and_(
            DelegationPeriod.workspace_id == Membership.workspace_id,
            DelegationPeriod.user_id == Membership.user_id,
            DelegationPeriod.ends_at > CURRENT_TIME,
        ),
    )
    .where(Membership.workspace_id == bindparam("workspace_id"))
    .order_by(User.display_name, User.id)
)


def list_member_profiles(workspace_id: UUID) -> Sequence[Row[*tuple[Any, ...]]]:
    return db.session.execute(PROFILES_STATEMENT, {"workspace_id": workspace_id}).all()
