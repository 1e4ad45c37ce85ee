from uuid import uuid4

from formlane.forms.definitions import FieldDef, FieldType
from tests.support.api.records import query_records
from tests.support.api.spreadsheets import (
    build_csv,
    build_workbook,
    encode_workbook,
    import_file,
    post_preview,
    post_start,
    preview_file,
    put_import,
    upload_file,
)

EXPENSES = build_csv("Title,Amount", "Taxi,12.50")
AMBIGUOUS_DATES = build_csv("Tag,Serviced", "A1,01/02/2027")


def get_field_keys(preview):
    return [column["field"] and column["field"]["key"] for column in preview["columns"]]


def test_preview_shows_the_header_row_and_the_parsed_values(owner, team):
    preview = preview_file(owner, build_csv("Expenses,", "", "Title,Amount", "Taxi,€12.50"), team.process)

    assert preview["headerRowNumber"] == 3
    assert preview["sampleRows"] == [{"number": 4, "values": {"title": "Taxi", "amount": 12.5}}]


def test_preview_writes_no_record(owner, team):
    preview_file(owner, EXPENSES, team.process)

    assert query_records(owner) == []


def test_columns_match_fields_despite_case_order_and_unit(owner, team):
    preview = preview_file(owner, build_csv("AMOUNT (EUR),Cost centre,title ", "12,4100,Taxi"), team.process)

    assert get_field_keys(preview) == ["amount", None, "title"]


def test_chosen_column_takes_the_field_from_the_matching_one(owner, team):
    content = build_csv("Title,Purpose", "Mr,Taxi")

    preview = preview_file(owner, content, team.process, columnOverrides=[{"index": 1, "fieldKey": "title"}])

    assert get_field_keys(preview) == [None, "title"]


def test_two_columns_cannot_fill_one_field(owner, team):
    overrides = [{"index": 0, "fieldKey": "title"}, {"index": 1, "fieldKey": "title"}]

    response = post_preview(owner, upload_file(owner, EXPENSES, team.process), columnOverrides=overrides)

    assert list(response.json["details"]["fields"]) == ["columnOverrides.1.fieldKey"]


def test_chosen_type_replaces_the_suggested_one(owner):
    preview = preview_file(owner, EXPENSES, columnOverrides=[{"index": 1, "fieldType": "text"}])

    assert preview["sampleRows"][0]["values"]["amount"] == "12.50"


def test_chosen_header_row_replaces_the_detected_one(owner):
    preview = preview_file(owner, build_csv("Site,North", "Tag,Name", "A1,Pump"), headerRowNumber=2)

    assert get_field_keys(preview) == ["tag", "name"]


def test_longest_sheet_is_the_default(owner):
    workbook = build_workbook([["Tag"], ["A1"], ["A2"]])
    cover = workbook.create_sheet("Cover", index=0)
    cover["A1"], cover["A2"] = "Inventory", "January 2027"

    assert get_field_keys(preview_file(owner, encode_workbook(workbook))) == ["tag"]


def test_chosen_sheet_replaces_the_default_one(owner):
    workbook = build_workbook([["Tag"], ["A1"]])
    rooms = workbook.create_sheet("Rooms")
    rooms["A1"], rooms["A2"] = "Room", "Lobby"

    preview = preview_file(owner, encode_workbook(workbook), sheetName="Rooms")

    assert (preview["sheetNames"], get_field_keys(preview)) == (["Sheet", "Rooms"], ["room"])


def test_ambiguous_column_shows_both_interpretations(owner):
    column = preview_file(owner, AMBIGUOUS_DATES)["columns"][1]

    assert column["notation"] is None
    assert column["ambiguity"] == {
        "cellText": "01/02/2027",
        "interpretations": [
            {"notation": "dayFirst", "value": "2027-02-01"},
            {"notation": "monthFirst", "value": "2027-01-02"},
        ],
    }


def test_ambiguous_column_blocks_the_start(owner):
    response = post_start(owner, upload_file(owner, AMBIGUOUS_DATES), {"name": "Assets"})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["columnOverrides"])


def test_chosen_notation_resolves_an_ambiguous_column(owner):
    import_file(owner, AMBIGUOUS_DATES, columnOverrides=[{"index": 1, "notation": "monthFirst"}])

    assert query_records(owner)[0]["values"]["serviced"] == "2027-01-02"


def test_required_field_without_a_column_is_named(factory, workspace, owner):
    process = factory.create_process(workspace, [FieldDef("site", "Site", FieldType.TEXT, required=True)])

    assert preview_file(owner, EXPENSES, process)["missingFieldKeys"] == ["site"]


def test_preview_names_the_rows_that_would_be_rejected(owner, team):
    preview = preview_file(owner, build_csv("Title,Amount", "Taxi,12", "Hotel,a lot"), team.process)

    assert preview["rejectedRows"] == [
        {"number": 3, "issues": [{"code": "invalidNumber", "fieldLabel": "Amount", "cellText": "a lot", "limit": None}]}
    ]


def test_earlier_upload_that_was_not_started_is_not_reported(owner, team):
    upload_file(owner, EXPENSES, team.process)

    assert put_import(owner, EXPENSES, team.process).json["previouslyImportedAt"] is None


def test_upload_reports_an_earlier_import_of_the_same_file(owner, team):
    import_file(owner, EXPENSES, team.process)

    assert put_import(owner, EXPENSES, team.process).json["previouslyImportedAt"] is not None


def test_another_admin_cannot_reach_the_file(factory, workspace, owner):
    other_admin = factory.create_member(workspace, owner.role)

    assert post_preview(other_admin, upload_file(owner, EXPENSES)).status_code == 403


def test_repeated_upload_succeeds(owner):
    import_id = uuid4()

    status_codes = [put_import(owner, EXPENSES, import_id=import_id).status_code for _ in range(2)]

    assert status_codes == [200, 200]
