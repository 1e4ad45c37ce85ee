import pytest

from formlane.core.languages import DEFAULT_LOCALE
from formlane.forms.field_types import format_value, merge_value
from formlane.forms.field_types.base import MergeResult
from formlane.forms.format_context import FormatContext
from formlane.forms.schemas import FieldDefSchema
from formlane.forms.validation import validate_value
from tests.support.api.images import get_attachment, upload_attachment
from tests.support.api.records import (
    build_create_change,
    build_update_change,
    search_workspace,
    send_change,
    submit_record,
    update_record,
)
from tests.support.scenarios.claim_form import CLAIM_FIELDS, build_row, edit_row, get_field_errors

TABLE = FieldDefSchema().load(CLAIM_FIELDS[0])
TAXI = build_row(name="Taxi", cost=20)
HOTEL = build_row(name="Hotel", cost=90)
LUNCH = build_row(name="Lunch", cost=12)


@pytest.mark.parametrize(
    ("local", "remote", "expected"),
    [
        pytest.param([TAXI, LUNCH], [TAXI, HOTEL], [TAXI, HOTEL, LUNCH], id="both add a row"),
        pytest.param([TAXI, LUNCH], [TAXI, LUNCH], [TAXI, LUNCH], id="both add the same row"),
        pytest.param(None, [TAXI, HOTEL], [HOTEL], id="local removal and remote addition"),
        pytest.param([TAXI, LUNCH], None, [LUNCH], id="local addition and remote removal"),
        pytest.param(
            [edit_row(TAXI, cost=25)],
            [HOTEL, edit_row(TAXI, name="Cab")],
            [HOTEL, edit_row(TAXI, name="Cab", cost=25)],
            id="different cells of one row",
        ),
    ],
)
def test_rows_merge_by_id(local, remote, expected):
    assert merge_value(TABLE, [TAXI], local, remote) == MergeResult(expected)


@pytest.mark.parametrize(
    ("local", "remote"),
    [
        pytest.param([edit_row(TAXI, cost=25)], [edit_row(TAXI, cost=30)], id="the same cell"),
        pytest.param([], [edit_row(TAXI, cost=30)], id="local removal of an edited row"),
        pytest.param([edit_row(TAXI, cost=25)], [], id="local edit of a removed row"),
        pytest.param([TAXI, LUNCH], [TAXI, *(build_row(cost=1) for _ in range(199))], id="more than 200 rows"),
    ],
)
def test_conflicting_edit_keeps_the_remote_rows(local, remote):
    assert merge_value(TABLE, [TAXI], local, remote) == MergeResult(remote, has_conflict=True)


def test_either_resolution_of_a_conflict_keeps_the_other_edits(team):
    record = submit_record(team.submitter, team.process, items=[TAXI])
    update_record(team.manager, record, items=[edit_row(TAXI, cost=30), HOTEL])

    result = send_change(team.submitter, build_update_change(record, items=[edit_row(TAXI, cost=25), LUNCH]))

    assert [field["mergedValues"] for field in result["conflict"]["fields"]] == [
        {"local": [edit_row(TAXI, cost=25), LUNCH, HOTEL], "remote": [edit_row(TAXI, cost=30), HOTEL, LUNCH]}
    ]


def test_200_rows_are_accepted(team):
    record = submit_record(team.submitter, team.process, items=[build_row(cost=0.01) for _ in range(200)])

    assert record["values"]["amount"] == 2


def test_error_for_201_rows_names_the_limit(team):
    change = build_create_change(team.process, items=[build_row(cost=1) for _ in range(201)])

    assert get_field_errors(send_change(team.submitter, change)) == {"items": ["tooManyRows (limit=200)"]}


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ([TAXI, build_row(name="Hotel")], "required at 1.values.cost"),
        ([build_row(cost=1, tip=2)], "unknownField at 0.values.tip"),
        ([{"id": "1", "values": {"cost": 1}}], "invalidType"),
        ([{"id": TAXI["id"], "values": [1]}], "invalidType"),
    ],
)
def test_invalid_row_is_refused(rows, expected_message):
    assert validate_value(TABLE, rows).message == expected_message


def test_table_is_formatted_as_one_line_for_each_row():
    assert (
        format_value(TABLE, [TAXI, HOTEL], FormatContext(DEFAULT_LOCALE))
        == "name: Taxi, cost: 20\nname: Hotel, cost: 90"
    )


def test_search_matches_a_text_cell(team):
    submit_record(team.submitter, team.process, items=[TAXI, HOTEL])
    submit_record(team.submitter, team.process, items=[LUNCH])

    assert len(search_workspace(team.manager, "hote")["records"]) == 1


@pytest.mark.parametrize(("hidden_keys", "expected_status"), [([], 200), (["items"], 403)])
def test_photo_of_a_row_is_readable_with_its_table(team, hidden_keys, expected_status):
    attachment_id = upload_attachment(team.submitter)
    submit_record(team.submitter, team.process, items=[edit_row(TAXI, receipt=[attachment_id])])
    reader = team.add_member(read="all", hidden_field_keys=hidden_keys)

    assert get_attachment(reader, attachment_id).status_code == expected_status
