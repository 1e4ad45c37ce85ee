from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update

from formlane.core.bulk_statements import select_attributes
from formlane.core.database import db
from formlane.core.errors import ForbiddenError
from formlane.core.models import get_table
from formlane.workspaces.models import ChangeCounter

COUNTERS = get_table(ChangeCounter)
IS_WORKSPACE_COUNTER = COUNTERS.c.workspace_id == bindparam("counter_workspace_id")
CURRENT_CONFIGURATION_ID = (
    select(COUNTERS.c.configuration_id).where(IS_WORKSPACE_COUNTER).correlate(None).label("configuration_id")
)
UPDATE_COUNTER_STATEMENT = update(COUNTERS).where(IS_WORKSPACE_COUNTER)
SAVE_COUNTER_STATEMENT = UPDATE_COUNTER_STATEMENT.values(
    sequence_number=bindparam("last_sequence_number"), record_counters=bindparam("last_record_counters")
)


@dataclass(slots=True)
class LockedCounter:
    """A ChangeCounter as of when the current transaction locked it. After changing the configuration, lock it again."""

    workspace_id: UUID
    sequence_number: int
    record_counters: dict[UUID, int]
    configuration_id: UUID


LOCK_COUNTER_STATEMENT = (
    select_attributes(ChangeCounter, LockedCounter).where(IS_WORKSPACE_COUNTER).with_for_update(of=COUNTERS)
)


def lock_change_counter(workspace_id: UUID) -> LockedCounter:
    """Block the workspace's other writers until this transaction ends. Take this lock before any other."""
    row = db.session.execute(LOCK_COUNTER_STATEMENT, {"counter_workspace_id": workspace_id}).first()
    if row is None:
        raise ForbiddenError(f"Workspace id={workspace_id} was deleted while the request waited for its lock")
    return LockedCounter(*row)


def build_counter_parameters(counter: LockedCounter) -> dict[str, object]:
    """Return the parameters of SAVE_COUNTER_STATEMENT."""
    return {
        "counter_workspace_id": counter.workspace_id,
        "last_sequence_number": counter.sequence_number,
        "last_record_counters": counter.record_counters,
    }


def advance_counter(counter: LockedCounter, change_count: int) -> None:
    counter.sequence_number += change_count
    db.session.execute(SAVE_COUNTER_STATEMENT, build_counter_parameters(counter))


def replace_epoch(workspace_id: UUID) -> None:
    """Make every device of the workspace reset its cache. This also locks the counter."""
    db.session.execute(UPDATE_COUNTER_STATEMENT.values(epoch=uuid4()), {"counter_workspace_id": workspace_id})
