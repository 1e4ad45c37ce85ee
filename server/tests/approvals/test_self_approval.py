import pytest

from tests.support.api.notifications import list_inbox_texts, save_rule
from tests.support.api.records import act_on_record, get_ids, query_records
from tests.support.scenarios.approvals import get_action_error, get_task_ids, save_delegation


@pytest.fixture(autouse=True)
def published_process(team):
    team.publish_process(prevent_self_approval=True)


@pytest.mark.parametrize("member_name", ["manager", "owner"])
def test_submitter_cannot_approve(team, member_name):
    member = getattr(team, member_name)

    assert get_action_error(member, team.submit_record(member)) == "action_not_allowed"


def test_record_is_a_task_of_the_other_members_of_the_role(team):
    record = team.submit_record(team.manager)

    assert (get_task_ids(team.manager), get_task_ids(team.colleague)) == ([], [record["id"]])


def test_submitter_is_not_notified_as_an_assignee(team):
    save_rule(team.owner, team.process)

    team.submit_record(team.manager)

    assert (list_inbox_texts(team.manager), list_inbox_texts(team.colleague)) == ([], ["Flights"])


def test_submitter_cannot_approve_as_a_delegate(team):
    record = act_on_record(team.colleague, team.submit_record(team.manager), "claimTask")
    save_delegation(team.colleague, team.manager)

    assert get_action_error(team.manager, record) == "action_not_allowed"


def test_submitters_delegate_does_not_receive_the_task(team):
    team.submit_record(team.manager)
    save_delegation(team.manager, team.director)

    assert query_records(team.director) == []


def test_task_cannot_be_reassigned_to_the_submitter(team):
    record = team.submit_record(team.owner)

    assert get_action_error(team.owner, record, "reassignTask", assigneeId=team.owner.user.id) == "assignee_not_allowed"


def test_record_whose_only_assignee_is_its_submitter_is_unassigned(team):
    team.owner.client.delete(f"/api/members/{team.colleague.membership.id}")
    team.submit_record()
    record = team.submit_record(team.manager)

    assert get_ids(query_records(team.owner, unassigned=True)) == [record["id"]]
