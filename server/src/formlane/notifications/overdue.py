from collections.abc import Sequence

from sqlalchemy import any_, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.notifications.models import OverdueStepEntry
from formlane.outbox.models import EventType
from formlane.outbox.service import EventData, build_record_event
from formlane.records.models import Record
from formlane.workspaces.models import Workspace


def claim_overdue_events(limit: int) -> Sequence[EventData]:
    """Return an unsaved event for each step entry that has become overdue. A rollback releases the claims."""
    is_claimed = exists().where(
        OverdueStepEntry.record_id == Record.id, OverdueStepEntry.step_entry_number == Record.step_entry_number
    )
    # True for every record. The index of due dates starts with the workspace.
    has_workspace = Record.workspace_id == any_(func.array(select(Workspace.id).scalar_subquery()))
    statement = select(Record).where(has_workspace, Record.due_at < get_current_time(), ~Record.deleted, ~is_claimed)
    # Concurrent workers insert in the same order, so one waits for the other instead of deadlocking.
    records = db.session.scalars(statement.order_by(Record.workspace_id, Record.due_at, Record.id).limit(limit)).all()
    if not records:
        return []
    entries = [
        {"record_id": record.id, "step_entry_number": record.step_entry_number, "process_id": record.process_id}
        for record in records
    ]
    claim = insert(OverdueStepEntry).values(entries).on_conflict_do_nothing().returning(OverdueStepEntry.record_id)
    claimed_record_ids = set(db.session.scalars(claim))
    return [
        build_record_event(record, [EventType.DUE_DATE_PASSED], get_current_time())
        for record in records
        if record.id in claimed_record_ids
    ]
