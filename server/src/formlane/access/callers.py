"""Each API process caches its callers. Before one is used, its session and `configuration_id` must be verified."""

from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import bindparam, case, func, select

from formlane.access.members import MEMBER_STATEMENT, parse_member
from formlane.access.rules import Member
from formlane.accounts.authentication import (
    SESSION_EXPIRY,
    TokenClaims,
    check_session,
    find_session_expiry,
    get_renewal_time,
)
from formlane.core.clock import get_current_time
from formlane.core.database import fetch_rows
from formlane.core.models import CURRENT_TIME
from formlane.members.models import DelegationPeriod
from formlane.workspaces.change_counter import CURRENT_CONFIGURATION_ID

NEXT_PERIOD_BOUND = case(
    (DelegationPeriod.starts_at > CURRENT_TIME, DelegationPeriod.starts_at),
    (DelegationPeriod.ends_at > CURRENT_TIME, DelegationPeriod.ends_at),
)
NEXT_DELEGATION_CHANGE = select(func.min(NEXT_PERIOD_BOUND)).where(
    DelegationPeriod.workspace_id == bindparam("workspace_id"), DelegationPeriod.delegate_id == bindparam("user_id")
)
CALLER_STATEMENT = MEMBER_STATEMENT.add_columns(
    SESSION_EXPIRY, CURRENT_CONFIGURATION_ID, NEXT_DELEGATION_CHANGE.label("delegation_changes_at")
)


@dataclass(frozen=True)
class Caller:
    """A member with a valid session."""

    member: Member
    session_id: UUID
    configuration_id: UUID
    # When the session needs renewal, or a delegation to the member starts or ends.
    reload_at: datetime


@dataclass
class CacheEntry:
    caller: Caller | None = None


@lru_cache(maxsize=1024)
def get_cache_entry(_workspace_id: UUID, _claims: TokenClaims) -> CacheEntry:
    return CacheEntry()


def find_cached_caller(workspace_id: UUID, claims: TokenClaims) -> Caller | None:
    caller = get_cache_entry(workspace_id, claims).caller
    return caller if caller and get_current_time() < caller.reload_at else None


def find_caller(workspace_id: UUID, claims: TokenClaims) -> Caller | None:
    """Check the session of `claims`, load its user as a member of the workspace, and cache the result."""
    cache_entry = get_cache_entry(workspace_id, claims)
    cache_entry.caller = None
    parameters = {"workspace_id": workspace_id, "counter_workspace_id": workspace_id, **vars(claims)}
    row = next(iter(fetch_rows(CALLER_STATEMENT, parameters)), None)
    check_session(claims.session_id, row.expires_at if row else find_session_expiry(claims.session_id))
    if row is None:
        return None
    reload_at = min(filter(None, [get_renewal_time(row.expires_at), row.delegation_changes_at]))
    caller = Caller(
        parse_member(row.member_json, row.processes_json), claims.session_id, row.configuration_id, reload_at
    )
    cache_entry.caller = caller
    return caller
