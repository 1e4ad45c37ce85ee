from celery import shared_task

from formlane.attachments import service


@shared_task
def delete_unlinked_attachments() -> None:
    service.delete_unlinked_attachments()
