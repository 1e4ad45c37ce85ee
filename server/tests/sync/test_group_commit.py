"""The first request of each test leads the group."""

import pytest
from sqlalchemy import delete, update

from formlane.access.rules import Scope
from formlane.accounts.models import AuthSession
from formlane.core.database import db
from formlane.members.models import Membership, MembershipStatus
from formlane.sync import group_commit, service
from tests.support.api.records import (
    build_comment_change,
    build_create_change,
    build_update_change,
    get_ids,
    query_records,
    submit_record,
)
from tests.support.concurrency import block_changes, send_simultaneously
from tests.support.statements import capture_statements


@pytest.fixture
def requests(team):
    submitters = [team.submitter, team.add_member(create=True, read=Scope.OWN)]
    return [(submitter, build_create_change(team.process)) for submitter in submitters]


def revoke_sessions(actor):
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == actor.user.id))


def remove_member(actor):
    statement = update(Membership).where(Membership.id == actor.membership.id)
    db.session.execute(statement.values(status=MembershipStatus.REMOVED))


def test_waiting_requests_are_saved_with_one_statement(app, requests):
    with capture_statements() as statements:
        results = send_simultaneously(app, *requests)

    assert [result["record"]["recordNumber"] for result in results] == ["EXP-1", "EXP-2"]
    assert sum("INSERT INTO records" in statement for statement in statements) == 1


def test_request_does_not_join_a_group_that_has_the_maximum_change_count(app, requests, monkeypatch):
    monkeypatch.setattr(group_commit, "MAX_GROUP_CHANGE_COUNT", 1)

    with capture_statements() as statements:
        send_simultaneously(app, *requests)

    assert sum("INSERT INTO records" in statement for statement in statements) == 2


def test_each_request_writes_as_its_own_member(app, requests):
    results = send_simultaneously(app, *requests)

    assert [result["record"]["submitterId"] for result in results] == [str(actor.user.id) for actor, _ in requests]


def test_request_does_not_gain_the_permissions_of_the_leader(app, team, owner):
    requests = [(actor, build_create_change(team.process)) for actor in (owner, team.manager)]

    results = send_simultaneously(app, *requests)

    assert [result["status"] for result in results] == ["applied", "failed"]


def test_each_response_omits_the_hidden_fields_of_its_own_member(app, team, owner):
    viewer = team.add_member(read=Scope.ALL, hidden_field_keys=["amount"])
    record = submit_record(team.submitter, team.process, amount=800)

    results = send_simultaneously(app, *((actor, build_comment_change(record["id"])) for actor in (owner, viewer)))

    assert [result["record"]["values"] for result in results] == [{"amount": 800}, {}]


def test_equal_change_ids_of_two_members_are_separate_changes(app, team, requests):
    change_id = requests[0][1]["id"]

    send_simultaneously(app, *((actor, change | {"id": change_id}) for actor, change in requests))

    assert len(query_records(team.manager)) == 2


def test_edit_after_another_request_of_the_group_is_a_merge(app, team):
    record = submit_record(team.submitter, team.process)
    changes = [build_update_change(record, title="Taxi"), build_update_change(record, amount=20)]

    results = send_simultaneously(app, *((team.submitter, change) for change in changes))

    assert [result["status"] for result in results] == ["applied", "merged"]


@pytest.mark.parametrize("revoked_index", [0, 1], ids=["leader", "follower"])
@pytest.mark.parametrize(("revoke_access", "expected_status"), [(revoke_sessions, 401), (remove_member, 403)])
def test_revoked_access_fails_only_its_own_request(app, team, requests, revoked_index, revoke_access, expected_status):
    with block_changes(app, *requests) as futures:
        revoke_access(requests[revoked_index][0])

    _, other_change = requests[1 - revoked_index]
    assert futures[revoked_index].result().status_code == expected_status
    assert get_ids(query_records(team.manager)) == [other_change["entityId"]]


@pytest.mark.parametrize("failing_index", [0, 1], ids=["leader", "follower"])
def test_exception_fails_only_its_own_request(app, team, monkeypatch, failing_index):
    def raise_error(*_arguments, **_payload):
        raise RuntimeError("The comment operation failed")

    monkeypatch.setattr(service, "comment_on_record", raise_error)
    record = submit_record(team.submitter, team.process)
    changes = [build_update_change(record, title="Taxi")]
    changes.insert(failing_index, build_comment_change(record["id"]))

    with block_changes(app, *((team.submitter, change) for change in changes)) as futures:
        pass

    assert isinstance(futures[failing_index].exception(), RuntimeError)
    assert futures[1 - failing_index].result().json[0]["status"] == "applied"
    assert [stored["values"] for stored in query_records(team.manager)] == [{"title": "Taxi"}]
