"""A write without a RecordBatch. It can affect every open record, and changes no value, count or revision."""

from uuid import UUID

from sqlalchemy import case, func, or_, select

from formlane.core.database import db
from formlane.live.events import LiveEvent, publish_workspace_event
from formlane.records.models import Record
from formlane.records.writes.storage.state_updates import build_state_update
from formlane.workspaces.change_counter import LockedCounter, advance_counter


def replace_assignee_role(counter: LockedCounter, role_id: UUID, replacement_id: UUID) -> None:
    """Move the records that wait for `role_id`. The replacement gains no access to those that the role has finished."""
    is_step_role = Record.assignee_role_id == role_id
    assigned_records = (
        select(Record.id, func.row_number().over(order_by=Record.sequence_number).label("row_number"))
        .where(Record.workspace_id == counter.workspace_id, or_(is_step_role, Record.assignee_ids.contains([role_id])))
        .subquery()
    )
    statement = (
        build_state_update(
            assignee_role_id=case((is_step_role, replacement_id), else_=Record.assignee_role_id),
            pending_role_ids=func.array_replace(Record.pending_role_ids, role_id, replacement_id),
            assignee_ids=func.array_replace(Record.assignee_ids, role_id, replacement_id),
            all_assignee_ids=func.array_replace(Record.all_assignee_ids, role_id, replacement_id),
        )
        .values(sequence_number=assigned_records.c.row_number + counter.sequence_number)
        .where(Record.id == assigned_records.c.id)
        .returning(Record.id)
        .execution_options(synchronize_session=False)
    )
    advance_counter(counter, change_count=len(db.session.scalars(statement).all()))
    publish_workspace_event(counter.workspace_id, LiveEvent.RECORDS_CHANGED)
