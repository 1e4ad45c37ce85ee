import pytest

from tests.support.api.records import (
    act_on_record,
    build_action_change,
    build_create_change,
    delete_record,
    get_ids,
    query_records,
    send_change,
    send_changes,
)


@pytest.fixture
def asset(site):
    return site.add_asset()


@pytest.fixture
def inspection(site, asset):
    return site.submit_inspection(asset, notes="Seal broken")


def fail_inspection(site, inspection):
    return act_on_record(site.inspector, inspection, "reject", comment="Failed")


def build_failure(inspection, **payload):
    return build_action_change(inspection, "reject", comment="Failed", **payload)


def list_repair_values(site):
    return [repair["values"] for repair in site.list_repairs()]


def test_transition_creates_a_record_with_the_copied_values(site, asset, inspection):
    fail_inspection(site, inspection)

    assert list_repair_values(site) == [{"asset": asset["id"], "fault": "Seal broken"}]


def test_linked_record_is_a_task_of_its_first_step(site, inspection):
    fail_inspection(site, inspection)

    assert [task["sourceRecordId"] for task in query_records(site.technician, myTasks=True)] == [inspection["id"]]


def test_transition_without_a_rule_creates_nothing(site, inspection):
    act_on_record(site.inspector, inspection, "complete")

    assert site.list_repairs() == []


def test_replayed_change_creates_one_record(site, inspection):
    change = build_failure(inspection)

    send_change(site.inspector, change)
    send_change(site.inspector, change)

    assert len(site.list_repairs()) == 1


def test_transition_taken_again_creates_one_record(site, inspection):
    fail_inspection(site, fail_inspection(site, inspection))

    assert len(site.list_repairs()) == 1


def test_transition_taken_twice_in_one_request_creates_one_record(site, inspection):
    results = send_changes(site.inspector, build_failure(inspection), build_failure(inspection, stepEntryNumber=2))

    assert ([result["status"] for result in results], len(site.list_repairs())) == (["applied", "applied"], 1)


def test_records_of_one_request_get_distinct_numbers(site, asset, inspection):
    repair_change = build_create_change(site.repairs, asset=asset["id"], cost=10)

    send_changes(site.owner, repair_change, build_failure(inspection), build_failure(site.submit_inspection(asset)))

    assert sorted(repair["recordNumber"] for repair in site.list_repairs()) == ["REP-1", "REP-2", "REP-3"]


def test_source_lists_its_linked_record(site, inspection):
    fail_inspection(site, inspection)

    (repair,) = site.list_repairs()
    assert get_ids(query_records(site.owner, relatedRecordId=inspection["id"])) == [repair["id"]]


def test_link_grants_no_access_to_the_linked_record(site, inspection):
    fail_inspection(site, inspection)

    assert query_records(site.inspector, relatedRecordId=inspection["id"]) == []


def test_hiding_a_field_hides_its_existing_copies(site, asset, inspection):
    fail_inspection(site, inspection)

    site.save_permission(site.technician.role, site.inspections, read="all", hiddenFieldKeys=["notes"])

    assert list_repair_values(site) == [{"asset": asset["id"]}]


def test_field_hidden_after_publish_is_not_copied_into_a_visible_field(site, asset, inspection):
    site.save_permission(site.technician.role, site.inspections, read="all", hiddenFieldKeys=["notes"])
    site.save_permission(site.technician.role, site.repairs, read="all", hiddenFieldKeys=[])

    fail_inspection(site, inspection)

    assert list_repair_values(site) == [{"asset": asset["id"]}]


def test_value_that_the_target_field_refuses_is_not_copied(site, asset):
    fail_inspection(site, site.submit_inspection(asset, notes="x" * 21))

    assert list_repair_values(site) == [{"asset": asset["id"]}]


def test_reference_to_a_deleted_record_is_not_copied(site, asset, inspection):
    delete_record(site.owner, asset)

    fail_inspection(site, inspection)

    assert list_repair_values(site) == [{"fault": "Seal broken"}]


def test_archived_target_does_not_block_the_action(site, inspection):
    site.owner.client.post(f"/api/processes/{site.repairs.id}/archive")

    record = fail_inspection(site, inspection)

    assert (record["stepEntryNumber"], site.list_repairs()) == (2, [])
