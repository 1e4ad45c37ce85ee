"""The lookups that a large table needs must find the same records as a plain search."""

from datetime import timedelta
from itertools import cycle

import pytest
from sqlalchemy import func, select, text

from formlane.access.rules import Scope
from formlane.core.database import db
from formlane.records.models import Record
from formlane.search import plans
from formlane.search.estimates import estimate_record_count
from formlane.search.predicates import build_text_predicate
from tests.support.api.records import (
    apply_change,
    build_create_change,
    load_all_pages,
    query_records,
    search_titles,
    submit_record,
    submit_titles,
)
from tests.support.clock import advance_clock


def set_phrase_estimates(monkeypatch, candidate_count, scope_count):
    """Plan each phrase as a rare one in a table of 1,000 records. A scan reads `candidate_count` records."""
    estimates = cycle([candidate_count, 1000, 0, scope_count])
    monkeypatch.setattr(plans, "estimate_record_count", lambda *_predicates: next(estimates))
    monkeypatch.setattr(plans, "MAX_CANDIDATE_COUNT", 0)
    monkeypatch.setattr(plans, "SCANNED_RECORDS_PER_CANDIDATE", 1)


def test_estimate_follows_the_statistics(app, team):
    submit_titles(team.submitter, team.process, ["Taxi", "Hotel"] * 100)

    with app.app_context():
        db.session.execute(text("ANALYZE records"))
        estimate = estimate_record_count(build_text_predicate("taxi"))

    assert estimate == pytest.approx(100, rel=0.1)


@pytest.mark.parametrize("title", ["zq", "azqa", "zq7", "zq a", "zq-a", "zq_", "zq\x01", "zq€", "zqж", "zq東"])
def test_indexes_find_two_letters_before_any_character(app, team, title):
    submit_titles(team.submitter, team.process, [title, "z q", "Ёлка"])

    with app.app_context():
        db.session.execute(text("SET LOCAL enable_seqscan = off"))
        match_count = db.session.scalar(select(func.count(Record.id)).where(plans.find_pair_lookup("zq")))

    assert match_count == 1


def test_two_letters_are_found_at_the_end_of_an_id(team):
    change = build_create_change(team.process, title="Taxi") | {"entityId": "00000000-0000-4000-8000-0000000000fb"}
    apply_change(team.submitter, change)

    assert search_titles(team.submitter, "fb") == ["Taxi"]


def test_long_number_needs_its_prefix(team):
    submit_titles(team.submitter, team.process, ["See PO-12345", "INV-1234", "PO 1234"])

    assert search_titles(team.submitter, "po-1234") == ["See PO-12345"]


@pytest.mark.parametrize("query", ["xi", "po-1234"])
def test_two_letters_and_long_numbers_do_not_match_a_hidden_field(team, query):
    reader = team.add_member(read=Scope.ALL, hidden_field_keys=["title"])
    submit_titles(team.submitter, team.process, ["Taxi PO-1234"])

    assert (search_titles(team.manager, query), search_titles(reader, query)) == (["Taxi PO-1234"], [])


@pytest.mark.parametrize(("candidate_count", "scope_count"), [(2, 1), (2, 1000), (3, 1000), (10, 1000)])
@pytest.mark.parametrize(("direction", "expected_numbers"), [("desc", [3, 2, 1]), ("asc", [1, 2, 3])])
def test_pages_of_a_phrase_are_complete(team, monkeypatch, candidate_count, scope_count, direction, expected_numbers):
    for title in ["Night taxi 1", "Taxi at night", "Night taxi 2", "Night taxi 3", "Hotel"]:
        submit_titles(team.submitter, team.process, [title])
    set_phrase_estimates(monkeypatch, candidate_count, scope_count)

    records = load_all_pages(team.manager, {"searchText": "night taxi"}, by="updatedAt", direction=direction)

    assert [record["values"]["title"] for record in records] == [f"Night taxi {number}" for number in expected_numbers]


def test_unreadable_records_do_not_displace_the_matches_of_a_phrase(team, owner, monkeypatch):
    submit_titles(team.submitter, team.process, ["Night taxi 1"])
    submit_titles(owner, team.process, ["Night taxi 2"] * 3)
    set_phrase_estimates(monkeypatch, candidate_count=10, scope_count=1000)

    assert search_titles(team.submitter, "night taxi", limit=1) == ["Night taxi 1"]


@pytest.mark.parametrize("scope_count", [1, 1000])
def test_phrase_does_not_match_a_hidden_field(team, monkeypatch, scope_count):
    reader = team.add_member(read=Scope.ALL, hidden_field_keys=["title"])
    submit_titles(team.submitter, team.process, ["Night taxi"])
    set_phrase_estimates(monkeypatch, candidate_count=10, scope_count=scope_count)

    assert (search_titles(team.manager, "night taxi"), search_titles(reader, "night taxi")) == (["Night taxi"], [])


@pytest.mark.parametrize(
    "record_filter",
    [{"myTasks": True}, {"overdue": True}, {"statuses": ["open"]}, {"fieldValue": {"key": "amount", "value": 5}}],
)
@pytest.mark.parametrize("phrase", ["night taxi", "100% o'clock \\ :name"])
def test_phrase_is_estimated_with_any_filter(team, monkeypatch, record_filter, phrase):
    record = submit_record(team.submitter, team.process, title=phrase, amount=5)
    monkeypatch.setattr(plans, "MAX_CANDIDATE_COUNT", 0)
    monkeypatch.setattr(plans, "MIN_COMMON_SHARE", 2)

    with advance_clock(timedelta(hours=25)):
        assert query_records(team.manager, searchText=phrase, **record_filter) == [record]
