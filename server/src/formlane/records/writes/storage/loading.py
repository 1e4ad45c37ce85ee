"""Loads what a RecordBatch reads, after the change counter is locked."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from formlane.core.bulk_statements import (
    build_bulk_lookup,
    build_bulk_select,
    select_attributes,
)
from formlane.core.compiled_statements import execute_compiled_statement
from formlane.core.database import db, fetch_rows
from formlane.forms.models import FormVersion
from formlane.members.models import Membership, MembershipStatus
from formlane.processes.models import Process
from formlane.records.definitions import RecordData
from formlane.records.models import Record
from formlane.records.writes.definitions import FormVersionData, ProcessData, WorkflowVersionData
from formlane.security.models import Permission
from formlane.sync.definitions import ChangeStatus
from formlane.sync.models import AppliedChange
from formlane.workflows.models import WorkflowVersion


class IdempotencyKey(NamedTuple):
    user_id: UUID
    change_id: UUID


@dataclass(frozen=True)
class AppliedChangeData:
    user_id: UUID
    change_id: UUID
    status: ChangeStatus


@dataclass(frozen=True)
class BatchState:
    # The records of any workspace, because a new record must not take the id of one.
    records: list[RecordData]
    applied_changes: list[AppliedChangeData]


RECORDS = build_bulk_lookup(Record, RecordData, "record_keys").cte()
APPLIED_CHANGES = build_bulk_lookup(AppliedChange, AppliedChangeData, "change_keys").cte()
BATCH_STATE_STATEMENT = build_bulk_select(BatchState, records=RECORDS, applied_changes=APPLIED_CHANGES)


def load_batch_state(
    workspace_id: UUID, record_ids: Collection[UUID], idempotency_keys: Collection[IdempotencyKey]
) -> BatchState:
    parameters = {
        "record_keys": [{"id": record_id} for record_id in record_ids],
        "change_keys": [{"workspace_id": workspace_id, **key._asdict()} for key in idempotency_keys],
    }
    state: BatchState = execute_compiled_statement(BATCH_STATE_STATEMENT, parameters)[0][0]
    return state


def load_published_processes(workspace_id: UUID) -> list[ProcessData]:
    statement = select_attributes(Process, ProcessData).where(
        Process.workspace_id == workspace_id, Process.current_workflow_version_id.is_not(None)
    )
    return [ProcessData(*row) for row in fetch_rows(statement)]


def load_form_versions(workspace_id: UUID, version_ids: Collection[UUID]) -> list[FormVersionData]:
    statement = select_attributes(FormVersion, FormVersionData).where(
        FormVersion.id.in_(version_ids), FormVersion.process_id == Process.id, Process.workspace_id == workspace_id
    )
    return [FormVersionData(*row) for row in fetch_rows(statement)]


def load_workflow_version(version_id: UUID) -> WorkflowVersionData:
    (row,) = fetch_rows(select_attributes(WorkflowVersion, WorkflowVersionData).where(WorkflowVersion.id == version_id))
    return WorkflowVersionData(*row)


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
