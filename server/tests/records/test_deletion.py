from tests.support.api.records import (
    act_on_record,
    build_action_change,
    build_change,
    delete_record,
    get_ids,
    get_record,
    query_records,
    send_change,
    submit_record,
)


def post_restore(actor, record):
    return actor.client.post(f"/api/records/{record['id']}/restore")


def test_deleted_record_is_readable_by_admins_only(team, owner):
    record = submit_record(team.submitter, team.process)

    delete_record(team.submitter, record)

    assert get_record(team.submitter, record)["code"] == "forbidden"
    assert get_record(owner, record)["deleted"] is True


def test_deleted_record_is_listed_only_under_the_deleted_filter(team, owner):
    record = delete_record(owner, submit_record(team.submitter, team.process))

    assert (query_records(owner), query_records(owner, deleted=True)) == ([], [record])


def test_submitter_cannot_delete_an_approved_record(team):
    record = act_on_record(team.manager, submit_record(team.submitter, team.process, amount=800))

    result = send_change(team.submitter, build_change("delete", record["id"]))

    assert result["error"]["code"] == "record_not_deletable"


def test_deleted_record_takes_no_action(team, owner):
    record = delete_record(owner, submit_record(team.submitter, team.process))

    assert send_change(owner, build_action_change(record))["error"]["code"] == "action_not_allowed"


def test_restored_record_is_a_task_again(team, owner):
    record = delete_record(owner, submit_record(team.submitter, team.process))

    post_restore(owner, record)

    assert get_ids(query_records(team.manager, myTasks=True)) == [record["id"]]


def test_restoring_twice_adds_one_history_entry(team, owner):
    record = delete_record(owner, submit_record(team.submitter, team.process))
    post_restore(owner, record)

    history = post_restore(owner, record).json["history"]

    assert [entry["action"] for entry in history] == ["create", "delete", "restore"]


def test_submitter_cannot_restore(team, owner):
    record = delete_record(owner, submit_record(team.submitter, team.process))

    assert post_restore(team.submitter, record).status_code == 403
