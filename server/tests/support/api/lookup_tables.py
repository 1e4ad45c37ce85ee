"""Creates lookup tables through the routes that the designer calls."""

from uuid import UUID, uuid4

from formlane.processes.models import Process

ASSET_FIELDS = [{"key": "tag", "label": "Tag", "type": "text"}, {"key": "room", "label": "Room", "type": "text"}]


def save_process(owner, process_id, **attributes):
    body = {"workspaceId": owner.membership.workspace_id, "name": "Fire extinguishers", **attributes}
    response = owner.client.put(f"/api/processes/{process_id}", json=body)
    assert response.status_code == 200, response.json


def create_lookup_table(owner):
    """Return a published table, with only the attributes that the record functions read."""
    process_id = uuid4()
    save_process(owner, process_id, isLookupTable=True)
    form = owner.client.put(f"/api/forms/{process_id}", json={"baseVersion": 0, "fields": ASSET_FIELDS}).json
    response = owner.client.post(f"/api/workflows/{process_id}/publish")
    assert response.status_code == 200, response.json
    return Process(id=process_id, current_form_version_id=UUID(form["id"]))
