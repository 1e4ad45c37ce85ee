from datetime import timedelta

import pytest

from formlane.records.tasks import escalate_overdue_records
from tests.support.api.notifications import list_inbox_texts, save_rule
from tests.support.api.records import act_on_record, get_record, query_records
from tests.support.clock import advance_clock
from tests.support.scenarios.approvals import (
    get_task_ids,
)


@pytest.fixture
def record(team):
    team.publish_process(escalation_role_id=team.director.role.id)
    return team.submit_record(amount=100)


def run_escalation(hour_count):
    with advance_clock(timedelta(hours=hour_count)):
        escalate_overdue_records.delay()


def test_overdue_step_is_also_assigned_to_the_escalation_role(team, record):
    run_escalation(25)

    assert get_task_ids(team.director) == get_task_ids(team.manager) == [record["id"]]


def test_step_is_not_escalated_before_it_is_due(team, record):
    run_escalation(23)

    assert get_record(team.owner, record)["revision"] == 1


def test_step_is_escalated_once(team, record):
    run_escalation(25)
    run_escalation(26)

    assert [entry["action"] for entry in get_record(team.owner, record)["history"]] == ["create", "escalate"]


def test_finished_step_is_not_escalated(team, record):
    act_on_record(team.manager, record)

    run_escalation(25)

    assert query_records(team.director) == []


@pytest.mark.usefixtures("record")
def test_escalation_notifies_the_escalation_role(team):
    save_rule(team.owner, team.process)

    run_escalation(25)

    assert (list_inbox_texts(team.director), list_inbox_texts(team.manager)) == (["Flights"], [])


@pytest.mark.usefixtures("record")
def test_escalation_names_no_person(team):
    save_rule(team.owner, team.process, template="[{event.person}]")

    run_escalation(25)

    assert list_inbox_texts(team.director) == ["[]"]
