"""Submits the records of records.toml and takes their actions, each at its time in the past."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

import time_machine

from dev.demo.account import DemoAccount
from dev.demo.images import DRAW_FUNCTION_BY_KIND
from dev.demo.workspace import DemoWorkspace
from formlane.core.clock import get_current_time


def resolve_value(workspace: DemoWorkspace, account: DemoAccount, value: Any) -> Any:
    match value:
        case list():
            return [resolve_value(workspace, account, item) for item in value]
        case {"day_offset": day_offset}:
            return (get_current_time() + timedelta(days=day_offset)).date().isoformat()
        case {"user": username}:
            return workspace.accounts_by_username[username].user_id
        case {"image": kind, "text": text}:
            attachment_id = str(uuid4())
            path = f"/attachments/{attachment_id}?workspaceId={workspace.id}"
            account.send_request("PUT", path, DRAW_FUNCTION_BY_KIND[kind](text))
            return attachment_id
        case {"cells": cells}:
            return {"id": str(uuid4()), "values": resolve_value(workspace, account, cells)}
        case dict():
            return {key: resolve_value(workspace, account, item) for key, item in value.items()}
    return value


def send_change(workspace: DemoWorkspace, account: DemoAccount, record: Any, op: str, payload: Any) -> Any:
    envelope = {"id": str(uuid4()), "entity": "record", "entityId": record["id"], "baseRevision": record["revision"]}
    changes = [envelope | {"op": op, "payload": payload}]
    (result,) = account.send_request("POST", f"/sync?workspaceId={workspace.id}", changes)
    if result["status"] != "applied":
        raise RuntimeError(f"Change op={op} with payload={payload} was not applied: {result}")
    return result["record"]


def submit_record(workspace: DemoWorkspace, template_id: str, definition: dict[str, Any]) -> Any:
    process = workspace.processes_by_template_id[template_id]
    account = workspace.accounts_by_username[definition["submitter"]]
    values = resolve_value(workspace, account, definition["values"])
    payload = {"processId": process["id"], "formVersionId": process["currentFormVersionId"], "values": values}
    return send_change(workspace, account, {"id": str(uuid4()), "revision": 0}, "create", payload)


def take_action(workspace: DemoWorkspace, record: Any, action: dict[str, Any]) -> Any:
    accounts = workspace.accounts_by_username.values()
    assignee = next(account for account in accounts if {account.user_id, account.role_id} & set(record["assigneeIds"]))
    payload = action | {"fromStepId": record["currentStepId"], "stepEntryNumber": record["stepEntryNumber"]}
    return send_change(workspace, assignee, record, "action", payload)


def create_records(workspace: DemoWorkspace, now: datetime) -> None:
    definitions_by_template_id = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    for template_id, definitions in definitions_by_template_id.items():
        for definition in definitions:
            age = timedelta(hours=definition["age_hours"])
            with time_machine.travel(now - age):
                record = submit_record(workspace, template_id, definition)
            for action in definition.get("actions", []):
                age *= 0.7
                with time_machine.travel(now - age):
                    record = take_action(workspace, record, action)
