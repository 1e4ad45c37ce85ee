import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import InternalError

from dev.server.storage import connect_to_postgres, get_database_name
from formlane.core import database
from formlane.core.database import db, fetch_rows
from formlane.workspaces.models import ChangeCounter
from tests.support.api.responses import get_error
from tests.support.statements import run_before_statement


def terminate_connections(settings):
    statement = "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = %s AND usename = USER"
    with connect_to_postgres(settings) as connection:
        connection.execute(statement, [get_database_name(settings)])


def test_request_succeeds_after_the_pooled_connections_were_closed(owner, settings):
    terminate_connections(settings)

    assert owner.client.get("/api/account").status_code == 200


def test_connection_loss_during_the_commit_is_a_503(app, owner, settings, monkeypatch):
    def commit_without_connection():
        terminate_connections(settings)
        database.db.session.commit()

    monkeypatch.setattr(database, "commit_transaction", commit_without_connection)
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)

    response = owner.client.patch("/api/account", json={"displayName": "Maya"})

    assert get_error(response) == (503, "service_unavailable")


def test_connection_loss_during_the_read_of_a_cached_caller_is_a_503(owner, workspace, settings):
    path = f"/api/dashboard?workspaceId={workspace.id}"
    owner.client.get(path)

    with run_before_statement("FROM widgets", lambda: terminate_connections(settings)):
        response = owner.client.get(path)

    assert get_error(response) == (503, "service_unavailable")


def query_records(owner, workspace):
    return owner.client.post("/api/records/query", json={"workspaceId": workspace.id})


def sync_changes(owner, workspace):
    return owner.client.post(f"/api/sync?workspaceId={workspace.id}", json=[])


parametrize_compiled_statements = pytest.mark.parametrize(
    ("send_request", "sql_fragment"), [(query_records, "FROM records"), (sync_changes, "json_to_recordset")]
)


@parametrize_compiled_statements
def test_connection_loss_during_a_compiled_statement_is_a_503(owner, workspace, settings, send_request, sql_fragment):
    send_request(owner, workspace)

    with run_before_statement(sql_fragment, lambda: terminate_connections(settings)):
        response = send_request(owner, workspace)

    assert get_error(response) == (503, "service_unavailable")


@parametrize_compiled_statements
def test_connection_that_a_compiled_statement_lost_is_replaced(owner, workspace, settings, send_request, sql_fragment):
    with run_before_statement(sql_fragment, lambda: terminate_connections(settings)):
        send_request(owner, workspace)

    assert send_request(owner, workspace).status_code == 200


@pytest.mark.parametrize(("prepare", "expected_count"), [(True, 1), (False, 0)])
def test_prepare_option_decides_whether_a_repeated_statement_is_prepared(app, prepare, expected_count):
    sql = f"SELECT {prepare}"
    count_statement = select(func.count()).select_from(text("pg_prepared_statements")).where(text("statement = :sql"))

    with app.app_context():
        for _ in range(10):
            db.session.execute(text(sql).execution_options(prepare=prepare))

        assert db.session.scalar(count_statement, {"sql": sql}) == expected_count


def test_lock_outside_a_transaction_is_refused(app):
    with app.app_context(), pytest.raises(InternalError, match="read-only"):
        fetch_rows(select(ChangeCounter.workspace_id).with_for_update())
