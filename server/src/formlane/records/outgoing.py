"""Records that are read only to be sent. Ids and times stay text, since converting them took half of a page's time."""

from uuid import UUID

import msgspec

from formlane.forms.definitions import FieldValues
from formlane.records.definitions import ValueChange


class OutgoingHistoryEntry(msgspec.Struct, gc=False):
    id: str
    record_id: str
    user_id: str
    action: str
    at: str
    change_id: str | None = None
    from_step_id: str | None = None
    to_step_id: str | None = None
    on_behalf_of_id: str | None = None
    assignee_id: str | None = None
    automatic_step_ids: tuple[str, ...] = ()
    comment: str | None = None
    value_changes: tuple[ValueChange, ...] = ()


class OutgoingRecord(msgspec.Struct, array_like=True, gc=False):
    """It still has its hidden fields. Each attribute is a column of Record."""

    id: str
    workspace_id: str
    process_id: UUID
    form_version_id: str
    workflow_version_id: str
    record_number: str
    submitter_id: str
    source_record_id: str | None
    values: FieldValues
    status: str
    current_step_id: str
    step_entry_number: int
    step_entered_at: str
    due_at: str | None
    assignee_role_id: str | None
    assignee_ids: tuple[str, ...]
    all_assignee_ids: tuple[str, ...]
    pending_role_ids: tuple[str, ...]
    prevent_self_approval: bool
    is_returned: bool
    has_approval: bool
    locked_field_keys: tuple[str, ...]
    changed_after_approval_keys: tuple[str, ...]
    revision: int
    created_at: str
    updated_at: str
    deleted: bool
    history: tuple[OutgoingHistoryEntry, ...]
