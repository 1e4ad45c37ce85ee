import pytest

from formlane.access.rules import Scope


@pytest.fixture
def process(factory, workspace):
    return factory.create_process(workspace, icon="payments")


def duplicate_process(actor, process):
    return actor.client.post(f"/api/processes/{process.id}/duplicate", json={"name": "Copy"})


def test_copy_is_a_draft_with_the_same_icon(owner, process):
    copy = duplicate_process(owner, process).json

    assert (copy["name"], copy["status"], copy["icon"]) == ("Copy", "draft", "payments")


@pytest.mark.parametrize(
    ("resource", "key"), [("forms", "fields"), ("workflows", "steps"), ("workflows", "transitions")]
)
def test_copy_has_the_same_definitions(owner, process, resource, key):
    expected = owner.client.get(f"/api/{resource}/{process.id}").json[key]

    copy_id = duplicate_process(owner, process).json["id"]

    assert owner.client.get(f"/api/{resource}/{copy_id}").json[key] == expected


def test_published_copy_hides_the_same_fields(factory, workspace, owner, process):
    viewer = factory.create_member(workspace)
    factory.create_permission(viewer.role, process, read=Scope.ALL, hidden_field_keys=["amount"])

    copy_id = duplicate_process(owner, process).json["id"]
    owner.client.post(f"/api/workflows/{copy_id}/publish", json={})

    assert [field["key"] for field in viewer.client.get(f"/api/forms/{copy_id}").json["fields"]] == ["title"]
