"""Server settings, read from environment variables."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import cast

from flask import current_app


class SettingsError(Exception):
    """An environment variable is missing or has an invalid value."""


@dataclass(frozen=True)
class Settings:
    database_url: str
    redis_url: str
    redis_key_prefix: str
    secret_key: str
    public_url: str
    attachment_directory: Path


def get_required_variable(environment: Mapping[str, str], name: str) -> str:
    if not environment.get(name):
        raise SettingsError(f"Environment variable {name} is not set. See .env.example.")
    return environment[name]


def get_integer_variable(environment: Mapping[str, str], name: str, default: int) -> int:
    value = environment.get(name) or str(default)
    if not value.isdecimal():
        raise SettingsError(f"Environment variable {name} must be a non-negative integer, received {value!r}.")
    return int(value)


def load_settings(environment: Mapping[str, str]) -> Settings:
    return Settings(
        database_url=get_required_variable(environment, "DATABASE_URL"),
        redis_url=get_required_variable(environment, "REDIS_URL"),
        redis_key_prefix=environment.get("REDIS_KEY_PREFIX", "formlane"),
        secret_key=get_required_variable(environment, "SECRET_KEY"),
        public_url=get_required_variable(environment, "PUBLIC_URL").rstrip("/"),
        attachment_directory=Path(get_required_variable(environment, "ATTACHMENT_DIRECTORY")).resolve(),
    )


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
