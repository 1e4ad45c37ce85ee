from dataclasses import replace

from formlane.workflows.definitions import (
    Action,
    ActionOptions,
    Step,
    StepField,
    Transition,
)
from tests.support.api.public_forms import create_link, get_token
from tests.support.api.records import (
    act_on_record,
    build_action_change,
    build_create_change,
    build_update_change,
    send_change,
)
from tests.support.api.responses import request_snapshot
from tests.support.api.spreadsheets import preview_file
from tests.support.scenarios.approvals import FIELDS, get_action_error

STEP_FIELDS = [StepField("reference", required=True, is_step_only=True)]


def test_required_comment_cannot_be_blank(team):
    team.publish_process(action_options=[ActionOptions(Action.REJECT, requires_comment=True)])

    assert get_action_error(team.manager, team.submit_record(), "reject", comment=" ") == "comment_required"


def test_assignee_without_edit_permission_fills_in_a_step_field(team):
    team.publish_process(step_fields=STEP_FIELDS)

    record = act_on_record(team.manager, team.submit_record(), values={"reference": "A-1"})

    assert record["history"][-1]["valueChanges"] == [{"key": "reference", "oldValue": None, "newValue": "A-1"}]


def test_step_grants_no_write_to_other_fields(team):
    team.publish_process(step_fields=STEP_FIELDS)

    assert (
        get_action_error(team.manager, team.submit_record(), values={"reference": "A-1", "amount": 1})
        == "record_not_editable"
    )


def test_approval_needs_a_required_step_field(team):
    team.publish_process(step_fields=STEP_FIELDS)

    result = send_change(team.manager, build_action_change(team.submit_record()))

    assert list(result["error"]["details"]["fields"]) == ["payload.values.reference"]


def test_rejection_needs_no_step_field(team):
    team.publish_process(step_fields=STEP_FIELDS)

    assert act_on_record(team.manager, team.submit_record(), "reject")["status"] == "rejected"


def test_step_only_field_is_not_required_of_the_submitter(team):
    team.publish_process(fields=[*FIELDS[:-1], replace(FIELDS[-1], required=True)], step_fields=STEP_FIELDS)

    assert team.submit_record()["status"] == "open"


def test_submission_with_a_step_only_field_is_refused(team):
    team.publish_process(step_fields=STEP_FIELDS)

    assert send_change(team.submitter, build_create_change(team.process, reference="A-1"))["status"] == "failed"


def test_submitter_cannot_edit_a_step_only_field(team):
    team.publish_process(step_fields=STEP_FIELDS)
    record = act_on_record(team.manager, team.submit_record(), "returnToSubmitter", comment="No receipt")

    assert send_change(team.submitter, build_update_change(record, reference="A-1"))["error"]["code"] == "field_locked"


def test_hidden_step_field_is_not_required(team):
    team.publish_process(
        assignee_role_id=team.director.role.id, step_fields=STEP_FIELDS, director_hidden_keys=["reference"]
    )

    assert act_on_record(team.director, team.submit_record())["currentStepId"] == "director"


def test_snapshot_omits_a_hidden_step_field(team):
    team.publish_process(step_fields=STEP_FIELDS, director_hidden_keys=["reference"])

    assert "reference" not in request_snapshot(team.director).text


def test_step_field_that_an_earlier_condition_has_read_stays_locked(team):
    payment = Step("payment", "Payment", team.director.role.id, [Action.APPROVE], step_fields=[StepField("amount")])
    transitions = [
        Transition("manager", Action.APPROVE, "payment", "amount < 900"),
        Transition("payment", Action.APPROVE, "paid"),
    ]
    team.publish_process(extra_steps=[payment], transitions=transitions)
    record = act_on_record(team.manager, team.submit_record())

    assert (
        get_action_error(team.director, record, values={"amount": 4000}, baseValues={"amount": 800})
        == "record_not_editable"
    )


def test_step_field_that_only_its_own_step_reads_can_change_in_a_loop(team):
    transitions = [
        Transition("manager", Action.APPROVE, "manager", "amount > 500"),
        Transition("manager", Action.APPROVE, "paid"),
    ]
    team.publish_process(step_fields=[StepField("amount")], transitions=transitions)
    record = act_on_record(team.manager, team.submit_record())

    assert act_on_record(team.manager, record, values={"amount": 400}, baseValues={"amount": 800})["status"] == "done"


def test_form_without_a_published_step_field_is_refused(team):
    team.publish_process(step_fields=STEP_FIELDS)
    path = f"/api/forms/{team.process.id}"

    response = team.owner.client.put(
        path, json={"baseVersion": 1, "fields": team.owner.client.get(path).json["fields"][:-1]}
    )

    assert response.json["details"]["dependencies"] == [
        {"stepName": "Manager", "fieldKey": "reference", "option": None}
    ]


def test_public_form_omits_a_step_only_field(app, team):
    team.publish_process(step_fields=STEP_FIELDS)

    form = app.test_client().get(f"/api/public-forms/{get_token(create_link(team.owner, team.process))}").json

    assert [field["key"] for field in form["formVersion"]["fields"]] == ["title", "amount"]


def test_import_omits_a_step_only_field(team):
    team.publish_process(step_fields=STEP_FIELDS)

    preview = preview_file(team.owner, b"Title,Reference\nTaxi,A-1\n", team.process)

    assert preview["importableFieldKeys"] == ["title", "amount", "approver"]
