from uuid import UUID

from formlane.core.database import db
from formlane.core.errors import ForbiddenError
from formlane.workspaces.models import ChangeCounter


def lock_change_counter(workspace_id: UUID) -> ChangeCounter:
    """Block the workspace's other writers until this transaction ends. Take this lock before any other."""
    counter = db.session.get(ChangeCounter, workspace_id, with_for_update=True, populate_existing=True)
    if counter is None:
        raise ForbiddenError(f"Workspace id={workspace_id} was deleted while the request waited for its lock")
    return counter
