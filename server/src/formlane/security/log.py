"""The log of security changes. An event is written in the transaction of the change that it describes."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypedDict, Unpack
from uuid import UUID

from sqlalchemy import select

from formlane.access.rules import Member, ProcessAccess
from formlane.core.database import db
from formlane.live.events import LiveEvent, publish_workspace_event
from formlane.security.models import SecurityEvent, SecurityEventType

PAGE_SIZE = 50


class EventDetails(TypedDict, total=False):
    subject_user_id: UUID | None
    role_name: str
    previous_role_name: str
    process_name: str
    access: ProcessAccess
    field_labels: list[str]


@dataclass(frozen=True)
class SecurityEventPage:
    events: Sequence[SecurityEvent]
    next_cursor: UUID | None


def log_security_event(member: Member, event_type: SecurityEventType, **details: Unpack[EventDetails]) -> None:
    """Record a change that `member` made, and tell the workspace's devices to reload their access."""
    db.session.add(SecurityEvent(workspace_id=member.workspace_id, actor_id=member.user_id, type=event_type, **details))
    db.session.flush()
    publish_workspace_event(member.workspace_id, LiveEvent.WORKSPACE_CHANGED)


def list_security_events(workspace_id: UUID, cursor: UUID | None) -> SecurityEventPage:
    """List the events that precede the event with the id `cursor`, newest first."""
    in_workspace = SecurityEvent.workspace_id == workspace_id
    statement = select(SecurityEvent).where(in_workspace)
    if cursor:
        cursor_number = select(SecurityEvent.sequence_number).where(in_workspace, SecurityEvent.id == cursor)
        statement = statement.where(SecurityEvent.sequence_number < cursor_number.scalar_subquery())
    events = db.session.scalars(statement.order_by(SecurityEvent.sequence_number.desc()).limit(PAGE_SIZE + 1)).all()
    return SecurityEventPage(events[:PAGE_SIZE], events[PAGE_SIZE - 1].id if len(events) > PAGE_SIZE else None)
