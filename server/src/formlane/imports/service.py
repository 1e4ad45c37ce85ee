"""Uploads, lists and starts import jobs."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from uuid import UUID, uuid4

import msgspec
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from formlane.access.imports import can_use_import
from formlane.access.rules import Member
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.core.http.request_parsing import build_field_error
from formlane.core.languages import Language
from formlane.core.task_queue import enqueue_after_commit
from formlane.forms.definitions import FieldDef
from formlane.forms.models import FormVersion
from formlane.forms.service import save_form
from formlane.imports import staging
from formlane.imports.definitions import ImportOptions, RowIssueCode
from formlane.imports.models import ImportJob, ImportStatus
from formlane.imports.planning.mapping import suggest_title_key
from formlane.imports.planning.plan import ImportPlan, build_plan
from formlane.imports.reading.encodings import LegacyEncoding
from formlane.imports.reading.files import read_sheets
from formlane.imports.reading.limits import check_row_count
from formlane.imports.reading.tables import extract_table, suggest_header
from formlane.imports.rows import build_row_issue
from formlane.imports.tasks import run_import
from formlane.lookup_tables.service import create_draft_lookup_table
from formlane.processes.models import Process
from formlane.processes.publication import get_published_form
from formlane.processes.service import create_process
from formlane.workflows.service import publish_draft
from formlane.workspaces.change_counter import lock_change_counter

RECENT_IMPORT_COUNT = 20


@dataclass(frozen=True)
class NewProcess:
    name: str
    is_lookup_table: bool = False
    is_private: bool = False


def list_recent_imports(member: Member) -> list[ImportJob]:
    statement = (
        select(ImportJob)
        .where(ImportJob.workspace_id == member.workspace_id, ImportJob.user_id == member.user_id)
        .where(ImportJob.started_at.is_not(None))
        .order_by(ImportJob.started_at.desc())
        .limit(RECENT_IMPORT_COUNT)
    )
    return [job for job in db.session.scalars(statement) if can_use_import(member, job)]


def find_target_form(job: ImportJob) -> FormVersion | None:
    return get_published_form(db.session.get_one(Process, job.process_id)) if job.process_id else None


def store_upload(
    member: Member,
    import_id: UUID,
    process_id: UUID | None,
    file_name: str,
    content: bytes,
    encoding: LegacyEncoding | None,
) -> None:
    """A repeated upload succeeds and leaves the first file in place."""
    sheets = read_sheets(content, encoding)
    for sheet in sheets:
        check_row_count(len(extract_table(sheet, suggest_header(sheet)).rows))
    statement = insert(ImportJob).values(
        id=import_id,
        workspace_id=member.workspace_id,
        user_id=member.user_id,
        process_id=process_id,
        file_name=file_name,
        file_digest=sha256(content).hexdigest(),
        encoded_sheets=msgspec.msgpack.encode(sheets),
    )
    db.session.execute(statement.on_conflict_do_nothing())


def find_previous_import_time(job: ImportJob) -> datetime | None:
    """Return when the same file last added records to the same process."""
    return db.session.scalar(
        select(func.max(ImportJob.started_at)).where(
            ImportJob.workspace_id == job.workspace_id,
            ImportJob.process_id == job.process_id,
            ImportJob.file_digest == job.file_digest,
            ImportJob.imported_count > 0,
        )
    )


def check_plan(plan: ImportPlan) -> None:
    if not any(column.field for column in plan.columns):
        raise build_field_error({"columnOverrides": ["At least one column must be imported."]})
    if indexes := [column.index for column in plan.unresolved_columns]:
        raise build_field_error({"columnOverrides": [f"The ambiguous columns with indexes {indexes} need a notation."]})
    if keys := plan.missing_field_keys:
        raise build_field_error({"columnOverrides": [f"The required fields {keys} need a column."]})


def create_target(
    member: Member,
    new_process: NewProcess | None,
    fields: Sequence[FieldDef],
    title_field_key: str | None,
    language: Language,
) -> FormVersion:
    if new_process is None:
        raise build_field_error({"newProcess": ["Required for a file that was uploaded without processId."]})
    create_draft = create_draft_lookup_table if new_process.is_lookup_table else create_process
    process = create_draft(member, uuid4(), language, new_process.name)
    save_form(member, process, fields, title_field_key=title_field_key)
    publish_draft(member, process, permissions=[] if new_process.is_private else None)
    return get_published_form(process)


def stage_import(
    member: Member, job: ImportJob, options: ImportOptions, new_process: NewProcess | None, language: Language
) -> None:
    form_version = find_target_form(job)
    plan = build_plan(job, options, form_version)
    check_plan(plan)
    staging.stage_rows(job, plan.table.rows)
    staging.reject_rows(job, [(row, [build_row_issue(row, RowIssueCode.FOOTER_ROW)]) for row in plan.table.footer_rows])
    if form_version is None:
        title_field_key = suggest_title_key(plan.table, plan.columns)
        # Taken after the slow steps. No holder of this lock waits for a job that has not started.
        lock_change_counter(job.workspace_id)
        form_version = create_target(member, new_process, plan.form_fields, title_field_key, language)
    job.process_id = form_version.process_id
    job.form_version_id = form_version.id
    job.header = plan.table.header
    job.columns = plan.columns
    job.row_count = len(plan.table.rows) + len(plan.table.footer_rows)
    job.encoded_sheets = b""
    job.started_at = get_current_time()


def start_import(
    member: Member, job: ImportJob, options: ImportOptions, new_process: NewProcess | None, language: Language
) -> None:
    """A repeated start changes nothing, except that a failed job continues after its last committed chunk."""
    db.session.refresh(job, with_for_update=True)
    if job.status in (ImportStatus.RUNNING, ImportStatus.COMPLETED):
        return
    if job.status == ImportStatus.UPLOADED:
        stage_import(member, job, options, new_process, language)
    job.status = ImportStatus.RUNNING
    job.retry_count = 0
    job.error_code = None
    enqueue_after_commit(run_import, str(job.id))
