"""The application with its stand-ins."""

from flask import Flask

from dev.server.console_mailer import ConsoleMailer
from dev.server.settings import load_dev_settings
from formlane.app import create_app
from formlane.live.sockets import AsyncMode


def create_dev_app(suite_name: str | None = None, async_mode: AsyncMode = "threading") -> Flask:
    return create_app(load_dev_settings(suite_name), ConsoleMailer(), async_mode)
