"""Adds a list of fire extinguishers, their monthly checks, and the repairs that failed checks raise."""

from datetime import datetime, timedelta
from itertools import product
from typing import Any
from uuid import uuid4

import time_machine

from dev.demo.records import submit_record, take_action
from dev.demo.workspace import DemoWorkspace

FLOORS = ["Ground floor", "1st floor", "2nd floor", "Warehouse"]
LOCATIONS = ["Main stairs", "Kitchen", "Lift lobby", "Server room", "East corridor", "West exit"]
AGENTS = ["Foam", "CO2", "Powder"]
UNCHECKED_ASSET_COUNT = 4
FAULT_BY_ASSET_INDEX = {1: "The safety seal is broken", 13: "The gauge is in the red"}

Json = dict[str, Any]


def publish_process(workspace: DemoWorkspace, key: str, attributes: Json, form: Json, publication: Json) -> str:
    owner, process_id = workspace.owner, str(uuid4())
    owner.send_request("PUT", f"/processes/{process_id}", {"workspaceId": workspace.id, **attributes})
    form_version = owner.send_request("PUT", f"/forms/{process_id}", {"baseVersion": 0, **form})
    owner.send_request("POST", f"/workflows/{process_id}/publish", publication)
    workspace.processes_by_template_id[key] = {"id": process_id, "currentFormVersionId": form_version["id"]}
    return process_id


def publish_asset_table(workspace: DemoWorkspace) -> str:
    attributes = {"name": "Fire extinguishers", "color": "red", "isLookupTable": True}
    fields = [
        {"key": "tag", "label": "Tag", "type": "text", "required": True},
        {"key": "location", "label": "Location", "type": "text"},
        {"key": "floor", "label": "Floor", "type": "choice", "options": FLOORS},
        {"key": "agent", "label": "Type", "type": "choice", "options": AGENTS},
    ]
    role_names = ["Participant", "Facilities", "Technician", "Safety officer"]
    permissions = [{"roleId": workspace.get_role_id(name), "read": "all"} for name in role_names]
    return publish_process(workspace, "extinguisher", attributes, {"fields": fields}, {"permissions": permissions})


def publish_repair_process(workspace: DemoWorkspace, asset_field: Json) -> str:
    attributes = {"name": "Extinguisher repair", "icon": "handyman", "color": "yellow"}
    fields = [asset_field, {"key": "fault", "label": "What is wrong?", "type": "text", "required": True}]
    role_id = workspace.get_role_id("Technician")
    workflow = {
        "baseRevision": 0,
        "startStepId": "repair",
        "steps": [
            {"id": "repair", "name": "Repair", "assigneeRoleId": role_id, "actions": ["complete"], "dueHours": 48},
            {"id": "repaired", "name": "Repaired", "terminal": True},
        ],
        "transitions": [{"fromStepId": "repair", "action": "complete", "toStepId": "repaired"}],
    }
    return publish_process(workspace, "extinguisher_repair", attributes, {"fields": fields}, workflow)


def publish_check_process(workspace: DemoWorkspace, asset_field: Json, repair_process_id: str) -> str:
    attributes = {"name": "Extinguisher check", "icon": "fact-check", "color": "green"}
    is_faulty = 'state = "Faulty"'
    fields = [
        asset_field,
        {"key": "state", "label": "Condition", "type": "choice", "options": ["Good", "Faulty"], "required": True},
        {"key": "fault", "label": "What is wrong?", "type": "text", "required": True, "visibilityCondition": is_faulty},
    ]
    role_id = workspace.get_role_id("Safety officer")
    rule = {
        "processId": repair_process_id,
        "fieldCopies": [{"sourceKey": key, "targetKey": key} for key in ("asset", "fault")],
    }
    completion = {"fromStepId": "sign_off", "action": "complete"}
    workflow = {
        "baseRevision": 0,
        "startStepId": "sign_off",
        "steps": [
            {"id": "sign_off", "name": "Sign-off", "assigneeRoleId": role_id, "actions": ["complete"]},
            {"id": "passed", "name": "Passed", "terminal": True},
            {"id": "repair_raised", "name": "Repair raised", "terminal": True},
        ],
        "transitions": [
            completion | {"toStepId": "repair_raised", "condition": is_faulty, "linkedRecord": rule},
            completion | {"toStepId": "passed"},
        ],
        "permissions": [
            {"roleId": role_id, "create": True, "read": "all", "edit": "all", "act": True},
            {"roleId": workspace.get_role_id("Participant"), "create": True, "read": "own", "edit": "own"},
        ],
    }
    form = {"fields": fields, "titleFieldKey": "asset"}
    return publish_process(workspace, "extinguisher_check", attributes, form, workflow)


def create_assets(workspace: DemoWorkspace) -> list[str]:
    """Publish the three processes, and return the ids of the extinguishers."""
    table_id = publish_asset_table(workspace)
    asset_field = {
        "key": "asset",
        "label": "Extinguisher",
        "type": "reference",
        "required": True,
        "lookupTableId": table_id,
    }
    publish_check_process(workspace, asset_field, publish_repair_process(workspace, asset_field))

    asset_ids = []
    for index, (floor, location) in enumerate(product(FLOORS, LOCATIONS)):
        values = {
            "tag": f"FE-{index + 1:03}",
            "location": location,
            "floor": floor,
            "agent": AGENTS[index % len(AGENTS)],
        }
        asset_ids.append(submit_record(workspace, "extinguisher", {"submitter": "maya", "values": values})["id"])
    return asset_ids


def inspect_assets(workspace: DemoWorkspace, asset_ids: list[str], now: datetime) -> None:
    month_start = now.replace(day=1, hour=0, minute=0, second=0, microsecond=0)
    with time_machine.travel(max(month_start, now - timedelta(days=6))):
        for index, asset_id in enumerate(asset_ids[:-UNCHECKED_ASSET_COUNT]):
            fault = FAULT_BY_ASSET_INDEX.get(index)
            values = {"asset": asset_id, "state": "Faulty" if fault else "Good", "fault": fault}
            check = submit_record(workspace, "extinguisher_check", {"submitter": "ingrid", "values": values})
            take_action(workspace, check, {"action": "complete"})
