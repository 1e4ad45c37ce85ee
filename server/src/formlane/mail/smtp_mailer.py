"""Sends email with Flask-Mail, always over TLS."""

import smtplib
import ssl
from collections.abc import Mapping

from flask import Flask, current_app
from flask_mail import BadHeaderError, Connection, Mail, Message

from formlane.core.settings import get_integer_variable, get_required_variable
from formlane.mail.mailer import DeliveryError, Email

SMTP_TIMEOUT_SECONDS = 15.0


class VerifiedConnection(Connection):
    """Flask-Mail's own connection verifies no certificate and has no timeout."""

    def configure_host(self) -> smtplib.SMTP:
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if self.mail.use_ssl
            else smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        )
        try:
            if not self.mail.use_ssl:
                host.starttls(context=context)
            if self.mail.username:
                host.login(self.mail.username, self.mail.password)
        except OSError:
            host.close()
            raise
        return host


class SmtpMailer:
    """Requires `init_smtp`."""

    def send_email(self, email: Email) -> None:
        message = Message(email.subject, recipients=[email.recipient], body=email.body)
        try:
            with VerifiedConnection(current_app.extensions["mail"]) as connection:
                connection.send(message)
        # OSError covers SMTP, TLS and timeout errors. UnicodeError is an address that cannot be encoded.
        except (OSError, UnicodeError, BadHeaderError) as error:
            # The message is logged, and a refusal quotes the address.
            raise DeliveryError(repr(error).replace(email.recipient, "<recipient>")) from error


def init_smtp(app: Flask, environment: Mapping[str, str]) -> None:
    uses_implicit_tls = environment.get("MAIL_USE_SSL", "").lower() == "true"
    username = environment.get("MAIL_USERNAME")
    app.config.update(
        MAIL_SERVER=get_required_variable(environment, "MAIL_SERVER"),
        MAIL_PORT=get_integer_variable(environment, "MAIL_PORT", default=465 if uses_implicit_tls else 587),
        MAIL_USE_SSL=uses_implicit_tls,
        MAIL_USERNAME=username,
        MAIL_PASSWORD=get_required_variable(environment, "MAIL_PASSWORD") if username else None,
        MAIL_DEFAULT_SENDER=get_required_variable(environment, "MAIL_DEFAULT_SENDER"),
    )
    Mail(app)
