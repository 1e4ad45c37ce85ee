from typing import Any
from uuid import UUID

from werkzeug.exceptions import NotFound

from formlane.access.guards import require_process, require_process_admin
from formlane.access.write_guards import require_locked_process_admin
from formlane.core.http.api import Blueprint
from formlane.forms import service
from formlane.forms.models import FormVersion
from formlane.forms.schemas import FormDesignSchema, FormInputSchema, FormVersionSchema
from formlane.processes.versions import find_current_form_version

blueprint = Blueprint("forms")


@blueprint.get("/forms/<uuid:process_id>")
@blueprint.response(200, FormVersionSchema)
def get_form(process_id: UUID) -> FormVersion:
    """Get the current form. The workspace snapshot holds the earlier versions."""
    _, process = require_process(process_id)
    form_version = find_current_form_version(process)
    if form_version is None:
        raise NotFound(f"process_id={process_id} has no form version")
    return form_version


@blueprint.get("/forms/<uuid:process_id>/design")
@blueprint.response(200, FormDesignSchema)
def get_form_design(process_id: UUID) -> service.FormDesign:
    """Get the current form, the roles that its fields are hidden from, and the keys that have been published."""
    _, process = require_process_admin(process_id)
    return service.build_form_design(process)


@blueprint.put("/forms/<uuid:process_id>")
@blueprint.arguments(FormInputSchema, as_kwargs=True)
@blueprint.response(200, FormVersionSchema)
def save_form(process_id: UUID, base_version: int, **form: Any) -> FormVersion:
    """Create the next form version. On a published process, it applies to new records at once."""
    member, process = require_locked_process_admin(process_id)
    service.check_base_version(process, base_version)
    return service.save_form(member, process, **form)
