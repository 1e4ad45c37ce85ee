from dataclasses import replace

import pytest

from formlane.forms.schemas import FieldDefSchema
from formlane.workflows.definitions import StepField
from tests.support.api.records import (
    act_on_record,
    build_create_change,
    build_update_change,
    send_change,
    submit_record,
    update_record,
)
from tests.support.factory import build_expense_steps
from tests.support.scenarios.claim_form import CLAIM_FIELDS, build_row, get_field_errors


def test_sent_calculated_value_is_recomputed(team):
    record = submit_record(team.submitter, team.process, items=[build_row(cost=0.1), build_row(cost=0.2)], amount=1)

    assert record["values"]["amount"] == 0.3


def test_inactive_field_is_not_stored(team):
    assert submit_record(team.submitter, team.process, by_car=False, mileage=40)["values"] == {"by_car": False}


def test_edit_that_deactivates_a_field_clears_it(team):
    record = submit_record(team.submitter, team.process, by_car=True, mileage=40)

    assert update_record(team.submitter, record, by_car=False)["values"] == {"by_car": False}


def test_edit_that_activates_a_required_field_must_fill_it(team):
    record = submit_record(team.submitter, team.process)

    result = send_change(team.submitter, build_update_change(record, by_car=True))

    assert get_field_errors(result) == {"mileage": ["required"]}


def test_edit_may_activate_a_required_field_that_only_an_assignee_fills_in(factory, team):
    first_step, *other_steps = build_expense_steps(team.manager.role, team.director.role)
    steps = [replace(first_step, step_fields=[StepField("mileage", is_step_only=True)]), *other_steps]
    process = factory.create_process(team.workspace, FieldDefSchema(many=True).load(CLAIM_FIELDS), steps)
    factory.create_permission(team.submitter.role, process, create=True, read="own", edit="own")
    record = submit_record(team.submitter, process)

    assert update_record(team.submitter, record, by_car=True)["values"] == {"by_car": True}


def test_calculated_field_is_recomputed_after_a_merge_without_conflicting(team):
    record = submit_record(team.submitter, team.process, by_car=True, mileage=10)
    update_record(team.manager, record, mileage=20, amount=20)

    merged_record = update_record(team.submitter, record, items=[build_row(cost=5)], subtotal=5, amount=15)

    assert merged_record["values"]["amount"] == 25


def test_failed_check_refuses_a_submission(team):
    change = build_create_change(team.process, first_day="2027-01-08", last_day="2027-01-07")

    assert get_field_errors(send_change(team.submitter, change)) == {"last_day": ["checkFailed"]}


def test_check_applies_to_the_merged_values(team):
    record = submit_record(team.submitter, team.process, first_day="2027-01-01", last_day="2027-01-09")
    update_record(team.manager, record, last_day="2027-01-03")

    result = send_change(team.submitter, build_update_change(record, first_day="2027-01-05"))

    assert get_field_errors(result) == {"last_day": ["checkFailed"]}


def test_transition_reads_a_calculated_field(team):
    record = submit_record(team.submitter, team.process, items=[build_row(cost=300), build_row(cost=201)])

    assert act_on_record(team.manager, record)["currentStepId"] == "director"


@pytest.mark.parametrize("values", [{"items": [build_row(cost=6000)]}, {"mileage": 4000}, {"by_car": False}])
def test_inputs_of_a_locked_calculated_field_are_locked(team, values):
    record = submit_record(team.submitter, team.process, items=[build_row(cost=600)], by_car=True, mileage=1)
    approved_record = act_on_record(team.manager, record)

    result = send_change(team.manager, build_update_change(approved_record, **values))

    assert result["error"]["code"] == "field_locked"
