from contextlib import contextmanager

from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory

from formlane.core.database import MIGRATION_DIRECTORY, db


@contextmanager
def open_migration(app, revision):
    """Yield the revision's module and a connection. One transaction, so that a failure leaves the schema intact."""
    migration = ScriptDirectory(MIGRATION_DIRECTORY).get_revision(revision).module
    with app.app_context(), db.engine.begin() as connection, Operations.context(MigrationContext.configure(connection)):
        yield migration, connection


def repeat_migration(app, revision):
    with open_migration(app, revision) as (migration, _):
        migration.downgrade()
        migration.upgrade()
