from uuid import uuid4

import pytest

from tests.support.api.lookup_tables import create_lookup_table
from tests.support.api.records import (
    build_create_change,
    delete_record,
    get_ids,
    query_records,
    send_change,
    send_changes,
    update_record,
)


def get_error_code(site, asset_id):
    return send_change(site.inspector, build_create_change(site.inspections, asset=asset_id))["error"]["code"]


def put_reference_field(site, **attributes):
    field = {"key": "asset", "label": "Asset", "type": "reference", **attributes}
    return site.owner.client.put(f"/api/forms/{site.inspections.id}", json={"baseVersion": 1, "fields": [field]})


def export_inspections(site):
    body = {"workspaceId": site.inspector.membership.workspace_id, "format": "csv"}
    with site.inspector.client.post("/api/records/export", json=body) as response:
        assert response.status_code == 200
        return response.text


def get_notification_text(site):
    query = {"workspaceId": site.inspector.membership.workspace_id}
    return site.inspector.client.get("/api/notifications", query_string=query).json["notifications"][0]["text"]


@pytest.fixture
def notified_inspection(site):
    rule = {"processId": site.inspections.id, "trigger": "recordCreated", "recipients": ["submitter"]}
    site.owner.client.put(f"/api/notification-rules/{uuid4()}", json=rule | {"template": "Checked {asset}"})
    return site.submit_inspection(site.add_asset("ZEBRA", room="Kitchen"))


def test_reference_to_a_readable_record_is_stored(site):
    asset = site.add_asset()

    assert site.submit_inspection(asset)["values"] == {"asset": asset["id"]}


def test_reference_to_a_record_of_the_same_request_is_stored(site):
    asset_change = build_create_change(site.assets, tag="FE-001")

    results = send_changes(
        site.owner, asset_change, build_create_change(site.inspections, asset=asset_change["entityId"])
    )

    assert [result["status"] for result in results] == ["applied", "applied"]


def test_reference_to_a_missing_record_is_refused(site):
    assert get_error_code(site, str(uuid4())) == "reference_unavailable"


def test_reference_to_an_unreadable_record_is_refused(site):
    site.save_permission(site.inspector.role, site.assets, read="own")

    assert get_error_code(site, site.add_asset()["id"]) == "reference_unavailable"


def test_reference_to_a_deleted_record_is_refused(site):
    assert get_error_code(site, delete_record(site.owner, site.add_asset())["id"]) == "reference_unavailable"


def test_reference_to_a_record_of_another_process_is_refused(site):
    assert get_error_code(site, site.submit_inspection(site.add_asset())["id"]) == "reference_unavailable"


def test_record_stays_editable_after_its_referenced_record_is_deleted(site):
    asset = site.add_asset()
    inspection = site.submit_inspection(asset)
    delete_record(site.owner, asset)

    assert update_record(site.inspector, inspection, notes="Gone")["values"] == {"asset": asset["id"], "notes": "Gone"}


def test_form_refuses_a_reference_field_without_a_table(site):
    assert "fields.0.lookupTableId" in put_reference_field(site).text


def test_form_refuses_a_reference_to_a_process_with_a_workflow(site):
    assert "fields.0.lookupTableId" in put_reference_field(site, lookupTableId=site.repairs.id).text


def test_form_refuses_a_table_of_another_workspace(factory, site):
    foreign_table = create_lookup_table(factory.create_owner(factory.create_workspace()))

    assert "fields.0.lookupTableId" in put_reference_field(site, lookupTableId=foreign_table.id).text


@pytest.mark.parametrize(("read_scope", "expected_codes"), [("none", ["unreadableLookupTable"]), ("all", [])])
def test_workflow_points_out_an_assignee_role_that_cannot_read_the_table(site, read_scope, expected_codes):
    site.save_permission(site.technician.role, site.assets, read=read_scope)

    issues = site.owner.client.get(f"/api/workflows/{site.repairs.id}").json["issues"]

    assert [issue["code"] for issue in issues] == expected_codes


def test_related_filter_selects_the_records_that_refer_to_a_record(site):
    asset = site.add_asset()
    inspection = site.submit_inspection(asset)
    site.submit_inspection(site.add_asset("FE-002"))

    assert get_ids(query_records(site.inspector, relatedRecordId=asset["id"])) == [inspection["id"]]


def test_related_filter_ignores_a_hidden_reference_field(site):
    asset = site.add_asset()
    site.submit_inspection(asset)
    site.save_permission(site.inspector.role, site.inspections, read="all", hiddenFieldKeys=["asset"])

    assert query_records(site.inspector, relatedRecordId=asset["id"]) == []


@pytest.mark.usefixtures("notified_inspection")
@pytest.mark.parametrize("get_output", [export_inspections, get_notification_text])
class TestReferenceTitles:
    def test_output_has_the_title_of_the_referenced_record(self, site, get_output):
        assert "ZEBRA" in get_output(site)

    def test_output_replaces_a_hidden_title_with_the_next_text(self, site, get_output):
        site.save_permission(site.inspector.role, site.assets, read="all", hiddenFieldKeys=["tag"])

        output = get_output(site)

        assert ("ZEBRA" in output, "Kitchen" in output) == (False, True)

    def test_output_omits_an_unreadable_record(self, site, get_output):
        site.save_permission(site.inspector.role, site.assets, read="none")

        assert "ZEBRA" not in get_output(site)
