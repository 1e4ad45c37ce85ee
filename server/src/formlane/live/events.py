"""Events carry no data. A device answers one by pulling through the API, which applies its permissions."""

from enum import StrEnum
from uuid import UUID

from flask import current_app

from formlane.core.throttling import run_throttled_after_commit


class LiveEvent(StrEnum):
    RECORDS_CHANGED = "recordsChanged"
    # Anything in the workspace snapshot, or the dashboard's widgets.
    WORKSPACE_CHANGED = "workspaceChanged"
    NOTIFICATIONS_CHANGED = "notificationsChanged"


def get_workspace_room(workspace_id: UUID) -> str:
    return f"workspace:{workspace_id}"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_event(room: str, event: LiveEvent) -> None:
    current_app.extensions["live_event_publisher"].emit(event.value, data=None, to=room)


def publish_workspace_event(workspace_id: UUID, event: LiveEvent) -> None:
    """Send `event` to the workspace's connected members if the current transaction commits."""
    run_throttled_after_commit(emit_event, get_workspace_room(workspace_id), event)


def publish_user_event(user_id: UUID, event: LiveEvent) -> None:
    """Send `event` to the user's connected devices if the current transaction commits."""
    run_throttled_after_commit(emit_event, get_user_room(user_id), event)
