from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from formlane.notifications.tasks import drain_outbox, notify_overdue_records
from formlane.workflows.definitions import Action, Step, Transition
from tests.support.api.notifications import list_inbox_texts, save_rule
from tests.support.api.records import act_on_record, submit_record, update_record
from tests.support.clock import advance_clock


def run_workers(app, task, worker_count=1):
    registered_task = app.extensions["celery"].tasks[task.name]
    with ThreadPoolExecutor(worker_count) as executor:
        for future in [executor.submit(registered_task) for _ in range(worker_count)]:
            future.result()


def check_overdue_after(app, hours, worker_count=1):
    with advance_clock(timedelta(hours=hours)):
        run_workers(app, notify_overdue_records, worker_count)


def test_submission_fires_record_created_and_step_entered(owner, team):
    save_rule(owner, team.process, trigger="recordCreated", template="Created")
    save_rule(owner, team.process, trigger="stepEntered", stepId="manager", template="Entered")

    submit_record(team.submitter, team.process)

    assert sorted(list_inbox_texts(team.manager)) == ["Created", "Entered"]


def test_step_rule_notifies_its_role_only_for_that_step(owner, team):
    save_rule(owner, team.process, stepId="director", recipients=["role"], recipientRoleIds=[team.manager.role.id])

    act_on_record(team.manager, submit_record(team.submitter, team.process, title="Taxi", amount=40))
    act_on_record(team.manager, submit_record(team.submitter, team.process, title="Flights", amount=800))

    assert (list_inbox_texts(team.manager), list_inbox_texts(team.director)) == (["Flights"], [])


def test_action_rule_matches_the_action_and_the_step_that_was_acted_on(owner, team):
    save_rule(owner, team.process, trigger="actionTaken", stepId="manager", action="reject", recipients=["submitter"])

    act_on_record(team.manager, submit_record(team.submitter, team.process, title="Taxi"), "approve")
    act_on_record(team.manager, submit_record(team.submitter, team.process, title="Desk"), "reject")

    assert list_inbox_texts(team.submitter) == ["Desk"]


def test_actor_who_matches_twice_is_notified_once(owner, team):
    save_rule(owner, team.process, recipients=["submitter", "role"], recipientRoleIds=[team.submitter.role.id])

    submit_record(team.submitter, team.process, title="Taxi")

    assert list_inbox_texts(team.submitter) == ["Taxi"]


def test_disabled_rule_sends_nothing(owner, team):
    save_rule(owner, team.process, enabled=False)

    submit_record(team.submitter, team.process)

    assert list_inbox_texts(team.manager) == []


def test_recipient_who_could_not_read_the_record_at_the_event_is_skipped(owner, team):
    save_rule(owner, team.process, stepId="manager", recipients=["role"], recipientRoleIds=[team.director.role.id])

    act_on_record(team.manager, submit_record(team.submitter, team.process, amount=800))

    assert list_inbox_texts(team.director) == []


@pytest.mark.usefixtures("deferred_tasks")
def test_late_delivery_has_the_values_of_the_event(app, owner, team):
    save_rule(owner, team.process)
    update_record(team.submitter, submit_record(team.submitter, team.process, title="Taxi"), title="Train")

    run_workers(app, drain_outbox)

    assert list_inbox_texts(team.manager) == ["Taxi"]


@pytest.mark.usefixtures("deferred_tasks")
def test_concurrent_workers_deliver_each_event_once(app, owner, team, monkeypatch):
    monkeypatch.setattr("formlane.notifications.tasks.BATCH_SIZE", 1)
    save_rule(owner, team.process)
    for title in "abcdef":
        submit_record(team.submitter, team.process, title=title)

    run_workers(app, drain_outbox, worker_count=4)

    assert list_inbox_texts(team.manager) == list("fedcba")


def test_record_is_not_overdue_before_its_due_date(app, owner, team):
    save_rule(owner, team.process, trigger="dueDatePassed")
    submit_record(team.submitter, team.process)

    check_overdue_after(app, hours=23)

    assert list_inbox_texts(team.manager) == []


def test_due_date_fires_once_for_concurrent_and_repeated_checks(app, owner, team):
    save_rule(owner, team.process, trigger="dueDatePassed")
    submit_record(team.submitter, team.process, title="Taxi")

    check_overdue_after(app, hours=25, worker_count=4)
    check_overdue_after(app, hours=26)

    assert list_inbox_texts(team.manager) == ["Taxi"]


def test_due_date_fires_again_after_the_step_is_reentered(app, factory, workspace, owner):
    steps = [Step("review", "Review", owner.role.id, [Action.REJECT], due_hours=1)]
    process = factory.create_process(
        workspace, steps=steps, transitions=[Transition("review", Action.REJECT, "review")]
    )
    save_rule(owner, process, trigger="dueDatePassed")
    record = submit_record(owner, process, title="Taxi")
    check_overdue_after(app, hours=2)

    act_on_record(owner, record, "reject")
    check_overdue_after(app, hours=2)

    assert list_inbox_texts(owner) == ["Taxi", "Taxi"]
