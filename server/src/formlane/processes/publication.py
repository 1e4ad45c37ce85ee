from formlane.core.database import db
from formlane.core.errors import ErrorCode, ValidationError
from formlane.core.request_parsing import build_field_error
from formlane.forms.models import FormVersion
from formlane.processes.models import Process, ProcessStatus


def get_published_form(process: Process) -> FormVersion:
    """Return the current form, or raise ValidationError if `process` takes no new records."""
    if process.status == ProcessStatus.ARCHIVED:
        raise ValidationError(f"process_id={process.id} is archived", ErrorCode.PROCESS_ARCHIVED)
    if process.status != ProcessStatus.PUBLISHED:
        raise build_field_error({"processId": ["Must be a published process."]})
    return db.session.get_one(FormVersion, process.current_form_version_id)
