from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from formlane.core.models import Base, CreationTime, PrimaryKey
from formlane.records.definitions import HistoryAction


class EventType(StrEnum):
    RECORD_CREATED = "recordCreated"
    STEP_ENTERED = "stepEntered"
    ACTION_TAKEN = "actionTaken"
    DUE_DATE_PASSED = "dueDatePassed"


class OutboxEvent(Base):
    """Holds the record's step, assignees and values as they were directly after the event."""

    __tablename__ = "outbox_events"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID]
    process_id: Mapped[UUID]
    record_id: Mapped[UUID] = mapped_column(ForeignKey("records.id", ondelete="CASCADE"), index=True)
    # EventType values. A submission and an action also enter a step, so they have two.
    event_types: Mapped[list[str]]
    actor_id: Mapped[UUID | None]
    action: Mapped[HistoryAction | None]
    from_step_id: Mapped[str | None]
    step_id: Mapped[str]
    step_entry_number: Mapped[int]
    assignee_ids: Mapped[list[UUID]]
    # The step is new only to `assignee_ids`, so nobody else is notified.
    is_reassignment: Mapped[bool] = mapped_column(default=False)
    values: Mapped[dict[str, Any]]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
