"""Group commit: the requests that wait for a workspace's lock in one process share a transaction.

A workspace's writes are serial, so the round trips and the disk flush of each transaction limit their rate.
"""

import logging
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from threading import Event, Lock
from uuid import UUID

from formlane.access.guards import require_locked_counter
from formlane.access.reader import set_reader
from formlane.access.rules import Member
from formlane.access.write_guards import load_locked_caller
from formlane.accounts.authentication import TokenClaims, find_unrevoked_session_ids, get_current_claims
from formlane.core.database import commit_transaction, roll_back_transaction
from formlane.core.errors import ForbiddenError, UnauthorizedError
from formlane.sync.parsing import ParsedChange
from formlane.sync.service import ChangeResult, MemberChanges, sync_changes
from formlane.workspaces.change_counter import LockedCounter

# Beyond this, a transaction's fixed cost is small, and a larger group would only take more memory.
MAX_GROUP_CHANGE_COUNT = 100

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class SyncRequest:
    claims: TokenClaims
    changes: Sequence[ParsedChange]


@dataclass
class RequestGroup:
    workspace_id: UUID
    # The first is the leader, whose thread writes the group.
    requests: list[SyncRequest] = field(default_factory=list)
    # Filled only after the commit.
    outcome_by_request: dict[SyncRequest, tuple[Member, list[ChangeResult]]] = field(default_factory=dict)
    has_ended: Event = field(default_factory=Event)


open_group_by_workspace_id: dict[UUID, RequestGroup] = {}
open_groups_lock = Lock()


def join_group(workspace_id: UUID, request: SyncRequest) -> RequestGroup:
    with open_groups_lock:
        group = open_group_by_workspace_id.get(workspace_id)
        if group is None or sum(len(other.changes) for other in group.requests) >= MAX_GROUP_CHANGE_COUNT:
            group = open_group_by_workspace_id[workspace_id] = RequestGroup(workspace_id)
        group.requests.append(request)
        return group


def close_group(group: RequestGroup) -> None:
    with open_groups_lock:
        if open_group_by_workspace_id.get(group.workspace_id) is group:
            del open_group_by_workspace_id[group.workspace_id]


def load_members(counter: LockedCounter, leader: SyncRequest, *followers: SyncRequest) -> dict[SyncRequest, Member]:
    member_by_request = {leader: load_locked_caller(counter, leader.claims)}
    if followers:
        session_ids = find_unrevoked_session_ids({request.claims.session_id for request in followers})
        for request in followers:
            if request.claims.session_id in session_ids:
                with suppress(ForbiddenError, UnauthorizedError):
                    member_by_request[request] = load_locked_caller(counter, request.claims)
    return member_by_request


def write_group(group: RequestGroup) -> None:
    """Raise if the leader has no access, and skip any other request without it."""
    try:
        counter = require_locked_counter(group.workspace_id)
    finally:
        close_group(group)
    member_by_request = load_members(counter, *group.requests)
    writes = [MemberChanges(member, request.changes) for request, member in member_by_request.items()]
    result_lists = sync_changes(counter, writes)
    commit_transaction()
    for (request, member), results in zip(member_by_request.items(), result_lists, strict=True):
        group.outcome_by_request[request] = (member, results)


def lead_group(group: RequestGroup) -> None:
    """Any request of a group can cause an exception, so it is raised only if there is one request."""
    try:
        write_group(group)
    except Exception:
        if len(group.requests) == 1:
            raise
        logger.warning("The group commit of request_count=%d failed", len(group.requests), exc_info=True)
        roll_back_transaction()
    finally:
        group.has_ended.set()


def commit_changes(workspace_id: UUID, changes: Sequence[ParsedChange]) -> list[ChangeResult]:
    """Check the caller's session and membership under the workspace's lock, then apply `changes` and commit."""
    request = SyncRequest(get_current_claims(), changes)
    group = join_group(workspace_id, request)
    if group.requests[0] is request:
        lead_group(group)
    group.has_ended.wait()
    if request not in group.outcome_by_request:
        # Alone, the request gets its own result or error. If the group did commit, its changes count as replays.
        group = RequestGroup(workspace_id, [request])
        write_group(group)
    member, results = group.outcome_by_request[request]
    set_reader(member)
    return results
