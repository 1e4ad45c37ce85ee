from uuid import uuid4


def put_link(actor, process, link_id=None, **body):
    return actor.client.put(f"/api/processes/{process.id}/public-links/{link_id or uuid4()}", json=body)


def create_link(actor, process, **body):
    response = put_link(actor, process, **body)
    assert response.status_code == 200, response.json
    return response.json


def get_token(link):
    return link["url"].rpartition("/")[2]
