from collections.abc import Sequence
from typing import Any
from uuid import UUID

from formlane.access.guards import require_process_admin
from formlane.access.write_guards import require_locked_process_admin
from formlane.core.http.api import Blueprint
from formlane.expressions.parser import try_parse_expression
from formlane.expressions.schemas import CheckConditionSchema, ConditionCheckSchema
from formlane.expressions.type_checking import validate_expression
from formlane.linked_records.validation import check_link_targets
from formlane.processes.versions import get_current_fields, get_draft
from formlane.workflows import service
from formlane.workflows.draft_schemas import PublishWorkflowSchema, SaveWorkflowSchema, WorkflowDraftSchema
from formlane.workflows.impact import service as impact_service
from formlane.workflows.impact.schemas import (
    MoveRecordsSchema,
    MoveResultSchema,
    OutdatedRecordGroupSchema,
    ReplaySchema,
    SimulateWorkflowSchema,
    SimulationSchema,
)
from formlane.workflows.impact.simulation import Simulation, simulate_actions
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
    member, process = require_locked_process_admin(process_id)
    check_link_targets(member, get_draft(process), body["definition"])
    service.save_draft(process, body["base_revision"], body["definition"])
    return service.build_draft_report(process)


@blueprint.post("/workflows/<uuid:process_id>/publish")
@blueprint.arguments(PublishWorkflowSchema, required=False)
@blueprint.response(200, WorkflowVersionSchema)
def publish_workflow(body: dict[str, Any], process_id: UUID) -> WorkflowVersion:
    """Publish the draft and save `permissions`, or the proposed permissions if they are omitted."""
    member, process = require_locked_process_admin(process_id)
    if "form_version_id" in body:
        service.check_form_version(process, body["form_version_id"])
    if "definition" in body:
        check_link_targets(member, get_draft(process), body["definition"])
        service.save_draft(process, body["base_revision"], body["definition"])
    elif "base_revision" in body:
        service.check_base_revision(get_draft(process), body["base_revision"])
    return service.publish_draft(member, process, body.get("permissions"))


@blueprint.post("/workflows/<uuid:process_id>/check-condition")
@blueprint.arguments(CheckConditionSchema)
@blueprint.response(200, ConditionCheckSchema)
def check_condition(body: dict[str, Any], process_id: UUID) -> dict[str, Any]:
    """Parse a condition and check it against the current form."""
    _, process = require_process_admin(process_id)
    return {
        "expression": try_parse_expression(body["condition"]),
        "issues": validate_expression(body["condition"], get_current_fields(process)),
    }


@blueprint.post("/workflows/<uuid:process_id>/simulate")
@blueprint.arguments(SimulateWorkflowSchema)
@blueprint.response(200, SimulationSchema)
def simulate_workflow(body: dict[str, Any], process_id: UUID) -> Simulation:
    """Take `actions` on the draft with `values`, and get each selected transition. Nothing is stored."""
    _, process = require_process_admin(process_id)
    return simulate_actions(service.get_valid_draft(process), body["values"], body["actions"])


@blueprint.get("/workflows/<uuid:process_id>/replay")
@blueprint.response(200, ReplaySchema)
def replay_records(process_id: UUID) -> impact_service.Replay:
    """Get the recent records whose path through the draft differs from their path through the published version."""
    return impact_service.replay_records(*require_process_admin(process_id))


@blueprint.get("/workflows/<uuid:process_id>/outdated-records")
@blueprint.response(200, OutdatedRecordGroupSchema(many=True))
def count_outdated_records(process_id: UUID) -> Sequence[Any]:
    """Count the open records on older versions, by version and step."""
    _, process = require_process_admin(process_id)
    return impact_service.count_outdated_records(process)


@blueprint.post("/workflows/<uuid:process_id>/outdated-records/move")
@blueprint.arguments(MoveRecordsSchema)
@blueprint.response(200, MoveResultSchema)
def move_outdated_records(body: dict[str, Any], process_id: UUID) -> impact_service.MoveResult:
    """Move open records at the mapped steps to the current version. Repeat the request while `hasMore` is true."""
    member, process = require_locked_process_admin(process_id)
    return impact_service.move_outdated_records(member, process, body["step_mapping"])
