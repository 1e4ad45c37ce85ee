from uuid import uuid4

from formlane.security import log


def get_log_page(actor, **query):
    return actor.client.get("/api/security-events", query_string={"workspaceId": actor.role.workspace_id, **query}).json


def save_role(actor, role_id, name):
    actor.client.put(f"/api/roles/{role_id}", json={"workspaceId": actor.role.workspace_id, "name": name})


def test_permission_change_is_logged_with_the_new_rights(factory, workspace, owner):
    body = {"roleId": factory.create_role(workspace, "Viewer").id, "processId": factory.create_process(workspace).id}

    owner.client.put("/api/permissions", json=body | {"read": "own"})

    (event,) = get_log_page(owner)["events"]
    assert (event["type"], event["actorId"]) == ("permissionChanged", str(owner.user.id))
    assert (event["roleName"], event["processName"], event["access"]["read"]) == ("Viewer", "Expense claim", "own")


def test_hiding_and_unhiding_are_logged_with_field_labels(factory, workspace, owner):
    role, process = factory.create_role(workspace), factory.create_process(workspace)
    factory.create_permission(role, process, hidden_field_keys=["title"])

    owner.client.put(
        "/api/permissions", json={"roleId": role.id, "processId": process.id, "hiddenFieldKeys": ["amount"]}
    )

    assert [(event["type"], event["fieldLabels"]) for event in get_log_page(owner)["events"]] == [
        ("fieldsUnhidden", ["Title"]),
        ("fieldsHidden", ["Amount"]),
    ]


def test_request_that_changes_nothing_is_not_logged(owner):
    save_role(owner, owner.role.id, owner.role.name)

    assert get_log_page(owner)["events"] == []


def test_event_keeps_the_role_name_of_its_time(owner):
    role_id = uuid4()
    save_role(owner, role_id, "Finance")

    save_role(owner, role_id, "Payroll")

    assert [(event["type"], event["roleName"]) for event in get_log_page(owner)["events"]] == [
        ("roleRenamed", "Payroll"),
        ("roleCreated", "Finance"),
    ]


def test_log_holds_neither_the_code_nor_the_address_of_an_invite(workspace, owner):
    body = {"workspaceId": workspace.id, "roleId": owner.role.id, "email": "new@example.com"}
    invite_code = owner.client.post("/api/invites", json=body).json["inviteCode"]

    (event,) = get_log_page(owner)["events"]

    assert invite_code not in str(event)
    assert "new@example.com" not in str(event)


def test_cursor_continues_with_older_events(owner, monkeypatch):
    monkeypatch.setattr(log, "PAGE_SIZE", 2)
    for name in ["A", "B", "C"]:
        save_role(owner, uuid4(), name)

    first_page = get_log_page(owner)
    second_page = get_log_page(owner, cursor=first_page["nextCursor"])

    assert [event["roleName"] for event in first_page["events"] + second_page["events"]] == ["C", "B", "A"]
    assert second_page["nextCursor"] is None
