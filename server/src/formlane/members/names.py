"""The names of users in text that the server writes, such as a notification or an export."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from formlane.access.visitors import VISITOR_NAME_BY_LANGUAGE, VISITOR_USER_ID
from formlane.accounts.models import User
from formlane.core.database import db
from formlane.members.models import Membership

DELETED_USER_NAME_BY_LANGUAGE = {"en": "Deleted user", "de": "Gelöschtes Konto", "es": "Usuario eliminado"}


def load_user_names(workspace_ids: Sequence[UUID], language: str) -> dict[str, str]:
    """Return the name of each current and former member, and of a visitor, by user id."""
    statement = (
        select(User.id, User.display_name, User.deleted_at)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.workspace_id.in_(workspace_ids))
    )
    names_by_user_id = {
        str(user_id): DELETED_USER_NAME_BY_LANGUAGE[language] if deleted_at else display_name
        for user_id, display_name, deleted_at in db.session.execute(statement)
    }
    return names_by_user_id | {str(VISITOR_USER_ID): VISITOR_NAME_BY_LANGUAGE[language]}
