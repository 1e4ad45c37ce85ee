import pytest

from formlane.members.models import MembershipStatus


@pytest.fixture
def client(factory):
    return factory.create_client(factory.create_user())


def test_new_workspace_has_the_three_default_roles(client):
    workspace = client.post("/api/workspaces", json={"name": "Facilities"}).json

    roles = client.get(f"/api/workspaces/{workspace['id']}/snapshot").json["roles"]

    expected_roles = [("Builder", True), ("Participant", False), ("Viewer", False)]
    assert [(role["name"], role["isAdmin"]) for role in roles] == expected_roles


def test_new_workspace_is_listed_with_the_builder_role(client):
    workspace = client.post("/api/workspaces", json={"name": "Facilities"}).json

    assert client.get("/api/workspaces").json == [workspace | {"roleName": "Builder", "memberCount": 1}]


@pytest.mark.parametrize("name", ["", "   ", "x" * 61, None])
def test_name_has_1_to_60_characters(client, name):
    response = client.post("/api/workspaces", json={"name": name})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["name"])


def test_list_omits_a_workspace_after_removal(factory, workspace):
    member = factory.create_member(workspace)
    member.membership.status = MembershipStatus.REMOVED
    factory.save_rows(member.membership)

    assert member.client.get("/api/workspaces").json == []


def test_default_roles_are_named_in_the_request_language(client):
    client.post("/api/workspaces", json={"name": "Werkstatt"}, headers={"Accept-Language": "de"})

    assert client.get("/api/workspaces").json[0]["roleName"] == "Gestalter"
