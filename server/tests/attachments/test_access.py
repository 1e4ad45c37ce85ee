from uuid import uuid4

import pytest

from formlane.access.rules import Scope
from formlane.forms.definitions import FieldDef, FieldType
from tests.support.api.images import build_photo, get_attachment, put_attachment, upload_attachment
from tests.support.api.records import (
    build_create_change,
    build_update_change,
    send_change,
    submit_record,
    update_record,
)

FIELDS = [FieldDef("receipt", "Receipt", FieldType.PHOTO), FieldDef("passport", "Passport", FieldType.PHOTO)]


@pytest.fixture
def process(factory, workspace):
    return factory.create_process(workspace, FIELDS)


@pytest.fixture
def create_member(factory, workspace, process):
    def create_member_with_permission(**permission):
        member = factory.create_member(workspace)
        factory.create_permission(member.role, process, **permission)
        return member

    return create_member_with_permission


@pytest.fixture
def passport_id(owner):
    return upload_attachment(owner)


@pytest.fixture
def record(owner, process, passport_id):
    return submit_record(owner, process, passport=[passport_id])


@pytest.mark.usefixtures("record")
@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
class TestDownload:
    def test_reader_of_the_field_receives_the_image(self, create_member, passport_id, suffix):
        response = get_attachment(create_member(read=Scope.ALL), passport_id, suffix)

        assert (response.status_code, response.content_type) == (200, "image/jpeg")

    def test_response_is_not_cacheable(self, owner, passport_id, suffix):
        assert get_attachment(owner, passport_id, suffix).cache_control.no_store

    def test_attachment_of_a_hidden_field_is_unavailable(self, create_member, passport_id, suffix):
        reader = create_member(read=Scope.ALL, hidden_field_keys=["passport"])

        assert get_attachment(reader, passport_id, suffix).status_code == 403

    def test_attachment_of_an_unreadable_record_is_unavailable(self, create_member, passport_id, suffix):
        assert get_attachment(create_member(read=Scope.OWN), passport_id, suffix).status_code == 403

    def test_attachment_is_unavailable_outside_its_workspace(self, factory, passport_id, suffix):
        other_owner = factory.create_owner(factory.create_workspace())

        assert get_attachment(other_owner, passport_id, suffix).status_code == 403


def test_unlinked_attachment_is_unavailable_even_to_the_owner(create_member, owner):
    attachment_id = upload_attachment(create_member(create=True))

    assert get_attachment(owner, attachment_id).status_code == 403


def test_unknown_attachment_is_indistinguishable_from_a_forbidden_one(owner):
    assert get_attachment(owner, uuid4()).status_code == 403


def test_upload_requires_a_membership(factory, workspace):
    client = factory.create_client(factory.create_user())

    response = client.put(f"/api/attachments/{uuid4()}?workspaceId={workspace.id}", data=build_photo())

    assert response.status_code == 403


def test_upload_under_the_id_of_another_member_is_refused(create_member, passport_id):
    assert put_attachment(create_member(create=True), build_photo(), passport_id).status_code == 403


def test_change_reports_the_attachments_that_are_not_uploaded(owner, process, passport_id):
    missing_id = str(uuid4())

    error = send_change(owner, build_create_change(process, passport=[passport_id, missing_id]))["error"]

    assert (error["code"], error["details"]) == ("attachment_missing", {"attachmentIds": [missing_id]})


def test_unlinked_attachment_of_another_member_cannot_be_linked(create_member, process, passport_id):
    result = send_change(create_member(create=True), build_create_change(process, receipt=[passport_id]))

    assert result["error"]["code"] == "attachment_missing"


@pytest.mark.usefixtures("record")
def test_naming_an_attachment_in_another_record_grants_no_access(create_member, process, passport_id):
    member = create_member(create=True, read=Scope.OWN)

    result = send_change(member, build_create_change(process, receipt=[passport_id]))

    assert (result["status"], get_attachment(member, passport_id).status_code) == ("failed", 403)


def test_naming_a_hidden_attachment_in_a_visible_field_grants_no_access(create_member, record, passport_id):
    editor = create_member(read=Scope.ALL, edit=Scope.ALL, hidden_field_keys=["passport"])

    result = send_change(editor, build_update_change(record, receipt=[passport_id]))

    assert (result["status"], get_attachment(editor, passport_id).status_code) == ("failed", 403)


def test_one_attachment_cannot_fill_two_fields(owner, process, passport_id):
    result = send_change(owner, build_create_change(process, receipt=[passport_id], passport=[passport_id]))

    assert result["error"]["code"] == "validation_failed"


def test_editor_adds_a_photo_beside_that_of_another_member(create_member, owner, record, passport_id):
    editor = create_member(read=Scope.ALL, edit=Scope.ALL)
    added_id = upload_attachment(editor)

    update_record(editor, record, passport=[passport_id, added_id])

    assert get_attachment(owner, added_id).status_code == 200
