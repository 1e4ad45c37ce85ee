from collections.abc import Sequence
from typing import Any
from uuid import UUID

from formlane.access.guards import (
    require_entity,
    require_workspace_admin,
    require_workspace_owner,
)
from formlane.access.write_guards import (
    require_locked_entity_admin,
    require_locked_member,
    require_locked_owner,
    require_locked_self_or_admin,
)
from formlane.accounts.authentication import get_current_user_id
from formlane.accounts.rate_limits import get_user_key
from formlane.core.http.api import Blueprint
from formlane.core.http.rate_limits import build_rate_limit, is_failed_attempt
from formlane.core.languages import get_request_language
from formlane.core.schemas import WorkspaceQuerySchema
from formlane.members import delegation, invites, schemas, service
from formlane.members.models import Membership
from formlane.workspaces.models import Workspace
from formlane.workspaces.schemas import WorkspaceSchema

blueprint = Blueprint("members")


@blueprint.get("/members")
@blueprint.arguments(WorkspaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.MembershipSchema(many=True))
def list_members(workspace_id: UUID) -> Sequence[service.MembershipRow]:
    """List the active members with their email addresses."""
    require_workspace_admin(workspace_id)
    return service.list_memberships(workspace_id)


@blueprint.put("/members/<uuid:membership_id>")
@blueprint.arguments(schemas.ChangeMemberRoleSchema, as_kwargs=True)
@blueprint.response(204)
def change_member_role(membership_id: UUID, role_id: UUID) -> None:
    """Give a member another role."""
    member = require_locked_entity_admin(Membership, membership_id)
    service.change_member_role(member, membership_id, role_id)


@blueprint.put("/members/<uuid:membership_id>/manager")
@blueprint.arguments(schemas.ChangeMemberManagerSchema, as_kwargs=True)
@blueprint.response(204)
def change_member_manager(membership_id: UUID, manager_id: UUID | None) -> None:
    """Set or clear a member's manager. Tasks that are already assigned keep their assignee."""
    member = require_locked_entity_admin(Membership, membership_id)
    service.change_member_manager(member, membership_id, manager_id)


@blueprint.put("/workspaces/<uuid:workspace_id>/delegation-periods/<uuid:user_id>")
@blueprint.arguments(schemas.DelegationInputSchema)
@blueprint.response(204)
def save_delegation_period(body: dict[str, Any], workspace_id: UUID, user_id: UUID) -> None:
    """Set the days on which a delegate receives a member's tasks. It replaces the member's earlier period."""
    member = require_locked_self_or_admin(workspace_id, user_id)
    delegation.save_delegation_period(member, user_id, delegation.DelegationRequest(**body))


@blueprint.delete("/workspaces/<uuid:workspace_id>/delegation-periods/<uuid:user_id>")
@blueprint.response(204)
def delete_delegation_period(workspace_id: UUID, user_id: UUID) -> None:
    """End or cancel a member's delegation period."""
    delegation.delete_delegation_period(require_locked_self_or_admin(workspace_id, user_id), user_id)


@blueprint.delete("/members/<uuid:membership_id>")
@blueprint.response(204)
def remove_member(membership_id: UUID) -> None:
    """Remove a member other than the owner. Their records stay."""
    member = require_locked_entity_admin(Membership, membership_id)
    service.remove_member(member, membership_id)


@blueprint.post("/workspaces/<uuid:workspace_id>/leave")
@blueprint.response(204)
def leave_workspace(workspace_id: UUID) -> None:
    """End the caller's membership. The owner transfers the workspace first."""
    service.leave_workspace(require_locked_member(workspace_id))


@blueprint.get("/invites")
@blueprint.arguments(WorkspaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.InviteSchema(many=True))
def list_invites(workspace_id: UUID) -> Sequence[Membership]:
    """List the invites that have been neither accepted nor revoked, newest first."""
    require_workspace_owner(workspace_id)
    return invites.list_invites(workspace_id)


@blueprint.post("/invites")
@build_rate_limit("500 per hour", get_key=get_user_key)
@blueprint.arguments(schemas.CreateInviteSchema, as_kwargs=True)
@blueprint.response(201, schemas.InviteSchema)
def create_invite(workspace_id: UUID, role_id: UUID, email: str | None = None) -> Membership:
    """Create a single-use invite code, and send it to `email` if that is given."""
    member = require_locked_owner(workspace_id)
    return invites.create_invite(member, role_id, email, get_request_language())


@blueprint.delete("/invites/<uuid:invite_id>")
@blueprint.response(204)
def revoke_invite(invite_id: UUID) -> None:
    """Make an invite code unusable."""
    _, invite = require_entity(Membership, invite_id)
    member = require_locked_owner(invite.workspace_id)
    invites.revoke_invite(member, invite_id)


@blueprint.post("/invites/accept")
@build_rate_limit("10 per 15 minutes", get_key=get_user_key, is_counted=is_failed_attempt)
@build_rate_limit("300 per 15 minutes", is_counted=is_failed_attempt)
@blueprint.arguments(schemas.AcceptInviteSchema, as_kwargs=True)
@blueprint.response(200, WorkspaceSchema)
def accept_invite(invite_code: str) -> Workspace:
    """Join a workspace. The code is accepted in any letter case, with or without spaces."""
    return invites.accept_invite(get_current_user_id(), invite_code)
