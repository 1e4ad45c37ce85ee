from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update

from formlane.core.database import db
from formlane.core.errors import ForbiddenError
from formlane.core.models import get_table
from formlane.workspaces.models import ChangeCounter

COUNTERS = get_table(ChangeCounter)
IS_WORKSPACE_COUNTER = COUNTERS.c.workspace_id == bindparam("counter_workspace_id")
LOCK_COUNTER_STATEMENT = (
    select(COUNTERS.c.workspace_id, COUNTERS.c.sequence_number).where(IS_WORKSPACE_COUNTER).with_for_update(of=COUNTERS)
)
UPDATE_COUNTER_STATEMENT = update(COUNTERS).where(IS_WORKSPACE_COUNTER)
SAVE_SEQUENCE_NUMBER_STATEMENT = UPDATE_COUNTER_STATEMENT.values(sequence_number=bindparam("last_sequence_number"))


@dataclass(slots=True)
class LockedCounter:
    """The state of a ChangeCounter whose lock the current transaction holds."""

    workspace_id: UUID
    sequence_number: int


def lock_change_counter(workspace_id: UUID) -> LockedCounter:
    """Block the workspace's other writers until this transaction ends. Take this lock before any other."""
    row = db.session.execute(LOCK_COUNTER_STATEMENT, {"counter_workspace_id": workspace_id}).first()
    if row is None:
        raise ForbiddenError(f"Workspace id={workspace_id} was deleted while the request waited for its lock")
    return LockedCounter(*row)


def build_counter_parameters(counter: LockedCounter) -> dict[str, UUID | int]:
    """Return the parameters of SAVE_SEQUENCE_NUMBER_STATEMENT."""
    return {"counter_workspace_id": counter.workspace_id, "last_sequence_number": counter.sequence_number}


def advance_counter(counter: LockedCounter, change_count: int) -> None:
    counter.sequence_number += change_count
    db.session.execute(SAVE_SEQUENCE_NUMBER_STATEMENT, build_counter_parameters(counter))


def replace_epoch(workspace_id: UUID) -> None:
    """Make every device of the workspace reset its cache. This also locks the counter."""
    db.session.execute(UPDATE_COUNTER_STATEMENT.values(epoch=uuid4()), {"counter_workspace_id": workspace_id})
