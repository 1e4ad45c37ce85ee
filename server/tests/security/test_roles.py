from uuid import uuid4

from tests.support.api.responses import get_error


def save_role(actor, role_id, **body):
    return actor.client.put(f"/api/roles/{role_id}", json={"workspaceId": actor.role.workspace_id, **body})


def list_role_names(actor):
    return [role["name"] for role in actor.client.get(f"/api/roles?workspaceId={actor.role.workspace_id}").json]


def test_put_creates_a_role_without_admin_rights(owner):
    response = save_role(owner, uuid4(), name="Finance")

    assert response.json["isAdmin"] is False
    assert list_role_names(owner) == ["Builder", "Finance"]


def test_repeated_put_creates_one_role(owner):
    role_id = uuid4()
    save_role(owner, role_id, name="Finance")

    save_role(owner, role_id, name="Finance")

    assert list_role_names(owner) == ["Builder", "Finance"]


def test_rename_keeps_admin_rights(owner):
    response = save_role(owner, owner.role.id, name="Management")

    assert (response.json["name"], response.json["isAdmin"]) == ("Management", True)


def test_name_is_unique_in_any_letter_case(owner):
    response = save_role(owner, uuid4(), name=" BUILDER ")

    assert get_error(response) == (409, "role_name_taken")


def test_blank_name_is_refused(owner):
    response = save_role(owner, uuid4(), name=" ")

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["name"])


def test_revoked_admin_rights_end_with_the_next_request(factory, workspace, owner):
    admin = factory.create_member(workspace, factory.create_role(workspace, "HR", is_admin=True))

    save_role(owner, admin.role.id, name="HR", isAdmin=False)

    assert save_role(admin, admin.role.id, name="HR", isAdmin=True).status_code == 403


def test_owner_stays_admin_when_their_role_loses_admin_rights(owner):
    save_role(owner, owner.role.id, name="Builder", isAdmin=False)

    assert save_role(owner, uuid4(), name="Finance").status_code == 200


def test_process_admin_cannot_make_their_role_a_workspace_admin(factory, workspace):
    member = factory.create_member(workspace)
    factory.create_permission(member.role, factory.create_process(workspace), admin=True)

    assert save_role(member, member.role.id, name=member.role.name, isAdmin=True).status_code == 403
