import pytest

from formlane.forms.definitions import FieldDef, FieldType
from tests.support.api.notifications import get_inbox, list_inbox_texts, save_rule
from tests.support.api.records import act_on_record, delete_record, submit_record
from tests.support.scenarios.claim_form import build_row, create_claim_team


@pytest.fixture
def notifications(owner, team):
    """The manager's notifications "Hotel", "Train" and "Taxi", newest first."""
    save_rule(owner, team.process)
    for title in ["Taxi", "Train", "Hotel"]:
        submit_record(team.submitter, team.process, title=title)
    return get_inbox(team.manager)["notifications"]


def set_manager_permission(owner, team, **permission):
    body = {"roleId": team.manager.role.id, "processId": team.process.id, **permission}
    assert owner.client.put("/api/permissions", json=body).status_code == 200


@pytest.mark.parametrize(
    ("template", "expected_text"),
    [
        ("{title}: {amount}", "Taxi {amount}: 1,200"),
        ("[{unknown}]", "[]"),
        ("{not a key} {", "{not a key} {"),
        ("{record.number} {record.process} {record.step}", "EXP-1 Expense claim Manager"),
    ],
)
def test_template_is_rendered(owner, team, template, expected_text):
    save_rule(owner, team.process, template=template)

    submit_record(team.submitter, team.process, title="Taxi {amount}", amount=1200)

    assert list_inbox_texts(team.manager) == [expected_text]


@pytest.mark.parametrize(
    ("accept_language", "expected_text"),
    [
        ("en", "€1,276.00, Jan 8, 2027"),
        ("en-GB", "€1,276.00, 8 Jan 2027"),
        ("de-DE,en;q=0.8", "1.276,00\u00a0€, 8. Jan. 2027"),
        ("de-JP", "1.276,00\u00a0€, 8. Jan. 2027"),
        ("fr-FR", "€1,276.00, Jan 8, 2027"),
        ("*", "€1,276.00, Jan 8, 2027"),
    ],
)
def test_values_are_formatted_in_the_locale_of_the_reader(factory, workspace, owner, accept_language, expected_text):
    fields = [FieldDef("amount", "Amount", FieldType.NUMBER, currency="EUR"), FieldDef("day", "Day", FieldType.DATE)]
    process = factory.create_process(workspace, fields)
    save_rule(owner, process, recipients=["submitter"], template="{amount}, {day}")
    submit_record(owner, process, amount=1276, day="2027-01-08")

    inbox = owner.client.get("/api/notifications", headers={"Accept-Language": accept_language}).json

    assert [notification["text"] for notification in inbox["notifications"]] == [expected_text]


@pytest.mark.parametrize(("length", "expected_text"), [(300, "x" * 300), (301, "x" * 300 + "…")], ids=["300", "301"])
def test_text_is_truncated_after_300_characters(owner, team, length, expected_text):
    save_rule(owner, team.process)

    submit_record(team.submitter, team.process, title="x" * length)

    assert list_inbox_texts(team.manager) == [expected_text]


def test_table_is_truncated_like_a_text(factory, workspace, owner):
    team = create_claim_team(factory, workspace)
    save_rule(owner, team.process, template="{items}")

    submit_record(team.submitter, team.process, items=[build_row(cost=100) for _ in range(200)])

    assert list_inbox_texts(team.manager) == ["cost: 100\n" * 30 + "…"]


def test_deleted_account_is_named_in_the_language_of_the_reader(owner, team):
    save_rule(owner, team.process, template="{record.submitter}")
    submit_record(team.submitter, team.process)
    team.submitter.client.delete("/api/account")

    inbox = team.manager.client.get("/api/notifications", headers={"Accept-Language": "de"}).json

    assert [notification["text"] for notification in inbox["notifications"]] == ["Gelöschtes Konto"]


def test_text_names_the_actor_and_the_action(owner, team):
    template = "{event.person} {event.action} {record.title}"
    save_rule(owner, team.process, trigger="actionTaken", recipients=["submitter"], template=template)

    act_on_record(team.manager, submit_record(team.submitter, team.process, title="Taxi"))

    assert list_inbox_texts(team.submitter) == [f"{team.manager.user.display_name} approved Taxi"]


def test_field_that_is_hidden_later_is_empty(owner, team):
    save_rule(owner, team.process, template="[{title}] {record.title}")
    submit_record(team.submitter, team.process, title="Taxi")

    set_manager_permission(owner, team, read="all", hiddenFieldKeys=["title"])

    assert list_inbox_texts(team.manager) == ["[] Expense claim"]


@pytest.mark.usefixtures("notifications")
def test_notifications_of_unreadable_records_are_gone(owner, team):
    set_manager_permission(owner, team, read="none", edit="none", act=False)

    assert get_inbox(team.manager) == {"notifications": [], "nextCursor": None, "unreadCount": 0}


def test_notification_of_a_deleted_record_is_gone(owner, team):
    save_rule(owner, team.process)

    delete_record(owner, submit_record(team.submitter, team.process))

    assert list_inbox_texts(team.manager) == []


@pytest.mark.usefixtures("notifications")
@pytest.mark.parametrize("read", ["all", "own"])
def test_unread_count_omits_a_deleted_record(owner, team, read):
    set_manager_permission(owner, team, read=read, edit="none", act=True)

    delete_record(owner, submit_record(team.submitter, team.process))

    assert get_inbox(team.manager)["unreadCount"] == 3


@pytest.mark.usefixtures("notifications")
def test_pages_run_from_newest_to_oldest(team):
    cursor = get_inbox(team.manager, limit=2)["nextCursor"]

    assert list_inbox_texts(team.manager, limit=2) == ["Hotel", "Train"]
    assert list_inbox_texts(team.manager, cursor=cursor) == ["Taxi"]


def test_read_notification_leaves_the_unread_list_and_count(team, notifications):
    team.manager.client.post(f"/api/notifications/{notifications[1]['id']}/read")

    assert list_inbox_texts(team.manager, unreadOnly=True) == ["Hotel", "Taxi"]
    assert get_inbox(team.manager)["unreadCount"] == 2


def test_mark_all_read_spares_later_notifications(team, notifications):
    body = {"workspaceId": team.workspace.id, "createdUntil": notifications[1]["createdAt"]}

    team.manager.client.post("/api/notifications/read", json=body)

    assert list_inbox_texts(team.manager, unreadOnly=True) == ["Hotel"]


def test_workspace_id_is_optional(team, notifications):
    assert team.manager.client.get("/api/notifications").json["notifications"] == notifications


@pytest.mark.usefixtures("notifications")
def test_former_member_has_no_notifications(team):
    team.manager.client.post(f"/api/workspaces/{team.workspace.id}/leave")

    assert team.manager.client.get("/api/notifications").json["notifications"] == []
