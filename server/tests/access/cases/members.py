from tests.access.request_case import Level, RequestCase


def build_invite_body(scenario):
    return {"workspaceId": scenario.workspace.id, "roleId": scenario.referenced.role.id, "email": "new@example.com"}


def create_invite(scenario):
    return scenario.owner.client.post("/api/invites", json=build_invite_body(scenario)).json


def get_member_path(scenario):
    return {"membershipId": scenario.member.membership.id}


def get_user_path(scenario):
    return {"userId": scenario.owner.user.id}


def build_delegation_body(scenario):
    return {"delegateId": scenario.referenced.member.user.id, "firstDay": "2027-03-01", "lastDay": "2027-03-05"}


CASES = [
    RequestCase(
        "changeMemberManager",
        Level.WORKSPACE_ADMIN,
        path=get_member_path,
        body=lambda scenario: {"managerId": scenario.referenced.owner.user.id},
        reference="managerId",
    ),
    RequestCase(
        "saveDelegationPeriod",
        Level.WORKSPACE_ADMIN,
        path=get_user_path,
        body=build_delegation_body,
        reference="delegateId",
    ),
    RequestCase("deleteDelegationPeriod", Level.WORKSPACE_ADMIN, path=get_user_path),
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
