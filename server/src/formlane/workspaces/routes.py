from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from formlane.access.write_guards import require_locked_admin, require_locked_owner
from formlane.accounts.authentication import get_current_user_id
from formlane.accounts.service import lock_user
from formlane.core.http.api import Blueprint
from formlane.core.languages import get_request_language
from formlane.workspaces import service
from formlane.workspaces.models import Workspace
from formlane.workspaces.schemas import (
    OwnershipTransferSchema,
    WorkspaceInputSchema,
    WorkspaceSchema,
    WorkspaceSummarySchema,
)

blueprint = Blueprint("workspaces")


@blueprint.get("/workspaces")
@blueprint.response(200, WorkspaceSummarySchema(many=True))
def list_workspaces() -> Sequence[Row[*tuple[Any, ...]]]:
    """List the workspaces of which the caller is an active member."""
    return service.list_workspace_summaries(get_current_user_id())


@blueprint.post("/workspaces")
@blueprint.arguments(WorkspaceInputSchema, as_kwargs=True)
@blueprint.response(201, WorkspaceSchema)
def create_workspace(name: str) -> Workspace:
    """Create a workspace that the caller owns, with the roles Builder, Participant and Viewer."""
    owner = lock_user(get_current_user_id())
    return service.create_workspace(owner.id, name, get_request_language())


@blueprint.patch("/workspaces/<uuid:workspace_id>")
@blueprint.arguments(WorkspaceInputSchema, as_kwargs=True)
@blueprint.response(200, WorkspaceSchema)
def rename_workspace(workspace_id: UUID, name: str) -> Workspace:
    """Change the name of a workspace."""
    require_locked_admin(workspace_id)
    return service.rename_workspace(workspace_id, name)


@blueprint.put("/workspaces/<uuid:workspace_id>/owner")
@blueprint.arguments(OwnershipTransferSchema, as_kwargs=True)
@blueprint.response(200, WorkspaceSchema)
def transfer_ownership(workspace_id: UUID, user_id: UUID) -> Workspace:
    """Make another active member the owner."""
    return service.transfer_ownership(require_locked_owner(workspace_id), user_id)


@blueprint.delete("/workspaces/<uuid:workspace_id>")
@blueprint.arguments(WorkspaceInputSchema, location="query", as_kwargs=True)
@blueprint.response(204)
def delete_workspace(workspace_id: UUID, name: str) -> None:
    """Permanently delete a workspace with all of its data. `name` must repeat its name."""
    require_locked_owner(workspace_id)
    service.delete_workspace(workspace_id, name)
