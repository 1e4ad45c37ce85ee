"""The workspace of test-vectors/records/. tests/factories/vector-workspace.ts builds the same one for the app."""

import json
import re
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from formlane.forms.schemas import FieldDefSchema
from formlane.security.models import Role
from formlane.workflows.schemas import StepSchema, TransitionSchema
from formlane.workspaces.models import ChangeCounter, Workspace
from tests.support.api.records import act_on_record, apply_change, build_create_change, get_record, update_record
from tests.support.scenarios.approvals import ALL_OPTIONS, save_delegation

VECTOR_DIRECTORY = Path(__file__).parents[4] / "test-vectors" / "records"
SYMBOLIC_ID_PATTERN = re.compile(r"(user|role|process|record):\w+")


def load_record_vectors(file_name):
    """Replace each symbolic id, such as "user:manager", with a UUID that is derived from it."""
    text = (VECTOR_DIRECTORY / file_name).read_text(encoding="utf-8")
    return json.loads(SYMBOLIC_ID_PATTERN.sub(lambda match: str(uuid5(NAMESPACE_URL, match[0])), text))


WORKSPACE = load_record_vectors("workspace.json")


class VectorWorkspace:
    """The `steps` of `setup` change or extend those of the first process, and its `transitions` precede the others."""

    def __init__(self, factory, setup):
        self.factory = factory
        users = {member["userId"]: factory.create_user(id=UUID(member["userId"])) for member in WORKSPACE["members"]}
        self.workspace = factory.save_rows(Workspace(name="Facilities", owner_id=UUID(WORKSPACE["ownerId"])))
        factory.save_rows(ChangeCounter(workspace_id=self.workspace.id))
        self.roles = {
            role_id: factory.save_rows(Role(id=UUID(role_id), workspace_id=self.workspace.id, name=role_id))
            for role_id in WORKSPACE["accessByRoleId"]
        }
        self.actors = {
            member["userId"]: self.create_actor(member, users[member["userId"]]) for member in WORKSPACE["members"]
        }
        self.owner = self.actors[WORKSPACE["ownerId"]]
        self.processes = {
            process["id"]: self.create_process(process, setup if index == 0 else {})
            for index, process in enumerate(WORKSPACE["processes"])
        }
        for user_id, delegate_id in setup.get("delegateIdByUserId", {}).items():
            assert save_delegation(self.actors[user_id], self.actors[delegate_id]).status_code < 300

    def create_actor(self, member, user):
        actor = self.factory.create_member(self.workspace, self.roles[member["roleId"]], user)
        if "managerId" in member:
            actor.membership.manager_id = UUID(member["managerId"])
            self.factory.save_rows(actor.membership)
        return actor

    def create_process(self, vector, setup):
        steps_by_id = {}
        for step in [*vector["steps"], *setup.get("steps", [])]:
            steps_by_id.setdefault(step["id"], {}).update(step)
        process = self.factory.create_process(
            self.workspace,
            FieldDefSchema(many=True).load(vector["fields"]),
            StepSchema(many=True).load(list(steps_by_id.values())),
            TransitionSchema(many=True).load(
                [*setup.get("transitions", []), *vector["transitions"]], unknown="exclude"
            ),
            ALL_OPTIONS,
            id=UUID(vector["id"]),
            is_lookup_table=vector["isLookupTable"],
        )
        for role_id, access in WORKSPACE["accessByRoleId"].items():
            self.factory.create_permission(self.roles[role_id], process, **access)
        return process

    def write_record(self, vector):
        """Create the record, apply each of its changes, and return the result. A change without `action` is an edit."""
        vector = WORKSPACE["defaultRecord"] | vector
        creation = build_create_change(self.processes[vector["processId"]], **vector["values"])
        apply_change(self.actors[vector["submitterId"]], creation | {"entityId": vector["id"]})
        for change in vector["changes"]:
            record = get_record(self.owner, vector)
            payload = dict(change)
            actor = self.actors[payload.pop("userId")]
            if "action" in payload:
                base_values = {key: record["values"].get(key) for key in payload.get("values", {})}
                act_on_record(actor, record, baseValues=base_values, **payload)
            else:
                update_record(actor, record, **payload["values"])
        return get_record(self.owner, vector)
