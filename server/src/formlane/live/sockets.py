"""Accepts Socket.IO connections from signed-in members."""

from typing import Any, Literal

import marshmallow
from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio import RedisManager

from formlane.access.members import find_member
from formlane.accounts.authentication import authenticate_token
from formlane.core.errors import UnauthorizedError
from formlane.core.schemas import WorkspaceQuerySchema
from formlane.core.settings import Settings
from formlane.core.task_queue import REDIS_TIMEOUT_OPTIONS
from formlane.live.events import get_user_room, get_workspace_room

AsyncMode = Literal["threading", "gevent"]


class SocketCredentialsSchema(WorkspaceQuerySchema):
    token = marshmallow.fields.String(required=True)


def accept_connection(auth: Any = None) -> bool:
    """Join the rooms of the user and the workspace in `auth`. Returning False refuses the connection."""
    try:
        credentials = SocketCredentialsSchema().load(auth)
        claims = authenticate_token(credentials["token"])
    except (marshmallow.ValidationError, UnauthorizedError):
        return False
    member = find_member(credentials["workspace_id"], claims.user_id)
    if member is None:
        return False
    join_room(get_workspace_room(member.workspace_id))
    join_room(get_user_room(member.user_id))
    return True


def init_sockets(app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
    channel = f"{settings.redis_key_prefix}:socketio"
    # The subscriber below waits indefinitely, so publishing has its own connection with timeouts.
    app.extensions["live_event_publisher"] = RedisManager(
        settings.redis_url, channel, write_only=True, redis_options=dict(REDIS_TIMEOUT_OPTIONS)
    )
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode=async_mode,
        client_manager=RedisManager(settings.redis_url, channel),
        # Without HTTP polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        # The token is sent explicitly and there is no cookie, so a page on another origin gains nothing.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", accept_connection)
