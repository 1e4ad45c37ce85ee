from uuid import uuid4

from tests.access.hidden_fields import CALCULATED_KEY, HIDDEN_KEY, SENTINEL
from tests.access.request_case import Level, RequestCase, has_error_status
from tests.support.api.widgets import build_widget_body, save_widget


def build_dashboard_query(scenario):
    """Add widgets that list, group by and filter by hidden fields."""
    save_widget(scenario.owner, type="list")
    save_widget(scenario.owner, type="myTasks")
    # The chart of a choice comes from the stored counts, and the others from the records.
    for key in [HIDDEN_KEY, CALCULATED_KEY, "zebra_choice"]:
        save_widget(scenario.owner, type="bar", processId=scenario.process.id, groupByField=key)
    save_widget(scenario.owner, filter={"fieldValue": {"key": HIDDEN_KEY, "value": f"{SENTINEL} 2"}})
    return {"workspaceId": scenario.workspace.id}


def build_process_widget_body(scenario):
    return build_widget_body(scenario.owner, type="list", processId=scenario.referenced.process.id)


def create_widget_id(scenario):
    return save_widget(scenario.referenced.owner)["id"]


CASES = [
    RequestCase("getDashboard", Level.MEMBER, query=build_dashboard_query),
    RequestCase("previewWidget", Level.PARTICIPANT, body=build_process_widget_body, reference="processId"),
    RequestCase(
        "previewWidget",
        Level.PROCESS_ADMIN,
        body=lambda scenario: build_process_widget_body(scenario) | {"type": "bar", "groupByField": HIDDEN_KEY},
    ),
    RequestCase(
        "saveWidget",
        Level.WORKSPACE_ADMIN,
        path=lambda _: {"widgetId": uuid4()},
        body=build_process_widget_body,
        reference="processId",
    ),
    RequestCase(
        "saveWidget",
        Level.WORKSPACE_ADMIN,
        path=lambda scenario: {"widgetId": create_widget_id(scenario)},
        body=lambda scenario: build_widget_body(scenario.owner),
        reference="widgetId",
    ),
    RequestCase("deleteWidget", Level.WORKSPACE_ADMIN, path=lambda scenario: {"widgetId": create_widget_id(scenario)}),
    RequestCase(
        "reorderWidgets",
        Level.WORKSPACE_ADMIN,
        body=lambda scenario: {"workspaceId": scenario.workspace.id, "widgetIds": [create_widget_id(scenario)]},
        reference="widgetIds",
        is_refused=lambda response: has_error_status(response) or response.json == [],
    ),
]
