from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from formlane.core.database import db
from formlane.processes.models import Process
from tests.support.api.records import submit_record


def put_process(actor, process_id=None, **body):
    defaults = {"workspaceId": str(actor.membership.workspace_id), "name": "Expense claim"}
    return actor.client.put(f"/api/processes/{process_id or uuid4()}", json=defaults | body)


def list_process_names(actor):
    response = actor.client.get("/api/processes", query_string={"workspaceId": actor.membership.workspace_id})
    return [process["name"] for process in response.json]


def list_prefixes(app):
    with app.app_context():
        return sorted(db.session.scalars(select(Process.record_number_prefix)))


def test_new_process_is_a_draft_with_the_default_icon(owner):
    process = put_process(owner).json

    assert (process["status"], process["icon"], process["color"]) == ("draft", "description", "orange")


def test_process_has_the_id_of_its_workflow(owner):
    process = put_process(owner).json

    assert process["workflowId"] == owner.client.get(f"/api/workflows/{process['id']}").json["id"]


def test_repeated_request_creates_one_process(owner):
    process_id = uuid4()

    put_process(owner, process_id)
    put_process(owner, process_id)

    assert list_process_names(owner) == ["Expense claim"]


def test_rename_keeps_the_icon_and_color(owner):
    process_id = put_process(owner, icon="build", color="green").json["id"]

    process = put_process(owner, process_id, name="Repairs").json

    assert (process["name"], process["icon"], process["color"]) == ("Repairs", "build", "green")


@pytest.mark.parametrize("body", [{"name": "  "}, {"name": "x" * 61}, {"icon": "unknown"}, {"color": "pink"}])
def test_invalid_attribute_is_named_in_the_error(owner, body):
    response = put_process(owner, **body)

    assert (response.status_code, response.json["details"]["fields"].keys()) == (422, body.keys())


def test_concurrent_processes_with_one_name_get_distinct_prefixes(app, factory, workspace, owner):
    builders = [factory.create_member(workspace, owner.role) for _ in range(3)]

    with ThreadPoolExecutor() as executor:
        list(executor.map(put_process, builders))

    assert list_prefixes(app) == ["EXP", "EXP2", "EXP3"]


@pytest.mark.parametrize(("record_count", "expected_prefix"), [(0, "TRA"), (1, "EXP")])
def test_prefix_follows_the_name_until_the_first_record(app, team, owner, record_count, expected_prefix):
    for _ in range(record_count):
        submit_record(team.submitter, team.process)

    put_process(owner, team.process.id, name="Travel")

    assert list_prefixes(app) == [expected_prefix]


def test_participant_lists_only_granted_processes(factory, workspace):
    member = factory.create_member(workspace)
    factory.create_permission(member.role, factory.create_process(workspace, name="Granted"), create=True)
    factory.create_process(workspace, name="Not granted")

    assert list_process_names(member) == ["Granted"]


def test_archive_changes_the_status(factory, workspace, owner):
    process = factory.create_process(workspace)

    assert owner.client.post(f"/api/processes/{process.id}/archive").json["status"] == "archived"


def test_restore_publishes_a_process_that_was_published(factory, workspace, owner):
    process = factory.create_process(workspace)
    owner.client.post(f"/api/processes/{process.id}/archive")

    assert owner.client.post(f"/api/processes/{process.id}/restore").json["status"] == "published"


def test_restore_does_not_publish_a_draft(owner):
    process_id = put_process(owner).json["id"]
    owner.client.post(f"/api/processes/{process_id}/archive")

    assert owner.client.post(f"/api/processes/{process_id}/restore").json["status"] == "draft"
