from datetime import timedelta

import pytest
import time_machine

from formlane.core.clock import get_current_time
from formlane.workflows.definitions import (
    AssigneeType,
)
from tests.support.api.notifications import list_inbox_texts, save_rule
from tests.support.api.records import act_on_record, get_feed, get_ids, get_record, query_records
from tests.support.clock import advance_clock
from tests.support.scenarios.approvals import get_delegation_path, get_task_ids, save_delegation


@pytest.fixture
def record(team):
    team.publish_process(assignee_type=AssigneeType.MANAGER, director_hidden_keys=["amount"])
    team.set_manager(team.submitter, team.manager)
    return team.submit_record(amount=100)


def test_delegate_receives_the_waiting_tasks(team, record):
    save_delegation(team.manager, team.colleague)

    assert get_task_ids(team.colleague) == [record["id"]]


def test_delegate_receives_the_tasks_of_the_delegators_role(team):
    team.publish_process()
    record = team.submit_record()

    save_delegation(team.manager, team.director)

    assert get_task_ids(team.director) == [record["id"]]


@pytest.mark.parametrize("day_offset", [-1, 1])
def test_delegate_has_no_access_outside_the_period(team, record, day_offset):
    save_delegation(team.manager, team.colleague, first_day_offset=day_offset, last_day_offset=day_offset)

    assert get_record(team.colleague, record)["code"] == "forbidden"


def test_period_starts_at_midnight_of_the_members_time_zone(team, record):
    save_delegation(team.manager, team.colleague, first_day_offset=2, utcOffsetMinutes=120)

    with time_machine.travel((get_current_time() + timedelta(days=1)).replace(hour=22)):
        assert get_task_ids(team.colleague) == [record["id"]]


def test_delegate_sees_only_the_fields_of_their_own_role(team, record):
    save_delegation(team.manager, team.director)

    assert get_record(team.director, record)["values"] == {"title": "Flights"}


def test_history_names_the_delegate_and_the_delegator(team, record):
    save_delegation(team.manager, team.colleague)

    entry = act_on_record(team.colleague, record)["history"][-1]

    assert (entry["userId"], entry["onBehalfOfId"]) == (str(team.colleague.user.id), str(team.manager.user.id))


def test_delegate_cannot_read_the_delegators_finished_tasks(team, record):
    act_on_record(team.manager, record)

    save_delegation(team.manager, team.colleague)

    assert query_records(team.colleague) == []


def test_delegation_is_not_transitive(team, record):
    save_delegation(team.manager, team.colleague)
    save_delegation(team.colleague, team.director)

    assert get_record(team.director, record)["code"] == "forbidden"


@pytest.mark.usefixtures("record")
def test_delegate_is_notified_of_a_new_task(team):
    save_rule(team.owner, team.process)
    save_delegation(team.manager, team.colleague)

    team.submit_record(title="Taxi")

    assert list_inbox_texts(team.colleague) == ["Taxi"]


def test_feed_removes_a_task_that_the_delegator_has_finished(team, record):
    save_delegation(team.manager, team.colleague)
    first_page = get_feed(team.colleague)

    act_on_record(team.manager, record)

    assert get_ids(first_page["records"]) == [record["id"]]
    assert get_feed(team.colleague, first_page["cursor"])["removedRecordIds"] == [record["id"]]


def test_end_of_the_period_resets_the_delegates_cache(team):
    save_delegation(team.manager, team.colleague)
    cursor = get_feed(team.colleague)["cursor"]

    with advance_clock(timedelta(days=3)):
        assert get_feed(team.colleague, cursor)["requiresCacheReset"]


def test_deleting_the_period_ends_the_access(team, record):
    save_delegation(team.manager, team.colleague)

    team.manager.client.delete(get_delegation_path(team.manager))

    assert get_record(team.colleague, record)["code"] == "forbidden"


def test_waiting_task_is_unassigned_if_the_delegate_may_not_act(team, record):
    save_delegation(team.manager, team.submitter)

    assert get_ids(query_records(team.owner, unassigned=True)) == [record["id"]]


@pytest.mark.usefixtures("record")
def test_new_task_goes_to_the_role_if_the_delegate_may_not_act(team):
    save_delegation(team.manager, team.submitter)

    assert team.submit_record()["assigneeIds"] == [str(team.manager.role.id)]


def test_member_cannot_set_the_period_of_another_member(team):
    assert save_delegation(team.manager, team.colleague, caller=team.colleague).status_code == 403


def test_last_day_before_the_first_day_is_refused(team):
    assert list(save_delegation(team.manager, team.colleague, last_day_offset=-1).json["details"]["fields"]) == [
        "lastDay"
    ]
