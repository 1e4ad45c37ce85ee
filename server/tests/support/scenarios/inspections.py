"""A lookup table of assets, an inspection process that refers to it, and a repair process that a failure starts."""

from dataclasses import dataclass

from formlane.access.rules import Scope
from formlane.forms.definitions import FieldDef, FieldType
from formlane.processes.models import Process
from formlane.workflows.definitions import Action, FieldCopy, LinkRule, Step, Transition
from tests.support.api.lookup_tables import create_lookup_table
from tests.support.api.records import query_records, submit_record
from tests.support.factory import Actor


@dataclass
class InspectionSite:
    assets: Process
    inspections: Process
    repairs: Process
    owner: Actor
    # Reads the assets, and submits and acts on inspections. Has no access to repairs.
    inspector: Actor
    # Reads and acts on repairs. Has no other access.
    technician: Actor

    def add_asset(self, tag="FE-001", **values):
        return submit_record(self.owner, self.assets, tag=tag, **values)

    def submit_inspection(self, asset, **values):
        return submit_record(self.inspector, self.inspections, asset=asset["id"], **values)

    def list_repairs(self):
        return query_records(self.technician, processIds=[self.repairs.id])

    def save_permission(self, role, process, **permission):
        body = {"roleId": role.id, "processId": process.id, **permission}
        response = self.owner.client.put("/api/permissions", json=body)
        assert response.status_code == 200, response.json


def build_steps(role, actions):
    return [Step("work", "Work", role.id, actions), Step("closed", "Closed", terminal=True)]


def create_inspection_site(factory, workspace, owner):
    """Rejecting an inspection creates a repair and enters the same step again."""
    inspector, technician = factory.create_member(workspace), factory.create_member(workspace)
    assets = create_lookup_table(owner)
    asset_field = FieldDef("asset", "Asset", FieldType.REFERENCE, required=True, lookup_table_id=assets.id)
    closing_transition = Transition("work", Action.COMPLETE, "closed")
    repair_fields = [
        asset_field,
        FieldDef("fault", "Fault", FieldType.TEXT, max=20),
        FieldDef("cost", "Cost", FieldType.NUMBER, required=True),
    ]
    repairs = factory.create_process(
        workspace,
        repair_fields,
        build_steps(technician.role, [Action.COMPLETE]),
        [closing_transition],
        record_number_prefix="REP",
    )
    rule = LinkRule(repairs.id, (FieldCopy("asset", "asset"), FieldCopy("notes", "fault")))
    inspections = factory.create_process(
        workspace,
        [asset_field, FieldDef("notes", "Notes", FieldType.TEXT)],
        build_steps(inspector.role, [Action.COMPLETE, Action.REJECT]),
        [Transition("work", Action.REJECT, "work", linked_record=rule), closing_transition],
    )
    factory.create_permission(inspector.role, assets, read=Scope.ALL)
    factory.create_permission(inspector.role, inspections, create=True, read=Scope.ALL, edit=Scope.ALL, act=True)
    factory.create_permission(technician.role, repairs, read=Scope.ALL, act=True)
    return InspectionSite(assets, inspections, repairs, owner, inspector, technician)
