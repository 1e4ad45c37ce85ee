from tests.support.api.records import (
    act_on_record,
    apply_change,
    build_action_change,
    build_comment_change,
    get_feed,
    get_record,
    send_change,
    submit_record,
)


def run_finish_restore(app):
    result = app.test_cli_runner().invoke(args=["finish-restore"], catch_exceptions=False)
    assert result.exit_code == 0, result.output


def restore_and_sign_in(factory, actor):
    run_finish_restore(factory.app)
    actor.client = factory.create_client(actor.user)


def test_sessions_in_the_backup_are_revoked(app, owner):
    run_finish_restore(app)

    assert owner.client.get("/api/account").status_code == 401


def test_earlier_cursor_requires_a_cache_reset(factory, team):
    cursor = get_feed(team.manager)["cursor"]

    restore_and_sign_in(factory, team.manager)

    assert get_feed(team.manager, cursor)["requiresCacheReset"]


def test_action_on_a_revision_in_the_backup_is_applied(factory, team):
    record = submit_record(team.submitter, team.process, amount=400)

    restore_and_sign_in(factory, team.manager)

    assert act_on_record(team.manager, record)["currentStepId"] == "paid"


def test_action_on_a_lost_revision_conflicts_even_after_further_changes(factory, team):
    record = submit_record(team.submitter, team.process, amount=4000)
    approval = build_action_change(record | {"revision": 2})

    restore_and_sign_in(factory, team.manager)
    apply_change(team.manager, build_comment_change(record["id"]))

    assert send_change(team.manager, approval)["conflict"]["reason"] == "revisionLost"


def test_action_on_the_revision_of_an_earlier_restore_is_applied(factory, team):
    record = submit_record(team.submitter, team.process, amount=400)
    restore_and_sign_in(factory, team.manager)
    restored_record = get_record(team.manager, record)

    restore_and_sign_in(factory, team.manager)

    assert act_on_record(team.manager, restored_record)["currentStepId"] == "paid"


def test_feed_carries_the_revision_that_the_restore_assigned(factory, team):
    record = submit_record(team.submitter, team.process)

    restore_and_sign_in(factory, team.manager)

    assert get_feed(team.manager)["records"] == [get_record(team.manager, record)]
