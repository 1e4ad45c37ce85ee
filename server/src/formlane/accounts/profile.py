"""The name and the avatar, which the members of the user's workspaces see."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from formlane.access.guards import build_unavailable_error
from formlane.accounts.models import Avatar, User
from formlane.attachments.images import decode_image, encode_image
from formlane.core.database import db
from formlane.live.events import LiveEvent, publish_workspace_event
from formlane.members.models import Membership, MembershipStatus

AVATAR_EDGE_LENGTH = 384


def list_workspace_ids(user: User) -> Sequence[UUID]:
    statement = select(Membership.workspace_id).filter_by(user_id=user.id, status=MembershipStatus.ACTIVE)
    return db.session.scalars(statement).all()


def publish_profile_change(user: User) -> None:
    for workspace_id in list_workspace_ids(user):
        publish_workspace_event(workspace_id, LiveEvent.WORKSPACE_CHANGED)


def rename_user(user: User, display_name: str) -> User:
    user.display_name = display_name
    publish_profile_change(user)
    return user


def get_avatar(avatar_id: UUID) -> Avatar:
    avatar = db.session.get(Avatar, avatar_id)
    if avatar is None:
        raise build_unavailable_error("Avatar", avatar_id)
    return avatar


def delete_avatar(user: User) -> User:
    db.session.execute(delete(Avatar).where(Avatar.user_id == user.id))
    user.avatar_url = None
    publish_profile_change(user)
    return user


def replace_avatar(user: User, content: bytes) -> User:
    """Each image gets a new URL, so devices can cache it indefinitely."""
    image = encode_image(decode_image(content, AVATAR_EDGE_LENGTH))
    delete_avatar(user)
    avatar = Avatar(id=uuid4(), user_id=user.id, content=image.content, content_type=image.content_type)
    db.session.add(avatar)
    user.avatar_url = f"/api/avatars/{avatar.id}"
    return user
