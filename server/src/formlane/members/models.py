from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey, UpdateTime


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Membership(Base):
    """While the status is `invited`, the row is an invite: `user_id` is NULL and the invite columns are set."""

    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("workspace_id", "user_id"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    role_id: Mapped[UUID] = mapped_column(ForeignKey("roles.id"), index=True)
    status: Mapped[MembershipStatus]
    # A user id. It is kept when that member leaves, and then has no effect.
    manager_id: Mapped[UUID | None]
    invite_code: Mapped[str | None] = mapped_column(unique=True)
    invite_email: Mapped[str | None]
    invite_expires_at: Mapped[datetime | None]
    invited_by: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[UpdateTime]


class DelegationPeriod(Base):
    """The days, both included, on which `delegate_id` receives the tasks of `user_id`."""

    __tablename__ = "delegation_periods"

    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    delegate_id: Mapped[UUID] = mapped_column(index=True)
    first_day: Mapped[date]
    last_day: Mapped[date]
    # The bounds of those days in the time zone of the device that saved them.
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
