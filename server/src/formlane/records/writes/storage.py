"""The statements behind a RecordBatch. Their number does not depend on the size of the batch."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import any_, bindparam, or_, select, update
from sqlalchemy.orm.attributes import set_committed_value

from formlane.core.bulk_statements import build_bulk_insert, build_bulk_update
from formlane.core.database import db
from formlane.core.models import get_table
from formlane.forms.definitions import FieldDef
from formlane.forms.models import FormVersion
from formlane.members.models import Membership, MembershipStatus
from formlane.outbox.models import OutboxEvent
from formlane.processes.models import Process
from formlane.records.definitions import RecordData
from formlane.records.models import Record, RecordCount
from formlane.records.queries.loading import RECORD_COLUMN_NAMES
from formlane.search.documents import LINE_SEPARATOR, build_search_document
from formlane.security.models import Permission
from formlane.workflows.models import WorkflowVersion
from formlane.workspaces.models import ChangeCounter

TableRow = dict[str, Any]

DEFINITIONS_STATEMENT = (
    select(Process, FormVersion, WorkflowVersion)
    .join(FormVersion, FormVersion.process_id == Process.id)
    .join(WorkflowVersion, WorkflowVersion.process_id == Process.id)
    .where(
        Process.workspace_id == bindparam("workspace_id"),
        FormVersion.id == any_(bindparam("form_version_ids")),
        or_(
            WorkflowVersion.id == Process.current_workflow_version_id,
            WorkflowVersion.id == any_(bindparam("workflow_version_ids")),
        ),
    )
    # The session may hold a copy that was read before the change counter was locked.
    .execution_options(populate_existing=True)
)

INSERT_COUNTS_STATEMENT = build_bulk_insert(RecordCount, "count_changes")
ADD_COUNTS_STATEMENT = INSERT_COUNTS_STATEMENT.on_conflict_do_update(
    constraint=get_table(RecordCount).primary_key,
    set_={"record_count": RecordCount.record_count + INSERT_COUNTS_STATEMENT.excluded.record_count},
)
UPDATE_CHANGE_COUNTER_STATEMENT = (
    update(get_table(ChangeCounter))
    .where(ChangeCounter.workspace_id == bindparam("counter_workspace_id"))
    .values(sequence_number=bindparam("last_sequence_number"))
)

SAVE_STATEMENT = select(1).add_cte(
    build_bulk_insert(Record, "new_records").cte(),
    build_bulk_update(Record, "changed_records").cte(),
    ADD_COUNTS_STATEMENT.cte(),
    build_bulk_insert(OutboxEvent, "outbox_events").cte(),
    build_bulk_update(Process, "record_counters", "record_counter").cte(),
    UPDATE_CHANGE_COUNTER_STATEMENT.cte(),
)


@dataclass(frozen=True)
class Definitions:
    process_by_id: dict[UUID, Process]
    form_version_by_id: dict[UUID, FormVersion]
    workflow_version_by_id: dict[UUID, WorkflowVersion]


def load_definitions(
    workspace_id: UUID, form_version_ids: Collection[UUID], workflow_version_ids: Collection[UUID]
) -> Definitions:
    """Also loads each process's current workflow version. Omits other workspaces and unpublished processes."""
    parameters = {
        "workspace_id": workspace_id,
        "form_version_ids": list(form_version_ids),
        "workflow_version_ids": list(workflow_version_ids),
    }
    rows = db.session.execute(DEFINITIONS_STATEMENT, parameters).all()
    return Definitions(
        process_by_id={process.id: process for process, _, _ in rows},
        form_version_by_id={form_version.id: form_version for _, form_version, _ in rows},
        workflow_version_by_id={workflow_version.id: workflow_version for _, _, workflow_version in rows},
    )


def load_active_user_ids(workspace_id: UUID) -> set[UUID | None]:
    statement = select(Membership.user_id).where(
        Membership.workspace_id == workspace_id, Membership.status == MembershipStatus.ACTIVE
    )
    return set(db.session.scalars(statement))


def load_manager_ids(workspace_id: UUID) -> dict[UUID | None, UUID | None]:
    statement = select(Membership.user_id, Membership.manager_id).where(Membership.workspace_id == workspace_id)
    return dict(db.session.execute(statement).all())


def load_restricted_fields(workspace_id: UUID) -> set[tuple[UUID, str]]:
    """Return the process id and the key of each field that is hidden from at least one role."""
    statement = select(Permission.process_id, Permission.hidden_field_keys).where(
        Permission.process_id == Process.id, Process.workspace_id == workspace_id
    )
    return {(process_id, key) for process_id, keys in db.session.execute(statement) for key in keys}


def build_record_row(record: RecordData, fields: Sequence[FieldDef]) -> TableRow:
    document = build_search_document(record, fields)
    row = {name: getattr(record, name) for name in RECORD_COLUMN_NAMES}
    return row | {"search_keys": list(document), "search_text": LINE_SEPARATOR.join(document.values())}


def increment_counter(entity: ChangeCounter | Process, column_name: str) -> None:
    """Leaves the write to `save_rows`, where a flush would need a statement for each entity."""
    set_committed_value(entity, column_name, getattr(entity, column_name) + 1)


def save_rows(
    counter: ChangeCounter,
    processes: Collection[Process],
    new_records: list[TableRow],
    changed_records: list[TableRow],
    count_changes: list[TableRow],
    outbox_events: list[TableRow],
) -> None:
    """`processes` are those of `new_records`."""
    parameters = {
        "new_records": new_records,
        "changed_records": changed_records,
        "count_changes": count_changes,
        "outbox_events": outbox_events,
        "record_counters": [{"id": process.id, "record_counter": process.record_counter} for process in processes],
        "counter_workspace_id": counter.workspace_id,
        "last_sequence_number": counter.sequence_number,
    }
    db.session.execute(SAVE_STATEMENT, parameters)
