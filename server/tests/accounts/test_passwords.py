import re
from datetime import timedelta

import pytest

from formlane.core.clock import get_current_time
from tests.support.api.credentials import EMAIL, NEW_PASSWORD, PASSWORD, sign_in
from tests.support.api.responses import get_error


def request_reset(client, email=EMAIL, **options):
    return client.post("/api/auth/password-reset", json={"email": email}, **options)


def request_reset_code(client, mailer):
    request_reset(client)
    return re.search(r"\d{8}", mailer.sent_emails[-1].body)[0]


def reset_password(client, code, email=EMAIL):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/api/auth/password-reset/confirm", json=body)


def change_password(client, current_password=PASSWORD):
    return client.put("/api/account/password", json={"currentPassword": current_password, "newPassword": NEW_PASSWORD})


@pytest.fixture
def code(client, mailer, user):
    return request_reset_code(client, mailer)


def test_reset_replaces_the_password(client, code):
    reset_password(client, code)

    assert (sign_in(client).status_code, sign_in(client, password=NEW_PASSWORD).status_code) == (401, 200)


def test_reset_signs_in(client, code):
    token = reset_password(client, code).json["token"]

    assert client.get("/api/account", headers={"Authorization": f"Bearer {token}"}).json["email"] == EMAIL


def test_reset_revokes_existing_sessions(factory, client, user, code):
    phone = factory.create_client(user)

    reset_password(client, code)

    assert phone.get("/api/account").status_code == 401


def test_reset_code_is_single_use(client, code):
    reset_password(client, code)

    assert get_error(reset_password(client, code)) == (422, "reset_code_invalid")


def test_reset_code_expires_after_30_minutes(client, code, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=31))

    assert get_error(reset_password(client, code)) == (422, "reset_code_invalid")


def test_new_reset_code_replaces_the_previous_one(client, mailer, code):
    new_code = request_reset_code(client, mailer)

    assert (reset_password(client, code).status_code, reset_password(client, new_code).status_code) == (422, 200)


def test_reset_code_is_invalid_for_another_account(factory, client, code):
    other_user = factory.create_user()

    assert get_error(reset_password(client, code, other_user.email)) == (422, "reset_code_invalid")


def test_reset_request_for_an_unknown_address_succeeds_without_an_email(client, mailer):
    response = request_reset(client, "nobody@example.com")

    assert (response.status_code, mailer.sent_emails) == (204, [])


@pytest.mark.parametrize(
    ("language", "expected_word"), [("de-AT", "Passwort"), ("es", "contraseña"), ("fr", "password")]
)
def test_reset_email_uses_the_request_language(client, mailer, user, language, expected_word):
    request_reset(client, headers={"Accept-Language": language})

    assert expected_word in mailer.sent_emails[0].subject


def test_reset_requests_are_limited_to_five_per_address(client, mailer, user):
    for _ in range(6):
        response = request_reset(client)

    assert (response.status_code, len(mailer.sent_emails)) == (429, 5)


def test_ten_incorrect_codes_block_the_correct_one(client, code):
    for _ in range(10):
        reset_password(client, "0")

    assert get_error(reset_password(client, code)) == (429, "rate_limited")


def test_password_change_replaces_the_password(factory, client, user):
    change_password(factory.create_client(user))

    assert (sign_in(client).status_code, sign_in(client, password=NEW_PASSWORD).status_code) == (401, 200)


def test_password_change_revokes_only_other_sessions(factory, user):
    phone, tablet = factory.create_client(user), factory.create_client(user)

    change_password(phone)

    assert (phone.get("/api/account").status_code, tablet.get("/api/account").status_code) == (200, 401)


def test_password_change_requires_the_current_password(factory, user):
    assert get_error(change_password(factory.create_client(user), "incorrect")) == (422, "password_incorrect")


def test_ten_incorrect_current_passwords_block_the_change(factory, user):
    phone = factory.create_client(user)
    for _ in range(10):
        change_password(phone, "incorrect")

    assert get_error(change_password(phone)) == (429, "rate_limited")
