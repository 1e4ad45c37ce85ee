"""The guard of frequent reads. It starts from the cached caller, whom the read's own statement then verifies."""

from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from typing import Any, TypeVar
from uuid import UUID
from weakref import WeakKeyDictionary

from flask import g
from sqlalchemy import Row, Select, and_, bindparam, select

from formlane.access.callers import Caller, find_cached_caller
from formlane.access.guards import require_member
from formlane.access.reader import set_reader
from formlane.access.rules import Member
from formlane.accounts.authentication import SESSION_EXPIRY, get_current_claims
from formlane.core.database import fetch_rows
from formlane.workspaces.change_counter import CURRENT_CONFIGURATION_ID

Statement = Select[*tuple[Any, ...]]
Result = TypeVar("Result")

IS_CALLER_CURRENT = and_(bindparam("configuration_id") == CURRENT_CONFIGURATION_ID, SESSION_EXPIRY.is_not(None))
VERIFICATION_STATEMENT = select(IS_CALLER_CURRENT.label("is_current"))

verifying_statements: WeakKeyDictionary[Statement, Statement] = WeakKeyDictionary()


class StaleCallerError(Exception):
    """Since the caller was cached, its session was revoked or the workspace's configuration has changed."""


def build_verification_parameters(caller: Caller) -> dict[str, UUID]:
    return {
        "counter_workspace_id": caller.member.workspace_id,
        "configuration_id": caller.configuration_id,
        "session_id": caller.session_id,
    }


def verify_caller() -> None:
    caller = g.pop("unverified_caller", None)
    if caller and not fetch_rows(VERIFICATION_STATEMENT, build_verification_parameters(caller))[0].is_current:
        raise StaleCallerError


def fetch_verified_rows(
    statement: Statement, parameters: Mapping[str, Any] | None = None
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Like `fetch_rows`, and saves `read_as_member` a statement: there are rows only if its caller is current.

    `statement` must not be an aggregate without GROUP BY, which has a row under any condition.
    """
    caller = g.get("unverified_caller")
    if caller is None:
        return fetch_rows(statement, parameters)
    if statement not in verifying_statements:
        verifying_statements[statement] = statement.where(IS_CALLER_CURRENT)
    rows = fetch_rows(verifying_statements[statement], {**(parameters or {}), **build_verification_parameters(caller)})
    if rows:
        g.pop("unverified_caller")
    verify_caller()
    return rows


def read_as_cached_caller(caller: Caller, read_result: Callable[[Member], Result]) -> Result:
    g.unverified_caller = caller
    try:
        result = read_result(caller.member)
    finally:
        # An error can come from outdated permissions too.
        verify_caller()
    set_reader(caller.member)
    return result


def read_as_member(workspace_id: UUID, read_result: Callable[[Member], Result]) -> Result:
    """Equivalent to `read_result(require_member(workspace_id))`. `read_result` may run twice, so it must not write."""
    if caller := find_cached_caller(workspace_id, get_current_claims()):
        with suppress(StaleCallerError):
            return read_as_cached_caller(caller, read_result)
    return read_result(require_member(workspace_id))
