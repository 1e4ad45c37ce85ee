"""The workspace in which every RequestCase runs. Its parts are created on first use."""

from dataclasses import replace
from functools import cached_property

from formlane.access.rules import Scope
from formlane.expressions.definitions import Operator
from formlane.forms.definitions import FieldCheck, FieldDef, FieldType
from formlane.workflows.definitions import Action, AssigneeType, FieldCopy, LinkRule, Step, StepField, Transition
from tests.access.hidden_fields import (
    CALCULATED_KEY,
    HIDDEN_CONDITION,
    HIDDEN_FIELDS,
    HIDDEN_KEY,
    HIDDEN_KEYS,
    HIDDEN_TEXT_FIELD,
    SENTINEL,
    TITLE_SENTINEL,
    create_hidden_values,
)
from tests.access.request_case import Level
from tests.support.api.images import upload_attachment
from tests.support.api.records import submit_record, update_record
from tests.support.factory import EXPENSE_FIELDS, EXPENSE_TRANSITIONS, build_expense_steps

FIELDS = [
    *HIDDEN_FIELDS,
    *EXPENSE_FIELDS,
    FieldDef("receipt", "Receipt", FieldType.PHOTO),
    FieldDef("traveller", "Traveller", FieldType.USER),
    FieldDef("site", "Site", FieldType.REFERENCE),
    FieldDef("remark", "Remark", FieldType.TEXT, visibility_condition=HIDDEN_CONDITION),
    FieldDef("advance", "Advance", FieldType.NUMBER, checks=[FieldCheck(Operator.LESS, CALCULATED_KEY, SENTINEL)]),
]


class Scenario:
    def __init__(self, factory):
        self.factory = factory
        self.workspace = factory.create_workspace()
        self.referenced = self

    @cached_property
    def other(self):
        """The same scenario in another workspace."""
        return Scenario(self.factory)

    @cached_property
    def role(self):
        """The participant's role, to which every step is assigned."""
        return self.factory.create_role(self.workspace)

    @cached_property
    def lookup_table(self):
        """Its title field is hidden from the participant and from the process admin."""
        steps = [Step("listed", "In list", terminal=True)]
        return self.factory.create_process(
            self.workspace,
            [HIDDEN_TEXT_FIELD],
            steps,
            [],
            name="Sites",
            is_lookup_table=True,
            record_number_prefix="SIT",
        )

    @cached_property
    def site_id(self):
        return submit_record(self.owner, self.lookup_table, **{HIDDEN_KEY: TITLE_SENTINEL})["id"]

    @cached_property
    def process(self):
        steps = build_expense_steps(self.role, self.role)
        steps[0] = replace(steps[0], step_fields=[StepField(HIDDEN_KEY, required=True)])
        steps[1] = replace(steps[1], assignee_type=AssigneeType.USER_FIELD, assignee_field_key="zebra_user")
        fields = [
            replace(field, lookup_table_id=self.lookup_table.id) if field.type == FieldType.REFERENCE else field
            for field in FIELDS
        ]
        rule = LinkRule(self.lookup_table.id, (FieldCopy(HIDDEN_KEY, HIDDEN_KEY),))
        transitions = [Transition("manager", Action.APPROVE, "director", HIDDEN_CONDITION, rule), *EXPENSE_TRANSITIONS]
        return self.factory.create_process(self.workspace, fields, steps, transitions)

    @cached_property
    def owner(self):
        return self.factory.create_owner(self.workspace)

    @cached_property
    def workspace_admin(self):
        return self.factory.create_member(self.workspace, self.owner.role)

    @cached_property
    def process_admin(self):
        member = self.factory.create_member(self.workspace)
        self.factory.create_permission(member.role, self.process, admin=True)
        self.factory.create_permission(member.role, self.lookup_table, read=Scope.ALL, hidden_field_keys=[HIDDEN_KEY])
        return member

    @cached_property
    def participant(self):
        rights = {"create": True, "read": Scope.ALL, "edit": Scope.ALL, "act": True}
        self.factory.create_permission(self.role, self.lookup_table, read=Scope.ALL, hidden_field_keys=[HIDDEN_KEY])
        hidden_keys = [key for key in HIDDEN_KEYS if key != CALCULATED_KEY]
        self.factory.create_permission(
            self.role, self.process, hidden_field_keys=hidden_keys, derived_hidden_keys=[CALCULATED_KEY], **rights
        )
        return self.factory.create_member(self.workspace, self.role)

    @cached_property
    def member(self):
        return self.factory.create_member(self.workspace)

    @cached_property
    def attachment_id(self):
        return upload_attachment(self.owner)

    @cached_property
    def record(self):
        """A record that waits for the participant. Revision 2 changed its hidden field."""
        values = {"title": "Flights", "amount": 800, "receipt": [self.attachment_id], "site": self.site_id}
        values |= create_hidden_values(self.owner, self.site_id)
        record = submit_record(self.owner, self.process, traveller=str(self.participant.user.id), **values)
        return update_record(self.owner, record, amount=900, **{HIDDEN_KEY: f"{SENTINEL} 2"})

    def get_caller(self, level):
        return self.member if level <= Level.MEMBER else getattr(self, level.name.lower())

    def get_default_id(self, parameter_name):
        match parameter_name:
            case "workspaceId":
                return self.workspace.id
            case "processId":
                return self.process.id
            case "roleId":
                return self.role.id
            case "recordId":
                return self.record["id"]
        raise LookupError(f"Path parameter {parameter_name} has no default. Give the RequestCase a `path` function.")
