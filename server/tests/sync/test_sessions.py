"""POST /sync checks the session in its own statements, not before the view."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from formlane.workspaces.change_counter import lock_change_counter
from tests.support.api.records import post_changes, submit_record
from tests.support.api.responses import get_error
from tests.support.clock import advance_clock
from tests.support.statements import run_before_statement


def test_revoked_token_is_refused_without_the_lock(app, workspace, team):
    team.submitter.client.post("/api/auth/signout")

    with ThreadPoolExecutor(1) as executor, app.app_context():
        lock_change_counter(workspace.id)
        response = executor.submit(post_changes, team.submitter, []).result(timeout=5)

    assert get_error(response) == (401, "unauthorized")


def test_revoked_token_of_a_non_member_is_unauthorized(factory, workspace):
    client = factory.create_client(factory.create_user())
    client.post("/api/auth/signout")

    assert get_error(client.post(f"/api/sync?workspaceId={workspace.id}", json=[])) == (401, "unauthorized")


def test_sync_restarts_the_idle_timeout(team):
    with advance_clock(timedelta(days=80)):
        post_changes(team.submitter, [])

    with advance_clock(timedelta(days=160)):
        assert post_changes(team.submitter, []).status_code == 200


def test_write_does_not_block_its_session_in_another_workspace(factory, team):
    other_workspace = factory.create_workspace()
    factory.create_member(other_workspace, user=team.submitter.user)
    path, responses = f"/api/sync?workspaceId={other_workspace.id}", []

    def sync_other_workspace():
        responses.append(executor.submit(team.submitter.client.post, path, json=[]).result(timeout=5))

    with ThreadPoolExecutor(1) as executor, run_before_statement("INSERT INTO records", sync_other_workspace):
        submit_record(team.submitter, team.process)

    assert responses[0].status_code == 200
