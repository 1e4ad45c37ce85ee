"""Reads and writes permissions. Every write goes through `save_permission`, so every change is logged."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from formlane.access.members import build_process_access
from formlane.access.rules import NO_ACCESS, Member, ProcessAccess
from formlane.core.database import db
from formlane.core.http.request_parsing import build_field_error
from formlane.forms.models import FormVersion
from formlane.linked_records.field_copies import load_target_keys
from formlane.processes.models import Process
from formlane.security.definitions import PermissionGrant
from formlane.security.log import log_security_event
from formlane.security.models import Permission, Role, SecurityEventType
from formlane.security.permissions.derived_fields import update_derived_hidden_keys
from formlane.security.roles import get_role


def list_process_permissions(process_id: UUID) -> Sequence[Permission]:
    return db.session.scalars(select(Permission).where(Permission.process_id == process_id)).all()


def list_administered_permissions(member: Member) -> list[Permission]:
    permissions = db.session.scalars(select(Permission).join(Role).where(Role.workspace_id == member.workspace_id))
    return [permission for permission in permissions if member.get_access(permission.process_id).admin]


def find_permission(permissions: Iterable[Permission], role_id: UUID) -> Permission | None:
    return next((permission for permission in permissions if permission.role_id == role_id), None)


def convert_to_grant(permission: Permission) -> PermissionGrant:
    return PermissionGrant(
        role_id=permission.role_id,
        create=permission.create,
        read=permission.read,
        edit=permission.edit,
        act=permission.act,
        admin=permission.admin,
        hidden_field_keys=permission.hidden_field_keys,
    )


def collect_hidden_keys(permissions: Iterable[Permission | PermissionGrant]) -> set[str]:
    return {key for permission in permissions for key in permission.hidden_field_keys or []}


def build_base_grant(process_permissions: Sequence[Permission], role_id: UUID) -> PermissionGrant:
    """Build the grant that a change starts from. Without access, it hides every field that is hidden from any role."""
    permission = find_permission(process_permissions, role_id)
    if permission and build_process_access(permission).is_granted:
        return convert_to_grant(permission)
    return PermissionGrant(role_id, hidden_field_keys=sorted(collect_hidden_keys(process_permissions)))


def get_field_labels(process_id: UUID) -> dict[str, str]:
    """Get the latest label of each field key in any form version of the process."""
    statement = select(FormVersion.fields).where(FormVersion.process_id == process_id).order_by(FormVersion.version)
    return {field.key: field.label for fields in db.session.scalars(statement) for field in fields}


def check_hidden_field_keys(process: Process, grants: Iterable[PermissionGrant]) -> None:
    """Refuse an unknown key, because a misspelled one would leave the intended field visible."""
    new_keys = collect_hidden_keys(grants) - collect_hidden_keys(list_process_permissions(process.id))
    if unknown_keys := new_keys - get_field_labels(process.id).keys():
        raise build_field_error({"hiddenFieldKeys": [f"No form version has the keys {sorted(unknown_keys)}."]})


def get_rights(permission: Permission | None) -> ProcessAccess:
    """Get the effective access of `permission` without its hidden fields, which have their own log events."""
    return replace(build_process_access(permission), hidden_field_keys=frozenset()) if permission else NO_ACCESS


def log_field_event(
    member: Member, event_type: SecurityEventType, role: Role, process: Process, field_keys: set[str]
) -> None:
    if field_keys:
        label_by_key = get_field_labels(process.id)
        labels = sorted(label_by_key.get(key, key) for key in field_keys)
        log_security_event(member, event_type, role_name=role.name, process_name=process.name, field_labels=labels)


def save_permission(member: Member, process: Process, grant: PermissionGrant) -> Permission:
    """Create or replace a permission. The caller holds the workspace's change counter lock."""
    role = get_role(process.workspace_id, grant.role_id)
    process_permissions = list_process_permissions(process.id)
    permission = find_permission(process_permissions, role.id)
    previous_rights = get_rights(permission)
    previous_access = build_process_access(permission) if permission else NO_ACCESS
    previous_hidden_keys = set(permission.hidden_field_keys if permission else [])
    hidden_keys_source = build_base_grant(process_permissions, role.id) if grant.hidden_field_keys is None else grant
    hidden_keys = set(hidden_keys_source.hidden_field_keys or [])

    permission = permission or Permission(role_id=role.id, process_id=process.id)
    permission.create = grant.create
    permission.read = grant.read
    permission.edit = grant.edit
    permission.act = grant.act
    permission.admin = grant.admin
    permission.hidden_field_keys = sorted(hidden_keys)
    update_derived_hidden_keys(process, [permission])
    db.session.add(permission)
    db.session.flush()

    if (rights := get_rights(permission)) != previous_rights:
        event_type = SecurityEventType.PERMISSION_CHANGED
        log_security_event(member, event_type, role_name=role.name, process_name=process.name, access=rights)
    log_field_event(member, SecurityEventType.FIELDS_HIDDEN, role, process, hidden_keys - previous_hidden_keys)
    log_field_event(member, SecurityEventType.FIELDS_UNHIDDEN, role, process, previous_hidden_keys - hidden_keys)
    if new_keys := build_process_access(permission).hidden_field_keys - previous_access.hidden_field_keys:
        hide_copied_fields(member, permission, new_keys)
    return permission


def hide_copied_fields(member: Member, source: Permission, hidden_keys: frozenset[str]) -> None:
    """Linked records can already hold copies of `hidden_keys`, so their fields are hidden from the same role."""
    for process_id, target_keys in load_target_keys(source.process_id, hidden_keys).items():
        grant = build_base_grant(list_process_permissions(process_id), source.role_id)
        all_keys = sorted(target_keys.union(grant.hidden_field_keys or []))
        if not grant.admin:
            save_permission(member, db.session.get_one(Process, process_id), replace(grant, hidden_field_keys=all_keys))
