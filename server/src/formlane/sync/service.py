"""Applies a device's queued changes in order, each at most once."""

from collections.abc import Sequence
from typing import NamedTuple, NotRequired, TypedDict
from uuid import UUID

from formlane.access.rules import Member
from formlane.core.errors import ApiError
from formlane.records.definitions import RecordData
from formlane.records.writes.actions import ActionRequest, act_on_record
from formlane.records.writes.batch import Author, RecordBatch, open_record_batch
from formlane.records.writes.conflicts import ChangeConflict, ChangeConflictError
from formlane.records.writes.creation import create_record
from formlane.records.writes.operations import comment_on_record, delete_record, update_record
from formlane.records.writes.storage.loading import IdempotencyKey
from formlane.records.writes.submission import Submission
from formlane.records.writes.task_actions import take_task_action
from formlane.sync.definitions import ChangeOperation, ChangeStatus, PendingChange
from formlane.sync.parsing import MalformedChange, ParsedChange
from formlane.workflows.definitions import TaskAction
from formlane.workspaces.change_counter import LockedCounter


class MemberChanges(NamedTuple):
    """The changes of one request."""

    member: Member
    changes: Sequence[ParsedChange]


class ChangeResult(TypedDict):
    change_id: str
    status: ChangeStatus
    record: NotRequired[RecordData]
    conflict: NotRequired[ChangeConflict]
    error: NotRequired[ApiError]


def run_operation(batch: RecordBatch, member: Member, change: PendingChange) -> RecordData:
    author, record_id = Author(member, change.id), change.entity_id
    match ChangeOperation(change.op):
        case ChangeOperation.CREATE:
            return create_record(batch, author, Submission(record_id, queued_at=change.created_at, **change.payload))
        case ChangeOperation.UPDATE:
            return update_record(batch, author, record_id, **change.payload)
        case ChangeOperation.ACTION:
            request = ActionRequest(base_revision=change.base_revision, **change.payload)
            if isinstance(request.action, TaskAction):
                return take_task_action(batch, author, record_id, request)
            return act_on_record(batch, author, record_id, request)
        case ChangeOperation.COMMENT:
            return comment_on_record(batch, author, record_id, **change.payload)
        case ChangeOperation.DELETE:
            return delete_record(batch, author, record_id)


class ChangeProcessor:
    """Tracks, over one request, which records have a refused change."""

    def __init__(self, batch: RecordBatch, member: Member, changes: Sequence[ParsedChange]) -> None:
        self.batch = batch
        self.member = member
        self.changes = changes
        self.change_ids = {change.id for change in changes if change.id}
        self.blocked_record_ids: set[UUID] = set()

    def has_concurrent_edit(self, change: PendingChange) -> bool:
        """Whether values changed after the base revision other than through the changes of this request."""
        record = self.batch.record_by_id.get(change.entity_id)
        return record is not None and any(
            entry.value_changes and not (entry.user_id == self.member.user_id and entry.change_id in self.change_ids)
            for entry in record.history
            if entry.revision > change.base_revision
        )

    def apply_change(self, change: ParsedChange) -> ChangeStatus:
        if change.id and (first_status := self.batch.find_applied_status(self.member, change.id)):
            return first_status
        if change.entity_id in self.blocked_record_ids:
            return ChangeStatus.BLOCKED
        if isinstance(change, MalformedChange):
            raise change.error
        is_merge = change.op == ChangeOperation.UPDATE and self.has_concurrent_edit(change)
        run_operation(self.batch, self.member, change)
        status = ChangeStatus.MERGED if is_merge else ChangeStatus.APPLIED
        self.batch.add_applied_change(self.member, change.id, status)
        return status

    def process_change(self, change: ParsedChange) -> ChangeResult:
        change_id = str(change.id or "")
        try:
            result = ChangeResult(change_id=change_id, status=self.apply_change(change))
        except ChangeConflictError as error:
            result = ChangeResult(change_id=change_id, status=ChangeStatus.CONFLICT, conflict=error.conflict)
        except ApiError as error:
            result = ChangeResult(change_id=change_id, status=ChangeStatus.FAILED, error=error)
        if change.entity_id is None:
            return result
        if result["status"] in (ChangeStatus.CONFLICT, ChangeStatus.FAILED):
            self.blocked_record_ids.add(change.entity_id)
        if record := self.batch.find_readable_record(self.member, change.entity_id):
            result["record"] = record
        return result

    def process_changes(self) -> list[ChangeResult]:
        return [self.process_change(change) for change in self.changes]


def sync_changes(counter: LockedCounter, requests: Sequence[MemberChanges]) -> list[list[ChangeResult]]:
    """Apply `requests` one after the other. Their members must have been loaded after `counter` was locked."""
    keys = [
        IdempotencyKey(member.user_id, change.id) for member, changes in requests for change in changes if change.id
    ]
    all_changes = [change for request in requests for change in request.changes]
    record_ids = {change.entity_id for change in all_changes if change.entity_id}
    payloads = [change.payload for change in all_changes if isinstance(change, PendingChange)]
    form_version_ids = {payload["form_version_id"] for payload in payloads if "form_version_id" in payload}
    with open_record_batch(counter, record_ids, form_version_ids, keys) as batch:
        return [ChangeProcessor(batch, member, changes).process_changes() for member, changes in requests]
