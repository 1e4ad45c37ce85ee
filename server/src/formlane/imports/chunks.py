"""Writes the records of a running job, one short transaction at a time."""

from uuid import UUID, uuid4

from formlane.access.members import find_member
from formlane.access.rules import Member
from formlane.core.database import db, roll_back_transaction
from formlane.core.errors import ApiError, ErrorCode, ForbiddenError
from formlane.forms.models import FormVersion
from formlane.imports import staging
from formlane.imports.definitions import RowIssue, RowIssueCode, SheetRow
from formlane.imports.models import ImportJob, ImportStatus
from formlane.imports.names import load_name_indexes
from formlane.imports.rows import RowParser, build_row_issue
from formlane.processes.publication import list_submission_fields
from formlane.records.writes.batch import Author, RecordBatch, open_record_batch
from formlane.records.writes.creation import create_record
from formlane.records.writes.submission import Submission
from formlane.workspaces.change_counter import lock_change_counter

# The workspace's other writers wait while a chunk is written.
CHUNK_ROW_COUNT = 500
# These would reject every remaining row, so they stop the job, which can be started again.
JOB_ERROR_CODES = {ErrorCode.FORBIDDEN, ErrorCode.FORM_VERSION_OUTDATED, ErrorCode.PROCESS_ARCHIVED}


def require_importer(job: ImportJob, process_id: UUID) -> Member:
    member = find_member(job.workspace_id, job.user_id)
    if member is None or not member.get_access(process_id).admin:
        raise ForbiddenError(f"user_id={job.user_id} no longer has permission 'admin' on process_id={process_id}")
    return member


def submit_row(batch: RecordBatch, author: Author, submission: Submission) -> bool:
    try:
        create_record(batch, author, submission)
    except ApiError as error:
        if error.code in JOB_ERROR_CODES:
            raise
        return False
    return True


def write_chunk(job: ImportJob, rows: list[SheetRow]) -> bool:
    """Return False if another worker has written `rows` first."""
    form_version = db.session.get_one(FormVersion, job.form_version_id)
    name_indexes = load_name_indexes(require_importer(job, form_version.process_id), job.columns)
    parser = RowParser(job.header, job.columns, list_submission_fields(form_version), name_indexes)
    parsed_rows = [parser.parse_row(row) for row in rows]

    counter = lock_change_counter(job.workspace_id)
    db.session.refresh(job)
    if job.last_row_number >= rows[0].number:
        return False
    author = Author(require_importer(job, form_version.process_id))
    rejections: list[tuple[SheetRow, list[RowIssue]]] = []
    with open_record_batch(counter, record_ids=[], form_version_ids=[form_version.id]) as batch:
        batch.emits_events = False
        for row, parsed_row in zip(rows, parsed_rows, strict=True):
            submission = Submission(uuid4(), form_version.process_id, form_version.id, parsed_row.values)
            if parsed_row.issues:
                rejections.append((row, parsed_row.issues))
            elif not submit_row(batch, author, submission):
                issues = parser.validate_row(row, parsed_row.values)
                rejections.append((row, issues or [build_row_issue(row, RowIssueCode.WRITE_REFUSED)]))
    staging.remove_pending_rows(job, rows)
    staging.reject_rows(job, rejections)
    job.imported_count += len(rows) - len(rejections)
    job.retry_count = 0
    if job.imported_count + job.rejected_count == job.row_count:
        job.status = ImportStatus.COMPLETED
    return True


def import_next_chunk(import_id: UUID) -> bool:
    """Return whether the caller should continue with another chunk after it has committed this one."""
    job = db.session.get(ImportJob, import_id)
    if job is None or job.status != ImportStatus.RUNNING:
        return False
    rows = staging.load_pending_rows(job, CHUNK_ROW_COUNT)
    try:
        return bool(rows) and write_chunk(job, rows) and job.status == ImportStatus.RUNNING
    except ApiError as error:
        roll_back_transaction()
        job.status = ImportStatus.FAILED
        job.error_code = error.code
        return False
