import pytest

from formlane.forms.schemas import FieldDefSchema
from formlane.linked_records.field_copies import can_copy_field
from tests.support.vectors import load_vectors

COPY_VECTORS = load_vectors("field-copies")


def put_link_rule(actor, source, target, **source_key_by_target_key):
    """Give the first transition of the draft of `source` a rule."""
    draft = actor.client.get(f"/api/workflows/{source.id}").json
    copies = [{"sourceKey": key, "targetKey": target_key} for target_key, key in source_key_by_target_key.items()]
    draft["transitions"][0]["linkedRecord"] = {"processId": target.id, "fieldCopies": copies}
    body = {key: draft[key] for key in ("startStepId", "steps", "transitions")}
    return actor.client.put(f"/api/workflows/{source.id}", json=body | {"baseRevision": draft["revision"]})


def publish_workflow(site, process):
    """Return the codes of the issues that refuse it."""
    response = site.owner.client.post(f"/api/workflows/{process.id}/publish", json={"permissions": []})
    return [] if response.status_code == 200 else [issue["code"] for issue in response.json["details"]["issues"]]


def test_valid_rule_is_published(site):
    assert put_link_rule(site.owner, site.inspections, site.repairs, fault="notes").status_code == 200
    assert publish_workflow(site, site.inspections) == []


def test_copy_of_a_field_hidden_from_a_reader_of_the_target_is_refused(site):
    site.save_permission(site.technician.role, site.inspections, read="all", hiddenFieldKeys=["notes"])
    site.save_permission(site.technician.role, site.repairs, read="all", hiddenFieldKeys=[])

    assert publish_workflow(site, site.inspections) == ["hiddenFieldCopy"]


def test_copy_of_a_restricted_field_to_a_role_without_source_access_is_refused(factory, workspace, site):
    site.save_permission(factory.create_role(workspace), site.inspections, read="all", hiddenFieldKeys=["notes"])

    assert publish_workflow(site, site.inspections) == ["hiddenFieldCopy"]


def test_second_copy_of_a_hidden_field_is_refused(factory, workspace, site):
    orders, buyer_role = factory.create_process(workspace), factory.create_role(workspace)
    site.save_permission(buyer_role, site.inspections, read="all", hiddenFieldKeys=["notes"])
    site.save_permission(buyer_role, orders, read="all")

    put_link_rule(site.owner, site.repairs, orders, title="fault")

    assert publish_workflow(site, site.repairs) == ["hiddenFieldCopy"]


def test_role_granted_after_publish_starts_with_the_copy_of_a_hidden_field_hidden(factory, workspace, site):
    orders = factory.create_process(workspace)
    site.save_permission(factory.create_role(workspace), site.repairs, read="all", hiddenFieldKeys=["cost"])
    put_link_rule(site.owner, site.repairs, orders, amount="cost")
    publish_workflow(site, site.repairs)
    body = {"roleId": site.inspector.role.id, "processId": orders.id, "read": "all"}

    permission = site.owner.client.put("/api/permissions", json=body).json

    assert permission["hiddenFieldKeys"] == ["amount"]


def test_form_without_a_copied_field_is_refused(site):
    path = f"/api/forms/{site.inspections.id}"
    fields = [field for field in site.owner.client.get(path).json["fields"] if field["key"] != "notes"]

    response = site.owner.client.put(path, json={"baseVersion": 1, "fields": fields})

    assert response.json["details"]["dependencies"] == [{"stepName": "Work", "fieldKey": "notes", "option": None}]


def test_copy_between_two_hidden_fields_is_published(site):
    site.save_permission(site.technician.role, site.inspections, read="all", hiddenFieldKeys=["notes"])
    site.save_permission(site.technician.role, site.repairs, read="all", hiddenFieldKeys=["fault"])

    assert publish_workflow(site, site.inspections) == []


@pytest.mark.parametrize("copies", [{"cost": "notes"}, {"fault": "unknown"}, {"unknown": "notes"}])
def test_incompatible_copy_is_refused(site, copies):
    put_link_rule(site.owner, site.inspections, site.repairs, **copies)

    assert publish_workflow(site, site.inspections) == ["incompatibleFieldCopy"]


def test_link_to_the_same_process_is_refused(site):
    put_link_rule(site.owner, site.repairs, site.repairs)

    assert publish_workflow(site, site.repairs) == ["linkCycle"]


def test_cycle_through_another_process_is_refused(site):
    put_link_rule(site.owner, site.repairs, site.inspections)

    assert publish_workflow(site, site.repairs) == ["linkCycle"]


def test_archived_target_is_refused(site):
    site.owner.client.post(f"/api/processes/{site.repairs.id}/archive")

    assert publish_workflow(site, site.inspections) == ["unavailableLinkTarget"]


def test_target_in_another_workspace_is_refused(factory, site):
    foreign_process = factory.create_process(factory.create_workspace())

    assert put_link_rule(site.owner, site.inspections, foreign_process).status_code == 403


def test_admin_of_only_the_source_cannot_change_a_rule(site):
    site.save_permission(site.inspector.role, site.inspections, admin=True)

    assert put_link_rule(site.inspector, site.inspections, site.repairs).status_code == 403


def test_admin_of_only_the_source_can_keep_a_rule(site):
    site.save_permission(site.inspector.role, site.inspections, admin=True)

    assert (
        put_link_rule(site.inspector, site.inspections, site.repairs, asset="asset", fault="notes").status_code == 200
    )


@pytest.mark.parametrize("vector", COPY_VECTORS, ids=lambda vector: vector["name"])
def test_field_compatibility_matches_the_vectors(vector):
    source, target = (
        FieldDefSchema().load({"key": "a", "label": "A", **vector[side]}) for side in ("source", "target")
    )

    assert can_copy_field(source, target) is vector["expected"]
