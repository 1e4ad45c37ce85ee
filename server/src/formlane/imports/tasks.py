from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.core.errors import ErrorCode
from formlane.core.task_queue import enqueue_after_commit
from formlane.imports.chunks import import_next_chunk
from formlane.imports.models import ImportJob, ImportStatus

STALL_TIMEOUT = timedelta(seconds=30)
MAX_RETRY_COUNT = 5


@shared_task
def run_import(import_id: str) -> None:
    """Import one chunk and enqueue the next, so that other tasks run in between."""
    if import_next_chunk(UUID(import_id)):
        enqueue_after_commit(run_import, import_id)


@shared_task
def resume_stalled_imports() -> None:
    """Continue the jobs whose task was lost with the broker or has raised an exception."""
    is_stalled = ImportJob.updated_at < get_current_time() - STALL_TIMEOUT
    statement = select(ImportJob).where(ImportJob.status == ImportStatus.RUNNING, is_stalled)
    for job in db.session.scalars(statement.with_for_update(skip_locked=True)):
        job.retry_count += 1
        if job.retry_count > MAX_RETRY_COUNT:
            job.status = ImportStatus.FAILED
            job.error_code = ErrorCode.INTERNAL_ERROR
        else:
            enqueue_after_commit(run_import, str(job.id))
