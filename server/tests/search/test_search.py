import pytest

from formlane.access.rules import Scope
from formlane.members.models import MembershipStatus
from formlane.search.normalization import normalize_text
from tests.support.api.records import (
    apply_change,
    build_create_change,
    delete_record,
    query_records,
    search_titles,
    search_workspace,
    submit_record,
    submit_titles,
    update_record,
)
from tests.support.vectors import load_vectors

VECTORS = load_vectors("search")
SQL_SYNTAX_QUERIES = ["%", "_", "\\", "'", "\\'", "%(name)s", "%s", "$1", ":name", "__[postcompile_x]"]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_normalization_vector(vector):
    assert normalize_text(vector["text"]) == vector["expected"]


def test_search_of_fifty_records_returns_only_readable_matches(team, owner):
    submit_titles(owner, team.process, ["Flights to Lisbon"] * 25)
    submit_titles(team.submitter, team.process, ["Hotel in Lisbon", *["Taxi"] * 24])

    assert search_titles(team.submitter, "lisb") == ["Hotel in Lisbon"]


@pytest.mark.parametrize(("title", "query"), [("Café Zürich", "CAFE zur"), ("Strasse", "straße"), ("Ёлка", "ЕЛК")])
def test_search_ignores_case_and_accents(team, title, query):
    submit_titles(team.submitter, team.process, [title, "Taxi"])

    assert search_titles(team.submitter, query) == [title]


@pytest.mark.parametrize("query", SQL_SYNTAX_QUERIES)
def test_pattern_and_quote_characters_are_text(team, query):
    reader = team.add_member(read=Scope.ALL, hidden_field_keys=["amount"])
    submit_titles(team.submitter, team.process, [f"x{query}y", "xzy"])

    assert search_titles(reader, query) == [f"x{query}y"]


@pytest.mark.parametrize("query", SQL_SYNTAX_QUERIES)
def test_pattern_and_quote_characters_are_text_in_a_filter(team, query):
    record = submit_record(team.submitter, team.process, title=f"x{query}y")
    submit_record(team.submitter, team.process, title="xzy")

    assert query_records(team.submitter, searchText=query) == [record]


def test_search_does_not_match_a_hidden_field(team):
    reader = team.add_member(read=Scope.ALL, hidden_field_keys=["title"])
    submit_record(team.submitter, team.process, title="ZEBRA")

    assert search_workspace(reader, "zebr")["records"] == query_records(reader, searchText="zebr") == []


def test_match_never_names_a_hidden_field(team):
    reader = team.add_member(read=Scope.ALL, hidden_field_keys=["title"])
    record = submit_record(team.submitter, team.process, title="Expedition")

    match = search_workspace(reader, "exp")["matchByRecordId"][record["id"]]

    assert match == {"source": "recordNumber", "fieldKey": None}


def test_search_follows_an_edit(team):
    update_record(team.submitter, submit_record(team.submitter, team.process, title="Taxi"), title="Train")

    assert (search_titles(team.submitter, "taxi"), search_titles(team.submitter, "train")) == ([], ["Train"])


def test_search_omits_deleted_records(team, owner):
    delete_record(owner, submit_record(team.submitter, team.process, title="Taxi"))

    assert search_titles(owner, "taxi") == []


def test_record_that_matches_only_by_id_says_so_and_ranks_last(team):
    submit_record(team.submitter, team.process, title="Cafe")
    apply_change(
        team.submitter, build_create_change(team.process) | {"entityId": "cafe0000-0000-4000-8000-000000000000"}
    )

    results = search_workspace(team.submitter, "cafe")

    matches = [results["matchByRecordId"][record["id"]] for record in results["records"]]
    assert matches == [{"source": "field", "fieldKey": "title"}, {"source": "id", "fieldKey": None}]


def test_whole_record_number_ranks_first(team):
    submit_titles(team.submitter, team.process, ["Taxi"] * 11)

    records = search_workspace(team.submitter, "exp-1")["records"]

    assert [record["recordNumber"] for record in records] == ["EXP-1", "EXP-11", "EXP-10"]


def test_search_says_when_it_has_more_records_than_the_limit(team):
    submit_titles(team.submitter, team.process, ["Taxi"] * 3)

    results = search_workspace(team.submitter, "taxi", limit=2)

    assert (len(results["records"]), results["hasMoreRecords"]) == (2, True)


def test_blank_query_finds_nothing(team):
    submit_record(team.submitter, team.process)

    results = search_workspace(team.submitter, "  ")

    assert results["records"] == results["processes"] == results["members"] == []


def test_search_finds_only_granted_processes(factory, workspace, team):
    factory.create_process(workspace, name="Executive expenses")

    processes = search_workspace(team.submitter, "EXPENSE")["processes"]

    assert [process["name"] for process in processes] == ["Expense claim"]


def test_search_finds_only_active_members_of_the_workspace(factory, workspace, owner):
    active_user, removed_user, _ = (factory.create_user(display_name=f"José {index}") for index in range(3))
    factory.create_member(workspace, user=active_user)
    membership = factory.create_member(workspace, user=removed_user).membership
    membership.status = MembershipStatus.REMOVED
    factory.save_rows(membership)

    assert [member["displayName"] for member in search_workspace(owner, "jose")["members"]] == ["José 0"]
