"""Applies the access rules to a simulated member, so that a preview cannot differ from what the role receives."""

from dataclasses import dataclass, replace
from uuid import UUID, uuid4

from sqlalchemy import select

from formlane.access import rules
from formlane.access.members import build_process_access
from formlane.access.rules import Member, ProcessAccess, Scope
from formlane.core.database import db
from formlane.forms.models import FormVersion
from formlane.processes.models import Process
from formlane.records.definitions import RecordData
from formlane.records.models import Record
from formlane.records.queries.loading import load_records_by_id
from formlane.security.models import Role
from formlane.security.permissions.service import find_permission, list_process_permissions


@dataclass(frozen=True)
class RecordPreview:
    record: RecordData
    form_version: FormVersion
    can_act: bool
    can_edit: bool
    can_delete: bool


@dataclass(frozen=True)
class RolePreview:
    member: Member
    access: ProcessAccess
    form_version: FormVersion | None
    record_preview: RecordPreview | None


def build_simulated_member(process: Process, role: Role) -> Member:
    permission = find_permission(list_process_permissions(process.id), role.id)
    return Member(
        user_id=uuid4(),
        workspace_id=role.workspace_id,
        role_id=role.id,
        is_owner=False,
        is_admin=role.is_admin,
        access_by_process_id={process.id: build_process_access(permission)} if permission else {},
    )


def find_latest_record(process_id: UUID) -> RecordData | None:
    statement = select(Record.id).where(Record.process_id == process_id, ~Record.deleted)
    record_id = db.session.scalar(statement.order_by(Record.updated_at.desc()).limit(1))
    return load_records_by_id([record_id])[0] if record_id else None


def build_record_preview(member: Member, record: RecordData) -> RecordPreview | None:
    """With `read: own`, the member is simulated as the submitter, since they could otherwise read nothing."""
    if member.get_access(record.process_id).read == Scope.OWN:
        member = replace(member, user_id=record.submitter_id)
    if not rules.can_read_record(member, record):
        return None
    return RecordPreview(
        record=record,
        form_version=db.session.get_one(FormVersion, record.form_version_id),
        can_act=rules.can_act_on_record(member, record),
        can_edit=rules.can_edit_record(member, record),
        can_delete=rules.can_delete_record(member, record),
    )


def build_role_preview(process: Process, role: Role) -> RolePreview:
    member = build_simulated_member(process, role)
    access = member.get_access(process.id)
    form_version_id = process.current_form_version_id if access.create else None
    record = find_latest_record(process.id)
    return RolePreview(
        member=member,
        access=access,
        form_version=db.session.get_one(FormVersion, form_version_id) if form_version_id else None,
        record_preview=build_record_preview(member, record) if record else None,
    )
