"""The access of roles, for questions about others than the caller."""

from uuid import UUID

from sqlalchemy import and_, select

from formlane.access.members import build_process_access
from formlane.access.rules import ADMIN_ACCESS, NO_ACCESS, ProcessAccess
from formlane.core.database import db
from formlane.processes.models import Process
from formlane.security.models import Permission, Role


def build_role_access(is_admin: bool, permission: Permission | None) -> ProcessAccess:
    if is_admin:
        return ADMIN_ACCESS
    return build_process_access(permission) if permission else NO_ACCESS


def load_access_by_role_id(process_id: UUID) -> dict[UUID, ProcessAccess]:
    """Return an entry for every role of the process's workspace."""
    statement = (
        select(Role.id, Role.is_admin, Permission)
        .join_from(Role, Process, Process.workspace_id == Role.workspace_id)
        .outerjoin(Permission, and_(Permission.role_id == Role.id, Permission.process_id == Process.id))
        .where(Process.id == process_id)
    )
    return {row.id: build_role_access(row.is_admin, row.Permission) for row in db.session.execute(statement)}
