import pytest

from formlane.core.database import db
from formlane.outbox.service import claim_events
from tests.support.api.records import act_on_record, build_create_change, send_change, submit_record, update_record

pytestmark = pytest.mark.usefixtures("deferred_tasks")


def drain_events(app):
    with app.app_context():
        events = claim_events(limit=100)
        db.session.commit()
    return events


def test_submission_creates_a_record_and_enters_the_start_step(app, team):
    submit_record(team.submitter, team.process)

    (event,) = drain_events(app)

    assert (event.event_types, event.step_id) == (["recordCreated", "stepEntered"], "manager")


def test_action_event_holds_the_step_assignees_and_values_of_its_moment(app, team, owner):
    record = act_on_record(team.manager, submit_record(team.submitter, team.process, amount=800))
    act_on_record(owner, update_record(owner, record, amount=900))

    _, event, _ = drain_events(app)

    assert (event.event_types, event.action, event.from_step_id) == (
        ["actionTaken", "stepEntered"],
        "approve",
        "manager",
    )
    assert (event.step_id, event.assignee_ids, event.values) == ("director", [team.director.role.id], {"amount": 800})


def test_replayed_change_adds_no_event(app, team):
    change = build_create_change(team.process)
    send_change(team.submitter, change)
    drain_events(app)

    send_change(team.submitter, change)

    assert drain_events(app) == []


def test_concurrent_workers_claim_different_events(app, team):
    records = [submit_record(team.submitter, team.process) for _ in range(2)]

    with app.app_context():
        events = [*claim_events(limit=1), *drain_events(app)]

        assert [str(event.record_id) for event in events] == [record["id"] for record in records]


def test_events_of_a_failed_worker_are_claimed_again(app, team):
    submit_record(team.submitter, team.process)
    with app.app_context():
        claim_events(limit=1)
        db.session.rollback()

    assert len(drain_events(app)) == 1
