from typing import Any
from uuid import UUID

from formlane.access.guards import require_process_admin
from formlane.core.api import Blueprint
from formlane.expressions.parser import try_parse_expression
from formlane.expressions.schemas import CheckConditionSchema, ConditionCheckSchema
from formlane.expressions.type_checking import validate_expression
from formlane.processes.locks import lock_process
from formlane.workflows import service
from formlane.workflows.draft_schemas import PublishWorkflowSchema, SaveWorkflowSchema, WorkflowDraftSchema
from formlane.workflows.models import WorkflowVersion
from formlane.workflows.schemas import WorkflowVersionSchema

blueprint = Blueprint("workflows")


@blueprint.get("/workflows/<uuid:process_id>")
@blueprint.response(200, WorkflowDraftSchema)
def get_workflow(process_id: UUID) -> service.DraftReport:
    """Get the draft with its validation issues."""
    _, process = require_process_admin(process_id)
    return service.build_draft_report(process)


@blueprint.put("/workflows/<uuid:process_id>")
@blueprint.arguments(SaveWorkflowSchema)
@blueprint.response(200, WorkflowDraftSchema)
def save_workflow(body: dict[str, Any], process_id: UUID) -> service.DraftReport:
    """Save the draft, which may be invalid, and get its validation issues."""
    _, process = require_process_admin(process_id)
    lock_process(process)
    service.save_draft(process, body["base_revision"], body["definition"])
    return service.build_draft_report(process)


@blueprint.post("/workflows/<uuid:process_id>/publish")
@blueprint.arguments(PublishWorkflowSchema, required=False)
@blueprint.response(200, WorkflowVersionSchema)
def publish_workflow(body: dict[str, Any], process_id: UUID) -> WorkflowVersion:
    """Publish the draft and save `permissions`, or the proposed permissions if they are omitted."""
    member, process = require_process_admin(process_id)
    lock_process(process)
    if "form_version_id" in body:
        service.check_form_version(process, body["form_version_id"])
    if "definition" in body:
        service.save_draft(process, body["base_revision"], body["definition"])
    elif "base_revision" in body:
        service.check_base_revision(service.get_draft(process), body["base_revision"])
    return service.publish_draft(member, process, body.get("permissions"))


@blueprint.post("/workflows/<uuid:process_id>/check-condition")
@blueprint.arguments(CheckConditionSchema)
@blueprint.response(200, ConditionCheckSchema)
def check_condition(body: dict[str, Any], process_id: UUID) -> dict[str, Any]:
    """Parse a condition and check it against the current form."""
    _, process = require_process_admin(process_id)
    return {
        "expression": try_parse_expression(body["condition"]),
        "issues": validate_expression(body["condition"], service.get_current_fields(process)),
    }
