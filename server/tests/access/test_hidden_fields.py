"""A hidden field holds a sentinel, which no response to the participant may contain."""

from io import BytesIO
from zipfile import ZipFile, is_zipfile

import pytest

from tests.access.request_case import load_cases
from tests.access.scenario import HIDDEN_KEY, SENTINEL
from tests.support.api.records import (
    act_on_record,
    build_update_change,
    get_record,
    post_query,
    search_workspace,
    send_change,
)

# The operations whose response has the hidden field for a caller who may see it.
REVEALING_OPERATION_IDS = {
    "exportRecords",
    "getDashboard",
    "getForm",
    "getRecord",
    "getRecordFeed",
    "getWorkspaceSnapshot",
    "previewWidget",
    "queryRecords",
    "searchWorkspace",
}


@pytest.fixture(autouse=True)
def record(scenario):
    return scenario.record


def read_content(response):
    """A workbook is compressed."""
    if not is_zipfile(BytesIO(response.data)):
        return response.data
    with ZipFile(BytesIO(response.data)) as archive:
        return b"".join(map(archive.read, archive.namelist()))


def contains_sentinel(response):
    return SENTINEL.encode() in (read_content(response) + str(response.headers).encode()).upper()


@pytest.mark.parametrize("case", load_cases(), ids=str)
def test_response_does_not_contain_the_sentinel(scenario, case):
    response = scenario.participant.client.open(**case.build_request(scenario))

    assert not contains_sentinel(response), response.text


@pytest.mark.parametrize(
    "case", [case for case in load_cases() if case.operation_id in REVEALING_OPERATION_IDS], ids=str
)
def test_same_request_gives_the_owner_the_sentinel(scenario, case):
    assert contains_sentinel(scenario.owner.client.open(**case.build_request(scenario)))


def test_linked_record_has_its_copy_of_the_sentinel_only_for_the_owner(scenario, record):
    act_on_record(scenario.participant, record)

    responses = [
        post_query(caller, filter={"relatedRecordId": record["id"]})
        for caller in (scenario.owner, scenario.participant)
    ]

    assert [(len(response.json["records"]), contains_sentinel(response)) for response in responses] == [
        (1, True),
        (1, False),
    ]


def test_search_does_not_match_a_hidden_value(scenario):
    assert len(search_workspace(scenario.owner, "zebr")["records"]) == 2
    assert search_workspace(scenario.participant, "zebr")["records"] == []


def test_filter_by_a_hidden_field_is_refused(scenario):
    record_filter = {"processIds": [scenario.process.id], "fieldValue": {"key": HIDDEN_KEY, "value": f"{SENTINEL} 2"}}

    assert post_query(scenario.participant, filter=record_filter).status_code == 422


def test_sort_by_a_hidden_field_is_refused(scenario):
    sort = {"by": "field", "fieldKey": HIDDEN_KEY, "direction": "asc"}

    assert post_query(scenario.participant, filter={"processIds": [scenario.process.id]}, sort=sort).status_code == 422


def test_write_to_a_hidden_field_is_refused(scenario, record):
    result = send_change(scenario.participant, build_update_change(record, **{HIDDEN_KEY: "overwritten"}))

    assert result["status"] == "failed"
    assert get_record(scenario.owner, record)["values"] == record["values"]


def test_attachment_of_a_hidden_field_is_forbidden(factory, scenario):
    factory.create_permission(scenario.member.role, scenario.process, read="all", hidden_field_keys=["receipt"])

    assert scenario.member.client.get(f"/api/attachments/{scenario.attachment_id}").status_code == 403
