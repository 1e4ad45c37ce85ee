import pytest

from formlane.workflows.impact import service
from tests.support.api.records import (
    act_on_record,
    get_record,
    query_records,
    submit_record,
)
from tests.support.api.workflows import publish_workflow, remove_step, save_condition


def simulate_workflow(actor, process, actions, **values):
    return actor.client.post(f"/api/workflows/{process.id}/simulate", json={"values": values, "actions": actions})


def replay_records(actor, process):
    return actor.client.get(f"/api/workflows/{process.id}/replay").json


def count_outdated_records(actor, process):
    groups = actor.client.get(f"/api/workflows/{process.id}/outdated-records").json
    return [(group["stepId"], group["recordCount"], group["movableCount"]) for group in groups]


def move_records(actor, process, **step_mapping):
    return actor.client.post(f"/api/workflows/{process.id}/outdated-records/move", json={"stepMapping": step_mapping})


@pytest.fixture
def outdated_record(owner, process):
    """An open record at the step "director", which the current version no longer has."""
    record = act_on_record(owner, submit_record(owner, process, amount=800))
    remove_step(owner, process, "director")
    assert publish_workflow(owner, process).json["version"] == 2
    return record


def test_simulation_reports_the_skipped_and_the_selected_transition_of_the_draft(owner, process):
    save_condition(owner, process, "amount > 900")

    (action,) = simulate_workflow(owner, process, ["approve"], amount=800).json["actions"]

    assert [transition["condition"] for transition in action["skippedTransitions"]] == ["amount > 900"]
    assert action["transition"]["toStepId"] == "paid"


def test_simulation_ignores_actions_after_a_terminal_step(owner, process):
    simulation = simulate_workflow(owner, process, ["approve", "reject", "approve"], amount=800).json

    assert (len(simulation["actions"]), simulation["currentStepId"], simulation["status"]) == (
        2,
        "declined",
        "rejected",
    )


def test_simulation_creates_no_record(owner, process):
    simulate_workflow(owner, process, ["approve"], amount=800)

    assert query_records(owner) == []


def test_simulation_of_an_invalid_draft_is_rejected(owner, process):
    save_condition(owner, process, "amount >")

    assert simulate_workflow(owner, process, ["approve"]).json["code"] == "workflow_invalid"


def test_replay_lists_the_records_whose_path_changes(owner, process):
    _, record, _ = (submit_record(owner, process, amount=amount) for amount in (100, 800, 2000))
    save_condition(owner, process, "amount > 900")

    replay = replay_records(owner, process)

    (difference,) = replay["differences"]
    assert (replay["recordCount"], difference["record"]["id"]) == (3, record["id"])
    assert difference["publishedStepIds"] == ["manager", "director", "paid"]
    assert difference["draftStepIds"] == ["manager", "paid"]


def test_replay_repeats_a_recorded_rejection(owner, process):
    act_on_record(owner, submit_record(owner, process, amount=800), "reject")
    save_condition(owner, process, "amount > 900")

    assert replay_records(owner, process) == {"recordCount": 1, "differences": [], "openRecordCount": 0}


def test_only_records_on_older_versions_are_outdated(owner, process, outdated_record):
    submit_record(owner, process, amount=100)

    assert count_outdated_records(owner, process) == [("director", 1, 1)]


def test_move_puts_a_record_at_the_mapped_step_of_the_current_version(owner, process, outdated_record):
    move_records(owner, process, director="manager")

    record = get_record(owner, outdated_record)
    assert (record["currentStepId"], record["history"][-1]["action"]) == ("manager", "move")
    assert count_outdated_records(owner, process) == []


def test_move_skips_a_record_at_an_unmapped_step(owner, process, outdated_record):
    assert move_records(owner, process, manager="manager").json == {"movedCount": 0, "hasMore": False}


@pytest.mark.parametrize("step_id", ["paid", "director"], ids=["terminal", "removed"])
def test_move_rejects_a_target_that_is_not_an_open_step(owner, process, outdated_record, step_id):
    response = move_records(owner, process, director=step_id)

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["stepMapping.director"])


def test_move_skips_a_record_whose_form_lacks_a_condition_key(owner, process):
    submit_record(owner, process, amount=800)
    fields = [{"key": key, "label": key, "type": "number"} for key in ("amount", "tip")]
    owner.client.put(f"/api/forms/{process.id}", json={"baseVersion": 1, "fields": fields})
    save_condition(owner, process, "tip > 5")
    publish_workflow(owner, process)

    move_records(owner, process, manager="manager")

    assert count_outdated_records(owner, process) == [("manager", 1, 0)]


def test_large_move_takes_several_requests(owner, process, monkeypatch):
    monkeypatch.setattr(service, "MOVE_BATCH_SIZE", 2)
    for _ in range(3):
        submit_record(owner, process, amount=800)
    save_condition(owner, process, "amount > 900")
    publish_workflow(owner, process)

    results = [move_records(owner, process, manager="manager").json for _ in range(2)]

    assert results == [{"movedCount": 2, "hasMore": True}, {"movedCount": 1, "hasMore": False}]
