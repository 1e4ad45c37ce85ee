"""The email holds a code to type, not a link, so a reset finishes in the app on which it began."""

import secrets
import string
from datetime import timedelta

from formlane.accounts.emails import build_password_reset_email
from formlane.accounts.models import PasswordResetCode, User
from formlane.accounts.secret_hashes import hash_secret, verify_secret
from formlane.accounts.service import lock_user_by_email, revoke_credentials
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.core.errors import ErrorCode, ValidationError
from formlane.core.languages import Language
from formlane.mail.service import enqueue_email

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 30


def send_reset_code(email: str, language: Language) -> None:
    """Replace the reset code of the account with `email`. Does nothing if there is no such account."""
    code = "".join(secrets.choice(string.digits) for _ in range(CODE_LENGTH))
    # Hashing dominates the response time, so it also runs for an unknown address.
    code_hash = hash_secret(code)
    user = lock_user_by_email(email)
    if user is None:
        return
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    db.session.merge(PasswordResetCode(user_id=user.id, code_hash=code_hash, expires_at=expires_at))
    enqueue_email(build_password_reset_email(email, code, CODE_LIFETIME_MINUTES, language))


def find_unexpired_code_hash(user: User) -> str | None:
    reset_code = db.session.get(PasswordResetCode, user.id)
    return reset_code.code_hash if reset_code and reset_code.expires_at > get_current_time() else None


def reset_password(email: str, code: str, new_password: str) -> User:
    user = lock_user_by_email(email)
    is_code_correct = verify_secret(find_unexpired_code_hash(user) if user else None, "".join(code.split()))
    if user is None or not is_code_correct:
        raise ValidationError("code is incorrect, expired or already used", ErrorCode.RESET_CODE_INVALID)
    user.password_hash = hash_secret(new_password)
    revoke_credentials(user)
    return user
