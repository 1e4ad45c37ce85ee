import pytest

from formlane.templates.catalog import TEMPLATE_PATHS_BY_ID
from tests.support.api.widgets import get_dashboard, list_widget_titles, post_preview, put_widget, save_widget


def test_reordering_puts_unlisted_widgets_last(owner, workspace):
    _, second, third = (save_widget(owner, title=title) for title in "ABC")

    owner.client.put("/api/widgets/order", json={"workspaceId": workspace.id, "widgetIds": [third["id"], second["id"]]})

    assert list_widget_titles(owner) == ["C", "B", "A"]


def test_deleted_widget_leaves_the_dashboard(owner):
    _, widget = (save_widget(owner, title=title) for title in "AB")

    owner.client.delete(f"/api/widgets/{widget['id']}")

    assert list_widget_titles(owner) == ["A"]


def test_deleted_widget_is_restored_at_its_position(owner):
    _, widget, _ = (save_widget(owner, title=title) for title in "ABC")
    owner.client.delete(f"/api/widgets/{widget['id']}")

    save_widget(owner, **widget)

    assert list_widget_titles(owner) == ["A", "B", "C"]


def test_widget_past_the_limit_is_refused(owner, monkeypatch):
    monkeypatch.setattr("formlane.dashboard.service.MAX_WIDGET_COUNT", 1)
    save_widget(owner)

    assert put_widget(owner).json["code"] == "too_many_widgets"


@pytest.mark.parametrize(
    "attributes",
    [{"type": "bar"}, {"type": "count", "groupBy": "status"}, {"type": "bar", "groupByField": "title"}],
)
def test_invalid_grouping_is_refused(owner, attributes):
    assert put_widget(owner, **attributes).status_code == 422


def test_grouping_by_a_hidden_field_is_refused_like_an_unknown_one(team):
    viewer = team.add_member(read="all", hidden_field_keys=["amount"])

    hidden, unknown = (
        post_preview(viewer, type="bar", processId=team.process.id, groupByField=key) for key in ["amount", "unknown"]
    )

    assert (hidden.status_code, hidden.json) == (422, unknown.json)


def test_widget_over_a_hidden_field_is_absent(owner, team):
    for key in ["title", "amount"]:
        save_widget(owner, title=key, type="bar", processId=team.process.id, groupByField=key)

    assert list_widget_titles(team.add_member(read="all", hidden_field_keys=["amount"])) == ["title"]


def test_widget_over_an_unreadable_process_is_absent(factory, workspace, owner, team):
    save_widget(owner, title="Granted", processId=team.process.id)
    save_widget(owner, title="Other", processId=factory.create_process(workspace).id)

    assert list_widget_titles(team.manager) == ["Granted"]


def test_my_tasks_is_absent_for_a_member_who_cannot_act(owner, team):
    save_widget(owner, type="myTasks", title="Tasks")

    assert (list_widget_titles(team.manager), list_widget_titles(team.submitter)) == (["Tasks"], [])


def test_deleted_role_is_replaced_in_filters(owner, team):
    save_widget(owner, filter={"assigneeRoleIds": [team.director.role.id]})

    owner.client.delete(f"/api/roles/{team.director.role.id}", query_string={"replacementRoleId": team.manager.role.id})

    assert get_dashboard(owner)[0]["widget"]["filter"] == {"assigneeRoleIds": [str(team.manager.role.id)]}


@pytest.mark.parametrize("template_id", TEMPLATE_PATHS_BY_ID)
def test_template_adds_its_widgets_on_request(owner, workspace, template_id):
    body = {"workspaceId": workspace.id, "templateId": template_id, "addWidgets": True}

    process = owner.client.post("/api/processes/from-template", json=body).json

    process_ids = [item["widget"]["processId"] for item in get_dashboard(owner)]
    assert process_ids == [process["id"], process["id"], None, process["id"]]


def test_only_the_first_template_adds_a_task_list(owner, workspace):
    for template_id in ("expense_claim", "leave_request"):
        body = {"workspaceId": workspace.id, "templateId": template_id, "addWidgets": True}
        owner.client.post("/api/processes/from-template", json=body)

    widget_types = [item["widget"]["type"] for item in get_dashboard(owner)]
    assert widget_types == ["count", "count", "myTasks", "bar", "count", "count", "bar"]


def test_template_adds_no_widgets_by_default(owner, workspace):
    owner.client.post("/api/processes/from-template", json={"workspaceId": workspace.id, "templateId": "expense_claim"})

    assert get_dashboard(owner) == []
