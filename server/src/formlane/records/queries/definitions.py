"""What a caller can ask of the record list. Widgets store a filter as JSON, so a new attribute needs a default."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

import msgspec

from formlane.records.definitions import SerializedRecord
from formlane.workflows.definitions import RecordStatus


@dataclass(frozen=True)
class FieldValueFilter:
    """`value` None selects blanks. A field with several values matches if one of them equals `value`."""

    key: str
    value: Any


@dataclass(frozen=True)
class ReferrerFilter:
    """The readable records of one process, as holders of references."""

    process_id: UUID
    created_from: datetime


# A request copies, compares and hashes a filter several times, which a dataclass would do in Python.
class RecordFilter(msgspec.Struct, frozen=True):
    """A record must meet every criterion. None, False and an empty tuple select everything, except for `deleted`."""

    process_ids: tuple[UUID, ...] = ()
    step_ids: tuple[str, ...] = ()
    statuses: tuple[RecordStatus, ...] = ()
    assignee_role_ids: tuple[UUID, ...] = ()
    submitter_ids: tuple[UUID, ...] = ()
    created_from: datetime | None = None
    created_before: datetime | None = None
    my_tasks: bool = False
    submitted_by_me: bool = False
    overdue: bool = False
    unassigned: bool = False
    deleted: bool = False
    search_text: str | None = None
    record_number: str | None = None
    qr_value: str | None = None
    field_value: FieldValueFilter | None = None
    # The records that hold this record in a visible reference field, or that one of its transitions created.
    related_record_id: UUID | None = None
    unreferenced_by: ReferrerFilter | None = None

    @property
    def includes_listed_records(self) -> bool:
        """Records of lookup tables would outnumber the others, so a general list omits them."""
        lookups = (self.search_text, self.record_number, self.qr_value, self.related_record_id)
        return any((self.process_ids, self.statuses, self.deleted, *lookups))


class SortKey(StrEnum):
    UPDATED_AT = "updatedAt"
    CREATED_AT = "createdAt"
    DUE_AT = "dueAt"
    FIELD = "field"


class SortDirection(StrEnum):
    ASCENDING = "asc"
    DESCENDING = "desc"


@dataclass(frozen=True)
class RecordSort:
    """Blanks come last in both directions, and the record id breaks ties."""

    by: SortKey = SortKey.UPDATED_AT
    direction: SortDirection = SortDirection.DESCENDING
    field_key: str = ""


@dataclass(frozen=True)
class RecordPage:
    records: list[SerializedRecord]
    next_cursor: str | None
