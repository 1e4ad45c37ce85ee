"""Every caller is an admin of the process, so no record or field is hidden from them."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any

import msgspec
from sqlalchemy import ColumnElement, Row, and_, func, select

from formlane.access.rules import Member
from formlane.core.database import db
from formlane.core.http.request_parsing import build_field_error
from formlane.forms.models import FormVersion
from formlane.processes.models import Process
from formlane.processes.versions import find_published_version
from formlane.records.definitions import HistoryAction, RecordData
from formlane.records.models import Record
from formlane.records.queries.counting import count_records
from formlane.records.queries.definitions import RecordFilter
from formlane.records.queries.filters import build_filter_predicate
from formlane.records.queries.loading import RECORDS_STATEMENT, load_records
from formlane.records.writes.actions import move_records
from formlane.workflows.definitions import Action, RecordStatus
from formlane.workflows.impact.simulation import trace_path
from formlane.workflows.models import WorkflowVersion
from formlane.workflows.routing import get_condition_keys
from formlane.workflows.service import get_valid_draft

REPLAYED_RECORD_COUNT = 200
# A move blocks the workspace's other writers, so a large one takes several requests.
MOVE_BATCH_SIZE = 200


@dataclass(frozen=True)
class PathDifference:
    record: RecordData
    published_step_ids: list[str]
    draft_step_ids: list[str]


@dataclass(frozen=True)
class Replay:
    record_count: int
    differences: list[PathDifference]
    # These finish on their own versions after the draft is published.
    open_record_count: int


@dataclass(frozen=True)
class MoveResult:
    moved_count: int
    has_more: bool


def list_recorded_actions(record: RecordData) -> list[tuple[str, Action]]:
    """List the actions that followed a transition since the record was last submitted."""
    actions: list[tuple[str, Action]] = []
    for entry in record.history:
        if entry.action == HistoryAction.RETURN_TO_SUBMITTER:
            actions.clear()
        elif entry.from_step_id and entry.to_step_id and entry.action.name in Action.__members__:
            actions.append((entry.from_step_id, Action(entry.action)))
    return actions


def replay_records(member: Member, process: Process) -> Replay:
    """Compare the paths of the newest records through the published version and through the draft."""
    draft = get_valid_draft(process)
    version = find_published_version(process)
    if version is None:
        return Replay(record_count=0, differences=[], open_record_count=0)
    record_filter = RecordFilter(process_ids=(process.id,))
    statement = RECORDS_STATEMENT.where(build_filter_predicate(member, record_filter))
    records = load_records(statement.order_by(Record.created_at.desc(), Record.id.desc()).limit(REPLAYED_RECORD_COUNT))
    differences = []
    for record in records:
        actions = list_recorded_actions(record)
        published_step_ids = trace_path(version, record.values, actions)
        draft_step_ids = trace_path(draft, record.values, actions)
        if draft_step_ids != published_step_ids:
            differences.append(PathDifference(record, published_step_ids, draft_step_ids))
    (open_record_count,) = count_records(
        member, [msgspec.structs.replace(record_filter, statuses=(RecordStatus.OPEN,))]
    )
    return Replay(len(records), differences, open_record_count)


def build_outdated_predicate(process: Process) -> ColumnElement[bool]:
    # An index finds the records of a list of versions, but not those of every version other than one.
    old_versions = select(WorkflowVersion.id).where(
        WorkflowVersion.process_id == process.id, WorkflowVersion.id != process.current_workflow_version_id
    )
    return and_(
        Record.workspace_id == process.workspace_id,
        Record.process_id == process.id,
        Record.status == RecordStatus.OPEN,
        ~Record.deleted,
        Record.workflow_version_id.in_(db.session.scalars(old_versions).all()),
    )


def build_movable_predicate(version: WorkflowVersion) -> ColumnElement[bool]:
    """A record whose form lacks a key that `version` reads would be routed as if the value were blank."""
    condition_keys = get_condition_keys(version.transitions)
    forms = db.session.scalars(select(FormVersion).where(FormVersion.process_id == version.process_id))
    form_ids = [form.id for form in forms if condition_keys <= {field.key for field in form.fields}]
    return Record.form_version_id.in_(form_ids)


def count_outdated_records(process: Process) -> Sequence[Row[*tuple[Any, ...]]]:
    version = find_published_version(process)
    if version is None:
        return []
    statement = (
        select(
            Record.workflow_version_id,
            Record.current_step_id.label("step_id"),
            func.count().label("record_count"),
            func.count().filter(build_movable_predicate(version)).label("movable_count"),
        )
        .where(build_outdated_predicate(process))
        .group_by(Record.workflow_version_id, Record.current_step_id)
        .order_by(func.min(Record.created_at))
    )
    return db.session.execute(statement).all()


def move_outdated_records(member: Member, process: Process, step_mapping: Mapping[str, str]) -> MoveResult:
    """Move one batch to the current version. A record whose step is not a key of `step_mapping` is not moved."""
    version = find_published_version(process)
    if version is None:
        return MoveResult(moved_count=0, has_more=False)
    # A move to a terminal or an automatic step could close a record without anyone's decision.
    target_ids = {step.id for step in version.steps if not (step.terminal or step.automatic)}
    for old_step_id, new_step_id in step_mapping.items():
        if new_step_id not in target_ids:
            message = "Must be a step of the current version that is neither terminal nor automatic."
            raise build_field_error({f"stepMapping.{old_step_id}": [message]})
    statement = select(Record.id).where(
        build_outdated_predicate(process),
        build_movable_predicate(version),
        Record.current_step_id.in_(list(step_mapping)),
    )
    record_ids = db.session.scalars(statement.limit(MOVE_BATCH_SIZE + 1)).all()
    batch_ids = record_ids[:MOVE_BATCH_SIZE]
    move_records(member, batch_ids, version, step_mapping)
    return MoveResult(len(batch_ids), has_more=len(record_ids) > MOVE_BATCH_SIZE)
