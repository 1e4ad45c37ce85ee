from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.notifications.models import OverdueStepEntry
from formlane.outbox.models import EventType, OutboxEvent
from formlane.records.models import Record


def build_overdue_event(record: Record) -> OutboxEvent:
    return OutboxEvent(
        id=uuid4(),
        workspace_id=record.workspace_id,
        process_id=record.process_id,
        record_id=record.id,
        event_types=[EventType.DUE_DATE_PASSED],
        step_id=record.current_step_id,
        step_entry_number=record.step_entry_number,
        assignee_ids=record.assignee_ids,
        values=record.values,
        created_at=get_current_time(),
    )


def claim_overdue_events(limit: int) -> Sequence[OutboxEvent]:
    """Return an unsaved event for each step entry that has become overdue. A rollback releases the claims."""
    is_claimed = exists().where(
        OverdueStepEntry.record_id == Record.id, OverdueStepEntry.step_entry_number == Record.step_entry_number
    )
    statement = select(Record).where(Record.due_at < get_current_time(), ~Record.deleted, ~is_claimed)
    # Concurrent workers insert in the same order, so one waits for the other instead of deadlocking.
    records = db.session.scalars(statement.order_by(Record.due_at, Record.id).limit(limit)).all()
    if not records:
        return []
    entries = [
        {"record_id": record.id, "step_entry_number": record.step_entry_number, "process_id": record.process_id}
        for record in records
    ]
    claim = insert(OverdueStepEntry).values(entries).on_conflict_do_nothing().returning(OverdueStepEntry.record_id)
    claimed_record_ids = set(db.session.scalars(claim))
    return [build_overdue_event(record) for record in records if record.id in claimed_record_ids]
