from formlane.access.rules import Scope
from tests.support.api.records import act_on_record, submit_record


def get_counts(actor):
    query = {"workspaceId": actor.membership.workspace_id}
    return actor.client.get("/api/processes/open-record-counts", query_string=query).json["countByProcessId"]


def test_closed_record_is_not_counted(factory, workspace, owner):
    process = factory.create_process(workspace)
    submit_record(owner, process)
    act_on_record(owner, submit_record(owner, process), "reject")

    assert get_counts(owner) == {str(process.id): 1}


def test_unreadable_record_is_not_counted(factory, workspace, owner):
    process = factory.create_process(workspace)
    member = factory.create_member(workspace)
    factory.create_permission(member.role, process, read=Scope.OWN)
    submit_record(owner, process)

    assert get_counts(member) == {}
