import pytest
from sqlalchemy import select

from formlane.core.database import db
from formlane.core.models import Base
from tests.support.api.images import upload_attachment
from tests.support.api.records import submit_record
from tests.support.api.responses import get_error

ACCOUNT_TABLE_NAMES = {"users", "auth_sessions", "avatars", "password_reset_codes", "pending_emails"}


@pytest.fixture
def admin(factory, workspace):
    return factory.create_member(workspace, factory.create_role(workspace, is_admin=True))


def get_url(actor):
    return f"/api/workspaces/{actor.membership.workspace_id}"


def transfer_ownership(actor, user):
    return actor.client.put(f"{get_url(actor)}/owner", json={"userId": user.id})


def delete_workspace(actor, name="Facilities"):
    return actor.client.delete(get_url(actor), query_string={"name": name})


def is_deleted_with_workspace(table):
    parent_tables = {key.column.table for key in table.foreign_keys if key.ondelete == "CASCADE"} - {table}
    return table.name == "workspaces" or any(map(is_deleted_with_workspace, parent_tables))


def test_admin_renames_the_workspace(admin):
    admin.client.patch(get_url(admin), json={"name": "Operations"})

    assert [workspace["name"] for workspace in admin.client.get("/api/workspaces").json] == ["Operations"]


def test_rename_requires_an_admin(factory, workspace):
    member = factory.create_member(workspace)

    assert get_error(member.client.patch(get_url(member), json={"name": "Operations"})) == (403, "forbidden")


def test_new_owner_has_admin_rights_in_any_role(factory, workspace, owner):
    member = factory.create_member(workspace)

    transfer_ownership(owner, member.user)

    current_member = member.client.get(f"{get_url(member)}/snapshot").json["currentMember"]
    assert (current_member["isOwner"], current_member["isAdmin"]) == (True, True)


def test_previous_owner_can_delete_their_account(owner, admin):
    transfer_ownership(owner, admin.user)

    assert owner.client.delete("/api/account").status_code == 204


def test_transfer_requires_the_owner(admin):
    assert get_error(transfer_ownership(admin, admin.user)) == (403, "forbidden")


def test_transfer_to_a_member_of_another_workspace_is_refused(factory, owner):
    outsider = factory.create_member(factory.create_workspace())

    assert get_error(transfer_ownership(owner, outsider.user)) == (403, "forbidden")


def test_deletion_requires_the_owner(admin):
    assert get_error(delete_workspace(admin)) == (403, "forbidden")


def test_deletion_requires_the_exact_name(owner):
    assert get_error(delete_workspace(owner, "facilities")) == (422, "workspace_name_mismatch")


def test_deletion_leaves_only_account_rows(app, factory, workspace, owner, admin):
    process = factory.create_process(workspace)
    factory.create_permission(admin.role, process)
    submit_record(owner, process, title="Taxi")
    upload_attachment(owner)
    transfer_ownership(owner, admin.user)

    delete_workspace(admin)

    with app.app_context():
        table_names = {table.name for table in Base.metadata.sorted_tables if db.session.execute(select(table)).first()}
    assert table_names == {"users", "auth_sessions"}


def test_every_workspace_table_has_a_cascading_foreign_key():
    table_names = {table.name for table in Base.metadata.sorted_tables if not is_deleted_with_workspace(table)}

    assert table_names == ACCOUNT_TABLE_NAMES


def test_deletion_removes_attachment_files(settings, workspace, owner):
    upload_attachment(owner)

    delete_workspace(owner)

    assert list(settings.attachment_directory.rglob(str(workspace.id))) == []


def test_deletion_keeps_other_workspaces(factory, owner):
    factory.create_member(factory.create_workspace("Warehouse"), user=owner.user)

    delete_workspace(owner)

    assert [workspace["name"] for workspace in owner.client.get("/api/workspaces").json] == ["Warehouse"]
