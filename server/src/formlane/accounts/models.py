from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey


class User(Base):
    """A deleted account keeps its row, without personal data, because records and history refer to it."""

    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    avatar_url: Mapped[str | None]
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]


class AuthSession(Base):
    """One row for each sign-in. Deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class PasswordResetCode(Base):
    """An account has at most one code. Using it deletes the row."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class Avatar(Base):
    """Small enough for the database, where deleting an account erases it in the same transaction."""

    __tablename__ = "avatars"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    content: Mapped[bytes]
    content_type: Mapped[str]
