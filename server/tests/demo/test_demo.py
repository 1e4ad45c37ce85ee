from sqlalchemy import select

from dev.demo.load import load_demo_if_empty
from formlane.core.database import db
from formlane.records.models import Record
from formlane.workflows.definitions import RecordStatus


def list_record_statuses(app):
    with app.app_context():
        return set(db.session.scalars(select(Record.status)))


def test_demo_has_open_done_rejected_and_listed_records(app):
    load_demo_if_empty(app)

    assert list_record_statuses(app) == {
        RecordStatus.OPEN,
        RecordStatus.DONE,
        RecordStatus.REJECTED,
        RecordStatus.LISTED,
    }


def test_demo_is_not_loaded_into_a_database_with_an_account(app, factory):
    factory.create_user()

    load_demo_if_empty(app)

    assert list_record_statuses(app) == set()
