"""The database session. Services flush; the request or the task commits once."""

from collections.abc import Callable, Hashable
from pathlib import Path

import msgspec
from flask import Flask, Response
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import make_url

from formlane.core.models import Base
from formlane.core.settings import Settings

MIGRATION_DIRECTORY = Path(__file__).parent.parent / "migrations"

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def run_after_commit(callback: Callable[..., None], *arguments: Hashable) -> None:
    """Call `callback(*arguments)` once if the current transaction commits, however often it is registered."""
    db.session.info.setdefault("commit_callbacks", {})[callback, arguments] = None


def commit_transaction() -> None:
    db.session.commit()
    for callback, arguments in db.session.info.pop("commit_callbacks", {}):
        callback(*arguments)


def begin_repeatable_read() -> None:
    """Make every further statement of the request see one snapshot. The request has not written anything yet."""
    db.session.rollback()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def commit_successful_request(response: Response) -> Response:
    if response.status_code < 400:
        commit_transaction()
    return response


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "json_serializer": msgspec.json.encode,
        "json_deserializer": msgspec.json.decode,
        "connect_args": {"options": "-c timezone=UTC"},
        # Statement parameters hold field values, which must stay out of the logs.
        "hide_parameters": True,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATION_DIRECTORY))
    app.after_request(commit_successful_request)
