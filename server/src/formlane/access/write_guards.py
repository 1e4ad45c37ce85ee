"""Guards for writes. Each locks the change counter and then checks the rights, which can end during the wait."""

from uuid import UUID

from formlane.access.callers import find_cached_caller
from formlane.access.guards import (
    Entity,
    check_workspace_admin,
    check_workspace_owner,
    load_caller,
    require_entity,
    require_locked_counter,
    require_member,
    require_process_admin,
)
from formlane.access.rules import Member
from formlane.accounts.authentication import TokenClaims
from formlane.core.database import db
from formlane.processes.models import Process
from formlane.workspaces.change_counter import LockedCounter


def load_locked_caller(counter: LockedCounter, claims: TokenClaims) -> Member:
    """Like `load_caller`, but usually cached. The session must have been checked after `counter` was locked."""
    caller = find_cached_caller(counter.workspace_id, claims)
    if caller and caller.configuration_id == counter.configuration_id:
        return caller.member
    return load_caller(counter.workspace_id, claims)


def require_locked_member(workspace_id: UUID) -> Member:
    require_locked_counter(workspace_id)
    return require_member(workspace_id)


def require_locked_admin(workspace_id: UUID) -> Member:
    member = require_locked_member(workspace_id)
    check_workspace_admin(member)
    return member


def require_locked_owner(workspace_id: UUID) -> Member:
    member = require_locked_member(workspace_id)
    check_workspace_owner(member)
    return member


def require_locked_self_or_admin(workspace_id: UUID, user_id: UUID) -> Member:
    """For a write that concerns the member `user_id`."""
    member = require_locked_member(workspace_id)
    if member.user_id != user_id:
        check_workspace_admin(member)
    return member


def require_locked_entity_admin(model: type[Entity], entity_id: UUID) -> Member:
    """Like `require_locked_admin`, for the workspace that a row of `model` belongs to."""
    _, entity = require_entity(model, entity_id)
    return require_locked_admin(entity.workspace_id)


def require_locked_process_admin(process_id: UUID) -> tuple[Member, Process]:
    _, process = require_entity(Process, process_id)
    require_locked_counter(process.workspace_id)
    db.session.refresh(process)
    return require_process_admin(process_id)
