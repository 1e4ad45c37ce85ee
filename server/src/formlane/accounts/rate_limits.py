"""Limits for each account stop guessing. Limits for each client address are sized for a large office."""

from hashlib import sha256

from flask import request

from formlane.accounts.authentication import get_current_user_id
from formlane.accounts.schemas import normalize_email
from formlane.core.http.rate_limits import build_rate_limit, is_failed_attempt


def get_email_key() -> str:
    """Limits are checked before the body is validated, so it can be any bytes."""
    try:
        body = request.get_json(force=True, silent=True)
    except RecursionError:
        body = None
    email = body.get("email") if isinstance(body, dict) else None
    return sha256(normalize_email(email if isinstance(email, str) else "").encode()).hexdigest()


def get_user_key() -> str:
    return str(get_current_user_id())


limit_requests_by_address = build_rate_limit("2000 per hour")
limit_failures_by_address = build_rate_limit("300 per 15 minutes", is_counted=is_failed_attempt)
limit_password_failures_by_email = build_rate_limit(
    "10 per 15 minutes", get_key=get_email_key, is_counted=is_failed_attempt
)
limit_password_failures_by_user = build_rate_limit(
    "10 per 15 minutes", get_key=get_user_key, is_counted=is_failed_attempt
)
limit_reset_requests_by_email = build_rate_limit("5 per hour", get_key=get_email_key)
limit_reset_failures_by_email = build_rate_limit(
    "10 per 15 minutes; 30 per day", get_key=get_email_key, is_counted=is_failed_attempt
)
