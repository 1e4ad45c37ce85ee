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
from formlane.core.task_queue import enqueue_after_commit
from formlane.forms.definitions import FieldDef
from formlane.forms.rules.dependencies import add_input_keys
from formlane.live.events import LiveEvent, publish_workspace_event
from formlane.notifications.tasks import drain_outbox
from formlane.outbox.service import EVENT_TYPES_BY_HISTORY_ACTION, build_event_row
from formlane.records.definitions import HistoryAction, HistoryEntryData, RecordData
from formlane.records.models import Record
from formlane.records.queries.loading import load_records_by_id
from formlane.records.writes import storage
from formlane.records.writes.counts import CountChanges
from formlane.workflows.models import WorkflowVersion
from formlane.workspaces.models import ChangeCounter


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

    def __init__(self, counter: ChangeCounter, records: list[RecordData], definitions: storage.Definitions) -> None:
        self.counter = counter
        self.definitions = definitions
        # An import turns this off, so that it sends no notification for each row.
        self.emits_events = True
        self.record_by_id = {record.id: record for record in records}
        self._stored_record_by_id = dict(self.record_by_id)
        self._changed_record_by_id: dict[UUID, RecordData] = {}
        self._outbox_events: list[storage.TableRow] = []
        self._referenced_record_by_id: dict[UUID, Record | None] = {}
        self._uploads_by_user_id: dict[UUID, Collection[Attachment]] = {}

    @cached_property
    def active_user_ids(self) -> Collection[UUID | None]:
        return storage.load_active_user_ids(self.counter.workspace_id)

    @cached_property
    def member_by_user_id(self) -> dict[UUID, Member]:
        return {member.user_id: member for member in list_members(self.counter.workspace_id)}

    @cached_property
    def delegate_by_user_id(self) -> dict[UUID, Member]:
        members = self.member_by_user_id.values()
        return {delegator.user_id: member for member in members for delegator in member.delegators}

    @cached_property
    def manager_id_by_user_id(self) -> dict[UUID | None, UUID | None]:
        return storage.load_manager_ids(self.counter.workspace_id)

    @cached_property
    def restricted_fields(self) -> set[tuple[UUID, str]]:
        return storage.load_restricted_fields(self.counter.workspace_id)

    def get_workflow(self, record: RecordData) -> WorkflowVersion:
        return self.definitions.workflow_version_by_id[record.workflow_version_id]

    def lock_uploads(self, member: Member) -> None:
        if member.user_id not in self._uploads_by_user_id:
            self._uploads_by_user_id[member.user_id] = lock_unlinked_attachments(member)

    def get_fields(self, record: RecordData) -> list[FieldDef]:
        return self.definitions.form_version_by_id[record.form_version_id].fields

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
        record.locked_field_keys = sorted(add_input_keys(self.get_fields(record), record.locked_field_keys))
        record.all_assignee_ids = list(dict.fromkeys(record.all_assignee_ids + record.assignee_ids))
        storage.increment_counter(self.counter, "sequence_number")
        record.sequence_number = self.counter.sequence_number
        record.revision = entry.revision
        record.updated_at = entry.at
        record.history = [*record.history, entry]
        self.record_by_id[record.id] = record
        self._changed_record_by_id[record.id] = record
        if self.emits_events and entry.action in EVENT_TYPES_BY_HISTORY_ACTION:
            self._outbox_events.append(build_event_row(record, entry))
        return record

    def build_count_changes(self) -> list[storage.TableRow]:
        count_changes = CountChanges()
        for record in self._changed_record_by_id.values():
            count_changes.add_record(record, self.get_fields(record))
            if stored_record := self._stored_record_by_id.get(record.id):
                count_changes.remove_record(stored_record, self.get_fields(stored_record))
        return count_changes.build_rows()

    def save_revisions(self) -> None:
        records = self._changed_record_by_id.values()
        if not records:
            return
        rows = [storage.build_record_row(record, self.get_fields(record)) for record in records]
        new_rows = [row for row in rows if row["id"] not in self._stored_record_by_id]
        storage.save_rows(
            self.counter,
            processes={self.definitions.process_by_id[row["process_id"]] for row in new_rows},
            new_records=new_rows,
            changed_records=[row for row in rows if row["id"] in self._stored_record_by_id],
            count_changes=self.build_count_changes(),
            outbox_events=self._outbox_events,
        )
        db.session.flush()
        publish_workspace_event(self.counter.workspace_id, LiveEvent.RECORDS_CHANGED)
        if self._outbox_events:
            enqueue_after_commit(drain_outbox)


@contextmanager
def open_record_batch(
    counter: ChangeCounter, record_ids: Collection[UUID], form_version_ids: Collection[UUID] = ()
) -> Iterator[RecordBatch]:
    """Load a batch, and save it when the block ends without an exception. The caller commits.

    This transaction has locked `counter`. `record_ids` names every record that the block changes or creates,
    and `form_version_ids` the form versions of the new ones.
    """
    records = load_records_by_id(record_ids)
    definitions = storage.load_definitions(
        counter.workspace_id,
        form_version_ids={record.form_version_id for record in records}.union(form_version_ids),
        workflow_version_ids={record.workflow_version_id for record in records},
    )
    batch = RecordBatch(counter, records, definitions)
    # A query inside the block would otherwise write the attachment links of each record separately.
    with db.session.no_autoflush:
        yield batch
    batch.save_revisions()
