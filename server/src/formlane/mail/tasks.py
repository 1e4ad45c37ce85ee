import logging
from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from formlane.core.clock import get_current_time
from formlane.core.database import commit_transaction, db
from formlane.mail.mailer import DeliveryError, Email, get_mailer
from formlane.mail.models import PendingEmail

INITIAL_RETRY_DELAY = timedelta(seconds=15)
# The delay doubles with each attempt, so the last one is made after about 34 hours.
MAX_ATTEMPT_COUNT = 14

logger = logging.getLogger(__name__)


def lock_next_due_email() -> PendingEmail | None:
    return db.session.scalar(
        select(PendingEmail)
        .where(PendingEmail.next_attempt_at <= get_current_time())
        .order_by(PendingEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def record_failed_attempt(pending_email: PendingEmail, error: DeliveryError) -> None:
    pending_email.next_attempt_at = get_current_time() + INITIAL_RETRY_DELAY * 2**pending_email.attempt_count
    pending_email.attempt_count += 1
    if pending_email.attempt_count < MAX_ATTEMPT_COUNT:
        logger.warning("Attempt %d for email id=%s failed: %s", pending_email.attempt_count, pending_email.id, error)
    else:
        logger.error("Email id=%s was discarded after %d attempts: %s", pending_email.id, MAX_ATTEMPT_COUNT, error)
        db.session.delete(pending_email)


@shared_task
def send_pending_emails() -> None:
    while pending_email := lock_next_due_email():
        try:
            get_mailer().send_email(Email(pending_email.recipient, pending_email.subject, pending_email.body))
        except DeliveryError as error:
            record_failed_attempt(pending_email, error)
        else:
            db.session.delete(pending_email)
        # One transaction for each email, so that a crash repeats at most one.
        commit_transaction()
