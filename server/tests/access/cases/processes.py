from uuid import uuid4

from tests.access.request_case import Level, RequestCase


def build_process_body(scenario):
    return {"workspaceId": scenario.workspace.id, "name": "Travel"}


CASES = [
    RequestCase("listProcesses", Level.MEMBER),
    RequestCase("getOpenRecordCounts", Level.MEMBER),
    RequestCase("saveProcess", Level.WORKSPACE_ADMIN, path=lambda _: {"processId": uuid4()}, body=build_process_body),
    RequestCase(
        "saveProcess",
        Level.PROCESS_ADMIN,
        path=lambda scenario: {"processId": scenario.referenced.process.id},
        body=build_process_body,
        reference="processId",
    ),
    RequestCase("duplicateProcess", Level.WORKSPACE_ADMIN, body=lambda _: {"name": "Travel"}),
    RequestCase("archiveProcess", Level.PROCESS_ADMIN),
    RequestCase("restoreProcess", Level.PROCESS_ADMIN),
    RequestCase("listTemplates", Level.WORKSPACE_ADMIN),
    RequestCase(
        "createProcessFromTemplate",
        Level.WORKSPACE_ADMIN,
        body=lambda scenario: {"workspaceId": scenario.workspace.id, "templateId": "leave_request"},
    ),
]
