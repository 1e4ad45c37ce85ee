from formlane.access.rules import Scope
from tests.support.api.records import get_record, submit_record


def get_preview(actor, process, role):
    return actor.client.get(f"/api/processes/{process.id}/role-preview?roleId={role.id}").json


def test_form_equals_the_response_to_a_member_with_the_role(owner, team):
    member = team.add_member(create=True, hidden_field_keys=["amount"])

    preview = get_preview(owner, team.process, member.role)

    assert preview["formVersion"] == member.client.get(f"/api/forms/{team.process.id}").json


def test_record_equals_the_response_to_a_member_with_the_role(owner, team):
    member = team.add_member(read=Scope.ALL, hidden_field_keys=["amount"])
    record = submit_record(team.submitter, team.process, title="Taxi", amount=100)

    preview = get_preview(owner, team.process, member.role)

    assert preview["recordPreview"]["record"] == get_record(member, record)


def test_role_that_reads_own_records_is_previewed_as_the_submitter(owner, team):
    submit_record(owner, team.process)

    preview = get_preview(owner, team.process, team.submitter.role)["recordPreview"]

    assert (preview["canAct"], preview["canEdit"], preview["canDelete"]) == (False, True, True)


def test_assigned_role_can_act(owner, team):
    submit_record(team.submitter, team.process)

    assert get_preview(owner, team.process, team.manager.role)["recordPreview"]["canAct"] is True


def test_role_without_access_gets_neither_form_nor_record(factory, workspace, owner, team):
    submit_record(team.submitter, team.process)

    preview = get_preview(owner, team.process, factory.create_role(workspace))

    assert (preview["formVersion"], preview["recordPreview"]) == (None, None)
