"""Revision 0004 converts each record's state and history to the JSON of the API."""

from datetime import datetime

import msgspec
import pytest
from sqlalchemy import select, update

from formlane.access.rules import Scope
from formlane.records.models import Record
from tests.support.api.records import (
    act_on_record,
    apply_change,
    build_comment_change,
    get_record,
    query_records,
    submit_record,
    update_record,
)
from tests.support.migrations import open_migration

TIMESTAMP_KEYS = ["stepEnteredAt", "dueAt", "createdAt", "updatedAt"]


@pytest.fixture
def record(team, owner):
    """An open record whose history has a set value, a cleared value, an approval for another role and a comment."""
    record = submit_record(team.submitter, team.process, title='Café "Zürich"')
    record = update_record(team.submitter, record, title=None, amount=800.25)
    act_on_record(owner, record, comment="Within budget")
    return apply_change(team.submitter, build_comment_change(record["id"]))


def build_old_entry(entry):
    """Revision 0003 stored the attribute names, and omitted attributes that had their default."""
    attributes = msgspec.structs.asdict(entry)
    attributes["value_changes"] = [msgspec.structs.asdict(change) for change in entry.value_changes]
    return {name: value for name, value in attributes.items() if value not in (None, [])}


def revert_records(connection):
    for record_id, history in connection.execute(select(Record.id, Record.history)).all():
        old_history = [build_old_entry(entry) for entry in history]
        connection.execute(update(Record).where(Record.id == record_id).values(history=old_history))
    connection.exec_driver_sql("ALTER TABLE records DROP COLUMN state_json")


def repeat_migration(app):
    with open_migration(app, "0004") as (migration, connection):
        revert_records(connection)
        migration.upgrade()


def parse_timestamps(record):
    """PostgreSQL writes UTC as +00:00, and the server as Z."""
    return record | {key: datetime.fromisoformat(record[key]) for key in TIMESTAMP_KEYS if record[key]}


@pytest.mark.parametrize("hidden_field_keys", [[], ["amount"]], ids=["all fields", "hidden field"])
def test_list_is_equal_after_the_migration(app, team, record, hidden_field_keys):
    reader = team.add_member(read=Scope.ALL, hidden_field_keys=hidden_field_keys)
    submit_record(team.submitter, team.process)
    expected_records = list(map(parse_timestamps, query_records(reader)))

    repeat_migration(app)

    assert list(map(parse_timestamps, query_records(reader))) == expected_records


def test_detail_is_equal_after_the_migration(app, team, record):
    repeat_migration(app)

    assert get_record(team.submitter, record) == record


def test_action_extends_the_migrated_history(app, team, record):
    repeat_migration(app)

    assert act_on_record(team.director, record)["history"][:-1] == record["history"]
