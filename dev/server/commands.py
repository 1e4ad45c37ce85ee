"""`flask --app dev.server.commands` runs Flask's and Alembic's commands on the development database."""

from dev.server.app import create_dev_app
from formlane.core.migration_commands import add_migration_commands

app = add_migration_commands(create_dev_app())
