"""Flask-SocketIO's test client does not support a message queue, so these tests use a WebSocket and Redis."""

import json
import time
from contextlib import ExitStack
from threading import Thread

import pytest
import redis
import simple_websocket
from werkzeug.serving import make_server

from formlane.members.models import MembershipStatus
from tests.support.api.records import submit_record

# Socket.IO packet types
CONNECT = "40"
EVENT = "42"
CONNECT_ERROR = "44"
TIMEOUT_SECONDS = 10


@pytest.fixture
def connect_socket(app):
    """Return a function that connects with the given `auth` and returns the socket and the type of the reply."""
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()

    def connect(auth):
        socket = simple_websocket.Client.connect(f"ws://127.0.0.1:{server.port}/socket.io/?EIO=4&transport=websocket")
        exit_stack.callback(socket.close)
        socket.send(CONNECT + json.dumps(auth))
        _open_packet, reply = socket.receive(TIMEOUT_SECONDS), socket.receive(TIMEOUT_SECONDS)
        return socket, reply[:2]

    with ExitStack() as exit_stack:
        exit_stack.callback(server.shutdown)
        yield connect


def build_auth(factory, actor):
    return {"token": factory.create_token(actor.user), "workspaceId": str(actor.membership.workspace_id)}


def wait_until_subscribed(settings):
    """The server subscribes in a thread that its first connection starts."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    with redis.Redis.from_url(settings.redis_url) as client:
        while not client.pubsub_channels(f"{settings.redis_key_prefix}:socketio"):
            assert time.monotonic() < deadline, "The Socket.IO channel has no subscriber"
            time.sleep(0.01)


def test_record_write_sends_members_an_event_without_data(connect_socket, settings, factory, team):
    socket, _ = connect_socket(build_auth(factory, team.manager))
    wait_until_subscribed(settings)

    submit_record(team.submitter, team.process, title="Taxi")

    assert socket.receive(TIMEOUT_SECONDS) == EVENT + '["recordsChanged"]'


def test_record_write_sends_no_event_to_another_workspace(connect_socket, settings, factory, team):
    foreign_socket, _ = connect_socket(build_auth(factory, factory.create_owner(factory.create_workspace())))
    member_socket, _ = connect_socket(build_auth(factory, team.manager))
    wait_until_subscribed(settings)

    submit_record(team.submitter, team.process)

    assert member_socket.receive(TIMEOUT_SECONDS).startswith(EVENT)
    assert foreign_socket.receive(timeout=0.1) is None


@pytest.mark.parametrize("override", [{"token": None}, {"token": "not.a.token"}, {"workspaceId": "x"}], ids=str)
def test_malformed_credentials_are_refused(connect_socket, factory, owner, override):
    _, reply_type = connect_socket(build_auth(factory, owner) | override)

    assert reply_type == CONNECT_ERROR


def test_member_of_another_workspace_is_refused(connect_socket, factory, owner):
    _, reply_type = connect_socket(build_auth(factory, owner) | {"workspaceId": str(factory.create_workspace().id)})

    assert reply_type == CONNECT_ERROR


def test_removed_member_is_refused(connect_socket, factory, workspace):
    member = factory.create_member(workspace)
    member.membership.status = MembershipStatus.REMOVED
    factory.save_rows(member.membership)

    _, reply_type = connect_socket(build_auth(factory, member))

    assert reply_type == CONNECT_ERROR


def test_revoked_token_is_refused(connect_socket, app, factory, owner):
    auth = build_auth(factory, owner)
    app.test_client().post("/api/auth/signout", headers={"Authorization": f"Bearer {auth['token']}"})

    _, reply_type = connect_socket(auth)

    assert reply_type == CONNECT_ERROR
