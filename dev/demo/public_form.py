"""Adds a poster for the reception, and a fault that a visitor has reported from it."""

from uuid import uuid4

from dev.demo.workspace import DemoWorkspace

LOCATION = "Reception"


def add_public_form(workspace: DemoWorkspace) -> None:
    process = workspace.processes_by_template_id["maintenance_request"]
    link = workspace.owner.send_request(
        "PUT",
        f"/processes/{process['id']}/public-links/{uuid4()}",
        {"label": LOCATION, "presetValues": {"location": LOCATION}},
    )
    form_path = f"/public-forms/{link['url'].rpartition('/')[2]}"
    # These routes ignore the account's token.
    form_version = workspace.owner.send_request("GET", form_path)["formVersion"]
    submission = {
        "formVersionId": form_version["id"],
        "values": {"fault": "Front door does not close", "priority": "Normal"},
    }
    workspace.owner.send_request("PUT", f"{form_path}/submissions/{uuid4()}", submission)
