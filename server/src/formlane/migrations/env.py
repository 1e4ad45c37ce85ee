"""Alembic's entry point. Flask-Migrate runs it inside an application context."""

from typing import Any, Literal

from alembic import context

from formlane.core.database import db
from formlane.core.models import Base, TypedJson


def render_item(kind: str, item: Any, _autogenerate_context: Any) -> str | Literal[False]:
    """Write TypedJson columns as plain json or jsonb, so that a migration imports no application code."""
    return f"postgresql.{type(item.impl).__name__}()" if kind == "type" and isinstance(item, TypedJson) else False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
