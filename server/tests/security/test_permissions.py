from uuid import uuid4

import pytest

from formlane.access.rules import Scope
from formlane.forms.models import FormVersion
from tests.support.factory import EXPENSE_FIELDS


@pytest.fixture
def role(factory, workspace):
    return factory.create_role(workspace)


def save_permission(actor, role, process, **body):
    return actor.client.put("/api/permissions", json={"roleId": role.id, "processId": process.id, **body})


def list_permissions(actor):
    return actor.client.get(f"/api/permissions?workspaceId={actor.role.workspace_id}").json


def test_put_replaces_the_permission(owner, role, process):
    save_permission(owner, role, process, create=True, read="all")

    save_permission(owner, role, process, read="own")

    assert [(row["create"], row["read"]) for row in list_permissions(owner)] == [(False, "own")]


def test_put_accepts_its_own_response(owner, role, process):
    permission = save_permission(owner, role, process, read="all", hiddenFieldKeys=["amount"]).json

    assert owner.client.put("/api/permissions", json=permission).json == permission


@pytest.mark.parametrize(
    ("body", "field_name"),
    [
        ({"read": "own", "edit": "all"}, "edit"),
        ({"read": "none", "edit": "own"}, "edit"),
        ({"read": "none", "act": True}, "act"),
        ({"read": "some"}, "read"),
        ({"read": "all", "hiddenFieldKeys": ["ammount"]}, "hiddenFieldKeys"),
    ],
)
def test_invalid_permission_is_refused_with_the_field_name(owner, role, process, body, field_name):
    response = save_permission(owner, role, process, **body)

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, [field_name])


def test_field_of_an_earlier_form_version_can_be_hidden(factory, owner, role, process):
    process.current_form_version_id = uuid4()
    attributes = {"process_id": process.id, "version": 2, "fields": EXPENSE_FIELDS[:1], "created_by": owner.user.id}
    factory.save_rows(process, FormVersion(id=process.current_form_version_id, **attributes))

    response = save_permission(owner, role, process, read="all", hiddenFieldKeys=["amount"])

    assert response.json["hiddenFieldKeys"] == ["amount"]


def test_omitted_hidden_fields_stay_hidden(factory, owner, role, process):
    factory.create_permission(role, process, read=Scope.OWN, hidden_field_keys=["amount"])

    assert save_permission(owner, role, process, read="all").json["hiddenFieldKeys"] == ["amount"]


def test_newly_granted_role_starts_with_every_field_that_is_hidden_from_any_role(
    factory, workspace, owner, role, process
):
    factory.create_permission(factory.create_role(workspace), process, read=Scope.ALL, hidden_field_keys=["amount"])
    factory.create_permission(factory.create_role(workspace), process, hidden_field_keys=["title"])

    assert save_permission(owner, role, process, read="all").json["hiddenFieldKeys"] == ["amount", "title"]


def test_already_granted_role_keeps_its_visible_fields(factory, workspace, owner, role, process):
    factory.create_permission(factory.create_role(workspace), process, read=Scope.ALL, hidden_field_keys=["amount"])
    factory.create_permission(role, process, read=Scope.OWN)

    assert save_permission(owner, role, process, read="all").json["hiddenFieldKeys"] == []


def test_hidden_fields_apply_again_after_process_admin_rights_end(factory, owner, role, process):
    factory.create_permission(role, process, read=Scope.ALL, hidden_field_keys=["amount"])
    save_permission(owner, role, process, read="all", admin=True)

    assert save_permission(owner, role, process, read="all").json["hiddenFieldKeys"] == ["amount"]


class TestProcessAdmin:
    @pytest.fixture
    def process_admin(self, factory, workspace, process):
        member = factory.create_member(workspace)
        factory.create_permission(member.role, process, admin=True)
        return member

    def test_changes_permissions_of_their_process(self, process_admin, role, process):
        assert save_permission(process_admin, role, process, read="all").status_code == 200

    def test_cannot_raise_their_rights_on_another_process(self, factory, workspace, process_admin):
        other_process = factory.create_process(workspace)
        factory.create_permission(process_admin.role, other_process, read=Scope.OWN)

        assert save_permission(process_admin, process_admin.role, other_process, read="all").status_code == 403

    def test_lists_only_permissions_of_their_process(self, factory, workspace, process_admin, role, process):
        factory.create_permission(role, factory.create_process(workspace), read=Scope.ALL)

        assert [row["processId"] for row in list_permissions(process_admin)] == [str(process.id)]
