from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from formlane.forms.definitions import Calculation, CalculationOperator, FieldDef, FieldType
from formlane.imports import chunks, tasks
from formlane.maintenance.tasks import IMPORT_UPLOAD_RETENTION, delete_expired_rows
from formlane.members.models import MembershipStatus
from formlane.outbox.service import claim_events
from formlane.security.models import Role
from tests.support.api.lookup_tables import create_lookup_table
from tests.support.api.records import query_records, submit_record
from tests.support.api.responses import get_snapshot
from tests.support.api.spreadsheets import (
    build_csv,
    get_import,
    import_file,
    list_rejected_rows,
    post_start,
    read_worksheet,
    upload_file,
)
from tests.support.clock import advance_clock

FIVE_EXPENSES = build_csv("Title,Amount", *(f"Taxi {number},{number}" for number in range(1, 6)))


@pytest.fixture(autouse=True)
def small_chunks(monkeypatch):
    monkeypatch.setattr(chunks, "CHUNK_ROW_COUNT", 2)


@pytest.fixture
def started_import_id(deferred_tasks, owner, team):
    """An import of five rows whose task has not run."""
    import_id = upload_file(owner, FIVE_EXPENSES, team.process)
    post_start(owner, import_id)
    return str(import_id)


@pytest.fixture
def import_cell(factory, workspace, owner):
    """Import `text` into a field of the given type. Return its value, or the code of its issue."""

    def import_text(text, field_type, **attributes):
        fields = [FieldDef("tag", "Tag", FieldType.TEXT), FieldDef("value", "Value", field_type, **attributes)]
        job = import_file(owner, build_csv("Tag;Value", f"A1;{text}"), factory.create_process(workspace, fields))
        if job["rejectedCount"]:
            return list_rejected_rows(owner, job)[0]["issues"][0]["code"]
        return query_records(owner)[0]["values"]["value"]

    return import_text


def list_values(actor):
    records = sorted(query_records(actor), key=lambda record: record["recordNumber"])
    return [record["values"] for record in records]


def test_rows_become_records_at_the_start_step(owner, team):
    job = import_file(owner, FIVE_EXPENSES, team.process)

    assert (job["status"], job["rowCount"], job["importedCount"]) == ("completed", 5, 5)
    assert [record["currentStepId"] for record in query_records(team.manager, myTasks=True)] == ["manager"] * 5


def test_byte_order_mark_and_leading_zeros_give_the_text_007(owner):
    import_file(owner, build_csv("tag,name", "007,Pump", encoding="utf-8-sig"))

    assert list_values(owner) == [{"tag": "007", "name": "Pump"}]


def test_title_of_a_new_process_skips_a_column_that_repeats_one_text(owner):
    import_file(owner, build_csv("Site,Tag,Room", "North,A1,Hall", "North,A2,Store", "North,A3,Yard"))

    (form_version,) = get_snapshot(owner)["formVersions"]
    assert form_version["titleFieldKey"] == "tag"


def test_dates_of_one_column_share_their_order(owner):
    import_file(owner, build_csv("Serviced", "15-01-2025", "09-01-2025"))

    assert list_values(owner) == [{"serviced": "2025-01-15"}, {"serviced": "2025-01-09"}]


def test_new_process_gets_the_suggested_fields(owner):
    job = import_file(owner, build_csv("Asset tag,Price,Serviced", "007,£12.50,2025-01-15"))

    fields = owner.client.get(f"/api/forms/{job['processId']}").json["fields"]
    assert [(field["key"], field["type"]) for field in fields] == [
        ("asset_tag", "text"),
        ("price", "number"),
        ("serviced", "date"),
    ]


def test_file_can_become_a_lookup_table(owner):
    job = post_start(owner, upload_file(owner, FIVE_EXPENSES), {"name": "Assets", "isLookupTable": True}).json

    assert [record["status"] for record in query_records(owner, processIds=[job["processId"]])] == ["listed"] * 5


@pytest.mark.parametrize(("is_private", "expected_count"), [(False, 5), (True, 0)])
def test_participant_reads_a_new_lookup_table_unless_it_is_private(
    factory, workspace, owner, is_private, expected_count
):
    role = factory.save_rows(Role(workspace_id=workspace.id, name="Participant", is_default_submitter=True))
    participant = factory.create_member(workspace, role)
    new_process = {"name": "Salaries", "isLookupTable": True, "isPrivate": is_private}

    job = post_start(owner, upload_file(owner, FIVE_EXPENSES), new_process).json

    assert len(query_records(participant, processIds=[job["processId"]])) == expected_count


@pytest.mark.parametrize(
    ("text", "field_type", "attributes", "expected"),
    [
        ("FOAM", FieldType.CHOICE, {"options": ["Foam"]}, "Foam"),
        ("foam, CO2", FieldType.CHOICE, {"options": ["CO2", "Foam"], "multiple": True}, ["Foam", "CO2"]),
        ("Water", FieldType.CHOICE, {"options": ["Foam"]}, "unknownOption"),
        ("Sí", FieldType.CHECKBOX, {}, True),
        ("maybe", FieldType.CHECKBOX, {}, "invalidCheckbox"),
        ("$12.50", FieldType.NUMBER, {"currency": "EUR"}, "unexpectedUnit"),
        ("120", FieldType.NUMBER, {"max": 100}, "tooLarge"),
        ("", FieldType.TEXT, {"required": True}, "required"),
        ("'=1+1", FieldType.TEXT, {}, "=1+1"),
        ("012345", FieldType.QR_VALUE, {}, "012345"),
        ("45666", FieldType.DATE, {}, "2025-01-09"),
        ("Nobody", FieldType.USER, {}, "unknownName"),
    ],
)
def test_cell_follows_the_rules_of_its_field(import_cell, text, field_type, attributes, expected):
    assert import_cell(text, field_type, **attributes) == expected


def test_calculated_field_ignores_its_column(import_cell):
    calculation = Calculation(CalculationOperator.ADD, [1, 2])

    assert import_cell("99", FieldType.NUMBER, required=True, calculation=calculation) == 3


def test_member_is_found_by_name(import_cell, owner):
    assert import_cell(owner.user.display_name.upper(), FieldType.USER) == str(owner.user.id)


def test_reference_is_found_by_title(import_cell, owner):
    assets = create_lookup_table(owner)
    asset = submit_record(owner, assets, tag="FE-007")

    assert import_cell("fe-007", FieldType.REFERENCE, lookup_table_id=assets.id) == asset["id"]


def test_reference_to_an_unreadable_record_looks_like_an_unknown_one(factory, workspace, owner):
    assets = create_lookup_table(owner)
    submit_record(owner, assets, tag="FE-007")
    process = factory.create_process(
        workspace, [FieldDef("asset", "Asset", FieldType.REFERENCE, lookup_table_id=assets.id)]
    )
    importer = factory.create_member(workspace)
    factory.create_permission(importer.role, process, admin=True)

    job = import_file(importer, build_csv("Asset", "FE-007", "FE-008"), process)

    assert [row["issues"][0]["code"] for row in list_rejected_rows(importer, job)] == ["unknownName", "unknownName"]


def test_name_of_two_members_is_rejected(import_cell, factory, workspace, owner):
    factory.create_member(workspace, user=factory.create_user(display_name=owner.user.display_name))

    assert import_cell(owner.user.display_name, FieldType.USER) == "ambiguousName"


def test_rejected_rows_are_listed_with_their_reasons(owner, team):
    lines = ["Title,Amount", "Taxi,12", "Hotel,a lot", "Title,Amount", "Dinner, Oslo,40", "Train,30", "Total,42"]

    job = import_file(owner, build_csv(*lines), team.process)

    assert (job["status"], job["importedCount"]) == ("completed", 2)
    assert [(row["number"], row["issues"][0]["code"]) for row in list_rejected_rows(owner, job)] == [
        (3, "invalidNumber"),
        (4, "repeatedHeader"),
        (5, "extraCells"),
        (7, "footerRow"),
    ]


def test_row_without_a_value_in_any_imported_column_creates_no_record(owner, team):
    job = import_file(owner, build_csv("Title,Amount,Remark", "Taxi,12,Paid", ",n/a,See above"), team.process)

    assert [(row["number"], row["issues"][0]["code"]) for row in list_rejected_rows(owner, job)] == [(3, "emptyRow")]


def test_rejected_rows_download_under_their_header(owner, team):
    job = import_file(owner, build_csv("Title,Amount", "Taxi,12", "Hotel,a lot"), team.process)

    response = owner.client.get(f"/api/imports/{job['id']}/rejected-rows/file", buffered=True)

    assert list(read_worksheet(response).values) == [("Title", "Amount"), ("Hotel", "a lot")]


def test_progress_advances_by_one_chunk(owner, started_import_id):
    tasks.run_import(started_import_id)

    job = get_import(owner, started_import_id)
    assert (job["status"], job["importedCount"], job["rowCount"]) == ("running", 2, 5)


def test_imported_rows_emit_no_notification_event(app, team, started_import_id):
    tasks.run_import(started_import_id)
    submitted_record = submit_record(team.submitter, team.process, title="Lunch")

    with app.app_context():
        assert [str(event.record_id) for event in claim_events(10)] == [submitted_record["id"]]


def test_repeated_start_creates_one_process_and_one_set_of_records(owner):
    import_id = upload_file(owner, FIVE_EXPENSES)

    process_ids = {post_start(owner, import_id, {"name": "Assets"}).json["processId"] for _ in range(2)}

    assert (len(process_ids), len(query_records(owner))) == (1, 5)


def test_concurrent_workers_import_each_row_once(owner, started_import_id):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(tasks.run_import, [started_import_id] * 16))

    assert [values["amount"] for values in list_values(owner)] == [1, 2, 3, 4, 5]


def test_job_whose_task_was_lost_is_resumed(app, owner, started_import_id, monkeypatch):
    tasks.run_import(started_import_id)
    monkeypatch.setitem(app.extensions["celery"].conf, "task_always_eager", True)

    with advance_clock(tasks.STALL_TIMEOUT * 2):
        tasks.resume_stalled_imports()

    assert len(query_records(owner)) == 5


def test_job_that_never_advances_fails(owner, started_import_id):
    for attempt_number in range(1, tasks.MAX_RETRY_COUNT + 2):
        with advance_clock(tasks.STALL_TIMEOUT * 2 * attempt_number):
            tasks.resume_stalled_imports()

    assert get_import(owner, started_import_id)["status"] == "failed"


def test_archiving_the_process_stops_the_job(owner, team, started_import_id):
    owner.client.post(f"/api/processes/{team.process.id}/archive")

    tasks.run_import(started_import_id)

    job = get_import(owner, started_import_id)
    assert (job["status"], job["errorCode"], job["importedCount"]) == ("failed", "process_archived", 0)


def test_failed_job_continues_after_its_last_chunk(app, owner, team, started_import_id, monkeypatch):
    tasks.run_import(started_import_id)
    owner.client.post(f"/api/processes/{team.process.id}/archive")
    tasks.run_import(started_import_id)
    owner.client.post(f"/api/processes/{team.process.id}/restore")
    monkeypatch.setitem(app.extensions["celery"].conf, "task_always_eager", True)

    post_start(owner, started_import_id)

    assert [values["amount"] for values in list_values(owner)] == [1, 2, 3, 4, 5]


def test_removing_the_importer_stops_the_job(deferred_tasks, factory, owner, team):
    importer = team.add_member(admin=True)
    import_id = upload_file(importer, FIVE_EXPENSES, team.process)
    post_start(importer, import_id)
    importer.membership.status = MembershipStatus.REMOVED
    factory.save_rows(importer.membership)

    tasks.run_import(str(import_id))

    assert query_records(owner) == []


def test_abandoned_upload_expires_before_a_result(owner, team):
    abandoned_id = upload_file(owner, FIVE_EXPENSES)
    finished_id = import_file(owner, FIVE_EXPENSES, team.process)["id"]

    with advance_clock(IMPORT_UPLOAD_RETENTION + timedelta(hours=1)):
        delete_expired_rows()

    assert get_import(owner, abandoned_id)["code"] == "forbidden"
    assert get_import(owner, finished_id)["status"] == "completed"
