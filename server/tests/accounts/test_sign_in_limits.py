from tests.support.api.credentials import EMAIL, sign_in
from tests.support.api.responses import get_error


def fail_sign_in(client, attempt_count, email=EMAIL):
    for attempt_index in range(attempt_count):
        sign_in(client, email, "incorrect", environ_base={"REMOTE_ADDR": f"192.0.2.{attempt_index}"})


def test_ten_failures_from_any_addresses_block_the_account(client, user):
    fail_sign_in(client, 10)

    assert get_error(sign_in(client)) == (429, "rate_limited")


def test_nine_failures_do_not_block_the_account(client, user):
    fail_sign_in(client, 9)

    assert sign_in(client).status_code == 200


def test_spellings_of_one_email_share_a_counter(client, user):
    fail_sign_in(client, 10, f" {EMAIL.upper()}")

    assert sign_in(client).status_code == 429


def test_blocked_account_does_not_block_its_client_address(client, user):
    for _ in range(11):
        sign_in(client, password="incorrect")

    assert sign_in(client, "colleague@example.com").status_code == 401


def test_successful_sign_ins_are_not_counted(client, user):
    assert {sign_in(client).status_code for _ in range(15)} == {200}
