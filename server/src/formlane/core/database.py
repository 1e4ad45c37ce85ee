"""The database session. Services flush; the request or the task commits once."""

import select
from collections.abc import Callable, Hashable, Mapping, Sequence
from pathlib import Path
from typing import Any

import msgspec
import psycopg
from flask import Flask, Response
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection, Engine, Executable, ExecutionContext, Row, event, make_url
from sqlalchemy.exc import DisconnectionError, InvalidatePoolError

from formlane.core.models import Base
from formlane.core.settings import Settings

MIGRATION_DIRECTORY = Path(__file__).parent.parent / "migrations"
# On a large table, JIT compilation takes longer than most of the statements that trigger it.
SESSION_OPTIONS = "-c timezone=UTC -c jit=off"
READ_ONLY_BIND_KEY = "read_only"
# Without a transaction, there is nothing to roll back when a connection is closed or returned to its pool.
AUTOCOMMIT_OPTIONS = {"isolation_level": "AUTOCOMMIT", "skip_autocommit_rollback": True, "pool_reset_on_return": None}

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def has_transaction() -> bool:
    return db.session.registry.has() and db.session().in_transaction()


def get_session_connection() -> Connection:
    """For a statement without entities in the session's transaction. The ORM layer would add a third to a short one."""
    session = db.session()
    if session.autoflush:
        session.flush()
    return session.connection()


def fetch_rows(statement: Executable, parameters: Mapping[str, Any] | None = None) -> Sequence[Row[*tuple[Any, ...]]]:
    """Run a statement that selects columns, not entities.

    Until the session begins a transaction, it runs on a read-only connection without one. A request that only calls
    this function therefore needs no session, BEGIN or COMMIT.
    """
    if not has_transaction():
        with db.engines[READ_ONLY_BIND_KEY].connect() as connection:
            return connection.execute(statement, parameters).all()
    return get_session_connection().execute(statement, parameters).all()


def run_after_commit(callback: Callable[..., None], *arguments: Hashable) -> None:
    """Call `callback(*arguments)` once if the current transaction commits, however often it is registered."""
    db.session.info.setdefault("commit_callbacks", {})[callback, arguments] = None


def commit_transaction() -> None:
    if has_transaction():
        db.session.commit()
    for callback, arguments in db.session.info.pop("commit_callbacks", {}):
        callback(*arguments)


def roll_back_transaction() -> None:
    db.session.rollback()
    db.session.info.pop("commit_callbacks", None)


def begin_repeatable_read() -> None:
    """Make every further statement of the request see one snapshot. The request has not written anything yet."""
    db.session.rollback()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def commit_successful_request(response: Response) -> Response:
    if response.status_code < 400 and db.session.registry.has():
        commit_transaction()
    return response


def check_pooled_connection(connection: psycopg.Connection[Any], *_pool_entries: Any) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, without the round trip of `pool_pre_ping`.

    An idle connection has nothing to read unless the server has sent its final error or closed the socket.
    """
    if connection.closed:
        # A compiled statement has lost it. After a failover, the others are lost too, although they look open.
        raise InvalidatePoolError("The pooled connection was lost during its last statement")
    poller = select.poll()
    poller.register(connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("PostgreSQL has closed the pooled connection")


@event.listens_for(Engine, "do_execute")
def execute_unprepared(cursor: psycopg.Cursor[Any], statement: Any, parameters: Any, context: ExecutionContext) -> bool:
    """Implement the execution option `prepare=False`, for a statement whose best plan depends on its parameters.

    psycopg prepares a statement after five executions, and PostgreSQL may then keep one plan for all parameters.
    """
    if context.execution_options.get("prepare", True):
        return False
    cursor.execute(statement, parameters, prepare=False)
    return True


def close_connections() -> None:
    for engine in db.engines.values():
        engine.dispose()


def build_engine_options(settings: Settings, session_options: str) -> dict[str, Any]:
    return {
        "url": make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        "json_serializer": msgspec.json.encode,
        "json_deserializer": msgspec.json.decode,
        # Without the timeouts (seconds and milliseconds), an unreachable host blocks a thread for minutes.
        "connect_args": {"options": session_options, "connect_timeout": 10, "tcp_user_timeout": 30_000},
        # One for each thread. The most recently used connection has the warmest caches.
        "pool_size": 8,
        "max_overflow": 2,
        "pool_use_lifo": True,
        "pool_events": [(check_pooled_connection, "checkout")],
        # Statement parameters hold field values, which must stay out of the logs.
        "hide_parameters": True,
    }


def init_database(app: Flask, settings: Settings) -> None:
    read_only_options = build_engine_options(settings, f"{SESSION_OPTIONS} -c default_transaction_read_only=on")
    app.config["SQLALCHEMY_BINDS"] = {
        None: build_engine_options(settings, SESSION_OPTIONS),
        READ_ONLY_BIND_KEY: read_only_options | AUTOCOMMIT_OPTIONS,
    }
    db.init_app(app)
    app.after_request(commit_successful_request)
