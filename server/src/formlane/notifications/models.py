"""No table has a foreign key to `records`: checking one locks the record, which would block its writers."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.languages import Language
from formlane.core.models import Base, CreationTime, PrimaryKey, TypedJson
from formlane.notifications.definitions import Recipient
from formlane.outbox.models import EventType
from formlane.records.definitions import HistoryAction
from formlane.workflows.definitions import Action


class NotificationRule(Base):
    __tablename__ = "notification_rules"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID]
    process_id: Mapped[UUID] = mapped_column(ForeignKey("processes.id", ondelete="CASCADE"), index=True)
    trigger: Mapped[EventType]
    step_id: Mapped[str | None]
    action: Mapped[Action | None]
    recipients: Mapped[list[Recipient]] = mapped_column(TypedJson(list[Recipient]))
    recipient_role_ids: Mapped[list[UUID]]
    template: Mapped[str]
    # The language of the template's author, in which `{event.action}` is written.
    language: Mapped[Language]
    enabled: Mapped[bool]
    created_at: Mapped[CreationTime]


class Notification(Base):
    """Stores the inputs of its text, because the text depends on the fields that are hidden when it is read."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("event_id", "rule_id", "user_id"),
        Index(None, "user_id", "workspace_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", "workspace_id", "created_at", postgresql_where=text("NOT read")),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID]
    process_id: Mapped[UUID] = mapped_column(ForeignKey("processes.id", ondelete="CASCADE"), index=True)
    record_id: Mapped[UUID]
    user_id: Mapped[UUID]
    event_id: Mapped[UUID]
    rule_id: Mapped[UUID]
    trigger: Mapped[EventType]
    action: Mapped[HistoryAction | None]
    actor_id: Mapped[UUID | None]
    step_name: Mapped[str]
    template: Mapped[str]
    language: Mapped[Language]
    values: Mapped[dict[str, Any]]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class OverdueStepEntry(Base):
    """A step entry for which the `dueDatePassed` event has fired."""

    __tablename__ = "overdue_step_entries"

    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    step_entry_number: Mapped[int] = mapped_column(primary_key=True)
    process_id: Mapped[UUID] = mapped_column(ForeignKey("processes.id", ondelete="CASCADE"), index=True)
