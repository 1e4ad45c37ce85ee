from tests.access.request_case import Level, RequestCase


def create_security_event(scenario, role_name):
    client, query = scenario.owner.client, {"workspaceId": scenario.workspace.id}
    client.put(f"/api/roles/{scenario.role.id}", json=query | {"name": role_name})
    return client.get("/api/security-events", query_string=query).json["events"][0]


def create_log_cursor(scenario):
    create_security_event(scenario, "Finance")
    return {"cursor": create_security_event(scenario.referenced, "Payroll")["id"]}


CASES = [
    RequestCase("listRoles", Level.MEMBER),
    RequestCase(
        "saveRole",
        Level.WORKSPACE_ADMIN,
        path=lambda scenario: {"roleId": scenario.referenced.role.id},
        body=lambda scenario: {"workspaceId": scenario.workspace.id, "name": "Finance", "isAdmin": True},
        reference="roleId",
    ),
    RequestCase(
        "deleteRole",
        Level.WORKSPACE_ADMIN,
        query=lambda scenario: {"replacementRoleId": scenario.referenced.owner.role.id},
        reference="replacementRoleId",
    ),
    RequestCase("listPermissions", Level.MEMBER),
    RequestCase(
        "savePermission",
        Level.PROCESS_ADMIN,
        body=lambda scenario: {"processId": scenario.process.id, "roleId": scenario.referenced.role.id, "admin": True},
        reference="roleId",
    ),
    RequestCase("getAccessReview", Level.PROCESS_ADMIN),
    RequestCase(
        "getRolePreview",
        Level.PROCESS_ADMIN,
        query=lambda scenario: {"roleId": scenario.referenced.owner.role.id},
        reference="roleId",
    ),
    RequestCase(
        "listSecurityEvents",
        Level.WORKSPACE_ADMIN,
        query=create_log_cursor,
        reference="cursor",
        is_refused=lambda response: not response.json.get("events"),
    ),
]
