from uuid import UUID

from formlane.core.database import db
from formlane.workspaces.models import ChangeCounter


def lock_change_counter(workspace_id: UUID) -> ChangeCounter:
    """Block the workspace's other writers until this transaction ends. Take this lock before any other."""
    return db.session.get_one(ChangeCounter, workspace_id, with_for_update=True, populate_existing=True)
