"""The `formlane` command: `formlane db upgrade` and `formlane finish-restore`."""

import os

from flask.cli import FlaskGroup

from formlane.core.migration_commands import add_migration_commands
from formlane.production.app import create_production_app

command_group = FlaskGroup(
    help="Manage a Formlane installation. Settings come from environment variables.",
    create_app=lambda: add_migration_commands(create_production_app(os.environ)),
    add_default_commands=False,
    add_version_option=False,
    load_dotenv=False,
)
