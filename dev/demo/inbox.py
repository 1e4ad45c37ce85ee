"""Delivers the demo's notifications, and leaves only the recent ones unread."""

from datetime import datetime, timedelta

from flask import Flask

from dev.demo.workspace import DemoWorkspace
from formlane.notifications.tasks import drain_outbox

UNREAD_PERIOD = timedelta(hours=12)


def fill_inboxes(app: Flask, workspace: DemoWorkspace, now: datetime) -> None:
    with app.app_context():
        drain_outbox()
    body = {"workspaceId": workspace.id, "createdUntil": (now - UNREAD_PERIOD).isoformat()}
    for account in workspace.accounts_by_username.values():
        account.send_request("POST", "/notifications/read", body)
