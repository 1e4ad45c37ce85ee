from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from formlane.access.rules import Scope
from formlane.core.models import Base, CreationTime, PrimaryKey, UpdateTime


class Role(Base):
    __tablename__ = "roles"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    is_admin: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[UpdateTime]


class Permission(Base):
    __tablename__ = "permissions"
    __table_args__ = (UniqueConstraint("role_id", "process_id"),)

    id: Mapped[PrimaryKey]
    role_id: Mapped[UUID] = mapped_column(ForeignKey("roles.id", ondelete="CASCADE"))
    process_id: Mapped[UUID] = mapped_column(ForeignKey("processes.id", ondelete="CASCADE"), index=True)
    create: Mapped[bool] = mapped_column(default=False)
    read: Mapped[Scope] = mapped_column(default=Scope.NONE)
    edit: Mapped[Scope] = mapped_column(default=Scope.NONE)
    act: Mapped[bool] = mapped_column(default=False)
    admin: Mapped[bool] = mapped_column(default=False)
    hidden_field_keys: Mapped[list[str]] = mapped_column(default=list)
    updated_at: Mapped[UpdateTime]
