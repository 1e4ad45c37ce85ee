"""The lookups that a large table needs must find the same records as a plain search."""

import pytest
from sqlalchemy import func, select, text

from formlane.access.rules import Scope
from formlane.core.database import db
from formlane.records.models import Record
from formlane.search import plans
from tests.support.api.records import (
    apply_change,
    build_create_change,
    load_all_pages,
    search_titles,
    submit_titles,
)

PHRASE_TITLES = ["Night taxi 1", "Taxi at night", "Night taxi 2", "Night taxi 3", "Hotel"]


def force_phrase_scan(monkeypatch, scan_limit):
    monkeypatch.setattr(plans, "estimate_record_count", lambda *_texts: scan_limit)
    monkeypatch.setattr(plans, "is_common_text", lambda _text: False)
    monkeypatch.setattr(plans, "MAX_LOOKUP_RECORD_COUNT", 0)
    monkeypatch.setattr(plans, "SCANNED_RECORDS_PER_CANDIDATE", 1)


def test_estimate_counts_the_records_that_hold_every_word(app, team):
    submit_titles(team.submitter, team.process, ["Taxi at night", "Taxi", "Night", "Hotel"] * 50)

    with app.app_context():
        db.session.execute(text("ANALYZE records"))
        estimates = [plans.estimate_record_count(*words) for words in ([], ["taxi"], ["night", "taxi"])]

    assert estimates == pytest.approx([200, 100, 50], rel=0.1)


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


@pytest.mark.parametrize("scan_limit", range(1, len(PHRASE_TITLES) + 2))
@pytest.mark.parametrize(("direction", "expected_numbers"), [("desc", [3, 2, 1]), ("asc", [1, 2, 3])])
def test_pages_of_a_phrase_are_complete_at_any_scan_limit(team, monkeypatch, scan_limit, direction, expected_numbers):
    for title in PHRASE_TITLES:
        submit_titles(team.submitter, team.process, [title])
    force_phrase_scan(monkeypatch, scan_limit)

    records = load_all_pages(team.manager, {"searchText": "night taxi"}, by="updatedAt", direction=direction)

    assert [record["values"]["title"] for record in records] == [f"Night taxi {number}" for number in expected_numbers]


def test_unreadable_records_do_not_displace_the_matches_of_a_phrase(team, owner, monkeypatch):
    submit_titles(team.submitter, team.process, ["Night taxi 1"])
    submit_titles(owner, team.process, ["Night taxi 2"] * 3)
    force_phrase_scan(monkeypatch, scan_limit=10)

    assert search_titles(team.submitter, "night taxi", limit=1) == ["Night taxi 1"]


@pytest.mark.parametrize("query", ["xi", "po-1234", "night taxi"])
def test_lookup_does_not_match_a_hidden_field(team, monkeypatch, query):
    reader = team.add_member(read=Scope.ALL, hidden_field_keys=["title"])
    submit_titles(team.submitter, team.process, ["Night taxi PO-1234"])
    monkeypatch.setattr(plans, "estimate_record_count", lambda *texts: 0 if len(texts) == 1 else 1_000_000)

    assert (search_titles(team.manager, query), search_titles(reader, query)) == (["Night taxi PO-1234"], [])
