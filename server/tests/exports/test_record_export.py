import tracemalloc
from datetime import UTC, date, datetime

import pytest
import time_machine

from formlane.access.rules import Scope
from formlane.exports import service
from formlane.forms.definitions import FieldDef, FieldType
from formlane.workflows.definitions import Action, Transition
from tests.support.api.records import act_on_record, query_records, submit_record
from tests.support.api.spreadsheets import build_csv, export_csv_rows, import_file, post_export, read_worksheet
from tests.support.factory import EXPENSE_TRANSITIONS

ASSET_FIELDS = [
    FieldDef("tag", "Tag", FieldType.TEXT),
    FieldDef("kind", "Kind", FieldType.CHOICE, options=["Foam", "Halon"]),
    FieldDef("price", "Price", FieldType.NUMBER, currency="EUR"),
    FieldDef("serviced", "Serviced", FieldType.DATE),
]
ASSET_VALUES = {"tag": "007", "kind": "Halon", "price": -1234.5, "serviced": "2025-01-09"}
OLDEST_FIRST = {"by": "createdAt", "direction": "asc"}


@pytest.fixture
def assets(factory, workspace):
    return factory.create_process(workspace, ASSET_FIELDS, transitions=[Transition("manager", Action.APPROVE, "paid")])


def save_form(actor, process, fields):
    response = actor.client.put(f"/api/forms/{process.id}", json={"baseVersion": 1, "fields": fields})
    assert response.status_code == 200, response.json
    process.current_form_version_id = response.json["id"]


def pick_cells(rows, *headers):
    return [tuple(row[header] for header in headers) for row in rows]


def test_row_has_the_status_the_step_and_the_approvers(owner, team):
    record = submit_record(team.submitter, team.process, title="Flights", amount=800)
    act_on_record(team.director, act_on_record(team.manager, record))

    rows = export_csv_rows(owner)

    approvers = f"{team.manager.user.display_name}, {team.director.user.display_name}"
    assert pick_cells(rows, "Record", "Status", "Step", "Approved by", "Submitted by") == [
        ("EXP-1", "Done", "Paid", approvers, team.submitter.user.display_name)
    ]


def test_row_omits_an_approval_that_a_rejection_to_the_start_step_has_reset(factory, workspace, owner):
    transitions = [Transition("director", Action.REJECT, "manager"), *EXPENSE_TRANSITIONS]
    record = submit_record(owner, factory.create_process(workspace, transitions=transitions), amount=800)

    act_on_record(owner, act_on_record(owner, record), "reject")

    assert [row["Approved by"] for row in export_csv_rows(owner)] == [""]


def test_export_follows_the_filter_and_the_sort(owner, team):
    for title, amount in [("Taxi north", 30), ("Hotel", 20), ("Taxi south", 10)]:
        submit_record(team.submitter, team.process, title=title, amount=amount)

    sort = {"by": "field", "fieldKey": "amount", "direction": "asc"}
    rows = export_csv_rows(owner, filter={"searchText": "taxi"}, sort=sort)

    assert [row["Title"] for row in rows] == ["Taxi south", "Taxi north"]


def test_export_has_only_readable_records(owner, team):
    submit_record(owner, team.process, title="Other")
    submit_record(team.submitter, team.process, title="Own")

    assert [row["Title"] for row in export_csv_rows(team.submitter)] == ["Own"]


def test_old_row_stays_intact_after_an_option_and_a_field_are_removed(owner, assets):
    submit_record(owner, assets, **ASSET_VALUES)
    kind = {"key": "kind", "label": "Agent", "type": "choice", "options": ["Foam"]}
    save_form(owner, assets, [{"key": "site", "label": "Site", "type": "text"}, kind])
    submit_record(owner, assets, site="North", kind="Foam")

    rows = export_csv_rows(owner, sort=OLDEST_FIRST)

    assert pick_cells(rows, "Site", "Agent", "Tag") == [("", "Halon", "007"), ("North", "Foam", "")]


def test_amounts_in_different_currencies_have_separate_columns(owner, assets):
    submit_record(owner, assets, price=1)
    save_form(owner, assets, [{"key": "price", "label": "Price", "type": "number", "currency": "USD"}])
    submit_record(owner, assets, price=2)

    assert pick_cells(export_csv_rows(owner, sort=OLDEST_FIRST), "Price (EUR)", "Price (USD)") == [("1", ""), ("", "2")]


def test_hidden_field_has_neither_column_nor_value(team):
    submit_record(team.submitter, team.process, title="Flights", amount=98765)
    viewer = team.add_member(read=Scope.ALL, hidden_field_keys=["amount"])

    cells = [cell for row in read_worksheet(post_export(viewer, "xlsx")).values for cell in row]

    assert "Flights" in cells
    assert not {"Amount", 98765}.intersection(cells)


def test_shared_column_omits_the_values_of_the_process_that_hides_it(factory, workspace, owner, team):
    open_process = factory.create_process(workspace)
    viewer = team.add_member(read=Scope.ALL, hidden_field_keys=["amount"])
    factory.create_permission(viewer.role, open_process, read=Scope.ALL)
    submit_record(owner, team.process, amount=1)
    submit_record(owner, open_process, amount=2)

    assert [row["Amount"] for row in export_csv_rows(viewer, sort=OLDEST_FIRST)] == ["", "2"]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+1", "@SUM(A1)", " =1+1"])
def test_csv_escapes_text_that_a_spreadsheet_would_evaluate(owner, team, text):
    submit_record(owner, team.process, title=text)

    assert export_csv_rows(owner)[0]["Title"] == f"'{text}"


def test_csv_escapes_a_header(factory, workspace, owner):
    submit_record(owner, factory.create_process(workspace, [FieldDef("sum", "=1+1", FieldType.TEXT)]))

    assert "'=1+1" in export_csv_rows(owner)[0]


@pytest.mark.parametrize("text", ["=1+1", "{=A1}", "<b>bold</b>", "<r><t>x</t></r>", "007"])
def test_xlsx_stores_text_as_text(owner, team, text):
    submit_record(owner, team.process, title=text)

    cell = read_worksheet(post_export(owner, "xlsx"))["B2"]

    assert (cell.value, cell.data_type) == (text, "s")


def test_xlsx_stores_numbers_and_dates_with_their_types(owner, assets):
    submit_record(owner, assets, **ASSET_VALUES)

    sheet = read_worksheet(post_export(owner, "xlsx"))

    assert (sheet["D2"].value, sheet["E2"].value.date()) == (-1234.5, date(2025, 1, 9))


def test_german_csv_has_semicolons_and_decimal_commas(owner, assets):
    submit_record(owner, assets, **ASSET_VALUES)

    assert ";007;Halon;-1234,5;2025-01-09;" in post_export(owner, language="de").text


@pytest.mark.parametrize(("file_format", "language"), [("csv", "en"), ("csv", "de"), ("xlsx", "es")])
def test_exported_file_imports_to_the_same_values(owner, assets, file_format, language):
    submit_record(owner, assets, **ASSET_VALUES)

    import_file(owner, post_export(owner, file_format, language).data, assets)

    assert [record["values"] for record in query_records(owner)] == [ASSET_VALUES, ASSET_VALUES]


def test_times_are_in_the_requested_time_zone(owner, team):
    with time_machine.travel(datetime(2025, 1, 9, 23, 30, tzinfo=UTC), tick=False):
        submit_record(team.add_member(create=True), team.process)

    assert export_csv_rows(owner, timeZone="Europe/Berlin")[0]["Submitted"] == "2025-01-10 00:30:00"


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Europe", ""])
def test_unknown_time_zone_is_refused(owner, time_zone):
    assert list(post_export(owner, timeZone=time_zone).json["details"]["fields"]) == ["timeZone"]


def test_export_above_the_record_limit_is_refused(owner, team, monkeypatch):
    monkeypatch.setattr(service, "MAX_RECORD_COUNT", 0)
    submit_record(owner, team.process)

    assert post_export(owner).json["code"] == "export_too_large"


def measure_peak_byte_count(actor, file_format):
    tracemalloc.start()
    body = {"workspaceId": actor.membership.workspace_id, "format": file_format}
    with actor.client.post("/api/records/export", json=body):
        _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_byte_count


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_memory_stays_below_the_size_of_the_exported_text(owner, team, monkeypatch, file_format):
    monkeypatch.setattr(service, "FETCH_SIZE", 10)
    content = build_csv("Title,Amount", *(f"{number} {'x' * 9000},1" for number in range(400)))
    import_file(owner, content, team.process)
    post_export(owner, file_format, filter={"statuses": ["done"]})

    assert measure_peak_byte_count(owner, file_format) < len(content) / 2
