"""The fields that an assignee fills in together with an action."""

from dataclasses import replace

from formlane.access.rules import Member
from formlane.forms.validation import validate_state
from formlane.records.definitions import RecordData
from formlane.records.writes.batch import RecordBatch
from formlane.records.writes.values import raise_for_issues
from formlane.workflows.definitions import Step


def get_writable_step_keys(member: Member, record: RecordData, step: Step) -> set[str]:
    access = member.get_access(record.process_id)
    keys = {field.key for field in step.step_fields} - access.hidden_field_keys
    return keys if access.admin else keys - set(record.locked_field_keys)


def check_required_step_fields(batch: RecordBatch, member: Member, record: RecordData, step: Step) -> None:
    """A field that is hidden, locked, inactive or not in the record's form is not required."""
    keys = {field.key for field in step.step_fields if field.required} & get_writable_step_keys(member, record, step)
    if not keys:
        return
    form = batch.configuration.get_member_form(member, record)
    fields = [replace(field, required=True) for field in form.visible_fields if field.key in keys]
    raise_for_issues(validate_state(fields, form.evaluate_values(record.values), keys))
