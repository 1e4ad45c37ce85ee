from datetime import timedelta

import pytest

from formlane.core.clock import get_current_time
from tests.support.api.credentials import EMAIL, PASSWORD, sign_in
from tests.support.api.records import post_query
from tests.support.api.responses import get_error


def create_account(client, **overrides):
    return client.post("/api/account", json={"email": EMAIL, "password": PASSWORD, "displayName": "Maya"} | overrides)


def test_new_account_is_signed_in_and_has_no_workspace(client):
    token = create_account(client).json["token"]

    response = client.get("/api/workspaces", headers={"Authorization": f"Bearer {token}"})

    assert response.json == []


def test_new_account_can_sign_in_with_its_password(client):
    created_user = create_account(client).json["user"]

    assert sign_in(client).json["user"] == created_user


def test_email_is_unique_in_any_letter_case(client, user):
    assert get_error(create_account(client, email=EMAIL.upper())) == (409, "email_taken")


@pytest.mark.parametrize(
    ("key", "value"),
    [("email", "maya"), ("email", 7), ("password", "7 chars"), ("password", "x" * 129), ("displayName", "  ")],
)
def test_invalid_account_input_names_the_field(client, key, value):
    response = create_account(client, **{key: value})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, [key])


def test_sign_in_ignores_case_and_whitespace_in_the_email(client, user):
    assert sign_in(client, email=f" {EMAIL.upper()} ").json["user"]["id"] == str(user.id)


def test_incorrect_password_is_refused(client, user):
    assert get_error(sign_in(client, password="incorrect")) == (401, "invalid_credentials")


def test_unknown_email_gets_the_response_of_an_incorrect_password(client, user):
    assert sign_in(client, email="nobody@example.com").json == sign_in(client, password="incorrect").json


@pytest.mark.parametrize("body", [b"", b"\xff", b'{"email": "\\ud800"}', b"[" * 100_000], ids=range(4))
def test_malformed_sign_in_body_is_an_invalid_request(client, body):
    assert get_error(client.post("/api/auth/session", data=body)) == (400, "invalid_request")


def test_malformed_token_is_unauthorized(client):
    assert get_error(client.get("/api/account", headers={"Authorization": "Bearer x"})) == (401, "unauthorized")


def test_sign_out_revokes_only_its_own_session(factory, user):
    phone, tablet = factory.create_client(user), factory.create_client(user)

    phone.post("/api/auth/signout")

    assert (phone.get("/api/account").status_code, tablet.get("/api/account").status_code) == (401, 200)


def test_token_that_was_verified_before_sign_out_is_refused_after_it(factory, user):
    client = factory.create_client(user)
    client.get("/api/account")

    client.post("/api/auth/signout")

    assert client.get("/api/account").status_code == 401


def test_session_expires_after_90_idle_days(factory, user, time_machine):
    phone = factory.create_client(user)

    time_machine.move_to(get_current_time() + timedelta(days=91))

    assert get_error(phone.get("/api/account")) == (401, "unauthorized")


def test_session_in_use_does_not_expire(factory, user, time_machine):
    phone = factory.create_client(user)
    time_machine.move_to(get_current_time() + timedelta(days=80))
    phone.get("/api/account")

    time_machine.shift(timedelta(days=80))

    assert phone.get("/api/account").status_code == 200


def test_request_without_a_transaction_restarts_the_idle_timeout(owner, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=80))
    post_query(owner)

    time_machine.shift(timedelta(days=80))

    assert post_query(owner).status_code == 200
