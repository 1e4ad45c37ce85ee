"""Creates the demo workspace with its processes and members."""

from dataclasses import dataclass
from typing import Any

from flask import Flask

from dev.demo.account import DemoAccount
from dev.demo.logins import MEMBER_LOGINS, OWNER_LOGIN

PUBLISHED_TEMPLATE_IDS = ["expense_claim", "maintenance_request", "safety_inspection", "leave_request"]
VIEWER_HIDDEN_KEYS_BY_TEMPLATE_ID = {"expense_claim": ["amount", "receipt", "bank_account"], "maintenance_request": []}


@dataclass
class DemoWorkspace:
    id: str
    accounts_by_username: dict[str, DemoAccount]
    processes_by_template_id: dict[str, dict[str, Any]]

    @property
    def owner(self) -> DemoAccount:
        return self.accounts_by_username[OWNER_LOGIN.username]

    def get_role_id(self, name: str) -> str:
        roles = self.owner.send_request("GET", f"/workspaces/{self.id}/snapshot")["roles"]
        return str(next(role["id"] for role in roles if role["name"] == name))


def publish_templates(workspace: DemoWorkspace) -> None:
    for template_id in PUBLISHED_TEMPLATE_IDS:
        body = {"workspaceId": workspace.id, "templateId": template_id}
        process = workspace.owner.send_request("POST", "/processes/from-template", body)
        workspace.owner.send_request("POST", f"/workflows/{process['id']}/publish", {})
        workspace.processes_by_template_id[template_id] = process


def grant_viewer_permissions(workspace: DemoWorkspace) -> None:
    for template_id, hidden_keys in VIEWER_HIDDEN_KEYS_BY_TEMPLATE_ID.items():
        permission = {
            "roleId": workspace.get_role_id("Viewer"),
            "processId": workspace.processes_by_template_id[template_id]["id"],
            "read": "all",
            "hiddenFieldKeys": hidden_keys,
        }
        workspace.owner.send_request("PUT", "/permissions", permission)


def add_members(app: Flask, workspace: DemoWorkspace) -> None:
    for login in MEMBER_LOGINS:
        account = DemoAccount(app, login)
        account.role_id = workspace.get_role_id(login.role_name)
        invite = workspace.owner.send_request(
            "POST", "/invites", {"workspaceId": workspace.id, "roleId": account.role_id}
        )
        account.send_request("POST", "/invites/accept", {"inviteCode": invite["inviteCode"]})
        workspace.accounts_by_username[login.username] = account


def create_workspace(app: Flask) -> DemoWorkspace:
    owner = DemoAccount(app, OWNER_LOGIN)
    workspace_id = owner.send_request("POST", "/workspaces", {"name": "Harbour Works"})["id"]
    workspace = DemoWorkspace(workspace_id, {OWNER_LOGIN.username: owner}, {})
    publish_templates(workspace)
    grant_viewer_permissions(workspace)
    add_members(app, workspace)
    return workspace
