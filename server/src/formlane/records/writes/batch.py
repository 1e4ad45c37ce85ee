"""The unit of work for records: load everything once, apply operations in memory, write in bulk."""

import copy
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from formlane.access.guards import build_unavailable_error
from formlane.access.members import list_members
from formlane.access.rules import Member, can_read_record
from formlane.attachments.models import Attachment
from formlane.attachments.service import lock_unlinked_attachments
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.core.task_queue import enqueue_throttled_after_commit
from formlane.forms.rules.dependencies import add_input_keys
from formlane.live.events import LiveEvent, publish_workspace_event
from formlane.notifications.tasks import drain_outbox
from formlane.outbox.service import EVENT_TYPES_BY_HISTORY_ACTION, build_history_event
from formlane.records.definitions import HistoryAction, HistoryEntryData, RecordData
from formlane.records.models import Record
from formlane.records.writes.configuration import get_configuration
from formlane.records.writes.storage import loading
from formlane.records.writes.storage.counts import CountChanges
from formlane.records.writes.storage.index_merging import schedule_index_merge
from formlane.records.writes.storage.saving import BatchRows, build_record_row, save_rows
from formlane.sync.definitions import ChangeStatus
from formlane.workspaces.change_counter import LockedCounter


@dataclass(frozen=True)
class Author:
    """The member whose permissions apply to an operation, and the PendingChange that requested it, if any."""

    member: Member
    change_id: UUID | None = None

    def build_entry(self, record: RecordData, action: HistoryAction) -> HistoryEntryData:
        return HistoryEntryData(
            record_id=record.id,
            revision=record.revision + 1,
            user_id=self.member.user_id,
            action=action,
            at=get_current_time(),
            change_id=self.change_id,
        )


class RecordBatch:
    """An operation edits a copy of a record and calls `add_revision` last, so one that raises leaves no trace."""

    def __init__(self, counter: LockedCounter, state: loading.BatchState) -> None:
        self.counter = counter
        # An import turns this off, so that it sends no notification for each row.
        self.emits_events = True
        self.configuration = get_configuration(counter.workspace_id, counter.configuration_id)
        self.record_by_id = {record.id: record for record in state.records}
        self._status_by_key = {(row.user_id, row.change_id): row.status for row in state.applied_changes}
        self._stored_record_by_id = dict(self.record_by_id)
        self._changed_record_by_id: dict[UUID, RecordData] = {}
        self._rows = BatchRows()
        self._referenced_record_by_id: dict[UUID, Record | None] = {}
        self._uploads_by_user_id: dict[UUID, Collection[Attachment]] = {}

    @cached_property
    def member_by_user_id(self) -> dict[UUID, Member]:
        return {member.user_id: member for member in list_members(self.counter.workspace_id)}

    @cached_property
    def delegate_by_user_id(self) -> dict[UUID, Member]:
        members = self.member_by_user_id.values()
        return {delegator.user_id: member for member in members for delegator in member.delegators}

    def lock_uploads(self, member: Member) -> None:
        if member.user_id not in self._uploads_by_user_id:
            self._uploads_by_user_id[member.user_id] = lock_unlinked_attachments(member)

    def find_referenced_record(self, record_id: UUID) -> RecordData | Record | None:
        """Checks no access and no workspace."""
        if record := self.record_by_id.get(record_id):
            return record
        if record_id not in self._referenced_record_by_id:
            self._referenced_record_by_id[record_id] = db.session.get(Record, record_id)
        return self._referenced_record_by_id[record_id]

    def find_readable_record(self, member: Member, record_id: UUID) -> RecordData | None:
        record = self.record_by_id.get(record_id)
        return record if record and can_read_record(member, record) else None

    def copy_readable_record(self, member: Member, record_id: UUID) -> RecordData:
        """The copy is shallow: assign new lists and dicts to it rather than modifying its own."""
        record = self.find_readable_record(member, record_id)
        if record is None:
            raise build_unavailable_error("Record", record_id)
        return copy.copy(record)

    def add_revision(self, record: RecordData, entry: HistoryEntryData) -> RecordData:
        # An edit of a locked field's inputs would change its value, so they are locked with it.
        record.locked_field_keys = sorted(
            add_input_keys(self.configuration.get_fields(record), record.locked_field_keys)
        )
        record.all_assignee_ids = list(dict.fromkeys(record.all_assignee_ids + record.assignee_ids))
        self.counter.sequence_number += 1
        record.sequence_number = self.counter.sequence_number
        schedule_index_merge(record.sequence_number)
        record.revision = entry.revision
        record.updated_at = entry.at
        record.history = [*record.history, entry]
        self.record_by_id[record.id] = record
        self._changed_record_by_id[record.id] = record
        if self.emits_events and entry.action in EVENT_TYPES_BY_HISTORY_ACTION:
            self._rows.outbox_events.append(build_history_event(record, entry))
        return record

    def find_applied_status(self, member: Member, change_id: UUID) -> ChangeStatus | None:
        return self._status_by_key.get((member.user_id, change_id))

    def add_applied_change(self, member: Member, change_id: UUID, status: ChangeStatus) -> None:
        self._status_by_key[member.user_id, change_id] = status
        key_columns = {"workspace_id": member.workspace_id, "user_id": member.user_id, "change_id": change_id}
        self._rows.applied_changes.append({**key_columns, "status": status, "created_at": get_current_time()})

    def add_record_rows(self) -> None:
        rows, count_changes = self._rows, CountChanges()
        for record in self._changed_record_by_id.values():
            fields = self.configuration.get_fields(record)
            count_changes.add_record(record, fields)
            if stored_record := self._stored_record_by_id.get(record.id):
                count_changes.remove_record(stored_record, fields)
                rows.changed_records.append(build_record_row(record, fields))
            else:
                rows.new_records.append(build_record_row(record, fields))
        rows.count_changes = count_changes.build_rows()

    def save_changes(self) -> None:
        if self._changed_record_by_id or self._rows.applied_changes:
            self.add_record_rows()
            save_rows(self.counter, self._rows)
        if self._changed_record_by_id:
            publish_workspace_event(self.counter.workspace_id, LiveEvent.RECORDS_CHANGED)
        if self._rows.outbox_events:
            enqueue_throttled_after_commit(drain_outbox)


@contextmanager
def open_record_batch(
    counter: LockedCounter,
    record_ids: Collection[UUID],
    form_version_ids: Collection[UUID] = (),
    idempotency_keys: Collection[loading.IdempotencyKey] = (),
) -> Iterator[RecordBatch]:
    """Load a batch, and save it when the block ends without an exception. The caller commits.

    `record_ids` names every record that the block changes or creates, and `form_version_ids` the form versions of
    the new ones. `idempotency_keys` names the changes that the block passes to `find_applied_status`.
    """
    state = loading.load_batch_state(counter.workspace_id, record_ids, idempotency_keys)
    batch = RecordBatch(counter, state)
    batch.configuration.load_form_versions({*form_version_ids, *(record.form_version_id for record in state.records)})
    # A query inside the block would otherwise write the attachment links of each record separately.
    with db.session.no_autoflush:
        yield batch
    batch.save_changes()
