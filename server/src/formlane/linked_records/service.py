"""Prepares the linked record of a transition. The transition has been taken, so nothing here may refuse it."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import exists, select

from formlane.access.rules import Member, ProcessAccess
from formlane.core.database import db
from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import get_record_ids, get_user_ids
from formlane.forms.rules.redaction import redact_form
from formlane.forms.validation import validate_values
from formlane.linked_records.field_copies import find_copy_issues
from formlane.lookup_tables.references import add_lookup_access, can_reference_record
from formlane.processes.models import ProcessStatus
from formlane.records.definitions import RecordData
from formlane.records.models import Record
from formlane.records.writes.batch import Author, RecordBatch
from formlane.records.writes.definitions import FormVersionData
from formlane.records.writes.submission import Submission
from formlane.workflows.definitions import LinkRule


def has_linked_record(batch: RecordBatch, source_id: UUID, process_id: UUID) -> bool:
    """A deleted record counts, because it can be restored."""
    records = batch.record_by_id.values()
    if any(record.source_record_id == source_id and record.process_id == process_id for record in records):
        return True
    is_stored = exists().where(Record.source_record_id == source_id, Record.process_id == process_id)
    return bool(db.session.scalar(select(is_stored)))


def load_target_form(batch: RecordBatch, process_id: UUID) -> FormVersionData | None:
    """Return None if the process takes no new records."""
    process = batch.configuration.process_by_id.get(process_id)
    if process is None or process.status != ProcessStatus.PUBLISHED:
        return None
    batch.configuration.load_form_versions({process.current_form_version_id})
    return batch.configuration.form_version_by_id[process.current_form_version_id]


def get_unfilled_keys(fields: Sequence[FieldDef], values: FieldValues) -> frozenset[str]:
    return frozenset(field.key for field in fields if field.key not in values)


def build_writer(actor: Member, form: FormVersionData, values: FieldValues) -> Member:
    """The rule authorizes the write, not the actor's role. The other fields are hidden, so none is required."""
    access = ProcessAccess(create=True, hidden_field_keys=get_unfilled_keys(form.fields, values))
    writer = replace(actor, is_admin=False, access_by_process_id={form.process_id: access})
    return add_lookup_access(writer, form.fields)


def has_stale_id(batch: RecordBatch, writer: Member, field: FieldDef, value: Any) -> bool:
    records = [batch.find_referenced_record(record_id) for record_id in get_record_ids(field, value)]
    has_stale_record = not all(can_reference_record(writer, field, record) for record in records)
    return has_stale_record or any(
        user_id not in batch.configuration.active_user_ids for user_id in get_user_ids(field, value)
    )


def omit_invalid_values(batch: RecordBatch, actor: Member, form: FormVersionData, values: FieldValues) -> FieldValues:
    writer = build_writer(actor, form, values)
    fields = redact_form(form.fields, get_unfilled_keys(form.fields, values))
    invalid_keys = {issue.key for issue in validate_values(fields, values)}
    invalid_keys |= {field.key for field in fields if has_stale_id(batch, writer, field, values[field.key])}
    valid_values = {key: value for key, value in values.items() if key not in invalid_keys}
    # An omitted value can change the outcome of another field's rules.
    return values if valid_values == values else omit_invalid_values(batch, actor, form, valid_values)


def build_linked_submission(
    batch: RecordBatch, actor: Member, source: RecordData, rule: LinkRule
) -> tuple[Author, Submission] | None:
    """Return None if the target takes no new records, or already has one for `source`."""
    form = load_target_form(batch, rule.process_id)
    if form is None or has_linked_record(batch, source.id, rule.process_id):
        return None
    # Forms and permissions can change after Publish.
    refused_copies = find_copy_issues(source.process_id, rule, batch.configuration.get_fields(source), form.fields)
    copied_values = {
        field_copy.target_key: source.values[field_copy.source_key]
        for field_copy in rule.field_copies
        if field_copy.source_key in source.values and field_copy not in refused_copies
    }
    values = omit_invalid_values(batch, actor, form, copied_values)
    submission = Submission(uuid4(), form.process_id, form.id, values, source_record_id=source.id)
    return Author(build_writer(actor, form, values)), submission
