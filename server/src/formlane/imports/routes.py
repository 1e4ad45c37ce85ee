from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask import Response, request

from formlane.access.guards import require_member, require_process_admin, require_workspace_admin
from formlane.access.imports import require_import
from formlane.core.database import db
from formlane.core.http.api import Blueprint
from formlane.core.http.request_parsing import build_field_error
from formlane.core.languages import get_request_language
from formlane.core.schemas import WorkspaceQuerySchema
from formlane.exports.transfer import FILE_CONTENT, TABLE_RESPONSES, send_table
from formlane.exports.writers import FileFormat
from formlane.imports import schemas, service
from formlane.imports.definitions import ImportOptions
from formlane.imports.models import ImportJob, ImportRow
from formlane.imports.planning.plan import build_plan
from formlane.imports.planning.preview import ImportPreview, build_preview
from formlane.imports.reading.encodings import LegacyEncoding
from formlane.imports.reading.limits import MAX_FILE_BYTE_COUNT
from formlane.imports.staging import select_rejected_rows

REJECTED_ROW_PAGE_SIZE = 100

blueprint = Blueprint("imports")


@blueprint.get("/imports")
@blueprint.arguments(WorkspaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ImportJobSchema(many=True))
def list_imports(workspace_id: UUID) -> list[ImportJob]:
    """List the imports that the caller has started, newest first."""
    return service.list_recent_imports(require_member(workspace_id))


@blueprint.put("/imports/<uuid:import_id>")
@blueprint.doc(requestBody={"required": True, "content": {"application/octet-stream": FILE_CONTENT}})
@blueprint.arguments(schemas.ImportUploadQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ImportUploadSchema)
def upload_import(
    import_id: UUID, workspace_id: UUID, process_id: UUID | None, file_name: str, encoding: LegacyEncoding | None = None
) -> dict[str, Any]:
    """Upload a CSV or XLSX file under an id that the client chooses. No record is written yet."""
    member = require_process_admin(process_id)[0] if process_id else require_workspace_admin(workspace_id)
    if member.workspace_id != workspace_id:
        raise build_field_error({"workspaceId": ["Must be the workspace of the process."]})
    request.max_content_length = MAX_FILE_BYTE_COUNT
    service.store_upload(member, import_id, process_id, file_name, request.get_data(), encoding)
    _, job = require_import(import_id)
    return {"previously_imported_at": service.find_previous_import_time(job)}


@blueprint.post("/imports/<uuid:import_id>/preview")
@blueprint.arguments(schemas.ImportOptionsSchema)
@blueprint.response(200, schemas.ImportPreviewSchema)
def preview_import(options: ImportOptions, import_id: UUID) -> ImportPreview:
    """Show how the file would be imported with the given options."""
    member, job = require_import(import_id)
    return build_preview(member, build_plan(job, options, service.find_target_form(job)))


@blueprint.post("/imports/<uuid:import_id>/start")
@blueprint.arguments(schemas.ImportStartSchema, as_kwargs=True)
@blueprint.response(200, schemas.ImportJobSchema)
def start_import(import_id: UUID, options: ImportOptions, new_process: service.NewProcess | None) -> ImportJob:
    """Start writing the records in the background, or continue a failed import. Repeating the request is safe."""
    member, job = require_import(import_id)
    service.start_import(member, job, options, new_process, get_request_language())
    return job


@blueprint.get("/imports/<uuid:import_id>")
@blueprint.response(200, schemas.ImportJobSchema)
def get_import(import_id: UUID) -> ImportJob:
    """Get the progress of an import."""
    _, job = require_import(import_id)
    return job


@blueprint.get("/imports/<uuid:import_id>/rejected-rows")
@blueprint.arguments(schemas.RejectedRowsQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.RejectedRowSchema(many=True))
def list_rejected_rows(import_id: UUID, after_row_number: int) -> Sequence[ImportRow]:
    """Get the next 100 rows that were not imported, with the reasons."""
    _, job = require_import(import_id)
    statement = select_rejected_rows(job).where(ImportRow.number > after_row_number).limit(REJECTED_ROW_PAGE_SIZE)
    return db.session.scalars(statement).all()


@blueprint.get("/imports/<uuid:import_id>/rejected-rows/file")
@blueprint.doc(responses=TABLE_RESPONSES)
def export_rejected_rows(import_id: UUID) -> Response:
    """Download the header and the rejected rows as a workbook, to correct and import again."""
    _, job = require_import(import_id)
    rows = db.session.scalars(select_rejected_rows(job).execution_options(yield_per=REJECTED_ROW_PAGE_SIZE))
    return send_table([str(cell) for cell in job.header.cells], (row.cells for row in rows), FileFormat.XLSX)
