"""Checks whether this process can serve requests."""

import os
from functools import cache

import redis
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from formlane.core.database import MIGRATION_DIRECTORY, db
from formlane.core.errors import ServiceUnavailableError
from formlane.core.settings import get_settings
from formlane.core.task_queue import REDIS_TIMEOUT_OPTIONS


@cache
def list_outdated_revisions() -> list[str]:
    """The name of a migration's file starts with its revision, a consecutive number."""
    return sorted(path.name.partition("_")[0] for path in MIGRATION_DIRECTORY.glob("versions/[0-9]*.py"))[:-1]


def check_database_schema() -> None:
    """An unknown revision is accepted: during an upgrade, the previous release runs on the newer schema."""
    try:
        revision = db.session.scalar(text("SELECT version_num FROM alembic_version"))
    except ProgrammingError:
        revision = None
    if revision is None or revision in list_outdated_revisions():
        raise ServiceUnavailableError("The database schema is outdated. Run `formlane db upgrade`.")


def check_attachment_directory() -> None:
    if not os.access(get_settings().attachment_directory, os.W_OK):
        raise ServiceUnavailableError("ATTACHMENT_DIRECTORY is missing or not writable")


def is_redis_available() -> bool:
    try:
        with redis.Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUT_OPTIONS) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False
