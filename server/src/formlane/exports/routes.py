from uuid import UUID
from zoneinfo import ZoneInfo

from flask import Response

from formlane.access.guards import require_member
from formlane.core.database import begin_repeatable_read
from formlane.core.http.api import Blueprint
from formlane.core.languages import get_request_locale
from formlane.exports.schemas import RecordExportSchema
from formlane.exports.service import RecordTable
from formlane.exports.transfer import TABLE_RESPONSES, send_table
from formlane.exports.writers import FileFormat
from formlane.records.queries.definitions import RecordFilter, RecordSort

blueprint = Blueprint("exports")


@blueprint.post("/records/export")
@blueprint.doc(responses=TABLE_RESPONSES)
@blueprint.arguments(RecordExportSchema, as_kwargs=True)
def export_records(
    workspace_id: UUID, record_filter: RecordFilter, sort: RecordSort, file_format: FileFormat, time_zone: str
) -> Response:
    """Download the readable records that match a filter as a CSV or XLSX file."""
    # A record of a new form version must not appear after the columns have been chosen.
    begin_repeatable_read()
    table = RecordTable(require_member(workspace_id), record_filter, get_request_locale(), ZoneInfo(time_zone))
    return send_table(table.build_headers(), table.stream_rows(sort), file_format)
