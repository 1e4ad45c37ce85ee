from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row

from formlane.accounts.authentication import get_current_user_id
from formlane.accounts.service import lock_user
from formlane.core.api import Blueprint
from formlane.workspaces import service
from formlane.workspaces.models import Workspace
from formlane.workspaces.schemas import WorkspaceInputSchema, WorkspaceSchema, WorkspaceSummarySchema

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
    return service.create_workspace(owner.id, name)
