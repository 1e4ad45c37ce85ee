from formlane.access.rules import Scope
from tests.support.api.responses import get_snapshot
from tests.support.statements import run_before_statement


def test_snapshot_omits_a_process_that_is_not_granted(factory, workspace):
    factory.create_process(workspace)

    snapshot = get_snapshot(factory.create_member(workspace))

    assert (snapshot["processes"], snapshot["formVersions"], snapshot["workflowVersions"]) == ([], [], [])


def test_snapshot_omits_hidden_fields_from_forms(factory, workspace):
    member = factory.create_member(workspace)
    process = factory.create_process(workspace)
    factory.create_permission(member.role, process, read=Scope.ALL, hidden_field_keys=["amount"])

    (form_version,) = get_snapshot(member)["formVersions"]

    assert [field["key"] for field in form_version["fields"]] == ["title"]


def test_snapshot_omits_email_addresses(factory, workspace, owner):
    snapshot = get_snapshot(factory.create_member(workspace))

    assert owner.user.email not in str(snapshot)


def test_owner_is_admin_of_every_process(factory, workspace, owner):
    process = factory.create_process(workspace)

    assert get_snapshot(owner)["accessByProcessId"][str(process.id)]["admin"] is True


def test_access_version_changes_with_a_permission(factory, workspace):
    member = factory.create_member(workspace)
    previous_version = get_snapshot(member)["currentMember"]["accessVersion"]

    factory.create_permission(member.role, factory.create_process(workspace), read=Scope.ALL)

    assert get_snapshot(member)["currentMember"]["accessVersion"] != previous_version


def test_snapshot_omits_a_hidden_field_that_is_added_during_the_request(owner, team):
    def add_hidden_field():
        path = f"/api/forms/{team.process.id}"
        fields = [*owner.client.get(path).json["fields"], {"key": "salary", "label": "Salary", "type": "number"}]
        form = {"baseVersion": 1, "fields": fields, "hiddenRoleIdsByFieldKey": {"salary": [team.submitter.role.id]}}
        assert owner.client.put(path, json=form).status_code == 200

    with run_before_statement("FROM form_versions", add_hidden_field):
        snapshot = get_snapshot(team.submitter)

    assert "salary" not in str(snapshot["formVersions"])
