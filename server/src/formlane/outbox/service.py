from collections.abc import Sequence
from typing import Any
from uuid import uuid4

from sqlalchemy import delete, select

from formlane.core.database import db
from formlane.outbox.models import EventType, OutboxEvent
from formlane.records.definitions import HistoryAction, HistoryEntryData, RecordData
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


def build_event_row(record: RecordData, entry: HistoryEntryData) -> dict[str, Any]:
    """Return the OutboxEvent columns for `entry`. `record` is the revision that `entry` produced."""
    event_types = EVENT_TYPES_BY_HISTORY_ACTION[entry.action]
    if EventType.ACTION_TAKEN in event_types and entry.to_step_id is None:
        # A parallel step still waits for other roles.
        event_types = [EventType.ACTION_TAKEN]
    is_reassignment = entry.action in (HistoryAction.REASSIGN_TASK, HistoryAction.ESCALATE)
    return {
        "id": uuid4(),
        "workspace_id": record.workspace_id,
        "process_id": record.process_id,
        "record_id": record.id,
        "event_types": event_types,
        "actor_id": None if entry.action == HistoryAction.ESCALATE else entry.user_id,
        "action": entry.action if EventType.ACTION_TAKEN in event_types else None,
        "from_step_id": entry.from_step_id,
        "step_id": record.current_step_id,
        "step_entry_number": record.step_entry_number,
        "assignee_ids": [entry.assignee_id] if is_reassignment else record.assignee_ids,
        "is_reassignment": is_reassignment,
        "values": record.values,
        "created_at": entry.at,
    }


def claim_events(limit: int) -> Sequence[OutboxEvent]:
    """Delete and return the oldest events that no other transaction has claimed. A rollback puts them back."""
    statement = select(OutboxEvent).order_by(OutboxEvent.created_at).limit(limit).with_for_update(skip_locked=True)
    events = db.session.scalars(statement).all()
    if events:
        db.session.execute(delete(OutboxEvent).where(OutboxEvent.id.in_([event.id for event in events])))
    return events
