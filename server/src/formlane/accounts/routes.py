from uuid import UUID

from flask import Response

from formlane.accounts import deletion, password_reset, profile, rate_limits, service
from formlane.accounts.authentication import allow_anonymous, get_current_session_id, get_current_user_id
from formlane.accounts.models import User
from formlane.accounts.schemas import (
    AccountInputSchema,
    CredentialsSchema,
    PasswordChangeSchema,
    PasswordResetRequestSchema,
    PasswordResetSchema,
    ProfileInputSchema,
    SessionSchema,
    UserSchema,
)
from formlane.attachments.transfer import IMAGE_REQUEST_BODY, IMAGE_RESPONSES, read_image_body
from formlane.core.database import db
from formlane.core.http.api import Blueprint
from formlane.core.languages import get_request_language

blueprint = Blueprint("accounts")


@blueprint.post("/auth/session")
@allow_anonymous
@rate_limits.limit_failures_by_address
@rate_limits.limit_password_failures_by_email
@blueprint.arguments(CredentialsSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def create_session(email: str, password: str) -> service.Session:
    """Sign in."""
    return service.start_session(service.authenticate_user(email, password))


@blueprint.post("/auth/signout")
@blueprint.response(204)
def revoke_session() -> None:
    """Sign out: revoke the token of this request."""
    service.revoke_session(get_current_session_id())


@blueprint.post("/auth/password-reset")
@allow_anonymous
@rate_limits.limit_requests_by_address
@rate_limits.limit_reset_requests_by_email
@blueprint.arguments(PasswordResetRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_password_reset(email: str) -> None:
    """Email a reset code. The response is the same for an address without an account."""
    password_reset.send_reset_code(email, get_request_language())


@blueprint.post("/auth/password-reset/confirm")
@allow_anonymous
@rate_limits.limit_failures_by_address
@rate_limits.limit_reset_failures_by_email
@blueprint.arguments(PasswordResetSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def reset_password(email: str, code: str, new_password: str) -> service.Session:
    """Set a new password with an emailed code, revoke every session and sign in."""
    return service.start_session(password_reset.reset_password(email, code, new_password))


@blueprint.post("/account")
@allow_anonymous
@rate_limits.limit_requests_by_address
@blueprint.arguments(AccountInputSchema, as_kwargs=True)
@blueprint.response(201, SessionSchema)
def create_account(email: str, password: str, display_name: str) -> service.Session:
    """Create an account and sign in."""
    return service.start_session(service.create_user(email, password, display_name))


@blueprint.get("/account")
@blueprint.response(200, UserSchema)
def get_account() -> User:
    """Get the caller's account."""
    return db.session.get_one(User, get_current_user_id())


@blueprint.patch("/account")
@blueprint.arguments(ProfileInputSchema, as_kwargs=True)
@blueprint.response(200, UserSchema)
def update_account(display_name: str) -> User:
    """Change the caller's name."""
    return profile.rename_user(service.lock_user(get_current_user_id()), display_name)


@blueprint.delete("/account")
@blueprint.response(204)
def delete_account() -> None:
    """Erase the caller's name, email and avatar, and revoke every session. Refused while they own a workspace."""
    deletion.delete_account(service.lock_user(get_current_user_id()))


@blueprint.put("/account/password")
@rate_limits.limit_password_failures_by_user
@blueprint.arguments(PasswordChangeSchema, as_kwargs=True)
@blueprint.response(204)
def change_password(current_password: str, new_password: str) -> None:
    """Change the password and revoke the caller's other sessions."""
    user = service.lock_user(get_current_user_id())
    service.change_password(user, get_current_session_id(), current_password, new_password)


@blueprint.put("/account/avatar")
@blueprint.doc(requestBody=IMAGE_REQUEST_BODY)
@blueprint.response(200, UserSchema)
def replace_avatar() -> User:
    """Set the caller's avatar from a JPEG, PNG or WebP image."""
    content = read_image_body()
    return profile.replace_avatar(service.lock_user(get_current_user_id()), content)


@blueprint.delete("/account/avatar")
@blueprint.response(200, UserSchema)
def delete_avatar() -> User:
    """Remove the caller's avatar."""
    return profile.delete_avatar(service.lock_user(get_current_user_id()))


@blueprint.get("/avatars/<uuid:avatar_id>")
@blueprint.doc(responses=IMAGE_RESPONSES)
def get_avatar(avatar_id: UUID) -> Response:
    """Download the image at a user's `avatarUrl`."""
    avatar = profile.get_avatar(avatar_id)
    return Response(avatar.content, mimetype=avatar.content_type)
