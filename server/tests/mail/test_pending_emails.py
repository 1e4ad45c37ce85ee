from datetime import timedelta
from unittest.mock import patch

from kombu.exceptions import OperationalError

from formlane.core.clock import get_current_time
from formlane.core.database import commit_transaction
from formlane.mail.mailer import DeliveryError, Email
from formlane.mail.service import enqueue_email
from formlane.mail.tasks import MAX_ATTEMPT_COUNT, send_pending_emails

EMAIL = Email("maya@example.com", "Subject", "Body")


def commit_email(app, email=EMAIL):
    with app.app_context():
        enqueue_email(email)
        commit_transaction()


def test_email_is_sent_once(app, mailer):
    commit_email(app)

    send_pending_emails()

    assert mailer.sent_emails == [EMAIL]


def test_email_of_a_rolled_back_transaction_is_not_sent(app, mailer):
    with app.app_context():
        enqueue_email(EMAIL)

    send_pending_emails()

    assert mailer.sent_emails == []


def test_email_is_sent_after_a_broker_outage(app, mailer):
    with patch("celery.app.task.Task.apply_async", side_effect=OperationalError):
        commit_email(app)
    assert mailer.sent_emails == []

    send_pending_emails()

    assert mailer.sent_emails == [EMAIL]


def test_email_is_sent_after_an_smtp_outage(app, mailer, time_machine):
    with patch.object(mailer, "send_email", side_effect=DeliveryError):
        commit_email(app)

    time_machine.move_to(get_current_time() + timedelta(seconds=16))
    send_pending_emails()

    assert mailer.sent_emails == [EMAIL]


def test_undeliverable_email_is_discarded_after_the_last_attempt(app, mailer, time_machine):
    with patch.object(mailer, "send_email", side_effect=DeliveryError) as send_email:
        commit_email(app)
        for _ in range(MAX_ATTEMPT_COUNT + 2):
            time_machine.move_to(get_current_time() + timedelta(days=2))
            send_pending_emails()

    assert send_email.call_count == MAX_ATTEMPT_COUNT


def test_line_breaks_are_removed_from_the_subject(app, mailer):
    commit_email(app, Email(EMAIL.recipient, "Join\r\nBcc: x@example.com", "Body"))

    assert mailer.sent_emails[0].subject == "Join Bcc: x@example.com"
