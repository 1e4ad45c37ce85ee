from collections.abc import Sequence
from typing import Any
from uuid import UUID

from formlane.access.guards import (
    require_member,
    require_process_admin,
    require_workspace_admin,
)
from formlane.access.reader import set_reader
from formlane.access.write_guards import require_locked_admin, require_locked_entity_admin, require_locked_process_admin
from formlane.core.http.api import Blueprint
from formlane.core.schemas import WorkspaceQuerySchema
from formlane.security import log, role_deletion, roles, schemas
from formlane.security.definitions import PermissionGrant
from formlane.security.models import Permission, Role
from formlane.security.permissions import grants
from formlane.security.permissions import service as permission_service
from formlane.security.role_preview.schemas import RolePreviewQuerySchema, RolePreviewSchema
from formlane.security.role_preview.service import RolePreview, build_role_preview

blueprint = Blueprint("security")


@blueprint.get("/roles")
@blueprint.arguments(WorkspaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.RoleSchema(many=True))
def list_roles(workspace_id: UUID) -> Sequence[Role]:
    """List the workspace's roles."""
    require_member(workspace_id)
    return roles.list_roles(workspace_id)


@blueprint.put("/roles/<uuid:role_id>")
@blueprint.arguments(schemas.SaveRoleSchema)
@blueprint.response(200, schemas.RoleSchema)
def save_role(body: dict[str, Any], role_id: UUID) -> Role:
    """Create a role, rename it or switch its admin rights."""
    member = require_locked_admin(body["workspace_id"])
    return roles.save_role(member, role_id, body["name"], body.get("is_admin"))


@blueprint.delete("/roles/<uuid:role_id>")
@blueprint.arguments(schemas.DeleteRoleQuerySchema, location="query", as_kwargs=True)
@blueprint.response(204)
def delete_role(role_id: UUID, replacement_role_id: UUID) -> None:
    """Delete a role. Its members, invites, workflow steps and open records move to the replacement role."""
    member = require_locked_entity_admin(Role, role_id)
    role_deletion.delete_role(member, role_id, replacement_role_id)


@blueprint.get("/processes/<uuid:process_id>/role-preview")
@blueprint.arguments(RolePreviewQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, RolePreviewSchema)
def get_role_preview(process_id: UUID, role_id: UUID) -> RolePreview:
    """Get the current form and the latest record as a member with the role receives them."""
    _, process = require_process_admin(process_id)
    role_preview = build_role_preview(process, roles.get_role(process.workspace_id, role_id))
    # The response passes through the same schemas as that member's own requests.
    set_reader(role_preview.member)
    return role_preview


@blueprint.get("/permissions")
@blueprint.arguments(WorkspaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.PermissionSchema(many=True))
def list_permissions(workspace_id: UUID) -> list[Permission]:
    """List every role's permissions on the processes that the caller administers."""
    return permission_service.list_administered_permissions(require_member(workspace_id))


@blueprint.put("/permissions")
@blueprint.arguments(schemas.SavePermissionSchema, as_kwargs=True)
@blueprint.response(200, schemas.PermissionSchema)
def save_permission(process_id: UUID, grant: PermissionGrant) -> Permission:
    """Replace one role's permission on one process."""
    member, process = require_locked_process_admin(process_id)
    permission_service.check_hidden_field_keys(process, [grant])
    return permission_service.save_permission(member, process, grant)


@blueprint.get("/processes/<uuid:process_id>/access-review")
@blueprint.response(200, schemas.AccessReviewEntrySchema(many=True))
def get_access_review(process_id: UUID) -> list[grants.AccessReviewEntry]:
    """Propose each role's permission for publishing the saved workflow draft."""
    _, process = require_process_admin(process_id)
    return grants.review_draft_access(process)


@blueprint.get("/security-events")
@blueprint.arguments(schemas.SecurityEventQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.SecurityEventPageSchema)
def list_security_events(workspace_id: UUID, cursor: UUID | None = None) -> log.SecurityEventPage:
    """List changes to roles, permissions and members, newest first."""
    require_workspace_admin(workspace_id)
    return log.list_security_events(workspace_id, cursor)
