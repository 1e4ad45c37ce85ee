from collections.abc import Sequence
from typing import Any
from uuid import UUID

from formlane.access.guards import check_workspace_admin, require_member, require_process_admin
from formlane.access.write_guards import require_locked_member, require_locked_process_admin
from formlane.core.database import db
from formlane.core.http.api import Blueprint
from formlane.core.http.request_parsing import build_field_error
from formlane.core.languages import get_request_language
from formlane.core.schemas import WorkspaceQuerySchema
from formlane.lookup_tables.service import create_draft_lookup_table
from formlane.processes import service
from formlane.processes.models import Process
from formlane.processes.schemas import OpenRecordCountsSchema, ProcessCopyInputSchema, ProcessInputSchema, ProcessSchema

blueprint = Blueprint("processes")


@blueprint.get("/processes")
@blueprint.arguments(WorkspaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ProcessSchema(many=True))
def list_processes(workspace_id: UUID) -> Sequence[Process]:
    """List the processes that the caller administers or has been granted."""
    return service.list_processes(require_member(workspace_id))


@blueprint.get("/processes/open-record-counts")
@blueprint.arguments(WorkspaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, OpenRecordCountsSchema)
def get_open_record_counts(workspace_id: UUID) -> dict[str, Any]:
    """Count the open records that the caller may read in each process."""
    return {"count_by_process_id": service.count_open_records(require_member(workspace_id))}


@blueprint.put("/processes/<uuid:process_id>")
@blueprint.arguments(ProcessInputSchema, as_kwargs=True)
@blueprint.response(200, ProcessSchema)
def save_process(
    process_id: UUID,
    workspace_id: UUID,
    is_lookup_table: bool = False,
    is_available_offline: bool | None = None,
    **attributes: Any,
) -> Process:
    """Create a draft process or lookup table, or change its name, icon, colour and offline availability."""
    member = require_locked_member(workspace_id)
    if db.session.get(Process, process_id) is None:
        check_workspace_admin(member)
        create_draft = create_draft_lookup_table if is_lookup_table else service.create_process
        process = create_draft(member, process_id, get_request_language(), **attributes)
    else:
        _, process = require_process_admin(process_id)
        if process.workspace_id != workspace_id:
            raise build_field_error({"workspaceId": ["Must be the workspace of the process."]})
        service.update_process(process, **attributes)
    if is_available_offline is not None:
        service.set_offline_availability(process, is_available_offline)
    return process


@blueprint.post("/processes/<uuid:process_id>/duplicate")
@blueprint.arguments(ProcessCopyInputSchema, as_kwargs=True)
@blueprint.response(201, ProcessSchema)
def duplicate_process(process_id: UUID, name: str) -> Process:
    """Copy a process, without its records, into a new draft."""
    member, process = require_locked_process_admin(process_id)
    check_workspace_admin(member)
    return service.duplicate_process(member, process, name)


@blueprint.post("/processes/<uuid:process_id>/archive")
@blueprint.response(200, ProcessSchema)
def archive_process(process_id: UUID) -> Process:
    """Stop new records. Open records continue."""
    _, process = require_locked_process_admin(process_id)
    return service.archive_process(process)


@blueprint.post("/processes/<uuid:process_id>/restore")
@blueprint.response(200, ProcessSchema)
def restore_process(process_id: UUID) -> Process:
    """Return an archived process to its previous status."""
    _, process = require_locked_process_admin(process_id)
    return service.restore_process(process)
