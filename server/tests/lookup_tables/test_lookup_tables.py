from datetime import timedelta
from uuid import uuid4

import pytest

from formlane.access.rules import Scope
from formlane.security.models import Role
from tests.support.api.lookup_tables import create_lookup_table, save_process
from tests.support.api.records import get_feed, get_ids, query_records, submit_record, update_record
from tests.support.clock import advance_clock


@pytest.fixture
def table(owner):
    return create_lookup_table(owner)


@pytest.fixture
def reader(factory, workspace, table):
    member = factory.create_member(workspace)
    factory.create_permission(member.role, table, read=Scope.ALL)
    return member


def test_record_is_listed_and_has_no_assignee(owner, table):
    record = submit_record(owner, table, tag="FE-001")

    assert (record["status"], record["assigneeIds"]) == ("listed", [])


@pytest.mark.parametrize("record_filter", [{"myTasks": True}, {"unassigned": True}, {"statuses": ["open", "done"]}])
def test_record_is_not_a_task(owner, table, record_filter):
    submit_record(owner, table, tag="FE-001")

    assert query_records(owner, processIds=[table.id], **record_filter) == []


def test_general_list_omits_listed_records(owner, table):
    submit_record(owner, table, tag="FE-001")

    assert query_records(owner) == []


def test_search_text_selects_listed_records(owner, table):
    record = submit_record(owner, table, tag="FE-001")

    assert get_ids(query_records(owner, searchText="fe-001")) == [record["id"]]


def test_record_stays_editable_without_admin_rights(factory, workspace, owner, table):
    editor = factory.create_member(workspace)
    factory.create_permission(editor.role, table, read=Scope.ALL, edit=Scope.ALL)

    record = update_record(editor, submit_record(owner, table, tag="FE-001"), tag="FE-002")

    assert record["values"] == {"tag": "FE-002"}


def test_publish_grants_only_read_to_the_default_submitter_role(factory, workspace, owner):
    role = factory.save_rows(Role(workspace_id=workspace.id, name="Participant", is_default_submitter=True))
    factory.create_role(workspace, "Viewer")

    create_lookup_table(owner)

    permissions = owner.client.get(f"/api/permissions?workspaceId={workspace.id}").json
    assert [(row["roleId"], row["create"], row["read"], row["edit"]) for row in permissions] == [
        (str(role.id), False, "all", "none")
    ]


def test_publish_refuses_a_table_without_fields(owner):
    process_id = uuid4()
    save_process(owner, process_id, isLookupTable=True)

    response = owner.client.post(f"/api/workflows/{process_id}/publish")

    assert [issue["code"] for issue in response.json["details"]["issues"]] == ["emptyForm"]


def test_workflow_cannot_be_changed(owner, table):
    body = {"baseRevision": 0, "startStepId": None, "steps": [], "transitions": []}

    assert owner.client.put(f"/api/workflows/{table.id}", json=body).status_code == 422


def test_duplicate_is_a_lookup_table(owner, table):
    response = owner.client.post(f"/api/processes/{table.id}/duplicate", json={"name": "Copy"})

    assert response.json["isLookupTable"]


def test_first_sync_includes_old_records_of_an_offline_table(owner, table, reader):
    record = submit_record(owner, table, tag="FE-001")

    with advance_clock(timedelta(days=31)):
        assert get_ids(get_feed(reader)["records"]) == [record["id"]]


def test_feed_omits_an_offline_table_without_read_permission(factory, workspace, owner, table):
    submit_record(owner, table, tag="FE-001")

    assert get_feed(factory.create_member(workspace))["records"] == []


def test_feed_omits_a_table_that_is_not_available_offline(owner, table, reader):
    submit_record(owner, table, tag="FE-001")

    save_process(owner, table.id, isAvailableOffline=False)

    assert get_feed(reader)["records"] == []


@pytest.mark.parametrize(("is_available_offline", "expects_reset"), [(False, True), (True, False)])
def test_only_a_change_of_offline_availability_resets_caches(owner, table, reader, is_available_offline, expects_reset):
    submit_record(owner, table, tag="FE-001")
    cursor = get_feed(reader)["cursor"]

    save_process(owner, table.id, isAvailableOffline=is_available_offline)

    assert get_feed(reader, cursor)["requiresCacheReset"] is expects_reset
