from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from formlane.accounts.models import AuthSession, PasswordResetCode
from formlane.attachments.models import Attachment
from formlane.attachments.storage import ImageVariant, get_file_path, write_file
from formlane.core.database import db
from formlane.forms.definitions import FieldDef, FieldType
from formlane.maintenance.tasks import delete_expired_rows, delete_unused_files
from tests.support.api.images import get_attachment, upload_attachment
from tests.support.api.records import apply_change, build_comment_change, submit_record
from tests.support.clock import advance_clock


def run_cleanup_after(day_count):
    with advance_clock(timedelta(days=day_count)):
        delete_expired_rows.delay()
        delete_unused_files.delay()


def count_rows(app, model):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))


def write_file_without_row(app, workspace_id):
    attachment = Attachment(id=uuid4(), workspace_id=workspace_id)
    with app.app_context():
        write_file(attachment, ImageVariant.FULL, b"image")
        return get_file_path(attachment, ImageVariant.FULL)


@pytest.mark.parametrize(("day_count", "expected_count"), [(89, 1), (91, 0)])
def test_session_is_deleted_once_it_has_expired(app, owner, day_count, expected_count):
    run_cleanup_after(day_count)

    assert count_rows(app, AuthSession) == expected_count


@pytest.mark.parametrize(("day_count", "expected_count"), [(0, 1), (1, 0)])
def test_reset_code_is_deleted_once_it_has_expired(app, owner, day_count, expected_count):
    owner.client.post("/api/auth/password-reset", json={"email": owner.user.email})

    run_cleanup_after(day_count)

    assert count_rows(app, PasswordResetCode) == expected_count


@pytest.mark.parametrize(("day_count", "expected_count"), [(43, 1), (45, 0)])
def test_invite_is_deleted_30_days_after_its_expiry(workspace, owner, day_count, expected_count):
    owner.client.post("/api/invites", json={"workspaceId": workspace.id, "roleId": owner.role.id})

    run_cleanup_after(day_count)

    assert len(owner.client.get(f"/api/invites?workspaceId={workspace.id}").json) == expected_count


def test_change_retried_after_years_is_not_applied_again(factory, team):
    change = build_comment_change(submit_record(team.submitter, team.process)["id"])
    revision = apply_change(team.submitter, change)["revision"]

    run_cleanup_after(10 * 365)

    team.submitter.client = factory.create_client(team.submitter.user)
    assert apply_change(team.submitter, change)["revision"] == revision


@pytest.mark.parametrize(("day_count", "is_kept"), [(6, True), (8, False)])
def test_file_without_a_row_is_deleted_after_a_week(app, workspace, day_count, is_kept):
    path = write_file_without_row(app, workspace.id)

    run_cleanup_after(day_count)

    assert path.exists() is is_kept


def test_files_of_an_unknown_workspace_are_kept(app):
    path = write_file_without_row(app, workspace_id=uuid4())

    run_cleanup_after(8)

    assert path.exists()


def test_cleanup_deletes_an_attachment_that_is_unlinked_after_a_week(owner, settings):
    attachment_id = upload_attachment(owner)

    run_cleanup_after(day_count=8)

    assert get_attachment(owner, attachment_id).status_code == 403
    assert list(settings.attachment_directory.rglob(f"{attachment_id}*")) == []


def test_cleanup_retains_a_recent_upload(owner):
    attachment_id = upload_attachment(owner)

    run_cleanup_after(day_count=6)

    assert get_attachment(owner, attachment_id).status_code == 200


def test_cleanup_retains_a_linked_attachment(factory, workspace, owner):
    attachment_id = upload_attachment(owner)
    process = factory.create_process(workspace, [FieldDef("receipt", "Receipt", FieldType.PHOTO)])
    submit_record(owner, process, receipt=[attachment_id])

    run_cleanup_after(day_count=8)

    assert get_attachment(owner, attachment_id).status_code == 200
