"""No output may contain a sentinel of a field that is hidden from its reader."""

import pytest

from formlane.forms.definitions import FieldType
from tests.access.cases.notifications import notify_participant
from tests.access.hidden_fields import (
    HIDDEN_FIELDS,
    HIDDEN_KEY,
    HIDDEN_KEYS,
    SENTINEL,
    TITLE_SENTINEL,
    find_sentinels,
    read_response,
)
from tests.access.request_case import Level, parametrize_cases
from tests.support.api.images import get_attachment
from tests.support.api.records import (
    act_on_record,
    build_action_change,
    build_create_change,
    build_update_change,
    get_record,
    post_changes,
    post_query,
    query_records,
    search_workspace,
    send_change,
)
from tests.support.api.spreadsheets import build_csv, post_export, preview_file
from tests.support.api.widgets import post_preview

# The operations whose response has the hidden field for a caller who may see it.
REVEALING_OPERATION_IDS = {
    "exportRecords",
    "getDashboard",
    "getForm",
    "getRecord",
    "getRecordFeed",
    "getWorkspaceSnapshot",
    "listNotifications",
    "previewWidget",
    "queryRecords",
    "searchWorkspace",
}


pytestmark = pytest.mark.usefixtures("record")


def test_a_field_of_every_type_is_hidden():
    assert {field.type for field in HIDDEN_FIELDS} == set(FieldType)


def test_record_has_a_value_in_every_hidden_field(record):
    assert record["values"].keys() >= set(HIDDEN_KEYS)


@parametrize_cases(lambda _case: True)
def test_response_to_the_participant_has_no_sentinel(scenario, case):
    response = scenario.participant.client.open(**case.build_request(scenario))

    assert find_sentinels(response) == []


@parametrize_cases(lambda case: case.operation_id in REVEALING_OPERATION_IDS)
def test_same_request_gives_the_owner_a_sentinel(scenario, case):
    assert find_sentinels(scenario.owner.client.open(**case.build_request(scenario)))


@parametrize_cases(lambda case: case.required_level == Level.MEMBER)
def test_response_to_a_member_without_permissions_has_no_sentinel(scenario, case):
    response = scenario.member.client.open(**case.build_request(scenario))

    assert find_sentinels(response) == []


@parametrize_cases(
    lambda case: case.required_level == Level.PROCESS_ADMIN or case.operation_id in REVEALING_OPERATION_IDS
)
def test_response_to_a_process_admin_has_no_hidden_value_of_another_process(scenario, case):
    response = scenario.process_admin.client.open(**case.build_request(scenario))

    assert TITLE_SENTINEL not in read_response(response)


def test_preview_of_the_participants_role_has_no_sentinel(scenario):
    response = scenario.owner.client.get(f"/api/processes/{scenario.process.id}/role-preview?roleId={scenario.role.id}")

    assert response.json["recordPreview"]["record"]["values"]["title"] == "Flights"
    assert find_sentinels(response) == []


def test_inbox_of_all_workspaces_has_no_sentinel(scenario):
    notify_participant(scenario)

    response = scenario.participant.client.get("/api/notifications")

    assert (len(response.json["notifications"]), find_sentinels(response)) == (1, [])


@pytest.mark.parametrize(
    "build_change",
    [
        lambda scenario, values: build_create_change(scenario.process, **values),
        lambda scenario, values: build_update_change(scenario.record, **values),
        lambda scenario, values: build_action_change(scenario.record, values=values),
    ],
    ids=["create", "update", "action"],
)
def test_error_for_fields_whose_rules_read_hidden_fields_has_no_sentinel(scenario, build_change):
    response = post_changes(scenario.participant, [build_change(scenario, {"remark": 1, "advance": "text"})])

    assert (response.json[0]["status"], find_sentinels(response)) == ("failed", [])


def test_linked_record_has_its_copy_of_the_sentinel_only_for_the_owner(scenario, record):
    act_on_record(scenario.participant, record)

    responses = [
        post_query(caller, filter={"relatedRecordId": record["id"]})
        for caller in (scenario.owner, scenario.participant)
    ]

    assert [(len(response.json["records"]), bool(find_sentinels(response))) for response in responses] == [
        (1, True),
        (1, False),
    ]


def test_search_does_not_match_a_hidden_value(scenario):
    assert len(search_workspace(scenario.owner, "zebr")["records"]) == 2
    assert search_workspace(scenario.participant, "zebr")["records"] == []


def test_scan_does_not_match_a_hidden_value(scenario):
    callers = [scenario.owner, scenario.participant]

    assert [len(query_records(caller, qrValue=f"{SENTINEL} code")) for caller in callers] == [1, 0]


def test_import_does_not_match_a_hidden_title(scenario):
    content = build_csv("Site", TITLE_SENTINEL)

    previews = [preview_file(caller, content, scenario.process) for caller in (scenario.owner, scenario.process_admin)]

    assert [preview["rejectedCount"] for preview in previews] == [0, 1]


@pytest.mark.parametrize(
    "send_request",
    [
        lambda actor, _process, key: post_query(actor, filter={"fieldValue": {"key": key, "value": None}}),
        lambda actor, _process, key: post_query(actor, sort={"by": "field", "fieldKey": key, "direction": "asc"}),
        lambda actor, _process, key: post_export(actor, filter={"fieldValue": {"key": key, "value": None}}),
        lambda actor, _process, key: post_export(actor, sort={"by": "field", "fieldKey": key, "direction": "asc"}),
        lambda actor, process, key: post_preview(actor, type="bar", processId=process.id, groupByField=key),
    ],
    ids=["filter", "sort", "export filter", "export sort", "grouping"],
)
def test_query_on_a_hidden_field_is_refused(scenario, send_request):
    responses = [send_request(scenario.participant, scenario.process, key) for key in HIDDEN_KEYS]

    assert {response.status_code for response in responses} == {422}


def test_write_to_a_hidden_field_is_refused(scenario, record):
    result = send_change(scenario.participant, build_update_change(record, **{HIDDEN_KEY: "overwritten"}))

    assert result["status"] == "failed"
    assert get_record(scenario.owner, record)["values"] == record["values"]


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_attachments_of_hidden_fields_are_forbidden(scenario, record, suffix):
    attachment_ids = [*record["values"]["zebra_photos"], record["values"]["zebra_signature"]]

    responses = [get_attachment(scenario.participant, attachment_id, suffix) for attachment_id in attachment_ids]

    assert [response.status_code for response in responses] == [403, 403]
