"""The operations that leave a record at its step."""

from uuid import UUID

from formlane.access.rules import can_delete_record
from formlane.core.errors import ErrorCode, ForbiddenError
from formlane.forms.definitions import FieldValues
from formlane.records.definitions import HistoryAction, RecordData
from formlane.records.writes.batch import Author, RecordBatch
from formlane.records.writes.values import edit_values, resolve_references


def update_record(
    batch: RecordBatch, author: Author, record_id: UUID, values: FieldValues, base_values: FieldValues
) -> RecordData:
    """If one field conflicts, no field is changed."""
    record = batch.copy_readable_record(author.member, record_id)
    value_changes = edit_values(batch, author.member, record, values, base_values)
    if not value_changes:
        return record
    resolve_references(batch, author.member, record, {change.key: change.new_value for change in value_changes})
    entry = author.build_entry(record, HistoryAction.UPDATE)
    entry.value_changes = value_changes
    return batch.add_revision(record, entry)


def comment_on_record(batch: RecordBatch, author: Author, record_id: UUID, text: str) -> RecordData:
    record = batch.copy_readable_record(author.member, record_id)
    entry = author.build_entry(record, HistoryAction.COMMENT)
    entry.comment = text
    return batch.add_revision(record, entry)


def delete_record(batch: RecordBatch, author: Author, record_id: UUID) -> RecordData:
    record = batch.copy_readable_record(author.member, record_id)
    if record.deleted:
        return record
    if not can_delete_record(author.member, record):
        message = f"user_id={author.member.user_id} may not delete record_id={record_id} in its current state"
        raise ForbiddenError(message, ErrorCode.RECORD_NOT_DELETABLE)
    record.deleted = True
    return batch.add_revision(record, author.build_entry(record, HistoryAction.DELETE))


def restore_record(batch: RecordBatch, author: Author, record_id: UUID) -> RecordData:
    record = batch.copy_readable_record(author.member, record_id)
    if not author.member.get_access(record.process_id).admin:
        raise ForbiddenError(f"role_id={author.member.role_id} lacks permission 'admin' on record_id={record_id}")
    if not record.deleted:
        return record
    record.deleted = False
    return batch.add_revision(record, author.build_entry(record, HistoryAction.RESTORE))
