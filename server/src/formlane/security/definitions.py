from dataclasses import dataclass, replace
from uuid import UUID

from formlane.access.rules import Scope


@dataclass(frozen=True)
class PermissionGrant:
    """The permission that one role is to have on one process."""

    role_id: UUID
    create: bool = False
    read: Scope = Scope.NONE
    edit: Scope = Scope.NONE
    act: bool = False
    admin: bool = False
    # None keeps the role's hidden fields. A newly granted role then starts with those hidden from any role.
    hidden_field_keys: list[str] | None = None


def add_own_scope(scope: Scope) -> Scope:
    return Scope.OWN if scope == Scope.NONE else scope


def add_assignee_access(grant: PermissionGrant) -> PermissionGrant:
    return replace(grant, act=True, read=add_own_scope(grant.read))


def add_submitter_access(grant: PermissionGrant) -> PermissionGrant:
    return replace(grant, create=True, read=add_own_scope(grant.read), edit=add_own_scope(grant.edit))
