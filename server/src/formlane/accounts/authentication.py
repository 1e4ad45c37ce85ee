"""Bearer tokens. Every API route requires one unless it is marked with `allow_anonymous`."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any, cast
from uuid import UUID

import jwt
from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from sqlalchemy import any_, bindparam, select, update

from formlane.accounts.models import AuthSession
from formlane.core.bulk_statements import build_id_array
from formlane.core.clock import get_current_time
from formlane.core.database import db, fetch_rows, run_after_commit
from formlane.core.errors import UnauthorizedError
from formlane.core.http.api import Blueprint
from formlane.core.settings import Settings, get_settings

# The token has no expiry of its own. Its row expires, and each day of use moves that expiry forward.
SESSION_IDLE_TIMEOUT = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)

SESSION_EXPIRY = select(AuthSession.expires_at).where(AuthSession.id == bindparam("session_id")).label("expires_at")
SESSION_EXPIRY_STATEMENT = select(SESSION_EXPIRY)
SESSION_IDS_STATEMENT = select(AuthSession.id).where(AuthSession.id == any_(build_id_array("session_ids")))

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
    """Return None if the session is revoked."""
    expires_at: datetime | None = fetch_rows(SESSION_EXPIRY_STATEMENT, {"session_id": session_id})[0].expires_at
    return expires_at


def find_unrevoked_session_ids(session_ids: Collection[UUID]) -> set[UUID]:
    return {row.id for row in fetch_rows(SESSION_IDS_STATEMENT, {"session_ids": list(session_ids)})}


def renew_session(session_id: UUID) -> None:
    expires_at = get_current_time() + SESSION_IDLE_TIMEOUT
    db.session.execute(update(AuthSession).where(AuthSession.id == session_id).values(expires_at=expires_at))
    db.session.commit()


def get_renewal_time(expires_at: datetime) -> datetime:
    return expires_at - SESSION_IDLE_TIMEOUT + SESSION_RENEWAL_INTERVAL


def check_session(session_id: UUID, expires_at: datetime | None) -> None:
    """Refuse a revoked or expired session. Otherwise restart its idle timeout, once per SESSION_RENEWAL_INTERVAL."""
    current_time = get_current_time()
    if expires_at is None or expires_at <= current_time:
        raise UnauthorizedError("The session of the bearer token has expired or was revoked")
    if current_time >= get_renewal_time(expires_at):
        # In a transaction of its own, the update holds no other lock and cannot deadlock.
        run_after_commit(renew_session, session_id)


@lru_cache(maxsize=1024)
def verify_signature(_secret_key: str, token: str) -> TokenClaims:
    """The result for one secret key never changes. Revocation and expiry are in the session's row."""
    try:
        claims = decode_token(token)
    except (jwt.PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError("The bearer token is invalid") from error
    return TokenClaims(UUID(claims["sub"]), UUID(claims["jti"]))


def authenticate_token(token: str) -> TokenClaims:
    claims = verify_signature(get_settings().secret_key, token)
    check_session(claims.session_id, find_session_expiry(claims.session_id))
    return claims


def get_current_claims() -> TokenClaims:
    return cast(TokenClaims, g.token_claims)


def get_current_user_id() -> UUID:
    return get_current_claims().user_id


def get_current_session_id() -> UUID:
    return get_current_claims().session_id


def allow_anonymous(view: View) -> View:
    documented_view = Blueprint.doc(security=[])(view)
    documented_view.allows_anonymous = True
    return cast(View, documented_view)


def defer_session_check(view: View) -> View:
    """Saves a statement in a frequent view whose guard loads or verifies a Caller, which covers the session."""
    view.defers_session_check = True  # type: ignore[attr-defined]
    return view


def authenticate_request() -> None:
    # A CORS preflight has no Authorization header.
    if request.blueprint is None or request.endpoint is None or request.method == "OPTIONS":
        return
    view = current_app.view_functions[request.endpoint]
    if getattr(view, "allows_anonymous", False):
        return
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme != "Bearer":
        raise UnauthorizedError("The Authorization header has no bearer token")
    if getattr(view, "defers_session_check", False):
        g.token_claims = verify_signature(get_settings().secret_key, token)
    else:
        g.token_claims = authenticate_token(token)


def init_authentication(app: Flask, settings: Settings) -> None:
    app.config["JWT_SECRET_KEY"] = jwt.Key.load(settings.secret_key, "HS256")
    JWTManager(app)
    app.before_request(authenticate_request)
