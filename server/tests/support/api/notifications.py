from uuid import uuid4


def build_rule_body(process, **attributes):
    defaults = {"processId": process.id, "trigger": "stepEntered", "recipients": ["assignee"], "template": "{title}"}
    return defaults | attributes


def put_rule(admin, process, **attributes):
    path = f"/api/notification-rules/{attributes.get('id') or uuid4()}"
    return admin.client.put(path, json=build_rule_body(process, **attributes))


def save_rule(admin, process, **attributes):
    response = put_rule(admin, process, **attributes)
    assert response.status_code == 200, response.json
    return response.json


def list_rules(admin, process_id):
    return admin.client.get("/api/notification-rules", query_string={"processId": process_id}).json


def get_inbox(actor, **parameters):
    query = {"workspaceId": actor.membership.workspace_id, **parameters}
    return actor.client.get("/api/notifications", query_string=query).json


def list_inbox_texts(actor, **parameters):
    return [notification["text"] for notification in get_inbox(actor, **parameters)["notifications"]]
