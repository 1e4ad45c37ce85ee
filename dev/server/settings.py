"""Local defaults. The root .env file overrides them, and the environment overrides both."""

import os
import secrets
from pathlib import Path

from dotenv import dotenv_values
from sqlalchemy import make_url

from formlane.core.settings import Settings, load_settings

ROOT_DIRECTORY = Path(__file__).parents[2]
STATE_DIRECTORY = ROOT_DIRECTORY / "dev" / ".state"

DEFAULT_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/formlane_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "API_PORT": "8000",
    "PUBLIC_URL": "http://localhost:8081",
}


def read_variables() -> dict[str, str]:
    file_variables = {name: value for name, value in dotenv_values(ROOT_DIRECTORY / ".env").items() if value}
    return DEFAULT_VARIABLES | file_variables | dict(os.environ)


def load_secret_key() -> str:
    """The dev API is reachable from the local network, so each checkout generates its own key."""
    path = STATE_DIRECTORY / "secret-key"
    if not path.exists():
        STATE_DIRECTORY.mkdir(exist_ok=True)
        path.write_text(secrets.token_urlsafe(48))
    return path.read_text()


def load_dev_settings(suite_name: str | None = None) -> Settings:
    """With `suite_name`, return a separate database, Redis namespace and attachment directory for that test suite."""
    variables = {"SECRET_KEY": load_secret_key()} | read_variables()
    database_url = make_url(variables["DATABASE_URL"])
    name = f"{database_url.database}_{suite_name}" if suite_name else str(database_url.database)
    storage_variables = {
        "DATABASE_URL": database_url.set(database=name).render_as_string(hide_password=False),
        "REDIS_KEY_PREFIX": name,
        "ATTACHMENT_DIRECTORY": str(STATE_DIRECTORY / name / "attachments"),
    }
    return load_settings(variables | storage_variables if suite_name else storage_variables | variables)
