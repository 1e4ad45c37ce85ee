from formlane.core.database import db
from formlane.core.task_queue import enqueue_after_commit
from formlane.mail.mailer import Email
from formlane.mail.models import PendingEmail
from formlane.mail.tasks import send_pending_emails


def enqueue_email(email: Email) -> None:
    """Send `email` from a worker if the transaction commits. A Redis or SMTP outage only delays it."""
    # A subject can quote user input, and a line break would start another header.
    subject = " ".join(email.subject.split())
    db.session.add(PendingEmail(recipient=email.recipient, subject=subject, body=email.body))
    enqueue_after_commit(send_pending_emails)
