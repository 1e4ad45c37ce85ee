"""Prepares the PostgreSQL database, the Redis namespace and the attachment directory that `settings` name."""

import shutil
from typing import Any

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

from formlane.core.settings import Settings

EMPTY_TEMPLATE_NAME = "template0"


def connect_to_postgres(settings: Settings) -> psycopg.Connection[Any]:
    maintenance_url = make_url(settings.database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            maintenance_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL ({reason}). Start it, or set DATABASE_URL in .env.") from None


def connect_to_redis(settings: Settings) -> redis.Redis:
    client = redis.Redis.from_url(settings.redis_url, socket_connect_timeout=5)
    try:
        client.ping()
    except redis.RedisError as error:
        raise SystemExit(f"Cannot connect to Redis ({error}). Start it, or set REDIS_URL in .env.") from None
    return client


def get_database_name(settings: Settings) -> str:
    return str(make_url(settings.database_url).database)


def create_database_if_missing(settings: Settings, template_name: str = EMPTY_TEMPLATE_NAME) -> None:
    name = get_database_name(settings)
    with connect_to_postgres(settings) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            # A cluster's default encoding can be SQL_ASCII.
            statement = sql.SQL("CREATE DATABASE {} ENCODING UTF8 TEMPLATE {}")
            connection.execute(statement.format(sql.Identifier(name), sql.Identifier(template_name)))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(
                f"Cannot create database {name}. Set DATABASE_URL in .env to a user with CREATEDB."
            ) from None


def reset_storage(settings: Settings, template_name: str = EMPTY_TEMPLATE_NAME) -> None:
    """Delete everything stored under `settings` and create the database as a copy of `template_name`."""
    with connect_to_postgres(settings) as connection:
        database = sql.Identifier(get_database_name(settings))
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database))
    create_database_if_missing(settings, template_name)
    with connect_to_redis(settings) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*"):
            client.delete(key)
    shutil.rmtree(settings.attachment_directory, ignore_errors=True)
    settings.attachment_directory.mkdir(parents=True)
