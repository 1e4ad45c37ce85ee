from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from formlane.accounts.authentication import create_session_token
from formlane.accounts.models import AuthSession, PasswordResetCode, User
from formlane.accounts.secret_hashes import hash_secret, verify_secret
from formlane.core.database import db
from formlane.core.errors import ConflictError, ErrorCode, UnauthorizedError, ValidationError


@dataclass(frozen=True)
class Session:
    token: str
    user: User


def start_session(user: User) -> Session:
    return Session(create_session_token(user.id), user)


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def revoke_credentials(user: User, excluded_session_id: UUID | None = None) -> None:
    """Delete the user's reset code and every session except `excluded_session_id`."""
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id != excluded_session_id))
    db.session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))


def lock_user(user_id: UUID) -> User:
    """Serialize changes to one account, so that none of them outlives a concurrent deletion."""
    user = db.session.get_one(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user.deleted_at:
        raise UnauthorizedError(f"user_id={user_id} is deleted")
    return user


def lock_user_by_email(email: str) -> User | None:
    """The lock keeps a sign-in with the old password from outliving a concurrent password change."""
    return db.session.scalar(select(User).where(User.email == email).with_for_update(key_share=True))


def create_user(email: str, password: str, display_name: str) -> User:
    user = db.session.scalar(
        insert(User)
        .values(email=email, password_hash=hash_secret(password), display_name=display_name)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError("email belongs to an existing account", ErrorCode.EMAIL_TAKEN)
    return user


def authenticate_user(email: str, password: str) -> User:
    user = lock_user_by_email(email)
    is_password_correct = verify_secret(user.password_hash if user else None, password)
    if user is None or not is_password_correct:
        raise UnauthorizedError("email and password do not match an account", ErrorCode.INVALID_CREDENTIALS)
    return user


def change_password(user: User, session_id: UUID, current_password: str, new_password: str) -> None:
    if not verify_secret(user.password_hash, current_password):
        raise ValidationError("currentPassword does not match the account's password", ErrorCode.PASSWORD_INCORRECT)
    user.password_hash = hash_secret(new_password)
    revoke_credentials(user, excluded_session_id=session_id)
