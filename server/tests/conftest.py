import gc

import pytest
from psycopg import sql

from dev.server.settings import load_dev_settings
from dev.server.storage import connect_to_postgres, get_database_name, reset_storage
from formlane.accounts import secret_hashes
from formlane.app import create_app
from formlane.core.database import close_connections, db
from formlane.core.migration_commands import upgrade_database
from formlane.core.models import Base
from tests.support.factory import Factory
from tests.support.immediate_throttle import ImmediateThrottle
from tests.support.recording_mailer import RecordingMailer
from tests.support.scenarios.expense_team import create_expense_team
from tests.support.scenarios.inspections import create_inspection_site

DELETE_ROWS_SQL = ";".join(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables))


def pytest_collection_finish():
    # Each full garbage collection would otherwise traverse the imported modules and the collected tests.
    gc.freeze()


def disable_commit_flushes(settings):
    """The fault tests, which crash PostgreSQL, have a cluster of their own."""
    statement = sql.SQL("ALTER DATABASE {} SET synchronous_commit = off")
    with connect_to_postgres(settings) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(settings))))


@pytest.fixture(scope="session")
def settings(worker_id):
    return load_dev_settings(f"test_{worker_id}")


@pytest.fixture(scope="session")
def migrated_app(settings):
    reset_storage(settings)
    disable_commit_flushes(settings)
    app = create_app(settings, RecordingMailer())
    app.testing = True
    app.extensions["get_throttle"] = ImmediateThrottle
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        upgrade_database()
    yield app
    with app.app_context():
        close_connections()


@pytest.fixture
def app(migrated_app, monkeypatch):
    """Requests commit as they do in production, and the rows are deleted after each test."""
    monkeypatch.setattr(secret_hashes, "HASH_METHOD", "pbkdf2:sha256:1")
    migrated_app.extensions["mailer"] = RecordingMailer()
    migrated_app.extensions["celery"].set_default()
    migrated_app.extensions["celery"].set_current()
    yield migrated_app
    migrated_app.extensions["request_counters"].shared_limiter.storage.reset()
    with migrated_app.app_context(), db.engine.begin() as connection:
        connection.exec_driver_sql(DELETE_ROWS_SQL)


@pytest.fixture
def deferred_tasks(app, monkeypatch):
    """Tasks go to the broker, where no worker takes them, instead of running inside the request."""
    monkeypatch.setitem(app.extensions["celery"].conf, "task_always_eager", False)


@pytest.fixture
def mailer(app):
    return app.extensions["mailer"]


@pytest.fixture
def factory(app):
    return Factory(app)


@pytest.fixture
def workspace(factory):
    return factory.create_workspace()


@pytest.fixture
def owner(factory, workspace):
    return factory.create_owner(workspace)


@pytest.fixture
def process(factory, workspace):
    return factory.create_process(workspace)


@pytest.fixture
def team(factory, workspace):
    return create_expense_team(factory, workspace, record_number_prefix="EXP")


@pytest.fixture
def site(factory, workspace, owner):
    return create_inspection_site(factory, workspace, owner)
