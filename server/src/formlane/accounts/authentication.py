"""Bearer tokens. Every API route requires one unless it is marked with `allow_anonymous`."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any, cast
from uuid import UUID

import jwt
from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from sqlalchemy import bindparam, select, update

from formlane.accounts.models import AuthSession
from formlane.core.api import Blueprint
from formlane.core.clock import get_current_time
from formlane.core.database import db, fetch_rows
from formlane.core.errors import UnauthorizedError
from formlane.core.settings import Settings, get_settings

# The token has no expiry of its own. Its row expires, and each day of use moves that expiry forward.
SESSION_IDLE_TIMEOUT = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)

SESSION_EXPIRY_STATEMENT = select(AuthSession.expires_at).where(
    AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("current_time")
)

View = Callable[..., Any]


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def create_session_token(user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_current_time() + SESSION_IDLE_TIMEOUT)
    db.session.add(auth_session)
    db.session.flush()
    token: str = create_access_token(
        identity=str(user_id), additional_claims={"jti": str(auth_session.id)}, expires_delta=False
    )
    return token


def find_session_expiry(session_id: UUID) -> datetime | None:
    """Return None if the session is revoked or has expired."""
    rows = fetch_rows(SESSION_EXPIRY_STATEMENT, {"session_id": session_id, "current_time": get_current_time()})
    return rows[0].expires_at if rows else None


def renew_session(session_id: UUID) -> bool:
    """Restart the idle timeout, at most once per SESSION_RENEWAL_INTERVAL. Return whether the session is valid."""
    expires_at = find_session_expiry(session_id)
    if expires_at is None:
        return False
    renewed_expires_at = get_current_time() + SESSION_IDLE_TIMEOUT
    if renewed_expires_at - expires_at >= SESSION_RENEWAL_INTERVAL:
        db.session.execute(
            update(AuthSession).where(AuthSession.id == session_id).values(expires_at=renewed_expires_at)
        )
        # Releases the row lock before the view takes any other.
        db.session.commit()
    return True


@lru_cache(maxsize=1024)
def verify_signature(_secret_key: str, token: str) -> TokenClaims:
    """The result for one secret key never changes. Revocation and expiry are in the session's row, never cached."""
    claims = decode_token(token)
    return TokenClaims(UUID(claims["sub"]), UUID(claims["jti"]))


def authenticate_token(token: str) -> TokenClaims | None:
    """Return None if `token` is invalid, expired or revoked."""
    try:
        claims = verify_signature(get_settings().secret_key, token)
    except (jwt.PyJWTError, JWTExtendedException):
        return None
    return claims if renew_session(claims.session_id) else None


def get_current_user_id() -> UUID:
    return cast(TokenClaims, g.token_claims).user_id


def get_current_session_id() -> UUID:
    return cast(TokenClaims, g.token_claims).session_id


def allow_anonymous(view: View) -> View:
    documented_view = Blueprint.doc(security=[])(view)
    documented_view.allows_anonymous = True
    return cast(View, documented_view)


def authenticate_request() -> None:
    # A CORS preflight has no Authorization header.
    if request.blueprint is None or request.endpoint is None or request.method == "OPTIONS":
        return
    if getattr(current_app.view_functions[request.endpoint], "allows_anonymous", False):
        return
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    g.token_claims = authenticate_token(token) if scheme == "Bearer" else None
    if g.token_claims is None:
        raise UnauthorizedError("The bearer token is missing, invalid, expired or revoked")


def init_authentication(app: Flask, settings: Settings) -> None:
    app.config["JWT_SECRET_KEY"] = jwt.Key.load(settings.secret_key, "HS256")
    JWTManager(app)
    app.before_request(authenticate_request)
