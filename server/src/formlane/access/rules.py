"""Access rules as pure functions. lib/access/ repeats them for offline use, checked by the same test vectors."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from formlane.workflows.definitions import RecordStatus


class Scope(StrEnum):
    NONE = "none"
    OWN = "own"
    ALL = "all"


@dataclass(frozen=True)
class ProcessAccess:
    """What one member may do in one process, with admin rights already applied."""

    create: bool = False
    read: Scope = Scope.NONE
    edit: Scope = Scope.NONE
    act: bool = False
    admin: bool = False
    hidden_field_keys: frozenset[str] = frozenset()

    @property
    def is_granted(self) -> bool:
        return self.create or self.read != Scope.NONE


NO_ACCESS = ProcessAccess()
ADMIN_ACCESS = ProcessAccess(create=True, read=Scope.ALL, edit=Scope.ALL, act=True, admin=True)


@dataclass(frozen=True)
class Member:
    """An active member of one workspace, with the permissions of their role."""

    user_id: UUID
    workspace_id: UUID
    role_id: UUID
    is_owner: bool
    is_admin: bool
    access_by_process_id: Mapping[UUID, ProcessAccess]
    # Changes whenever the records or fields that the member may read can have changed.
    access_version: str = ""

    @property
    def assignee_ids(self) -> list[UUID]:
        """The ids under which a record can be assigned to this member."""
        return [self.user_id, self.role_id]

    def get_access(self, process_id: UUID) -> ProcessAccess:
        """`process_id` must belong to the member's workspace."""
        return ADMIN_ACCESS if self.is_admin else self.access_by_process_id.get(process_id, NO_ACCESS)


class RecordState(Protocol):
    """The attributes of a record that access depends on."""

    @property
    def workspace_id(self) -> UUID: ...
    @property
    def process_id(self) -> UUID: ...
    @property
    def submitter_id(self) -> UUID: ...
    @property
    def status(self) -> RecordStatus: ...
    @property
    def assignee_ids(self) -> Sequence[UUID]: ...
    @property
    def all_assignee_ids(self) -> Sequence[UUID]: ...
    @property
    def has_approval(self) -> bool: ...
    @property
    def locked_field_keys(self) -> Sequence[str]: ...
    @property
    def deleted(self) -> bool: ...


def get_record_access(member: Member, record: RecordState) -> ProcessAccess:
    return member.get_access(record.process_id) if record.workspace_id == member.workspace_id else NO_ACCESS


def is_assignee(member: Member, record: RecordState) -> bool:
    return any(assignee_id in record.assignee_ids for assignee_id in member.assignee_ids)


def can_read_record(member: Member, record: RecordState) -> bool:
    access = get_record_access(member, record)
    if record.deleted:
        return access.admin
    if access.read == Scope.OWN:
        was_assigned = any(assignee_id in record.all_assignee_ids for assignee_id in member.assignee_ids)
        return record.submitter_id == member.user_id or (access.act and was_assigned)
    return access.read == Scope.ALL


def can_act_on_record(member: Member, record: RecordState) -> bool:
    access = get_record_access(member, record)
    if record.deleted or record.status != RecordStatus.OPEN:
        return False
    return access.admin or (access.act and is_assignee(member, record))


def can_edit_record(member: Member, record: RecordState) -> bool:
    access = get_record_access(member, record)
    if record.deleted or not can_read_record(member, record):
        return False
    if access.admin:
        return True
    if record.status not in (RecordStatus.OPEN, RecordStatus.LISTED):
        return False
    if access.edit == Scope.OWN:
        return record.submitter_id == member.user_id and not record.has_approval
    return access.edit == Scope.ALL


def get_editable_field_keys(member: Member, record: RecordState, field_keys: Iterable[str]) -> set[str]:
    if not can_edit_record(member, record):
        return set()
    access = get_record_access(member, record)
    if access.admin:
        return set(field_keys)
    return set(field_keys) - access.hidden_field_keys - set(record.locked_field_keys)


def can_delete_record(member: Member, record: RecordState) -> bool:
    """Admins delete any record. Submitters delete their own while they may edit it and nobody has approved it."""
    if not can_edit_record(member, record):
        return False
    is_own_unapproved = record.submitter_id == member.user_id and not record.has_approval
    return get_record_access(member, record).admin or is_own_unapproved
