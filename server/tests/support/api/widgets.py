from uuid import uuid4


def build_widget_body(actor, **attributes):
    return {"workspaceId": actor.membership.workspace_id, "type": "count"} | attributes


def put_widget(admin, **attributes):
    path = f"/api/widgets/{attributes.get('id') or uuid4()}"
    return admin.client.put(path, json=build_widget_body(admin, **attributes))


def save_widget(admin, **attributes):
    response = put_widget(admin, **attributes)
    assert response.status_code == 200, response.json
    return response.json


def post_preview(actor, **attributes):
    return actor.client.post("/api/widgets/preview", json=build_widget_body(actor, **attributes))


def get_dashboard(actor):
    return actor.client.get("/api/dashboard", query_string={"workspaceId": actor.membership.workspace_id}).json


def list_widget_titles(actor):
    return [item["widget"]["title"] for item in get_dashboard(actor)]
