from dataclasses import replace

import pytest
from alembic.script import ScriptDirectory
from sqlalchemy import text

from formlane.core.database import MIGRATION_DIRECTORY, db


@pytest.fixture
def set_schema_revision(app):
    def set_revision(revision):
        with app.app_context(), db.engine.begin() as connection:
            connection.execute(text("UPDATE alembic_version SET version_num = :revision"), {"revision": revision})

    with app.app_context():
        current_revision = db.session.scalar(text("SELECT version_num FROM alembic_version"))
    yield set_revision
    set_revision(current_revision)


def test_process_with_every_service_is_ready(app):
    response = app.test_client().get("/api/ready")

    assert (response.status_code, response.json) == (200, {"isRedisAvailable": True})


def test_process_is_not_ready_before_the_last_migration(app, set_schema_revision):
    set_schema_revision(ScriptDirectory(MIGRATION_DIRECTORY).get_revision("head").down_revision)

    assert app.test_client().get("/api/ready").status_code == 503


def test_process_is_ready_on_the_schema_of_a_newer_release(app, set_schema_revision):
    set_schema_revision("9999")

    assert app.test_client().get("/api/ready").status_code == 200


def test_process_is_not_ready_without_its_attachment_directory(app, settings, tmp_path, monkeypatch):
    monkeypatch.setitem(app.extensions, "settings", replace(settings, attachment_directory=tmp_path / "unmounted"))

    assert app.test_client().get("/api/ready").status_code == 503
