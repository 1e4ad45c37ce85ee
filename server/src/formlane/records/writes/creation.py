"""Submits a new record."""

from datetime import datetime, timedelta

from formlane.access.guards import build_unavailable_error
from formlane.access.rules import Member
from formlane.core.clock import get_current_time
from formlane.core.errors import ErrorCode, ValidationError
from formlane.forms.definitions import FieldDef
from formlane.forms.field_types import are_values_equal
from formlane.linked_records.service import build_linked_submission
from formlane.processes.models import ProcessStatus
from formlane.records.definitions import HistoryAction, RecordData
from formlane.records.writes.assignment import advance_record
from formlane.records.writes.batch import Author, RecordBatch
from formlane.records.writes.definitions import FormVersionData, ProcessData, WorkflowVersionData
from formlane.records.writes.member_forms import MemberForm
from formlane.records.writes.operations import update_record
from formlane.records.writes.submission import Submission
from formlane.records.writes.values import (
    check_values,
    check_values_size,
    resolve_references,
)
from formlane.workflows.definitions import RecordStatus, Transition
from formlane.workflows.routing import get_used_field_keys

REPLACED_FORM_VERSION_LIFETIME = timedelta(days=30)


def get_definitions(
    batch: RecordBatch, member: Member, submission: Submission
) -> tuple[ProcessData, FormVersionData, WorkflowVersionData]:
    process = batch.configuration.process_by_id.get(submission.process_id)
    form_version = batch.configuration.form_version_by_id.get(submission.form_version_id)
    if (
        process is None
        or form_version is None
        or form_version.process_id != process.id
        or not member.get_access(process.id).create
    ):
        raise build_unavailable_error("Process", submission.process_id)
    return process, form_version, batch.configuration.get_workflow_version(process.current_workflow_version_id)


def check_process_status(process: ProcessData, queued_at: datetime | None) -> None:
    was_queued_before_archiving = queued_at and process.archived_at and queued_at <= process.archived_at
    if process.status == ProcessStatus.ARCHIVED and not was_queued_before_archiving:
        raise ValidationError(f"process_id={process.id} is archived", ErrorCode.PROCESS_ARCHIVED)


def check_form_version(form_version: FormVersionData, workflow_version: WorkflowVersionData) -> None:
    if form_version.replaced_at is None:
        return
    is_expired = form_version.replaced_at + REPLACED_FORM_VERSION_LIFETIME < get_current_time()
    if is_expired or not get_used_field_keys(workflow_version) <= {field.key for field in form_version.fields}:
        raise ValidationError(
            f"form_version_id={form_version.id} has expired or lacks a field that the current workflow uses",
            ErrorCode.FORM_VERSION_OUTDATED,
        )


def get_submission_fields(form: MemberForm, record: RecordData) -> list[FieldDef]:
    """The rule of a linked record may also fill in the fields that the submission form omits."""
    return form.visible_fields if record.source_record_id else form.submission_fields


def create_linked_records(
    batch: RecordBatch, member: Member, source: RecordData, transitions: list[Transition]
) -> None:
    for rule in filter(None, (transition.linked_record for transition in transitions)):
        if linked_submission := build_linked_submission(batch, member, source, rule):
            create_record(batch, *linked_submission)


def repeat_submission(batch: RecordBatch, author: Author, record: RecordData, submission: Submission) -> RecordData:
    """A draft that survived its own submission is sent again under the same record id. Its differences are an edit."""
    member = author.member
    origin = (record.workspace_id, record.process_id, record.submitter_id)
    if origin != (member.workspace_id, submission.process_id, member.user_id):
        raise build_unavailable_error("Record", record.id)
    fields = get_submission_fields(batch.configuration.get_member_form(member, record), record)
    check_values(fields, submission.values)
    first_values = record.values | {
        change.key: change.old_value for entry in reversed(record.history) for change in entry.value_changes
    }
    edited_values = {
        field.key: submission.values.get(field.key)
        for field in fields
        if not field.calculation
        and not are_values_equal(field, submission.values.get(field.key), first_values.get(field.key))
    }
    return update_record(batch, author, record.id, edited_values, first_values) if edited_values else record


def create_record(batch: RecordBatch, author: Author, submission: Submission) -> RecordData:
    if existing_record := batch.record_by_id.get(submission.record_id):
        return repeat_submission(batch, author, existing_record, submission)
    process, form_version, workflow_version = get_definitions(batch, author.member, submission)
    check_process_status(process, submission.queued_at)
    check_form_version(form_version, workflow_version)

    created_at = get_current_time()
    record_counter = batch.counter.record_counters.get(process.id, 0) + 1
    record = RecordData(
        id=submission.record_id,
        workspace_id=process.workspace_id,
        process_id=process.id,
        form_version_id=form_version.id,
        workflow_version_id=workflow_version.id,
        record_number=f"{process.record_number_prefix}-{record_counter}",
        submitter_id=author.member.user_id,
        source_record_id=submission.source_record_id,
        values={},
        current_step_id=workflow_version.start_step_id,
        step_entered_at=created_at,
        created_at=created_at,
        updated_at=created_at,
    )
    form = batch.configuration.get_member_form(author.member, record)
    check_values(get_submission_fields(form, record), submission.values)
    record.values = form.evaluate_values(submission.values | form.hidden_defaults | submission.hidden_values).values
    check_values_size(record.values)
    resolve_references(batch, author.member, record, record.values)

    batch.counter.record_counters[process.id] = record_counter
    entry = author.build_entry(record, HistoryAction.CREATE)
    entry.at = created_at
    transitions = advance_record(batch, record, workflow_version, workflow_version.start_step_id, entry)
    if process.is_lookup_table:
        record.status = RecordStatus.LISTED
    batch.add_revision(record, entry)
    create_linked_records(batch, author.member, record, transitions)
    return record
