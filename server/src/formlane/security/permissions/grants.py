"""Permission changes that are part of another operation: Publish, saving a form and duplicating a process."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from formlane.access.members import build_process_access
from formlane.access.rules import Member, Scope
from formlane.processes.models import Process
from formlane.processes.versions import find_published_version, get_draft
from formlane.security.definitions import PermissionGrant, add_assignee_access, add_submitter_access
from formlane.security.permissions.service import (
    build_base_grant,
    check_hidden_field_keys,
    convert_to_grant,
    hide_copied_fields,
    list_process_permissions,
    save_permission,
)
from formlane.security.roles import list_roles
from formlane.workflows.definitions import AssigneeType, Step


@dataclass(frozen=True)
class AccessReviewEntry:
    permission: PermissionGrant
    is_proposed: bool
    is_assignee: bool


def get_assignee_role_ids(steps: Iterable[Step]) -> set[UUID]:
    return {role_id for step in steps if not step.terminal for role_id in step.role_ids}


def has_submitter_step(steps: Iterable[Step]) -> bool:
    return any(step.assignee_type == AssigneeType.SUBMITTER for step in steps)


def review_access(process: Process, steps: Sequence[Step]) -> list[AccessReviewEntry]:
    """List the permission that each role except the admin roles would have after `steps` are published."""
    permissions = list_process_permissions(process.id)
    assignee_role_ids = get_assignee_role_ids(steps)
    published_version = find_published_version(process)
    published_steps = published_version.steps if published_version else []
    new_assignee_role_ids = assignee_role_ids - get_assignee_role_ids(published_steps)
    assigns_submitters = has_submitter_step(steps) and not has_submitter_step(published_steps)
    is_first_publish = process.current_workflow_version_id is None
    needs_submitter = is_first_publish and not any(permission.create for permission in permissions)
    entries = []
    for role in list_roles(process.workspace_id):
        if role.is_admin:
            continue
        grant = base_grant = build_base_grant(permissions, role.id)
        if role.id in new_assignee_role_ids and not grant.admin:
            grant = add_assignee_access(grant)
        if needs_submitter and role.is_default_submitter and not grant.admin:
            grant = replace(grant, read=Scope.ALL) if process.is_lookup_table else add_submitter_access(grant)
        if assigns_submitters and grant.create and not grant.admin:
            grant = add_assignee_access(grant)
        entries.append(AccessReviewEntry(grant, grant != base_grant, role.id in assignee_role_ids))
    return entries


def review_draft_access(process: Process) -> list[AccessReviewEntry]:
    return review_access(process, get_draft(process).steps)


def propose_publish_permissions(process: Process, steps: Sequence[Step]) -> list[PermissionGrant]:
    """List the smallest permission changes with which a workflow of `steps` works."""
    return [entry.permission for entry in review_access(process, steps) if entry.is_proposed]


def apply_publish_permissions(
    member: Member, process: Process, steps: Sequence[Step], permissions: Sequence[PermissionGrant] | None
) -> None:
    """Save the reviewed `permissions`, or the proposal if they are None.

    Call this before `process.current_workflow_version_id` changes: the proposal compares `steps` with that version.
    """
    if permissions is None:
        permissions = propose_publish_permissions(process, steps)
    else:
        check_hidden_field_keys(process, permissions)
    for grant in permissions:
        save_permission(member, process, grant)


def hide_copies_of_hidden_fields(member: Member, process: Process) -> None:
    """Also covers the roles without access to a link's target, so that a later grant or link reveals no copy."""
    for permission in list_process_permissions(process.id):
        hide_copied_fields(member, permission, build_process_access(permission).hidden_field_keys)


def get_hidden_role_ids(process: Process) -> dict[str, list[UUID]]:
    """Get the roles that each hidden field key is hidden from."""
    role_ids_by_field_key = defaultdict(list)
    for permission in list_process_permissions(process.id):
        for key in permission.hidden_field_keys:
            role_ids_by_field_key[key].append(permission.role_id)
    return {key: sorted(role_ids) for key, role_ids in role_ids_by_field_key.items()}


def set_hidden_fields(member: Member, process: Process, role_ids_by_field_key: Mapping[str, Collection[UUID]]) -> None:
    """Hide each key of `role_ids_by_field_key` from exactly its roles. Other keys are left as they are."""
    grant_by_role_id = {row.role_id: convert_to_grant(row) for row in list_process_permissions(process.id)}
    for role_id in sorted(set(grant_by_role_id).union(*role_ids_by_field_key.values())):
        grant = grant_by_role_id.get(role_id, PermissionGrant(role_id))
        previous_keys = set(grant.hidden_field_keys or [])
        requested_keys = {key for key, role_ids in role_ids_by_field_key.items() if role_id in role_ids}
        hidden_keys = (previous_keys - role_ids_by_field_key.keys()) | requested_keys
        if hidden_keys != previous_keys:
            save_permission(member, process, replace(grant, hidden_field_keys=sorted(hidden_keys)))


def copy_permissions(member: Member, source: Process, target: Process) -> None:
    for permission in list_process_permissions(source.id):
        save_permission(member, target, convert_to_grant(permission))
