"""Values that name a user or an attachment."""

from uuid import uuid4

import pytest

from formlane.attachments.models import Attachment
from formlane.core.database import db
from formlane.forms.definitions import FieldDef, FieldType
from formlane.members.models import MembershipStatus
from tests.support.api.records import (
    build_create_change,
    build_update_change,
    query_records,
    send_change,
    send_changes,
    submit_record,
    update_record,
)
from tests.support.factory import EXPENSE_FIELDS
from tests.support.statements import capture_statements


@pytest.fixture
def process(factory, workspace):
    fields = [FieldDef("photos", "Photos", FieldType.PHOTO), FieldDef("contact", "Contact", FieldType.USER)]
    return factory.create_process(workspace, fields=EXPENSE_FIELDS + fields)


def create_upload(factory, actor):
    upload = Attachment(workspace_id=actor.membership.workspace_id, uploader_id=actor.user.id, content_type="image/png")
    return str(factory.save_rows(upload).id)


def get_linked_field_key(app, attachment_id):
    with app.app_context():
        return db.session.get_one(Attachment, attachment_id).field_key


def test_user_field_refuses_a_user_outside_the_workspace(factory, owner, process):
    result = send_change(owner, build_create_change(process, contact=str(factory.create_user().id)))

    assert (result["error"]["code"], result["error"]["details"]) == ("user_not_member", {"fieldKeys": ["contact"]})


def test_record_that_names_a_removed_member_stays_editable(factory, workspace, owner, process):
    contact = factory.create_member(workspace)
    record = submit_record(owner, process, contact=str(contact.user.id))
    contact.membership.status = MembershipStatus.REMOVED
    factory.save_rows(contact.membership)

    assert update_record(owner, record, title="Taxi")["values"] == {"contact": str(contact.user.id), "title": "Taxi"}


def test_photo_that_was_not_uploaded_is_reported_as_missing(owner, process):
    photo_id = str(uuid4())

    error = send_change(owner, build_create_change(process, photos=[photo_id]))["error"]

    assert (error["code"], error["details"]) == ("attachment_missing", {"attachmentIds": [photo_id]})


def test_submission_links_its_photo(app, factory, owner, process):
    photo_id = create_upload(factory, owner)

    submit_record(owner, process, photos=[photo_id])

    assert get_linked_field_key(app, photo_id) == "photos"


def test_conflicting_edit_links_no_photo(app, factory, owner, process):
    record = submit_record(owner, process, title="Taxi")
    update_record(owner, record, title="Train")
    photo_id = create_upload(factory, owner)

    send_change(owner, build_update_change(record, title="Bus", photos=[photo_id]))

    assert get_linked_field_key(app, photo_id) is None


def test_three_lost_responses_leave_one_record_one_photo_and_one_history_entry(factory, owner, process):
    photo_id = create_upload(factory, owner)
    change = build_create_change(process, photos=[photo_id])

    statuses = [send_change(owner, change)["status"] for _ in range(4)]

    (record,) = query_records(owner)
    assert statuses == ["applied"] * 4
    assert (record["values"]["photos"], len(record["history"])) == ([photo_id], 1)


def test_photos_added_on_two_devices_are_both_kept(factory, owner, process):
    record = submit_record(owner, process)
    first_id, second_id = create_upload(factory, owner), create_upload(factory, owner)
    update_record(owner, record, photos=[first_id])

    assert update_record(owner, record, photos=[second_id])["values"]["photos"] == [first_id, second_id]


def test_photos_of_a_batch_are_loaded_and_linked_with_one_statement_each(factory, owner, process):
    changes = [build_create_change(process, photos=[create_upload(factory, owner)]) for _ in range(10)]

    with capture_statements() as statements:
        send_changes(owner, *changes)

    assert len([statement for statement in statements if "attachments" in statement]) == 2
