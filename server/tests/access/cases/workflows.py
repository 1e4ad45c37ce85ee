from tests.access.request_case import Level, RequestCase
from tests.support.api.workflows import build_workflow_body


def build_draft_body(scenario):
    body = build_workflow_body(scenario.owner, scenario.process, "amount > 1000")
    body["steps"][0]["assigneeRoleId"] = scenario.referenced.role.id
    return body


CASES = [
    RequestCase("getWorkflow", Level.PROCESS_ADMIN),
    RequestCase("saveWorkflow", Level.PROCESS_ADMIN, body=build_draft_body, reference="assigneeRoleId"),
    RequestCase("publishWorkflow", Level.PROCESS_ADMIN, body=build_draft_body, reference="assigneeRoleId"),
    RequestCase(
        "publishWorkflow",
        Level.PROCESS_ADMIN,
        body=lambda scenario: {"permissions": [{"roleId": scenario.referenced.role.id, "read": "all"}]},
        reference="permissions",
    ),
    RequestCase("checkCondition", Level.PROCESS_ADMIN, body=lambda _: {"condition": "amount > 500"}),
    RequestCase("simulateWorkflow", Level.PROCESS_ADMIN, body=lambda _: {"values": {}, "actions": ["approve"]}),
    RequestCase("replayRecords", Level.PROCESS_ADMIN),
    RequestCase("countOutdatedRecords", Level.PROCESS_ADMIN),
    RequestCase("moveOutdatedRecords", Level.PROCESS_ADMIN, body=lambda _: {"stepMapping": {"manager": "manager"}}),
]
