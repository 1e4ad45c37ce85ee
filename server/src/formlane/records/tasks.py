"""Escalates overdue steps."""

import copy
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from formlane.core.clock import get_current_time
from formlane.core.database import commit_transaction, db
from formlane.records.definitions import HistoryAction, HistoryEntryData, RecordData
from formlane.records.models import Record
from formlane.records.writes.batch import RecordBatch, open_record_batch
from formlane.workflows.definitions import get_step
from formlane.workspaces.change_counter import lock_change_counter

# The workspace's other writers wait while a batch is written.
BATCH_SIZE = 200
# No account has this id.
SYSTEM_USER_ID = UUID(int=0)


def escalate_record(batch: RecordBatch, record: RecordData) -> None:
    """The current assignees keep the task."""
    role_id = get_step(batch.configuration.get_workflow(record), record.current_step_id).escalation_role_id
    entry = HistoryEntryData(record.id, record.revision + 1, SYSTEM_USER_ID, HistoryAction.ESCALATE, get_current_time())
    entry.from_step_id = record.current_step_id
    entry.assignee_id = role_id
    record.assignee_ids = list(dict.fromkeys(filter(None, [*record.assignee_ids, role_id])))
    record.escalates_at = None
    batch.add_revision(record, entry)


@shared_task
def escalate_overdue_records() -> None:
    is_due = (Record.escalates_at < get_current_time()) & ~Record.deleted
    while workspace_id := db.session.scalar(select(Record.workspace_id).where(is_due).limit(1)):
        counter = lock_change_counter(workspace_id)
        statement = select(Record.id).where(Record.workspace_id == workspace_id, is_due).limit(BATCH_SIZE)
        record_ids = db.session.scalars(statement).all()
        with open_record_batch(counter, record_ids) as batch:
            for record_id in record_ids:
                escalate_record(batch, copy.copy(batch.record_by_id[record_id]))
        commit_transaction()
