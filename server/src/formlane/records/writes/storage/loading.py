"""Loads what a RecordBatch reads, after the change counter is locked. Nothing is cached between transactions."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select, union

from formlane.core.bulk_statements import (
    build_bulk_lookup,
    build_bulk_select,
    build_id_array,
    select_attributes,
)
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
    # The definitions omit other workspaces and unpublished processes.
    form_versions: list[FormVersionData]
    processes: list[ProcessData]
    # The versions of the records, and the current version of each process.
    workflow_versions: list[WorkflowVersionData]
    applied_changes: list[AppliedChangeData]


RECORDS = build_bulk_lookup(Record, RecordData, "record_keys").cte()
FORM_VERSION_IDS = union(select(func.unnest(build_id_array("form_version_ids"))), select(RECORDS.c.form_version_id))
FORM_VERSIONS = (
    select_attributes(FormVersion, FormVersionData)
    .join(Process, Process.id == FormVersion.process_id)
    .where(
        FormVersion.id == any_(func.array(FORM_VERSION_IDS.scalar_subquery())),
        Process.workspace_id == bindparam("workspace_id"),
        Process.current_workflow_version_id.is_not(None),
    )
    .cte()
)
PROCESSES = select_attributes(Process, ProcessData).where(Process.id.in_(select(FORM_VERSIONS.c.process_id))).cte()
WORKFLOW_VERSION_IDS = union(select(PROCESSES.c.current_workflow_version_id), select(RECORDS.c.workflow_version_id))
WORKFLOW_VERSIONS = (
    select_attributes(WorkflowVersion, WorkflowVersionData)
    .where(WorkflowVersion.id == any_(func.array(WORKFLOW_VERSION_IDS.scalar_subquery())))
    .cte()
)
APPLIED_CHANGES = build_bulk_lookup(AppliedChange, AppliedChangeData, "change_keys").cte()
BATCH_STATE_STATEMENT = build_bulk_select(
    BatchState,
    records=RECORDS,
    form_versions=FORM_VERSIONS,
    processes=PROCESSES,
    workflow_versions=WORKFLOW_VERSIONS,
    applied_changes=APPLIED_CHANGES,
)


def load_batch_state(
    workspace_id: UUID,
    record_ids: Collection[UUID],
    form_version_ids: Collection[UUID],
    idempotency_keys: Collection[IdempotencyKey] = (),
) -> BatchState:
    parameters = {
        "workspace_id": workspace_id,
        "record_keys": [{"id": record_id} for record_id in record_ids],
        "form_version_ids": list(form_version_ids),
        "change_keys": [{"workspace_id": workspace_id, **key._asdict()} for key in idempotency_keys],
    }
    state: BatchState = fetch_rows(BATCH_STATE_STATEMENT, parameters)[0][0]
    return state


def load_current_definitions(workspace_id: UUID, process_id: UUID) -> BatchState:
    form_version_id = db.session.scalar(select(Process.current_form_version_id).where(Process.id == process_id))
    return load_batch_state(workspace_id, record_ids=[], form_version_ids=[form_version_id] if form_version_id else [])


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
