"""Creates the demo workspace with its processes and members."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from flask import Flask

from dev.demo.account import DemoAccount
from dev.demo.logins import MEMBER_LOGINS, OWNER_LOGIN

PUBLISHED_TEMPLATE_IDS = ["expense_claim", "maintenance_request", "safety_inspection", "leave_request", "onboarding"]
VIEWER_HIDDEN_KEYS_BY_TEMPLATE_ID = {"expense_claim": ["items", "bank_account"], "maintenance_request": []}
MANAGER_BY_USERNAME = {
    "priya": "tom",
    "jonas": "nadia",
    "tom": "helen",
    "nadia": "helen",
    "omar": "maya",
    "grace": "maya",
    "helen": "maya",
}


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


def set_managers(workspace: DemoWorkspace) -> None:
    memberships = workspace.owner.send_request("GET", f"/members?workspaceId={workspace.id}")
    membership_id_by_user_id = {membership["userId"]: membership["id"] for membership in memberships}
    accounts = workspace.accounts_by_username
    for username, manager_username in MANAGER_BY_USERNAME.items():
        path = f"/members/{membership_id_by_user_id[accounts[username].user_id]}/manager"
        workspace.owner.send_request("PUT", path, {"managerId": accounts[manager_username].user_id})


def start_delegation_period(workspace: DemoWorkspace, today: date) -> None:
    delegator, delegate = workspace.accounts_by_username["nadia"], workspace.accounts_by_username["tom"]
    body = {"delegateId": delegate.user_id, "firstDay": str(today), "lastDay": str(today + timedelta(days=13))}
    delegator.send_request("PUT", f"/workspaces/{workspace.id}/delegation-periods/{delegator.user_id}", body)


def create_workspace(app: Flask) -> DemoWorkspace:
    owner = DemoAccount(app, OWNER_LOGIN)
    workspace_id = owner.send_request("POST", "/workspaces", {"name": "Harbour Works"})["id"]
    workspace = DemoWorkspace(workspace_id, {OWNER_LOGIN.username: owner}, {})
    # The templates create the roles of the members.
    publish_templates(workspace)
    grant_viewer_permissions(workspace)
    add_members(app, workspace)
    set_managers(workspace)
    return workspace
