"""A visitor's side of public forms."""

from dataclasses import dataclass
from uuid import UUID, uuid5

from sqlalchemy import select

from formlane.access.reader import set_reader
from formlane.access.visitors import build_visitor
from formlane.attachments.service import store_attachment
from formlane.core.database import db
from formlane.core.errors import ConflictError, ErrorCode, ForbiddenError, ValidationError
from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import list_input_handlers
from formlane.forms.models import FormVersion
from formlane.lookup_tables.references import add_lookup_access
from formlane.processes.models import Process, ProcessStatus
from formlane.processes.publication import list_submission_fields
from formlane.public_forms.models import PublicLink
from formlane.public_forms.presets import select_valid_presets
from formlane.public_forms.service import load_private_keys
from formlane.records.writes.batch import Author, open_record_batch
from formlane.records.writes.conflicts import ChangeConflictError
from formlane.records.writes.creation import create_record
from formlane.records.writes.submission import Submission
from formlane.workspaces.change_counter import lock_change_counter
from formlane.workspaces.models import Workspace


@dataclass(frozen=True)
class PublicForm:
    link: PublicLink
    workspace: Workspace
    process: Process
    form_version: FormVersion
    private_keys: frozenset[str]
    preset_values: FieldValues

    @property
    def visible_preset_values(self) -> FieldValues:
        return {key: value for key, value in self.preset_values.items() if key not in self.private_keys}


def require_public_form(token: UUID, form_version_id: UUID | None = None) -> PublicForm:
    """The guard of the anonymous routes. An unknown token, a revoked one and an archived process look the same."""
    statement = (
        select(PublicLink, Process, Workspace)
        .join(Process, Process.id == PublicLink.process_id)
        .join(Workspace, Workspace.id == Process.workspace_id)
        .where(PublicLink.token == token, Process.status == ProcessStatus.PUBLISHED, ~Workspace.archived)
    )
    row = db.session.execute(statement).one_or_none()
    if row is None:
        raise ForbiddenError("The public link does not exist or has been revoked")
    link, process, workspace = row
    form_version = db.session.get(FormVersion, form_version_id or process.current_form_version_id)
    if form_version is None or form_version.process_id != process.id:
        message = f"form_version_id={form_version_id} is not a version of this form"
        raise ValidationError(message, ErrorCode.FORM_VERSION_OUTDATED)
    private_keys = load_private_keys(process, form_version.fields)
    visitor = build_visitor(workspace.id, process.id, private_keys)
    set_reader(visitor)
    preset_reader = add_lookup_access(visitor, form_version.fields)
    preset_values = select_valid_presets(preset_reader, list_submission_fields(form_version), link.preset_values)
    return PublicForm(link, workspace, process, form_version, private_keys, preset_values)


def accepts_uploads(field: FieldDef) -> bool:
    return any(handler.accepts_uploads for handler in list_input_handlers(field))


def store_visitor_attachment(form: PublicForm, attachment_id: UUID, content: bytes) -> None:
    if not any(accepts_uploads(field) for field in form.form_version.fields if field.key not in form.private_keys):
        raise ForbiddenError("The public form has no field that takes an image")
    store_attachment(build_visitor(form.workspace.id, form.process.id, form.private_keys), attachment_id, content)


def submit_visitor_record(form: PublicForm, submission_id: UUID, values: FieldValues) -> None:
    # All visitors share one user id. Deriving the record id keeps each from addressing any record but their own.
    record_id = uuid5(form.link.token, str(submission_id))
    visitor = build_visitor(form.workspace.id, form.process.id, form.private_keys)
    # A reference field is private, so only its preset can use this access.
    writer = add_lookup_access(visitor, form.form_version.fields)
    private_values = {key: value for key, value in form.preset_values.items() if key in form.private_keys}
    submission = Submission(
        record_id,
        form.process.id,
        form.form_version.id,
        values | form.visible_preset_values,
        hidden_values=private_values,
    )
    with open_record_batch(lock_change_counter(form.workspace.id), [record_id], [form.form_version.id]) as batch:
        try:
            create_record(batch, Author(writer), submission)
        except (ChangeConflictError, ForbiddenError) as error:
            message = f"The record of submission_id={submission_id} exists and can no longer be corrected"
            raise ConflictError(message, ErrorCode.RECORD_NOT_EDITABLE) from error
