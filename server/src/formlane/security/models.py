from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from formlane.access.rules import ProcessAccess, Scope
from formlane.core.models import Base, CreationTime, PrimaryKey, TypedJson, UpdateTime


class Role(Base):
    __tablename__ = "roles"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    is_admin: Mapped[bool] = mapped_column(default=False)
    # The first Publish of a process proposes `create` for this role. It marks Participant, whatever its name.
    is_default_submitter: Mapped[bool] = mapped_column(default=False)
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
    # The calculated fields that read `hidden_field_keys`, which are hidden with them.
    derived_hidden_keys: Mapped[list[str]] = mapped_column(default=list)
    updated_at: Mapped[UpdateTime]


class SecurityEventType(StrEnum):
    ROLE_CREATED = "roleCreated"
    ROLE_RENAMED = "roleRenamed"
    ROLE_DELETED = "roleDeleted"
    ROLE_ADMIN_GRANTED = "roleAdminGranted"
    ROLE_ADMIN_REVOKED = "roleAdminRevoked"
    PERMISSION_CHANGED = "permissionChanged"
    FIELDS_HIDDEN = "fieldsHidden"
    FIELDS_UNHIDDEN = "fieldsUnhidden"
    INVITE_CREATED = "inviteCreated"
    INVITE_REVOKED = "inviteRevoked"
    MEMBER_JOINED = "memberJoined"
    MEMBER_ROLE_CHANGED = "memberRoleChanged"
    MANAGER_CHANGED = "managerChanged"
    DELEGATION_CHANGED = "delegationChanged"
    MEMBER_REMOVED = "memberRemoved"
    MEMBER_LEFT = "memberLeft"
    OWNERSHIP_TRANSFERRED = "ownershipTransferred"
    PUBLIC_LINK_CREATED = "publicLinkCreated"
    PUBLIC_LINK_REVOKED = "publicLinkRevoked"


class SecurityEvent(Base):
    """Holds names as they were at the time. Users are held by id, so that account deletion erases their names."""

    __tablename__ = "security_events"
    __table_args__ = (Index(None, "workspace_id", "sequence_number"),)

    id: Mapped[PrimaryKey]
    sequence_number: Mapped[int] = mapped_column(Identity())
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"))
    type: Mapped[SecurityEventType]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    subject_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    role_name: Mapped[str | None]
    previous_role_name: Mapped[str | None]
    process_name: Mapped[str | None]
    access: Mapped[ProcessAccess | None] = mapped_column(TypedJson(ProcessAccess))
    field_labels: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[CreationTime]
