from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import any_, bindparam, delete, func, select

from formlane.core.bulk_statements import build_bulk_select
from formlane.core.database import db
from formlane.core.models import get_table
from formlane.forms.definitions import FieldValues
from formlane.outbox.models import EventType, OutboxEvent
from formlane.records.definitions import HistoryAction, HistoryEntryData, RecordData
from formlane.records.models import Record
from formlane.workflows.definitions import Action

EVENT_TYPES_BY_HISTORY_ACTION = {
    HistoryAction.CREATE: [EventType.RECORD_CREATED, EventType.STEP_ENTERED],
    HistoryAction.MOVE: [EventType.STEP_ENTERED],
    HistoryAction.RESUBMIT: [EventType.STEP_ENTERED],
    HistoryAction.REASSIGN_TASK: [EventType.STEP_ENTERED],
    HistoryAction.ESCALATE: [EventType.STEP_ENTERED],
    HistoryAction.RETURN_TO_SUBMITTER: [EventType.ACTION_TAKEN],
    HistoryAction.WITHDRAW: [EventType.ACTION_TAKEN],
    **{HistoryAction(action): [EventType.ACTION_TAKEN, EventType.STEP_ENTERED] for action in Action},
}


@dataclass(slots=True)
class EventData:
    """The columns of an OutboxEvent."""

    id: UUID
    workspace_id: UUID
    process_id: UUID
    record_id: UUID
    event_types: list[EventType]
    step_id: str
    step_entry_number: int
    assignee_ids: list[UUID]
    values: FieldValues
    created_at: datetime
    actor_id: UUID | None = None
    action: HistoryAction | None = None
    from_step_id: str | None = None
    is_reassignment: bool = False


@dataclass(frozen=True)
class ClaimResult:
    events: list[EventData]


EVENTS = get_table(OutboxEvent)
OLDEST_IDS = (
    select(EVENTS.c.id).order_by(EVENTS.c.created_at).limit(bindparam("limit")).with_for_update(skip_locked=True)
)
DELETED_EVENTS = (
    delete(EVENTS).where(EVENTS.c.id == any_(func.array(OLDEST_IDS.scalar_subquery()))).returning(EVENTS).cte()
)
CLAIM_STATEMENT = build_bulk_select(ClaimResult, events=DELETED_EVENTS)


def build_record_event(record: RecordData | Record, event_types: list[EventType], created_at: datetime) -> EventData:
    return EventData(
        id=uuid4(),
        workspace_id=record.workspace_id,
        process_id=record.process_id,
        record_id=record.id,
        event_types=event_types,
        step_id=record.current_step_id,
        step_entry_number=record.step_entry_number,
        assignee_ids=record.assignee_ids,
        values=record.values,
        created_at=created_at,
    )


def build_history_event(record: RecordData, entry: HistoryEntryData) -> EventData:
    """`record` is the revision that `entry` produced."""
    event_types = EVENT_TYPES_BY_HISTORY_ACTION[entry.action]
    if EventType.ACTION_TAKEN in event_types and entry.to_step_id is None:
        # A parallel step still waits for other roles.
        event_types = [EventType.ACTION_TAKEN]
    event = build_record_event(record, event_types, entry.at)
    event.actor_id = None if entry.action == HistoryAction.ESCALATE else entry.user_id
    event.action = entry.action if EventType.ACTION_TAKEN in event_types else None
    event.from_step_id = entry.from_step_id
    if entry.action in (HistoryAction.REASSIGN_TASK, HistoryAction.ESCALATE):
        event.is_reassignment = True
        event.assignee_ids = [entry.assignee_id] if entry.assignee_id else []
    return event


def claim_events(limit: int) -> list[EventData]:
    """Delete and return the oldest events that no other transaction has claimed. A rollback puts them back."""
    result: ClaimResult = db.session.execute(CLAIM_STATEMENT, {"limit": limit}).scalar_one()
    return sorted(result.events, key=lambda event: event.created_at)
