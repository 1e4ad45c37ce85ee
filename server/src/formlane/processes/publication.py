from uuid import UUID

from formlane.core.database import db
from formlane.core.errors import ErrorCode, ValidationError
from formlane.core.http.request_parsing import build_field_error
from formlane.forms.definitions import FieldDef
from formlane.forms.models import FormVersion
from formlane.processes.models import Process, ProcessStatus
from formlane.processes.versions import find_published_version
from formlane.workflows.definitions import get_step_only_keys


def get_published_form(process: Process) -> FormVersion:
    """Return the current form, or raise ValidationError if `process` takes no new records."""
    if process.status == ProcessStatus.ARCHIVED:
        raise ValidationError(f"process_id={process.id} is archived", ErrorCode.PROCESS_ARCHIVED)
    if process.status != ProcessStatus.PUBLISHED:
        raise build_field_error({"processId": ["Must be a published process."]})
    return db.session.get_one(FormVersion, process.current_form_version_id)


def load_step_only_keys(process_id: UUID) -> set[str]:
    """Return the keys that the current workflow version omits from the submission form."""
    version = find_published_version(db.session.get_one(Process, process_id))
    return get_step_only_keys(version) if version else set()


def list_submission_fields(form_version: FormVersion) -> list[FieldDef]:
    step_only_keys = load_step_only_keys(form_version.process_id)
    return [field for field in form_version.fields if field.key not in step_only_keys]
