"""Records as plain data. Reads return these dataclasses and writes replace them, so neither pays for ORM objects."""

from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

import msgspec

from formlane.forms.definitions import FieldValues
from formlane.workflows.definitions import RecordStatus


class HistoryAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    APPROVE = "approve"
    REJECT = "reject"
    COMPLETE = "complete"
    COMMENT = "comment"
    DELETE = "delete"
    RESTORE = "restore"
    # An admin moved the record to another workflow version.
    MOVE = "move"
    RETURN_TO_SUBMITTER = "returnToSubmitter"
    RESUBMIT = "resubmit"
    WITHDRAW = "withdraw"
    CLAIM_TASK = "claimTask"
    REASSIGN_TASK = "reassignTask"
    ESCALATE = "escalate"


class ValueChange(msgspec.Struct, rename="camel"):
    """A blank value is None."""

    key: str
    old_value: Any
    new_value: Any


class HistoryEntryData(msgspec.Struct, rename="camel"):
    """Stored in its record as the JSON of HistoryEntrySchema."""

    record_id: UUID
    # The revision of the record that this entry produced.
    revision: int
    user_id: UUID
    action: HistoryAction
    at: datetime
    id: UUID = msgspec.field(default_factory=uuid4)
    change_id: UUID | None = None
    from_step_id: str | None = None
    to_step_id: str | None = None
    from_step_entered_at: datetime | None = None
    # The assignee, a role or a user, in whose stead `user_id` acted.
    on_behalf_of_id: UUID | None = None
    # The new assignee of a reassignment or an escalation. At a parallel step, the role for which the action counted.
    assignee_id: UUID | None = None
    # The steps between `from_step_id` and `to_step_id`.
    automatic_step_ids: list[str] = msgspec.field(default_factory=list)
    comment: str | None = None
    value_changes: list[ValueChange] = msgspec.field(default_factory=list)


@dataclass(slots=True)
class RecordData:
    """A record with all of its values, hidden ones included, and its history from oldest to newest."""

    id: UUID
    workspace_id: UUID
    process_id: UUID
    form_version_id: UUID
    workflow_version_id: UUID
    record_number: str
    submitter_id: UUID
    values: FieldValues
    current_step_id: str
    step_entered_at: datetime
    created_at: datetime
    updated_at: datetime
    status: RecordStatus = RecordStatus.OPEN
    step_entry_number: int = 0
    due_at: datetime | None = None
    assignee_role_id: UUID | None = None
    assignee_ids: list[UUID] = field(default_factory=list)
    all_assignee_ids: list[UUID] = field(default_factory=list)
    pending_role_ids: list[UUID] = field(default_factory=list)
    prevent_self_approval: bool = False
    is_returned: bool = False
    escalates_at: datetime | None = None
    has_approval: bool = False
    locked_field_keys: list[str] = field(default_factory=list)
    changed_after_approval_keys: list[str] = field(default_factory=list)
    source_record_id: UUID | None = None
    revision: int = 0
    sequence_number: int = 0
    deleted: bool = False
    history: list[HistoryEntryData] = field(default_factory=list)


class SerializedRecord(msgspec.Struct):
    """A record as stored JSON, hidden fields included. Lists and the feed send it on without decoding all of it."""

    id: str
    process_id: str
    state_json: str
    values_json: str
    history_json: str
