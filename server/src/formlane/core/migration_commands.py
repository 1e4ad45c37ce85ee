"""Flask-Migrate, which the application factory leaves out: Alembic's imports take 10 MiB in each process."""

from flask import Flask, current_app
from flask_migrate import Migrate, upgrade

from formlane.core.database import MIGRATION_DIRECTORY, db


def add_migration_commands(app: Flask) -> Flask:
    Migrate(app, db, directory=str(MIGRATION_DIRECTORY))
    return app


def upgrade_database() -> None:
    """Migrate the database of the current application."""
    add_migration_commands(current_app)
    upgrade()
