"""Idempotency keys (`applied_changes`) never expire, because a device retries a change without a time limit."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from formlane.accounts.models import AuthSession, PasswordResetCode
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.imports.models import ImportJob
from formlane.maintenance.files import delete_orphaned_files, delete_unlinked_attachments
from formlane.members.models import Membership, MembershipStatus

# Until then, the code is reported as expired instead of unknown.
EXPIRED_INVITE_RETENTION = timedelta(days=30)
IMPORT_UPLOAD_RETENTION = timedelta(days=1)
IMPORT_RESULT_RETENTION = timedelta(days=30)
UNUSED_FILE_RETENTION = timedelta(days=7)


@shared_task
def delete_expired_rows() -> None:
    current_time = get_current_time()
    statements = [
        delete(AuthSession).where(AuthSession.expires_at < current_time),
        delete(PasswordResetCode).where(PasswordResetCode.expires_at < current_time),
        delete(Membership).where(
            Membership.status == MembershipStatus.INVITED,
            Membership.invite_expires_at < current_time - EXPIRED_INVITE_RETENTION,
        ),
        delete(ImportJob).where(
            ImportJob.started_at.is_(None), ImportJob.created_at < current_time - IMPORT_UPLOAD_RETENTION
        ),
        delete(ImportJob).where(ImportJob.updated_at < current_time - IMPORT_RESULT_RETENTION),
    ]
    for statement in statements:
        db.session.execute(statement)


@shared_task
def delete_unused_files() -> None:
    created_before = get_current_time() - UNUSED_FILE_RETENTION
    delete_orphaned_files(created_before)
    delete_unlinked_attachments(created_before)
