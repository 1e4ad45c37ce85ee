"""Builds the application from environment variables, and refuses settings that are unsafe in production."""

from collections.abc import Mapping
from urllib.parse import urlsplit

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from formlane.app import create_app
from formlane.core.settings import Settings, SettingsError, get_integer_variable, load_settings
from formlane.live.sockets import AsyncMode
from formlane.mail.smtp_mailer import SmtpMailer, init_smtp

MIN_SECRET_LENGTH = 32
# Refuses a repeated word, and accepts a random hexadecimal key.
MIN_DISTINCT_SECRET_CHARACTER_COUNT = 10


def check_production_settings(settings: Settings) -> None:
    public_url = urlsplit(settings.public_url)
    if public_url.scheme != "https" or not public_url.hostname:
        raise SettingsError(f"PUBLIC_URL must be an https URL, received {settings.public_url!r}.")
    secret_key = settings.secret_key
    if len(secret_key) < MIN_SECRET_LENGTH or len(set(secret_key)) < MIN_DISTINCT_SECRET_CHARACTER_COUNT:
        raise SettingsError(f"SECRET_KEY must have at least {MIN_SECRET_LENGTH} random characters. See .env.example.")


def create_production_app(environment: Mapping[str, str], async_mode: AsyncMode = "threading") -> Flask:
    settings = load_settings(environment)
    check_production_settings(settings)
    app = create_app(settings, SmtpMailer(), async_mode)
    init_smtp(app, environment)
    # Rate limits use the address that the proxies append to X-Forwarded-For. A client controls the earlier entries.
    proxy_count = get_integer_variable(environment, "TRUSTED_PROXY_COUNT", default=1)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]
    return app
