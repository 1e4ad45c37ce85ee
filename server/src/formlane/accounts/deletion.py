"""Account deletion erases personal data. Records stay, and refer to the emptied row."""

from sqlalchemy import delete, select, update

from formlane.access.members import find_member
from formlane.accounts.models import User
from formlane.accounts.profile import delete_avatar, list_workspace_ids
from formlane.accounts.service import revoke_credentials
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.core.errors import ConflictError, ErrorCode
from formlane.mail.models import PendingEmail
from formlane.members.models import Membership
from formlane.members.service import leave_workspace
from formlane.workspaces.change_counter import lock_change_counter
from formlane.workspaces.models import Workspace

DELETED_USER_NAME = "Deleted user"


def check_no_owned_workspaces(user: User) -> None:
    workspace_ids = db.session.scalars(select(Workspace.id).where(Workspace.owner_id == user.id)).all()
    if workspace_ids:
        message = f"user_id={user.id} must first transfer or delete each workspace in workspaceIds"
        raise ConflictError(message, ErrorCode.ACCOUNT_OWNS_WORKSPACES, {"workspaceIds": workspace_ids})


def leave_all_workspaces(user: User) -> None:
    # Concurrent deletions lock the counters in the same order, so they cannot deadlock.
    for workspace_id in sorted(list_workspace_ids(user)):
        lock_change_counter(workspace_id)
        if member := find_member(workspace_id, user.id):
            leave_workspace(member)


def delete_account(user: User) -> None:
    check_no_owned_workspaces(user)
    leave_all_workspaces(user)
    revoke_credentials(user)
    delete_avatar(user)
    db.session.execute(delete(PendingEmail).where(PendingEmail.recipient == user.email))
    db.session.execute(update(Membership).where(Membership.invite_email == user.email).values(invite_email=None))
    user.email = None
    user.password_hash = None
    user.display_name = DELETED_USER_NAME
    user.deleted_at = get_current_time()
