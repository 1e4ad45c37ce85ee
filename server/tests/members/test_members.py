import pytest

from tests.support.api.responses import get_error, get_snapshot, request_snapshot


@pytest.fixture
def admin(factory, workspace, owner):
    return factory.create_member(workspace, owner.role)


@pytest.fixture
def member(factory, workspace):
    return factory.create_member(workspace)


def change_role(actor, subject, role):
    return actor.client.put(f"/api/members/{subject.membership.id}", json={"roleId": role.id})


def remove_member(actor, subject):
    return actor.client.delete(f"/api/members/{subject.membership.id}")


def leave_workspace(actor):
    return actor.client.post(f"/api/workspaces/{actor.membership.workspace_id}/leave")


def test_admin_lists_active_members_with_their_addresses(workspace, owner, admin, member):
    remove_member(admin, member)

    members = admin.client.get(f"/api/members?workspaceId={workspace.id}").json

    assert {row["email"] for row in members} == {owner.user.email, admin.user.email}


def test_membership_has_its_workspace_and_status(workspace, owner):
    (membership,) = owner.client.get(f"/api/members?workspaceId={workspace.id}").json

    assert (membership["workspaceId"], membership["status"]) == (str(workspace.id), "active")


def test_admin_changes_the_role_of_a_member(factory, workspace, admin, member):
    role = factory.create_role(workspace)

    change_role(admin, member, role)

    assert get_snapshot(member)["currentMember"]["roleId"] == str(role.id)


def test_role_change_replaces_the_access_version(factory, workspace, admin, member):
    previous_version = get_snapshot(member)["currentMember"]["accessVersion"]

    change_role(admin, member, factory.create_role(workspace))

    assert get_snapshot(member)["currentMember"]["accessVersion"] != previous_version


def test_removed_member_loses_access_with_the_next_request(admin, member):
    remove_member(admin, member)

    assert request_snapshot(member).status_code == 403


def test_removed_member_stays_in_the_snapshot_for_history(admin, member):
    remove_member(admin, member)

    status_by_name = {row["displayName"]: row["status"] for row in get_snapshot(admin)["members"]}

    assert status_by_name[member.user.display_name] == "removed"


def test_role_of_a_removed_member_cannot_be_changed(admin, member):
    remove_member(admin, member)

    assert change_role(admin, member, admin.role).status_code == 403


def test_member_leaves(member):
    leave_workspace(member)

    assert request_snapshot(member).status_code == 403


def test_owner_cannot_be_removed(owner, admin):
    response = remove_member(admin, owner)

    assert get_error(response) == (409, "owner_protected")


def test_owner_cannot_leave(owner):
    response = leave_workspace(owner)

    assert get_error(response) == (409, "owner_protected")


def test_admin_cannot_change_the_role_of_the_owner(owner, admin, member):
    response = change_role(admin, owner, member.role)

    assert get_error(response) == (409, "owner_protected")


def test_owner_keeps_admin_rights_in_an_ordinary_role(owner, member):
    change_role(owner, owner, member.role)

    current_member = get_snapshot(owner)["currentMember"]

    assert (current_member["roleId"], current_member["isAdmin"]) == (str(member.role.id), True)
