"""Adds the demo's widgets and a notification rule of its own."""

from typing import Any
from uuid import uuid4

from dev.demo.workspace import DemoWorkspace


def add_widgets(workspace: DemoWorkspace) -> None:
    expense_id = workspace.processes_by_template_id["expense_claim"]["id"]
    maintenance_id = workspace.processes_by_template_id["maintenance_request"]["id"]
    table_id = workspace.processes_by_template_id["extinguisher"]["id"]
    check_id = workspace.processes_by_template_id["extinguisher_check"]["id"]
    coverage = {"processId": check_id, "period": "month", "timeZone": "UTC"}
    widgets: list[dict[str, Any]] = [
        {"type": "count", "filter": {"statuses": ["open"]}},
        {"type": "count", "filter": {"overdue": True}},
        {"type": "myTasks"},
        {"type": "coverage", "processId": table_id, "coverage": coverage},
        {"type": "bar", "title": "Claims by category", "processId": expense_id, "groupByField": "category"},
        {"type": "stepTime", "processId": expense_id},
        {"type": "list", "title": "Open repairs", "processId": maintenance_id, "filter": {"statuses": ["open"]}},
    ]
    for widget in widgets:
        workspace.owner.send_request("PUT", f"/widgets/{uuid4()}", {"workspaceId": workspace.id, **widget})


def add_notification_rule(workspace: DemoWorkspace) -> None:
    rule = {
        "processId": workspace.processes_by_template_id["maintenance_request"]["id"],
        "trigger": "recordCreated",
        "recipients": ["role"],
        "recipientRoleIds": [workspace.get_role_id("Builder")],
        "template": "New request: {fault} ({location})",
    }
    workspace.owner.send_request("PUT", f"/notification-rules/{uuid4()}", rule)
