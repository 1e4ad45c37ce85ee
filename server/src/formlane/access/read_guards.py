"""The guard of frequent reads. It starts from the cached caller, whom the read's own statement then verifies."""

from collections.abc import Callable, Mapping
from contextlib import suppress
from typing import Any, TypeVar
from uuid import UUID
from weakref import WeakKeyDictionary

import psycopg
from flask import g
from sqlalchemy import CompoundSelect, Select, and_, bindparam, func, null, select, true, union_all
from sqlalchemy.exc import DBAPIError

from formlane.access.callers import Caller, find_cached_caller
from formlane.access.guards import require_member
from formlane.access.reader import set_reader
from formlane.access.rules import Member
from formlane.accounts.authentication import SESSION_EXPIRY, get_current_claims
from formlane.core.compiled_statements import Rows, fetch_compiled_rows
from formlane.core.database import fetch_rows
from formlane.workspaces.change_counter import CURRENT_CONFIGURATION_ID

Statement = Select[*tuple[Any, ...]]
MarkedStatement = CompoundSelect[*tuple[Any, ...]]
Result = TypeVar("Result")

IS_CALLER_CURRENT = and_(bindparam("configuration_id") == CURRENT_CONFIGURATION_ID, func.now() < SESSION_EXPIRY)
PLACEHOLDER_STATEMENT = select(true())

# SQLAlchemy finds the compiled form of a statement object that it has seen before much faster.
marked_statements: WeakKeyDictionary[Statement, MarkedStatement] = WeakKeyDictionary()


class StaleCallerError(Exception):
    """Since the caller was cached, its session was revoked or the workspace's configuration has changed."""


def append_marker_row(statement: Statement) -> MarkedStatement:
    """After the rows of `statement`, select one row of NULLs if the caller is current."""
    if statement not in marked_statements:
        marker = select(*(null() for _ in statement.selected_columns)).where(IS_CALLER_CURRENT)
        # `where()` makes a copy. A reference to the key itself would keep the entry forever.
        marked_statements[statement] = union_all(statement.where(), marker).execution_options(
            **statement.get_execution_options()
        )
    return marked_statements[statement]


def fetch_verified_rows(statement: Statement, parameters: Mapping[str, Any], *, is_shared: bool = False) -> Rows:
    """Like `fetch_rows`, and saves `read_as_member` a statement. Each row must have a column that is not NULL.

    `is_shared` tells that many requests pass the same `statement` object, so that `fetch_compiled_rows` suits it.
    """
    run_statement = fetch_compiled_rows if is_shared else fetch_rows
    caller = g.pop("unverified_caller", None)
    if caller is None:
        return run_statement(statement, parameters)
    caller_parameters = {
        "counter_workspace_id": caller.member.workspace_id,
        "configuration_id": caller.configuration_id,
        "session_id": caller.session_id,
    }
    rows = run_statement(append_marker_row(statement), {**parameters, **caller_parameters})
    if not rows or any(value is not None for value in rows[-1]):
        raise StaleCallerError
    return rows[:-1]


def read_as_cached_caller(caller: Caller, read_result: Callable[[Member], Result]) -> Result:
    g.unverified_caller = caller
    try:
        result = read_result(caller.member)
    except (DBAPIError, psycopg.Error):
        # The failed transaction would refuse the verification with an error that hides this one.
        g.pop("unverified_caller", None)
        raise
    finally:
        # Also after any other error, which outdated permissions may have caused.
        if "unverified_caller" in g:
            fetch_verified_rows(PLACEHOLDER_STATEMENT, {})
    set_reader(caller.member)
    return result


def read_as_member(workspace_id: UUID, read_result: Callable[[Member], Result]) -> Result:
    """Equivalent to `read_result(require_member(workspace_id))`. `read_result` may run twice, so it must not write."""
    if caller := find_cached_caller(workspace_id, get_current_claims()):
        with suppress(StaleCallerError):
            return read_as_cached_caller(caller, read_result)
    return read_result(require_member(workspace_id))
