"""Hashes of passwords and reset codes."""

from werkzeug.security import check_password_hash, generate_password_hash

# Each hash names its own method, so existing hashes stay valid if this changes.
HASH_METHOD = "scrypt"


def hash_secret(secret: str) -> str:
    return generate_password_hash(secret, HASH_METHOD)


def verify_secret(secret_hash: str | None, secret: str) -> bool:
    """Takes equally long without `secret_hash`, so the response time does not reveal whether an account exists."""
    if secret_hash is None:
        hash_secret(secret)
        return False
    return check_password_hash(secret_hash, secret)
