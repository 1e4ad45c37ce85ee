from tests.access.request_case import Level, RequestCase


def build_invite_body(scenario):
    return {"workspaceId": scenario.workspace.id, "roleId": scenario.referenced.role.id}


def create_invite(scenario):
    return scenario.owner.client.post("/api/invites", json=build_invite_body(scenario)).json


def get_member_path(scenario):
    return {"membershipId": scenario.member.membership.id}


CASES = [
    RequestCase("listMembers", Level.WORKSPACE_ADMIN),
    RequestCase(
        "changeMemberRole",
        Level.WORKSPACE_ADMIN,
        path=get_member_path,
        body=lambda scenario: {"roleId": scenario.referenced.role.id},
        reference="roleId",
    ),
    RequestCase("removeMember", Level.WORKSPACE_ADMIN, path=get_member_path),
    RequestCase("leaveWorkspace", Level.MEMBER),
    RequestCase("listInvites", Level.OWNER),
    RequestCase("createInvite", Level.OWNER, body=build_invite_body, reference="roleId"),
    RequestCase("revokeInvite", Level.OWNER, path=lambda scenario: {"inviteId": create_invite(scenario)["id"]}),
    RequestCase(
        "acceptInvite", Level.ACCOUNT, body=lambda scenario: {"inviteCode": create_invite(scenario.other)["inviteCode"]}
    ),
]
