from uuid import UUID

from formlane.access.guards import require_workspace_admin
from formlane.access.write_guards import require_locked_admin
from formlane.core.http.api import Blueprint
from formlane.core.languages import get_request_language
from formlane.core.schemas import WorkspaceQuerySchema
from formlane.processes.models import Process
from formlane.processes.schemas import ProcessSchema
from formlane.templates import service
from formlane.templates.schemas import TemplateGallerySchema, TemplateInputSchema

blueprint = Blueprint("templates")


@blueprint.get("/templates")
@blueprint.arguments(WorkspaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, TemplateGallerySchema)
def list_templates(workspace_id: UUID) -> service.TemplateGallery:
    """List the templates in the request's language, with the roles that they would use in the workspace."""
    return service.build_gallery(require_workspace_admin(workspace_id), get_request_language())


@blueprint.post("/processes/from-template")
@blueprint.arguments(TemplateInputSchema, as_kwargs=True)
@blueprint.response(201, ProcessSchema)
def create_process_from_template(workspace_id: UUID, template_id: str, add_widgets: bool) -> Process:
    """Create a draft process in the request's language, and the roles that the workspace lacks for it."""
    member = require_locked_admin(workspace_id)
    return service.create_process_from_template(member, template_id, get_request_language(), add_widgets)
