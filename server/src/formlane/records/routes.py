from uuid import UUID

from formlane.access.guards import require_locked_counter, require_member, require_record
from formlane.access.read_guards import read_as_member
from formlane.accounts.authentication import defer_session_check
from formlane.core.http.api import Blueprint
from formlane.records.definitions import RecordData
from formlane.records.queries.definitions import RecordFilter, RecordPage, RecordSort
from formlane.records.queries.paging import load_record_page
from formlane.records.queries.schemas import RecordPageSchema, RecordQuerySchema
from formlane.records.schemas import ProcessRecordSchema
from formlane.records.writes import operations
from formlane.records.writes.batch import Author, open_record_batch

blueprint = Blueprint("records")


@blueprint.post("/records/query")
@defer_session_check
@blueprint.arguments(RecordQuerySchema, as_kwargs=True)
@blueprint.response(200, RecordPageSchema)
def query_records(
    workspace_id: UUID, record_filter: RecordFilter, sort: RecordSort, limit: int, cursor: str | None
) -> RecordPage:
    """Get one page of the readable records that match a filter."""
    return read_as_member(workspace_id, lambda member: load_record_page(member, record_filter, sort, limit, cursor))


@blueprint.get("/records/<uuid:record_id>")
@blueprint.response(200, ProcessRecordSchema)
def get_record(record_id: UUID) -> RecordData:
    """Get a record with its history."""
    return require_record(record_id)


@blueprint.post("/records/<uuid:record_id>/restore")
@blueprint.response(200, ProcessRecordSchema)
def restore_record(record_id: UUID) -> RecordData:
    """Undo the deletion of a record. For admins of its process."""
    stored_record = require_record(record_id)
    counter = require_locked_counter(stored_record.workspace_id)
    member = require_member(stored_record.workspace_id)
    with open_record_batch(counter, record_ids=[record_id]) as batch:
        return operations.restore_record(batch, Author(member), record_id)
