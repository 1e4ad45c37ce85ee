"""Access rules as pure functions. lib/access/ repeats them for offline use, checked by the same test vectors."""

from collections.abc import Iterable, Mapping, Sequence, Set
from dataclasses import dataclass, field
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
class Delegator:
    """A member whose delegation period includes the current time."""

    user_id: UUID
    role_id: UUID


@dataclass(frozen=True)
class ProcessSummary:
    id: UUID
    current_form_version_id: UUID | None
    current_workflow_version_id: UUID | None
    is_available_offline: bool


@dataclass(frozen=True)
class Member:
    """An active member of one workspace, with the permissions of their role, as of the time that it was loaded."""

    user_id: UUID
    workspace_id: UUID
    role_id: UUID
    is_owner: bool
    is_admin: bool
    access_by_process_id: Mapping[UUID, ProcessAccess] = field(hash=False)
    # Changes whenever the records or fields that the member may read can have changed.
    access_version: str = ""
    # The members whose delegate this member is now. Delegation is not transitive.
    delegators: Sequence[Delegator] = field(default=(), hash=False)
    visible_processes: Sequence[ProcessSummary] = field(default=(), hash=False)

    @property
    def visible_process_ids(self) -> set[UUID]:
        return {process.id for process in self.visible_processes}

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
    def prevent_self_approval(self) -> bool: ...
    @property
    def is_returned(self) -> bool: ...
    @property
    def has_approval(self) -> bool: ...
    @property
    def locked_field_keys(self) -> Sequence[str]: ...
    @property
    def deleted(self) -> bool: ...


def can_see_process(access: ProcessAccess, is_published: bool) -> bool:
    return access.admin or (access.is_granted and is_published)


def get_record_access(member: Member, record: RecordState) -> ProcessAccess:
    return member.get_access(record.process_id) if record.workspace_id == member.workspace_id else NO_ACCESS


def is_excluded_submitter(user_id: UUID, record: RecordState) -> bool:
    return record.prevent_self_approval and record.submitter_id == user_id


def is_returned_to_member(member: Member, record: RecordState) -> bool:
    """Any access to the process is enough to correct one's own returned record."""
    return record.is_returned and record.submitter_id == member.user_id and get_record_access(member, record).is_granted


def get_represented_ids(member: Member, record: RecordState) -> dict[UUID, UUID]:
    """Map each assignee id under which `record` would be the member's task to the user whom they represent with it."""
    if is_excluded_submitter(member.user_id, record):
        return {}
    user_id_by_assignee_id = dict.fromkeys(member.assignee_ids, member.user_id)
    for delegator in member.delegators:
        if not record.is_returned and not is_excluded_submitter(delegator.user_id, record):
            user_id_by_assignee_id.setdefault(delegator.user_id, delegator.user_id)
            user_id_by_assignee_id.setdefault(delegator.role_id, delegator.user_id)
    return user_id_by_assignee_id


def list_matching_assignee_ids(member: Member, record: RecordState) -> list[UUID]:
    """The member's own ids come before delegated ones."""
    return [assignee_id for assignee_id in get_represented_ids(member, record) if assignee_id in record.assignee_ids]


def is_assignee(member: Member, record: RecordState) -> bool:
    return bool(list_matching_assignee_ids(member, record))


def is_open_record(record: RecordState) -> bool:
    return record.status == RecordStatus.OPEN and not record.deleted


def can_read_record(member: Member, record: RecordState) -> bool:
    access = get_record_access(member, record)
    if record.deleted:
        return access.admin
    if access.read == Scope.OWN:
        was_assigned = any(assignee_id in record.all_assignee_ids for assignee_id in member.assignee_ids)
        return record.submitter_id == member.user_id or (access.act and (was_assigned or is_assignee(member, record)))
    return access.read == Scope.ALL or is_returned_to_member(member, record)


def can_act_on_record(member: Member, record: RecordState) -> bool:
    return can_reassign_task(member, record) and not is_excluded_submitter(member.user_id, record)


def can_reassign_task(member: Member, record: RecordState) -> bool:
    access = get_record_access(member, record)
    if not is_open_record(record) or record.is_returned:
        return False
    return access.admin or (access.act and is_assignee(member, record))


def can_resubmit_record(member: Member, record: RecordState) -> bool:
    if not is_open_record(record) or not record.is_returned:
        return False
    return is_returned_to_member(member, record) or get_record_access(member, record).admin


def can_withdraw_record(member: Member, record: RecordState) -> bool:
    """The workflow must also allow it."""
    return is_open_record(record) and record.submitter_id == member.user_id and can_read_record(member, record)


def has_task(member: Member, record: RecordState) -> bool:
    return is_assignee(member, record) and (can_act_on_record(member, record) or can_resubmit_record(member, record))


def can_edit_record(member: Member, record: RecordState) -> bool:
    access = get_record_access(member, record)
    if record.deleted or not can_read_record(member, record):
        return False
    if access.admin:
        return True
    if record.status not in (RecordStatus.OPEN, RecordStatus.LISTED):
        return False
    if is_returned_to_member(member, record):
        return True
    if access.edit == Scope.OWN:
        return record.submitter_id == member.user_id and not record.has_approval
    return access.edit == Scope.ALL


def get_editable_field_keys(
    member: Member, record: RecordState, field_keys: Iterable[str], step_only_keys: Set[str]
) -> set[str]:
    if not can_edit_record(member, record):
        return set()
    access = get_record_access(member, record)
    if access.admin:
        return set(field_keys)
    return set(field_keys) - access.hidden_field_keys - set(record.locked_field_keys) - set(step_only_keys)


def can_delete_record(member: Member, record: RecordState) -> bool:
    """Admins delete any record. Submitters delete their own while they may edit it and nobody has approved it."""
    if not can_edit_record(member, record):
        return False
    access = get_record_access(member, record)
    is_own_unapproved = record.submitter_id == member.user_id and not record.has_approval
    return access.admin or (is_own_unapproved and access.edit != Scope.NONE)


def list_available_members(members: Sequence[Member]) -> list[Member]:
    """Omit, from all members of a workspace, those who are in a delegation period."""
    delegator_ids = {delegator.user_id for member in members for delegator in member.delegators}
    return [member for member in members if member.user_id not in delegator_ids]
