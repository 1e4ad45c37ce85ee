import socket
import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from flask import Flask

from formlane.mail import smtp_mailer
from formlane.mail.mailer import DeliveryError, Email
from tests.support.api.credentials import PASSWORD

HOST = "127.0.0.1"
EMAIL = Email("maya@example.com", "Passwort zurücksetzen", "Código: 12345678")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def create_server_context(authority, hostname=HOST):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(hostname).configure_cert(context)
    return context


@pytest.fixture
def trusted_authority(monkeypatch, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


@contextmanager
def run_smtp_server(**options):
    with socket.create_server((HOST, 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(RecordingHandler(), hostname=HOST, port=port, ready_timeout=30, **options)
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()


def send_email(port, **variables):
    app = Flask(__name__)
    defaults = {"MAIL_SERVER": HOST, "MAIL_PORT": str(port), "MAIL_DEFAULT_SENDER": "Formlane <formlane@example.com>"}
    smtp_mailer.init_smtp(app, defaults | variables)
    with app.app_context():
        smtp_mailer.SmtpMailer().send_email(EMAIL)


def test_email_is_delivered_over_starttls(trusted_authority):
    with run_smtp_server(tls_context=create_server_context(trusted_authority), require_starttls=True) as server:
        send_email(server.port)

    (message,) = server.handler.messages
    assert Email(message["To"], message["Subject"], message.get_content().strip()) == EMAIL


def test_email_is_delivered_over_implicit_tls(trusted_authority):
    with run_smtp_server(ssl_context=create_server_context(trusted_authority)) as server:
        send_email(server.port, MAIL_USE_SSL="true")

    assert len(server.handler.messages) == 1


def test_mailer_authenticates_with_the_configured_credentials(trusted_authority):
    def authenticate_client(server, session, envelope, mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"formlane", PASSWORD.encode()), handled=False)

    context = create_server_context(trusted_authority)
    with run_smtp_server(tls_context=context, authenticator=authenticate_client, auth_required=True) as server:
        send_email(server.port, MAIL_USERNAME="formlane", MAIL_PASSWORD=PASSWORD)

    assert len(server.handler.messages) == 1


def test_error_for_a_refused_recipient_omits_the_address(trusted_authority, monkeypatch):
    async def refuse_recipient(_handler, _server, _session, _envelope, address, _options):
        return f"550 {address} is unknown"

    monkeypatch.setattr(RecordingHandler, "handle_RCPT", refuse_recipient, raising=False)
    context = create_server_context(trusted_authority)

    with run_smtp_server(tls_context=context) as server, pytest.raises(DeliveryError, match="550") as error:
        send_email(server.port)

    assert EMAIL.recipient not in str(error.value)


def test_untrusted_certificate_is_refused():
    context = create_server_context(trustme.CA())

    with run_smtp_server(tls_context=context) as server, pytest.raises(DeliveryError, match="CERTIFICATE_VERIFY"):
        send_email(server.port)


def test_certificate_of_another_host_is_refused(trusted_authority):
    context = create_server_context(trusted_authority, "other.example.com")

    with run_smtp_server(tls_context=context) as server, pytest.raises(DeliveryError, match="mismatch"):
        send_email(server.port)


def test_server_without_tls_is_refused():
    with run_smtp_server() as server, pytest.raises(DeliveryError, match="STARTTLS"):
        send_email(server.port)


def test_unresponsive_server_times_out(monkeypatch):
    monkeypatch.setattr(smtp_mailer, "SMTP_TIMEOUT_SECONDS", 0.1)

    with socket.create_server((HOST, 0)) as listener, pytest.raises(DeliveryError, match="timed out"):
        send_email(listener.getsockname()[1])
