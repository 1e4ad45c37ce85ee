def get_error(response):
    return response.status_code, response.json["code"]


def request_snapshot(actor):
    return actor.client.get(f"/api/workspaces/{actor.membership.workspace_id}/snapshot")


def get_snapshot(actor):
    return request_snapshot(actor).json
