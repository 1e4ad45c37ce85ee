from dataclasses import replace
from types import SimpleNamespace
from uuid import UUID, uuid4

import pytest

from formlane.access.visitors import VISITOR_USER_ID
from formlane.forms.definitions import Calculation, CalculationOperator, FieldDef, FieldType
from formlane.workflows.definitions import Action, Transition
from tests.support.api.images import build_photo, get_attachment, upload_attachment
from tests.support.api.lookup_tables import create_lookup_table
from tests.support.api.public_forms import create_link, get_token, put_link
from tests.support.api.records import query_records, submit_record, update_record
from tests.support.api.spreadsheets import build_csv, export_csv_rows, import_file

FIELDS = [
    FieldDef("fault", "Fault", FieldType.TEXT, required=True),
    FieldDef("room", "Room", FieldType.CHOICE, options=["Lobby", "Kitchen"]),
    FieldDef("photos", "Photos", FieldType.PHOTO),
    FieldDef("technician", "Technician", FieldType.USER, required=True),
    FieldDef("cost", "Cost", FieldType.NUMBER, required=True),
    FieldDef("gross", "Gross", FieldType.NUMBER, calculation=Calculation(CalculationOperator.MULTIPLY, ["cost", 1.2])),
]


class Visitor:
    """A browser without a token that has opened `link`."""

    def __init__(self, app, process, link):
        self.client = app.test_client()
        self.form_version_id = process.current_form_version_id
        self.path = f"/api/public-forms/{get_token(link)}"

    def get_form(self):
        return self.client.get(self.path)

    def put_photo(self, attachment_id):
        return self.client.put(f"{self.path}/attachments/{attachment_id}", data=build_photo())

    def submit_form(self, submission_id=None, **values):
        body = {"formVersionId": self.form_version_id, "values": {"fault": "Leak", **values}}
        return self.client.put(f"{self.path}/submissions/{submission_id or uuid4()}", json=body)


@pytest.fixture
def process(factory, workspace):
    process = factory.create_process(workspace, FIELDS, transitions=[Transition("manager", Action.APPROVE, "paid")])
    factory.create_permission(factory.create_role(workspace), process, create=True, hidden_field_keys=["cost"])
    return process


@pytest.fixture
def link(owner, process):
    return create_link(owner, process)


@pytest.fixture
def visitor(app, process, link):
    return Visitor(app, process, link)


def list_values(actor):
    return [record["values"] for record in query_records(actor)]


def test_process_has_no_link_by_default(owner, process):
    assert owner.client.get(f"/api/processes/{process.id}/public-links").json["links"] == []


def test_link_is_under_the_public_url(settings, link):
    assert link["url"].startswith(f"{settings.public_url}/f/")


def test_repeated_request_returns_the_same_link(owner, process, link):
    assert put_link(owner, process, link["id"]).json["url"] == link["url"]


def test_draft_process_cannot_be_public(factory, workspace, owner):
    assert put_link(owner, factory.create_process(workspace, status="draft")).status_code == 422


def test_creating_and_revoking_a_link_are_in_the_security_log(workspace, owner, process, link):
    owner.client.delete(f"/api/processes/{process.id}/public-links/{link['id']}")

    events = owner.client.get(f"/api/security-events?workspaceId={workspace.id}").json["events"]

    assert [event["type"] for event in events] == ["publicLinkRevoked", "publicLinkCreated"]


def test_revoked_link_neither_opens_nor_accepts_a_record(owner, process, link, visitor):
    owner.client.delete(f"/api/processes/{process.id}/public-links/{link['id']}")

    responses = [visitor.get_form(), visitor.put_photo(uuid4()), visitor.submit_form()]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_archived_process_looks_like_an_unknown_link(owner, process, visitor):
    owner.client.post(f"/api/processes/{process.id}/archive")

    assert visitor.get_form().json == visitor.client.get(f"/api/public-forms/{uuid4()}").json


def test_form_omits_member_pickers_and_fields_hidden_from_any_role(visitor):
    fields = visitor.get_form().json["formVersion"]["fields"]

    assert [field["key"] for field in fields] == ["fault", "room", "photos"]


def test_form_names_no_member(owner, visitor):
    text = visitor.get_form().text

    assert str(owner.user.id) not in text
    assert owner.user.display_name not in text


def test_submission_becomes_a_record_of_the_visitor(owner, visitor):
    visitor.submit_form(room="Lobby")

    (record,) = query_records(owner)
    assert (record["submitterId"], record["values"]) == (str(VISITOR_USER_ID), {"fault": "Leak", "room": "Lobby"})


def test_visitor_receives_no_record(visitor):
    response = visitor.submit_form()

    assert (response.status_code, response.data) == (204, b"")


def test_export_names_the_submitter_as_a_visitor(owner, visitor):
    visitor.submit_form()

    assert export_csv_rows(owner)[0]["Submitted by"] == "Visitor"


def test_submission_is_validated(visitor):
    assert list(visitor.submit_form(fault="").json["details"]["fields"]) == ["payload.values.fault"]


def test_write_to_a_hidden_field_looks_like_a_write_to_an_unknown_one(visitor):
    assert visitor.submit_form(cost=1).text == visitor.submit_form(size=1).text.replace("size", "cost")


def test_repeated_submission_makes_one_record(owner, visitor):
    submission_id = uuid4()

    status_codes = [visitor.submit_form(submission_id).status_code for _ in range(3)]

    assert status_codes == [204, 204, 204]
    assert [len(record["history"]) for record in query_records(owner)] == [1]


def test_correction_after_a_lost_response_changes_the_same_record(owner, visitor):
    submission_id = uuid4()
    visitor.submit_form(submission_id, fault="Leak")

    visitor.submit_form(submission_id, fault="Leak under the sink")

    assert list_values(owner) == [{"fault": "Leak under the sink"}]


def test_correction_does_not_overwrite_the_edit_of_a_member(owner, visitor):
    submission_id = uuid4()
    visitor.submit_form(submission_id, fault="Leak")
    update_record(owner, query_records(owner)[0], fault="Burst pipe")

    response = visitor.submit_form(submission_id, fault="Small leak")

    assert (response.status_code, response.json["details"]) == (409, {})
    assert list_values(owner) == [{"fault": "Burst pipe"}]


def test_assignee_is_notified(app, owner):
    process = SimpleNamespace(id=import_file(owner, build_csv("Fault", "Draught"))["processId"])
    process.current_form_version_id = owner.client.get(f"/api/forms/{process.id}").json["id"]

    Visitor(app, process, create_link(owner, process)).submit_form(fault="Leak")

    inbox = owner.client.get(f"/api/notifications?workspaceId={owner.membership.workspace_id}").json
    assert [notification["text"] for notification in inbox["notifications"]] == ["Leak is waiting for you"]


def test_record_id_does_not_address_the_record_of_another_visitor(owner, visitor):
    visitor.submit_form(fault="First")

    visitor.submit_form(query_records(owner)[0]["id"], fault="Second")

    assert list_values(owner) == [{"fault": "Second"}, {"fault": "First"}]


def test_members_see_the_photo_of_a_visitor(owner, visitor):
    attachment_id = str(uuid4())
    visitor.put_photo(attachment_id)

    visitor.submit_form(photos=[attachment_id])

    assert get_attachment(owner, attachment_id).status_code == 200


def test_visitor_cannot_attach_the_upload_of_a_member(owner, visitor):
    assert visitor.submit_form(photos=[upload_attachment(owner)]).json["code"] == "attachment_missing"


def test_form_without_an_image_field_refuses_uploads(app, owner, team):
    visitor = Visitor(app, team.process, create_link(owner, team.process))

    assert visitor.put_photo(uuid4()).status_code == 403


def test_preset_replaces_the_value_of_the_visitor(app, owner, process):
    visitor = Visitor(app, process, create_link(owner, process, presetValues={"room": "Kitchen"}))

    visitor.submit_form(room="Lobby")

    assert list_values(owner) == [{"fault": "Leak", "room": "Kitchen"}]


def test_preset_of_a_private_field_is_written_and_not_shown(app, owner, process):
    visitor = Visitor(app, process, create_link(owner, process, presetValues={"technician": owner.user.id}))

    visitor.submit_form()

    assert visitor.get_form().json["presetValues"] == {}
    assert list_values(owner) == [{"fault": "Leak", "technician": str(owner.user.id)}]


@pytest.fixture
def asset(owner):
    return submit_record(owner, create_lookup_table(owner), tag="ZEBRA")


@pytest.fixture
def asset_process(factory, workspace, asset):
    field = FieldDef("asset", "Asset", FieldType.REFERENCE, lookup_table_id=UUID(asset["processId"]))
    return factory.create_process(workspace, [FIELDS[0], field])


def test_preset_reference_is_written_without_revealing_its_record(app, owner, asset, asset_process):
    visitor = Visitor(app, asset_process, create_link(owner, asset_process, presetValues={"asset": asset["id"]}))

    visitor.submit_form()

    assert not any(text in visitor.get_form().text for text in ["ZEBRA", asset["id"], asset["processId"]])
    assert list_values(owner) == [{"fault": "Leak", "asset": asset["id"]}]


def test_private_preset_does_not_discard_an_answer_that_the_form_asked_for(app, factory, workspace, owner):
    fields = [replace(FIELDS[0], visibility_condition="technician IS EMPTY"), FIELDS[3]]
    process = factory.create_process(workspace, fields)
    link = create_link(owner, process, presetValues={"technician": str(owner.user.id)})

    Visitor(app, process, link).submit_form()

    assert list_values(owner) == [{"fault": "Leak", "technician": str(owner.user.id)}]


def test_visitor_cannot_choose_a_referenced_record(app, owner, asset, asset_process):
    visitor = Visitor(app, asset_process, create_link(owner, asset_process))

    response = visitor.submit_form(asset=asset["id"])

    assert response.json["details"]["fields"] == {"payload.values.asset": ["unknownField"]}


@pytest.mark.parametrize("preset_values", [{"room": "Attic"}, {"floor": "2"}, {"photos": [str(uuid4())]}])
def test_invalid_preset_is_refused(owner, process, preset_values):
    assert put_link(owner, process, presetValues=preset_values).status_code == 422


def test_link_still_works_after_its_preset_field_is_removed(app, owner, process):
    link = create_link(owner, process, presetValues={"room": "Kitchen"})
    form = {"baseVersion": 1, "fields": [{"key": "fault", "label": "Fault", "type": "text"}]}
    process.current_form_version_id = owner.client.put(f"/api/forms/{process.id}", json=form).json["id"]

    Visitor(app, process, link).submit_form()

    assert list_values(owner) == [{"fault": "Leak"}]


def test_submissions_from_one_address_are_rate_limited(visitor):
    status_codes = [visitor.submit_form().status_code for _ in range(61)]

    assert status_codes == [204] * 60 + [429]
