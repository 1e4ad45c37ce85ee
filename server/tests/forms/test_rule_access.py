import pytest

from tests.support.api.records import get_feed, get_record, post_query, submit_record, update_record
from tests.support.scenarios.claim_form import CLAIM_FIELDS, build_calculated_field, build_field, build_row, put_form


def hide_fields(owner, team, *keys):
    ids = {"processId": team.process.id, "roleId": team.submitter.role.id}
    permission = {**ids, "create": True, "read": "own", "edit": "own", "hiddenFieldKeys": keys}
    assert owner.client.put("/api/permissions", json=permission).status_code == 200


def get_submitter_form(team):
    return team.submitter.client.get(f"/api/forms/{team.process.id}")


def get_submitter_keys(team):
    return {field["key"] for field in get_submitter_form(team).json["fields"]}


def test_hiding_an_input_hides_every_field_calculated_from_it(owner, team):
    record = submit_record(team.submitter, team.process, items=[build_row(cost=5)], by_car=False)

    hide_fields(owner, team, "items")

    assert get_record(team.submitter, record)["values"] == {"by_car": False}


def test_calculated_field_added_later_is_hidden(owner, team):
    hide_fields(owner, team, "mileage")

    put_form(
        owner,
        team.process,
        [*CLAIM_FIELDS, build_calculated_field("tax", "multiply", "mileage", 0.2), build_field("tip")],
    )

    assert get_submitter_keys(team) & {"tax", "tip"} == {"tip"}


def test_field_that_becomes_calculated_from_a_hidden_one_resets_the_cache(owner, team):
    hide_fields(owner, team, "first_day")
    cursor = get_feed(team.submitter)["cursor"]

    put_form(
        owner,
        team.process,
        [*CLAIM_FIELDS[-2:], build_calculated_field("amount", "daysBetween", "first_day", "last_day")],
    )

    assert get_feed(team.submitter, cursor)["requiresCacheReset"]


def test_calculated_field_of_an_earlier_version_stays_hidden(owner, team):
    record = submit_record(team.submitter, team.process, items=[build_row(cost=5)])
    put_form(owner, team.process, [build_field("amount")])

    hide_fields(owner, team, "items")

    assert get_record(team.submitter, record)["values"] == {}


def test_unhiding_the_input_shows_the_calculated_field(owner, team):
    hide_fields(owner, team, "items")

    hide_fields(owner, team)

    assert "amount" in get_submitter_keys(team)


def test_sort_by_a_field_calculated_from_a_hidden_one_is_refused(owner, team):
    hide_fields(owner, team, "items")
    sort = {"by": "field", "fieldKey": "amount", "direction": "asc"}

    assert post_query(team.submitter, filter={"processIds": [team.process.id]}, sort=sort).status_code == 422


def test_hidden_calculated_field_follows_an_edit_of_its_visible_input(owner, team):
    record = submit_record(team.submitter, team.process, items=[build_row(cost=5)], by_car=True, mileage=1)
    hide_fields(owner, team, "items")

    update_record(team.submitter, record, mileage=2)

    assert get_record(owner, record)["values"]["amount"] == 7


@pytest.mark.parametrize("hidden_key", ["by_car", "first_day", "items"])
def test_form_does_not_name_a_hidden_key_that_a_rule_reads(owner, team, hidden_key):
    hide_fields(owner, team, hidden_key)

    response = get_submitter_form(team)

    assert response.status_code == 200
    assert hidden_key not in response.text


@pytest.mark.parametrize("by_car", [True, False])
@pytest.mark.parametrize("mileage", [7, None])
def test_outcome_of_an_edit_does_not_depend_on_a_hidden_condition(owner, team, by_car, mileage):
    record = submit_record(team.submitter, team.process, by_car=by_car, mileage=1)
    hide_fields(owner, team, "by_car")

    assert update_record(team.submitter, record, mileage=mileage)["values"].get("mileage") == mileage


def test_value_entered_under_a_hidden_condition_survives_an_unrelated_edit(owner, team):
    hide_fields(owner, team, "by_car")
    record = submit_record(team.submitter, team.process, mileage=7)

    edited_record = update_record(team.manager, record, first_day="2027-01-08", mileage=None)

    assert edited_record["values"]["mileage"] == 7


def test_check_against_a_hidden_field_does_not_block(owner, team):
    record = submit_record(team.submitter, team.process, first_day="2027-01-08")
    hide_fields(owner, team, "first_day")

    assert update_record(team.submitter, record, last_day="2027-01-01")["values"] == {"last_day": "2027-01-01"}
