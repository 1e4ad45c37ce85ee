from tests.access.request_case import Level, RequestCase

CASES = [
    RequestCase("listWorkspaces", Level.ACCOUNT),
    RequestCase("createWorkspace", Level.ACCOUNT, body=lambda _: {"name": "Finance"}),
    RequestCase("getWorkspaceSnapshot", Level.MEMBER),
    RequestCase("renameWorkspace", Level.WORKSPACE_ADMIN, body=lambda _: {"name": "Finance"}),
    RequestCase("deleteWorkspace", Level.OWNER, query=lambda scenario: {"name": scenario.workspace.name}),
    RequestCase(
        "transferOwnership",
        Level.OWNER,
        body=lambda scenario: {"userId": scenario.referenced.member.user.id},
        reference="userId",
    ),
]
