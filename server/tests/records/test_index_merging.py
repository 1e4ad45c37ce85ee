from sqlalchemy import text

from formlane.core.database import db
from formlane.records.writes.storage import index_merging
from tests.support.api.records import submit_record


def merge_pending_pages(app):
    """Return the number of pages that the search index's pending list had."""
    with app.app_context():
        return db.session.scalar(text("SELECT gin_clean_pending_list('ix_records_search_text')"))


def test_single_change_stays_in_the_pending_list(app, team):
    merge_pending_pages(app)

    submit_record(team.submitter, team.process, title="Taxi")

    assert merge_pending_pages(app) == 1


def test_pending_list_is_merged_after_enough_changes(app, team, monkeypatch):
    monkeypatch.setattr(index_merging, "CHANGE_COUNT_PER_MERGE", 2)

    for _ in range(2):
        submit_record(team.submitter, team.process, title="Taxi")

    assert merge_pending_pages(app) == 0
