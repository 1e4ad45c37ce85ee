from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import pytest

from tests.support.api.responses import get_error
from tests.support.clock import advance_clock


@pytest.fixture
def role(factory, workspace):
    return factory.create_role(workspace, "Finance")


@pytest.fixture
def invite(owner, role):
    return create_invite(owner, role).json


@pytest.fixture
def invitee(factory):
    return factory.create_client(factory.create_user())


def create_invite(actor, role, **body):
    return actor.client.post("/api/invites", json={"workspaceId": role.workspace_id, "roleId": role.id, **body})


def accept_invite(client, invite_code):
    return client.post("/api/invites/accept", json={"inviteCode": invite_code})


def get_role_id(client, workspace):
    return client.get(f"/api/workspaces/{workspace.id}/snapshot").json["currentMember"]["roleId"]


def test_accepting_joins_the_workspace_in_the_invited_role(workspace, role, invite, invitee):
    response = accept_invite(invitee, invite["inviteCode"])

    assert response.json["id"] == str(workspace.id)
    assert get_role_id(invitee, workspace) == str(role.id)


def test_code_is_accepted_in_lower_case_with_spaces(invite, invitee):
    assert accept_invite(invitee, " ".join(invite["inviteCode"].lower())).status_code == 200


def test_code_is_single_use(factory, invite, invitee):
    accept_invite(factory.create_client(factory.create_user()), invite["inviteCode"])

    response = accept_invite(invitee, invite["inviteCode"])

    assert get_error(response) == (422, "invite_invalid")


def test_one_of_several_concurrent_requests_gets_the_invite(factory, invite):
    clients = [factory.create_client(factory.create_user()) for _ in range(4)]
    barrier = Barrier(len(clients))

    def accept_concurrently(client):
        barrier.wait()
        return accept_invite(client, invite["inviteCode"]).status_code

    with ThreadPoolExecutor(len(clients)) as executor:
        status_codes = sorted(executor.map(accept_concurrently, clients))

    assert status_codes == [200, 422, 422, 422]


def test_code_is_valid_on_day_14(invite, invitee):
    with advance_clock(timedelta(days=13, hours=23)):
        assert accept_invite(invitee, invite["inviteCode"]).status_code == 200


def test_code_expires_after_14_days(invite, invitee):
    with advance_clock(timedelta(days=14)):
        response = accept_invite(invitee, invite["inviteCode"])

    assert get_error(response) == (422, "invite_expired")


def test_revoked_code_is_refused(owner, invite, invitee):
    owner.client.delete(f"/api/invites/{invite['id']}")

    assert accept_invite(invitee, invite["inviteCode"]).json["code"] == "invite_invalid"


def test_code_of_an_archived_workspace_is_refused(factory, workspace, invite, invitee):
    workspace.archived = True
    factory.save_rows(workspace)

    assert accept_invite(invitee, invite["inviteCode"]).json["code"] == "invite_invalid"


def test_active_member_cannot_change_their_role_with_a_code(factory, workspace, invite):
    member = factory.create_member(workspace)

    response = accept_invite(member.client, invite["inviteCode"])

    assert get_error(response) == (409, "already_member")
    assert get_role_id(member.client, workspace) == str(member.role.id)


def test_refused_attempt_leaves_the_code_usable(owner, invite, invitee):
    accept_invite(owner.client, invite["inviteCode"])

    assert accept_invite(invitee, invite["inviteCode"]).status_code == 200


def test_removed_member_rejoins_in_the_role_of_the_new_invite(factory, workspace, owner, role):
    member = factory.create_member(workspace, owner.role)
    owner.client.delete(f"/api/members/{member.membership.id}")

    accept_invite(member.client, create_invite(owner, role).json["inviteCode"])

    assert get_role_id(member.client, workspace) == str(role.id)


def test_removal_of_a_former_owner_revokes_their_invites(factory, workspace, owner, invite):
    new_owner = factory.create_member(workspace)
    workspace.owner_id = new_owner.user.id
    factory.save_rows(workspace)

    new_owner.client.delete(f"/api/members/{owner.membership.id}")

    assert accept_invite(owner.client, invite["inviteCode"]).json["code"] == "invite_invalid"


def test_list_omits_accepted_invites(workspace, owner, role, invite, invitee):
    accept_invite(invitee, create_invite(owner, role).json["inviteCode"])

    assert owner.client.get(f"/api/invites?workspaceId={workspace.id}").json == [invite]


def test_revoking_cannot_delete_an_active_membership(factory, workspace, owner):
    member = factory.create_member(workspace)

    assert owner.client.delete(f"/api/invites/{member.membership.id}").status_code == 403


def test_invite_with_an_address_sends_the_code(owner, role, mailer):
    invite_code = create_invite(owner, role, email="new@example.com").json["inviteCode"]

    (email,) = mailer.sent_emails
    assert email.recipient == "new@example.com"
    assert invite_code in email.body


def test_invite_without_an_address_sends_no_email(owner, role, mailer):
    create_invite(owner, role)

    assert mailer.sent_emails == []


def test_malformed_address_is_refused(owner, role):
    response = create_invite(owner, role, email="new@")

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["email"])


def test_repeated_wrong_codes_are_rate_limited(invite, invitee):
    for _ in range(10):
        accept_invite(invitee, "AAAAAAAAAA")

    response = accept_invite(invitee, invite["inviteCode"])

    assert get_error(response) == (429, "rate_limited")


def test_rate_limit_of_one_user_does_not_block_another_at_the_same_address(factory, invite, invitee):
    other_client = factory.create_client(factory.create_user())
    for _ in range(11):
        accept_invite(other_client, "AAAAAAAAAA")

    assert accept_invite(invitee, invite["inviteCode"]).status_code == 200
