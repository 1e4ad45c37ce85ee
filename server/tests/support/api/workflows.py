def get_workflow(actor, process):
    return actor.client.get(f"/api/workflows/{process.id}").json


def build_workflow_body(actor, process, condition="amount > 500"):
    """Return a request body that holds the current draft, with `condition` on its first transition."""
    draft = get_workflow(actor, process)
    draft["transitions"][0]["condition"] = condition
    return {"baseRevision": draft["revision"]} | {key: draft[key] for key in ("startStepId", "steps", "transitions")}


def save_workflow(actor, process, body):
    return actor.client.put(f"/api/workflows/{process.id}", json=body)


def save_condition(actor, process, condition):
    return save_workflow(actor, process, build_workflow_body(actor, process, condition))


def remove_step(actor, process, step_id):
    body = build_workflow_body(actor, process)
    body["steps"] = [step for step in body["steps"] if step["id"] != step_id]
    body["transitions"] = [
        transition
        for transition in body["transitions"]
        if step_id not in (transition["fromStepId"], transition["toStepId"])
    ]
    return save_workflow(actor, process, body)


def publish_workflow(actor, process, body=None):
    return actor.client.post(f"/api/workflows/{process.id}/publish", json=body)
