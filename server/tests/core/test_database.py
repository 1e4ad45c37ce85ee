from dev.server.storage import connect_to_postgres, get_database_name
from formlane.core import database
from tests.support.api.responses import get_error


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
