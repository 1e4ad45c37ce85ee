"""Each test sends a request, which caches its caller, and repeats it after a change."""

from datetime import UTC, datetime, time, timedelta

import pytest
import time_machine
from sqlalchemy import delete, update

from formlane.access.rules import Scope
from formlane.accounts.models import AuthSession
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.members.models import Membership, MembershipStatus
from formlane.security.models import Permission
from tests.support.api.records import (
    build_comment_change,
    build_create_change,
    post_changes,
    post_query,
    send_change,
    submit_record,
)
from tests.support.api.widgets import post_preview, save_widget
from tests.support.clock import advance_clock
from tests.support.scenarios.approvals import get_task_ids, save_delegation

TITLE = "Confidential"


def get_workspace_path(actor, path, **query):
    return actor.client.get(path, query_string={"workspaceId": actor.membership.workspace_id, **query})


REQUEST_BY_NAME = {
    "list": lambda actor, _: post_query(actor),
    "tasks": lambda actor, _: post_query(actor, filter={"myTasks": True}),
    "feed": lambda actor, _: get_workspace_path(actor, "/api/records"),
    "search": lambda actor, record: get_workspace_path(actor, "/api/search", query=record["recordNumber"]),
    "dashboard": lambda actor, _: get_workspace_path(actor, "/api/dashboard"),
    "widget": lambda actor, _: post_preview(actor, type="list"),
    "sync": lambda actor, record: post_changes(actor, [build_comment_change(record["id"])]),
}


@pytest.fixture
def record(team):
    return submit_record(team.submitter, team.process, title=TITLE)


@pytest.fixture(params=REQUEST_BY_NAME)
def repeat_request(request, owner, team, record):
    def send_request():
        return REQUEST_BY_NAME[request.param](team.manager, record)

    save_widget(owner, type="list")
    assert TITLE in send_request().text
    return send_request


@pytest.fixture
def execute_sql(app):
    """Changes the database as another API process would, without this one's knowledge."""

    def commit_statement(statement):
        with app.app_context(), db.engine.begin() as connection:
            connection.execute(statement)

    return commit_statement


def test_hidden_field_is_omitted_from_the_next_response(repeat_request, execute_sql):
    execute_sql(update(Permission).values(hidden_field_keys=["title"]))

    response = repeat_request()

    assert (response.status_code, TITLE in response.text) == (200, False)


def test_revoked_permission_ends_with_the_next_request(repeat_request, execute_sql):
    execute_sql(delete(Permission))

    response = repeat_request()

    assert (response.status_code, TITLE in response.text) == (200, False)


def test_removed_member_is_forbidden(repeat_request, execute_sql):
    execute_sql(update(Membership).values(status=MembershipStatus.REMOVED))

    assert repeat_request().status_code == 403


def test_revoked_session_is_unauthorized(repeat_request, execute_sql):
    execute_sql(delete(AuthSession))

    assert repeat_request().status_code == 401


def test_shortened_session_is_unauthorized(repeat_request, execute_sql):
    execute_sql(update(AuthSession).values(expires_at=get_current_time() - timedelta(hours=1)))

    assert repeat_request().status_code == 401


def test_expired_session_is_unauthorized(repeat_request):
    with advance_clock(timedelta(days=91)):
        assert repeat_request().status_code == 401


def test_deleted_workspace_is_forbidden(repeat_request, owner, workspace):
    owner.client.delete(f"/api/workspaces/{workspace.id}", query_string={"name": workspace.name})

    assert repeat_request().status_code == 403


def test_granted_permission_starts_with_the_next_request(repeat_request, execute_sql):
    execute_sql(update(Permission).values(read=Scope.NONE))
    repeat_request()

    execute_sql(update(Permission).values(read=Scope.ALL))

    assert TITLE in repeat_request().text


def test_error_of_outdated_permissions_is_not_returned(team, execute_sql):
    sort = {"by": "field", "direction": "asc", "fieldKey": "title"}
    execute_sql(update(Permission).values(hidden_field_keys=["title"]))
    assert post_query(team.manager, sort=sort).status_code == 422

    execute_sql(update(Permission).values(hidden_field_keys=[]))

    assert post_query(team.manager, sort=sort).status_code == 200


def test_revoked_permission_refuses_the_next_write(team, record, execute_sql):
    execute_sql(update(Permission).values(create=False))

    assert send_change(team.submitter, build_create_change(team.process))["error"]["code"] == "forbidden"


@pytest.mark.parametrize(("day_offset", "expected_counts"), [(1, [0, 1]), (0, [1, 0])], ids=["start", "end"])
def test_delegation_period_applies_from_midnight(team, record, day_offset, expected_counts):
    save_delegation(team.manager, team.director, first_day_offset=day_offset, last_day_offset=day_offset)
    midnight = datetime.combine(get_current_time() + timedelta(days=1), time(tzinfo=UTC))
    first_count = len(get_task_ids(team.director))

    with time_machine.travel(midnight):
        assert [first_count, len(get_task_ids(team.director))] == expected_counts
