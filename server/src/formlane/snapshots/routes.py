from uuid import UUID

from formlane.access.guards import require_member
from formlane.core.database import begin_repeatable_read
from formlane.core.http.api import Blueprint
from formlane.snapshots import service
from formlane.snapshots.schemas import WorkspaceSnapshotSchema

blueprint = Blueprint("snapshots")


@blueprint.get("/workspaces/<uuid:workspace_id>/snapshot")
@blueprint.response(200, WorkspaceSnapshotSchema)
def get_workspace_snapshot(workspace_id: UUID) -> service.WorkspaceSnapshot:
    """Get everything except records that the caller needs to work offline."""
    # A form version that is newer than the member's permissions can have a field that they do not hide yet.
    begin_repeatable_read()
    return service.build_snapshot(require_member(workspace_id))
