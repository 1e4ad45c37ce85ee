from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import select

from formlane.access.rules import Scope
from formlane.core.database import db
from formlane.core.models import Base
from tests.support.api.credentials import EMAIL, PASSWORD, sign_in
from tests.support.api.records import submit_record
from tests.support.api.responses import get_error


@pytest.fixture
def member(factory, workspace, user):
    return factory.create_member(workspace, user=user)


def upload_avatar(client):
    buffer = BytesIO()
    Image.new("RGB", (800, 800), "orange").save(buffer, "PNG")
    return client.put("/api/account/avatar", data=buffer.getvalue()).json["avatarUrl"]


def get_member_profile(reader, user):
    snapshot = reader.client.get(f"/api/workspaces/{reader.membership.workspace_id}/snapshot").json
    return next(profile for profile in snapshot["members"] if profile["userId"] == str(user.id))


def test_new_name_is_visible_to_other_members(member, owner):
    member.client.patch("/api/account", json={"displayName": " Maya Okafor "})

    assert get_member_profile(owner, member.user)["displayName"] == "Maya Okafor"


def test_avatar_is_served_reduced_to_other_members(member, owner):
    avatar_url = upload_avatar(member.client)

    image = Image.open(BytesIO(owner.client.get(avatar_url).data))

    assert (image.format, image.size) == ("JPEG", (384, 384))


def test_avatar_requires_a_token(client, member):
    assert get_error(client.get(upload_avatar(member.client))) == (401, "unauthorized")


def test_avatar_must_be_an_image(member):
    assert get_error(member.client.put("/api/account/avatar", data=b"<svg/>")) == (422, "image_invalid")


def test_replaced_avatar_is_deleted(member):
    previous_url = upload_avatar(member.client)

    upload_avatar(member.client)

    assert member.client.get(previous_url).status_code == 403


def test_deleting_the_avatar_clears_its_url(member):
    upload_avatar(member.client)

    assert member.client.delete("/api/account/avatar").json["avatarUrl"] is None


def test_account_deletion_revokes_every_session(factory, member):
    tablet = factory.create_client(member.user)

    member.client.delete("/api/account")

    assert (member.client.get("/api/account").status_code, tablet.get("/api/account").status_code) == (401, 401)


def test_deleted_account_cannot_sign_in(client, member):
    member.client.delete("/api/account")

    assert get_error(sign_in(client)) == (401, "invalid_credentials")


def test_account_deletion_erases_name_email_and_avatar_from_every_table(app, workspace, owner, member):
    invite = {"workspaceId": workspace.id, "roleId": member.role.id, "email": EMAIL}
    owner.client.post("/api/invites", json=invite)
    member.client.patch("/api/account", json={"displayName": "Okafor"})
    upload_avatar(member.client)

    member.client.delete("/api/account")

    with app.app_context():
        database_dump = repr([db.session.execute(select(table)).all() for table in Base.metadata.sorted_tables])
    assert [text for text in (EMAIL, "Okafor", "image/jpeg") if text in database_dump] == []


def test_deleted_account_remains_as_a_former_member(member, owner):
    member.client.delete("/api/account")

    profile = get_member_profile(owner, member.user)
    assert (profile["displayName"], profile["status"], profile["isDeleted"]) == ("Deleted user", "removed", True)


def test_records_of_a_deleted_account_are_kept(factory, workspace, member, owner):
    process = factory.create_process(workspace)
    factory.create_permission(member.role, process, create=True, read=Scope.OWN)
    record = submit_record(member, process, title="Taxi")

    member.client.delete("/api/account")

    assert owner.client.get(f"/api/records/{record['id']}").json["values"] == {"title": "Taxi"}


def test_email_of_a_deleted_account_can_register_again(client, member):
    member.client.delete("/api/account")

    response = client.post("/api/account", json={"email": EMAIL, "password": PASSWORD, "displayName": "Maya"})

    assert response.json["user"]["id"] != str(member.user.id)


def test_workspace_owner_cannot_delete_their_account(owner):
    assert get_error(owner.client.delete("/api/account")) == (409, "account_owns_workspaces")
