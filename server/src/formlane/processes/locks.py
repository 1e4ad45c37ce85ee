from formlane.core.database import db
from formlane.processes.models import Process
from formlane.workspaces.change_counter import lock_change_counter


def lock_process(process: Process) -> None:
    """Block the workspace's other writers, then reload `process`, which a guard has read without the lock."""
    lock_change_counter(process.workspace_id)
    db.session.refresh(process)
