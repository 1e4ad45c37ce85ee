"""A team whose workflow each test configures."""

from dataclasses import replace
from datetime import timedelta

from formlane.access.rules import Scope
from formlane.core.clock import get_current_time
from formlane.forms.definitions import FieldDef, FieldType
from formlane.workflows.definitions import WorkflowOptions
from tests.support.api.records import build_action_change, get_ids, query_records, send_change, submit_record
from tests.support.factory import EXPENSE_FIELDS, EXPENSE_TRANSITIONS, build_expense_steps

FIELDS = [
    *EXPENSE_FIELDS,
    FieldDef("approver", "Approver", FieldType.USER, order=2),
    FieldDef("reference", "Reference", FieldType.TEXT, order=3),
]
ALL_OPTIONS = WorkflowOptions(allows_return=True, allows_withdrawal=True)


class ApprovalTeam:
    """`manager` and `colleague` share the role of the first step. Everyone reads only their own records."""

    def __init__(self, factory, workspace, owner):
        self.factory, self.workspace, self.owner = factory, workspace, owner
        self.submitter, self.manager, self.director = (factory.create_member(workspace) for _ in range(3))
        self.colleague = factory.create_member(workspace, self.manager.role)

    def publish_process(
        self,
        fields=FIELDS,
        extra_steps=(),
        transitions=EXPENSE_TRANSITIONS,
        options=ALL_OPTIONS,
        submitter_scope=Scope.OWN,
        director_hidden_keys=(),
        **first_step_attributes,
    ):
        first_step, *other_steps = build_expense_steps(self.manager.role, self.director.role)
        steps = [replace(first_step, **first_step_attributes), *other_steps, *extra_steps]
        self.process = self.factory.create_process(self.workspace, fields, steps, transitions, options)
        self.factory.create_permission(self.submitter.role, self.process, create=True, read=submitter_scope)
        self.factory.create_permission(self.manager.role, self.process, create=True, read=Scope.OWN, act=True)
        self.factory.create_permission(
            self.director.role, self.process, read=Scope.OWN, act=True, hidden_field_keys=list(director_hidden_keys)
        )

    def submit_record(self, submitter=None, **values):
        return submit_record(submitter or self.submitter, self.process, **{"title": "Flights", "amount": 800} | values)

    def set_manager(self, member, manager):
        return self.owner.client.put(
            f"/api/members/{member.membership.id}/manager", json={"managerId": manager.user.id}
        )


def get_delegation_path(member):
    return f"/api/workspaces/{member.membership.workspace_id}/delegation-periods/{member.user.id}"


def save_delegation(member, delegate, caller=None, first_day_offset=0, last_day_offset=2, **body):
    today = get_current_time().date()
    days = {"firstDay": str(today + timedelta(first_day_offset)), "lastDay": str(today + timedelta(last_day_offset))}
    return (caller or member).client.put(
        get_delegation_path(member), json={"delegateId": delegate.user.id, **days, **body}
    )


def get_task_ids(member):
    return get_ids(query_records(member, myTasks=True))


def get_action_error(member, record, action="approve", **payload):
    return send_change(member, build_action_change(record, action, **payload))["error"]["code"]
