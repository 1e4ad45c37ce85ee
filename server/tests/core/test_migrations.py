from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from formlane.core.database import db
from formlane.core.models import Base


def test_migrations_produce_the_schema_of_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
