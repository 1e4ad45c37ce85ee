"""Each batch is claimed and delivered in one transaction, so a crash neither loses nor repeats a notification."""

from celery import shared_task

from formlane.core.database import commit_transaction
from formlane.notifications.delivery import create_notifications
from formlane.notifications.overdue import claim_overdue_events
from formlane.outbox.service import claim_events

BATCH_SIZE = 200


@shared_task
def drain_outbox() -> None:
    while events := claim_events(BATCH_SIZE):
        create_notifications(events)
        commit_transaction()
        # Later events have a task of their own. Polling for them would keep the worker busy with batches of one.
        if len(events) < BATCH_SIZE:
            break


@shared_task
def notify_overdue_records() -> None:
    while events := claim_overdue_events(BATCH_SIZE):
        create_notifications(events)
        commit_transaction()
