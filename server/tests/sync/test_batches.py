"""Idempotency, ordering and the isolation of one change from another."""

import json
from uuid import uuid4

import pytest

from tests.support.api.records import (
    act_on_record,
    build_action_change,
    build_change,
    build_comment_change,
    build_create_change,
    build_update_change,
    delete_record,
    get_feed,
    get_ids,
    post_changes,
    query_records,
    send_change,
    send_changes,
    submit_record,
    update_record,
)


def get_statuses(results):
    return [result["status"] for result in results]


def build_amount_edit(record_id, old_amount, new_amount):
    return build_change("update", record_id, {"values": {"amount": new_amount}, "baseValues": {"amount": old_amount}})


def post_body(actor, body):
    return actor.client.post(f"/api/sync?workspaceId={actor.membership.workspace_id}", data=body)


def test_edit_after_a_lost_create_response_applies_without_conflict(team):
    create = build_create_change(team.process, amount=1)
    send_change(team.submitter, create)

    results = send_changes(team.submitter, create, build_amount_edit(create["entityId"], 1, 2))

    assert get_statuses(results) == ["applied", "applied"]
    assert [record["values"] for record in query_records(team.submitter)] == [{"amount": 2}]


def test_edit_made_while_the_previous_one_was_in_flight_does_not_conflict(team):
    record = submit_record(team.submitter, team.process, amount=1)
    send_change(team.submitter, build_amount_edit(record["id"], 1, 2))

    result = send_change(team.submitter, build_amount_edit(record["id"], 2, 3))

    assert result["record"]["values"] == {"amount": 3}


def test_record_is_created_edited_and_approved_in_one_request(team, owner):
    create = build_create_change(team.process, amount=1)
    unsynced_record = {"id": create["entityId"], "currentStepId": "manager", "stepEntryNumber": 1, "revision": 0}

    send_changes(owner, create, build_amount_edit(create["entityId"], 1, 800), build_action_change(unsynced_record))

    (record,) = query_records(owner, stepIds=["director"])
    assert [entry["action"] for entry in record["history"]] == ["create", "update", "approve"]


def test_refused_record_does_not_stop_other_records(team):
    changes = [build_create_change(team.process, amount=amount) for amount in (1, "text", 3)]

    results = send_changes(team.submitter, *changes)

    assert get_statuses(results) == ["applied", "failed", "applied"]
    assert get_ids(query_records(team.submitter)) == [changes[2]["entityId"], changes[0]["entityId"]]


def test_change_behind_a_failure_is_blocked(team):
    create = build_create_change(team.process, amount="text")

    results = send_changes(team.submitter, create, build_comment_change(create["entityId"]))

    assert get_statuses(results) == ["failed", "blocked"]


def test_change_behind_a_conflict_is_blocked(team):
    record = submit_record(team.submitter, team.process, amount=1)
    update_record(team.manager, record, amount=2)

    results = send_changes(team.submitter, build_update_change(record, amount=3), build_comment_change(record["id"]))

    assert get_statuses(results) == ["conflict", "blocked"]


def test_change_behind_a_malformed_change_is_blocked(team):
    record_id = submit_record(team.submitter, team.process)["id"]

    results = send_changes(team.submitter, build_change("update", record_id), build_comment_change(record_id))

    assert get_statuses(results) == ["failed", "blocked"]


def test_replay_returns_the_first_status_with_the_current_record(team):
    record = submit_record(team.submitter, team.process, amount=1)
    update_record(team.manager, record, title="Taxi")
    change = build_update_change(record, amount=2)
    closed_record = act_on_record(team.manager, send_change(team.submitter, change)["record"])

    result = send_change(team.submitter, change)

    assert (result["status"], result["record"]) == ("merged", closed_record)


def test_replay_omits_a_record_that_is_no_longer_readable(team, owner):
    change = build_create_change(team.process)
    delete_record(owner, send_change(team.submitter, change)["record"])

    assert send_change(team.submitter, change) == {"changeId": change["id"], "status": "applied"}


def test_change_repeated_within_a_request_applies_once(team):
    change = build_comment_change(submit_record(team.submitter, team.process)["id"])

    _, result = send_changes(team.submitter, change, change)

    assert (result["status"], result["record"]["revision"]) == ("applied", 2)


def test_change_id_of_another_user_is_not_a_replay(team):
    change = build_comment_change(submit_record(team.submitter, team.process)["id"])
    send_change(team.submitter, change)

    assert send_change(team.manager, change)["record"]["revision"] == 3


def test_failed_change_can_be_retried_under_its_id(factory, workspace, team):
    member = factory.create_member(workspace)
    change = build_create_change(team.process)
    first_result = send_change(member, change)
    factory.create_permission(member.role, team.process, create=True)

    assert get_statuses([first_result, send_change(member, change)]) == ["failed", "applied"]


def test_draft_submitted_twice_is_one_record_with_the_later_values(team):
    record = submit_record(team.submitter, team.process, title="Taxi", amount=1)
    update_record(team.manager, record, title="Train")

    send_change(team.submitter, build_create_change(team.process, title="Taxi", amount=2) | {"entityId": record["id"]})

    assert [record["values"] for record in query_records(team.submitter)] == [{"title": "Train", "amount": 2}]


@pytest.mark.parametrize(
    "json_value",
    [r'"a\u0000b"', r'"\ud83d"', r'{"\ud83d": 1}', "NaN", "1e999", "[" * 40 + "]" * 40],
    ids=["nul", "lone surrogate", "lone surrogate in a key", "nan", "overflow", "nesting"],
)
def test_unstorable_value_fails_only_its_change(team, json_value):
    changes = [build_create_change(team.process, title="PLACEHOLDER"), build_create_change(team.process)]

    response = post_body(team.submitter, json.dumps(changes).replace('"PLACEHOLDER"', json_value))

    assert get_statuses(response.json) == ["failed", "applied"]
    assert response.json[0]["error"]["message"].startswith("payload.values.title")


@pytest.mark.parametrize("item", [None, 7, "text", [], {}, {"op": ["create"], "id": 7}, {"op": "create", "id": "x"}])
def test_malformed_item_fails_only_itself(team, item):
    results = send_changes(team.submitter, item, build_create_change(team.process))

    assert get_statuses(results) == ["failed", "applied"]


def test_local_keys_of_a_queue_entry_are_ignored(team):
    change = build_create_change(team.process) | {"attempts": 3, "lastError": None}

    assert send_change(team.submitter, change)["status"] == "applied"


@pytest.mark.parametrize(
    ("body", "status_code"),
    [("{", 400), (b"[\xff]", 400), ("[" * 50_000, 400), ("{}", 422)],
    ids=["truncated", "invalid utf-8", "stack overflow", "object"],
)
def test_body_that_is_no_json_array_is_refused(team, body, status_code):
    assert post_body(team.submitter, body).status_code == status_code


def test_more_than_two_hundred_changes_are_refused_with_the_limit(team):
    response = post_changes(team.submitter, [build_comment_change(str(uuid4()))] * 201)

    assert (response.status_code, response.json["details"]) == (413, {"maxChangeCount": 200})


def test_three_hundred_records_of_thirty_kilobytes_are_all_stored(team):
    for _ in range(3):
        send_changes(team.submitter, *(build_create_change(team.process, title="€" * 10_000) for _ in range(100)))

    assert len(get_feed(team.submitter)["records"]) == 300
