import itertools
from uuid import uuid4

import pytest
from sqlalchemy import select

from formlane.access.predicates import build_deleted_predicate, build_readable_predicate, build_task_predicate
from formlane.access.rules import (
    ADMIN_ACCESS,
    Member,
    ProcessAccess,
    Scope,
    can_act_on_record,
    can_read_record,
    is_assignee,
)
from formlane.core.database import db
from formlane.records.models import Record
from tests.support.api.records import (
    act_on_record,
    apply_change,
    build_comment_change,
    delete_record,
    get_record,
    query_records,
    send_change,
    submit_record,
)
from tests.support.scenarios.expense_team import create_expense_team

ACCESSES = [
    ProcessAccess(create=True),
    *(ProcessAccess(read=read, act=act) for read in (Scope.OWN, Scope.ALL) for act in (False, True)),
    ADMIN_ACCESS,
]


@pytest.fixture
def members(factory, workspace, team, owner):
    """Every combination of identity and access, over records in every state, process and workspace."""
    for submitter, amount, is_deleted in itertools.product([team.submitter, owner], [None, 40, 800], [False, True]):
        record = submit_record(submitter, team.process, amount=amount)
        if amount:
            act_on_record(team.manager, record)
        if is_deleted:
            delete_record(owner, record)
    submit_record(owner, factory.create_process(workspace))
    foreign_team = create_expense_team(factory, factory.create_workspace())
    submit_record(foreign_team.submitter, foreign_team.process)
    actors = [team.submitter, team.manager, team.director]
    return [
        Member(actor.user.id, workspace.id, actor.role.id, False, is_admin, {team.process.id: access})
        for actor, access, is_admin in itertools.product(actors, ACCESSES, [False, True])
    ]


def select_records(*predicates):
    return set(db.session.scalars(select(Record).where(*predicates)))


def test_read_predicates_agree_with_the_access_rules(app, members):
    with app.app_context():
        records = select_records()
        for member in members:
            selected_records = select_records(build_readable_predicate(member) | build_deleted_predicate(member))

            assert selected_records == {record for record in records if can_read_record(member, record)}, member


def test_task_predicate_agrees_with_the_access_rules(app, members):
    with app.app_context():
        records = select_records()
        for member in members:
            tasks = {record for record in records if is_assignee(member, record) and can_act_on_record(member, record)}

            assert select_records(build_readable_predicate(member), build_task_predicate(member)) == tasks, member


def test_missing_and_unreadable_records_give_the_same_response(team):
    record, missing_id = submit_record(team.submitter, team.process), str(uuid4())

    unreadable_response = team.director.client.get(f"/api/records/{record['id']}")
    missing_response = team.director.client.get(f"/api/records/{missing_id}")

    assert unreadable_response.status_code == missing_response.status_code == 403
    assert unreadable_response.text.replace(record["id"], missing_id) == missing_response.text


@pytest.mark.parametrize("restriction", [{"read": Scope.OWN}, {"hidden_field_keys": ["title"]}])
def test_repeated_search_follows_a_restricted_permission(factory, workspace, team, restriction):
    reader = factory.create_member(workspace)
    permission = factory.create_permission(reader.role, team.process, read=Scope.ALL)
    submit_record(team.submitter, team.process, title="Taxi")
    assert len(query_records(reader, searchText="taxi")) == 1

    for name, value in restriction.items():
        setattr(permission, name, value)
    factory.save_rows(permission)

    assert query_records(reader, searchText="taxi") == []


def test_former_assignee_still_reads_the_record(team):
    record = act_on_record(team.manager, submit_record(team.submitter, team.process, amount=800))
    act_on_record(team.director, record)

    assert get_record(team.director, record)["status"] == "done"


def test_reader_comments_on_a_record(team):
    record = submit_record(team.submitter, team.process)

    apply_change(team.add_member(read=Scope.ALL), build_comment_change(record["id"], "Which project?"))

    assert get_record(team.submitter, record)["history"][-1]["comment"] == "Which project?"


def test_comment_on_an_unreadable_record_is_refused_without_the_record(team):
    result = send_change(team.director, build_comment_change(submit_record(team.submitter, team.process)["id"]))

    assert (result["error"]["code"], result.get("record")) == ("forbidden", None)


def test_member_lists_one_process_while_acting_on_own_records_of_another(factory, workspace, team):
    factory.create_permission(team.manager.role, factory.create_process(workspace), read=Scope.OWN, act=True)
    record = submit_record(team.submitter, team.process)

    assert query_records(team.manager, processIds=[team.process.id]) == [record]
